import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const MAX_FONT_SCALE = 2;

/** For headers, tabs and figures, which have a fixed area and are already large or have an icon. */
export const COMPACT_FONT_SCALE = 1.3;

export const textVariants = {
  largeFigure: {
    fontFamily: fonts.bold,
    fontSize: 64,
    lineHeight: 76,
    fontVariant: ['tabular-nums'],
  },
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  timer: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  cardTitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
