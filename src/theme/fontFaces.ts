import { Platform } from 'react-native';
import { fonts } from './typography';

interface FontTraits {
  fontWeight?: '600';
  fontStyle?: 'italic';
}

type FontFace = FontTraits & { fontFamily: string };

/**
 * iOS picks the face within a family by its traits, even when given a PostScript name. Android
 * would look for another font file and fall back to the system font, so it gets the name alone.
 */
function defineFace(fontFamily: string, traits: FontTraits): FontFace {
  return Platform.OS === 'ios' ? { fontFamily, ...traits } : { fontFamily };
}

export const semiBoldFace = defineFace(fonts.semiBold, { fontWeight: '600' });

export function getSerifFace({ isBold = false, isItalic = false }): FontFace {
  if (isBold && isItalic) {
    return defineFace(fonts.serifBoldItalic, {
      fontWeight: '600',
      fontStyle: 'italic',
    });
  }
  if (isBold) {
    return defineFace(fonts.serifBold, { fontWeight: '600' });
  }
  return isItalic
    ? defineFace(fonts.serifItalic, { fontStyle: 'italic' })
    : { fontFamily: fonts.serif };
}
