import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names in `assets/fonts`. */
export const fonts = {
  regular: 'Metropolis-Regular',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
  serif: 'SourceSerif4-Regular',
  serifItalic: 'SourceSerif4-Italic',
  serifBold: 'SourceSerif4-SemiBold',
  serifBoldItalic: 'SourceSerif4-SemiBoldItalic',
};

export const MAX_FONT_SCALE = 2;

/** The limit for text inside a control of fixed size, such as a ring or a tab. */
export const MAX_COMPACT_FONT_SCALE = 1.25;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  subtitle: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  reading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 27 },
  readingSmall: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 24 },
  tableCell: { fontFamily: fonts.serif, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
export type ReadingVariant = 'reading' | 'readingSmall' | 'tableCell';
