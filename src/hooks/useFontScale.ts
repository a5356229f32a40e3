import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/typography';

/** The factor by which text is enlarged, for drawings that must match it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
