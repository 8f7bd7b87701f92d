import type { TextStyle } from 'react-native';

export const fontFamilies = {
  title: 'Fredoka_600SemiBold',
  medium: 'Nunito_500Medium',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export type FontWeight = Exclude<keyof typeof fontFamilies, 'title'>;

export const typography = {
  display: { fontFamily: fontFamilies.title, fontSize: 40, lineHeight: 44, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 33, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.title, fontSize: 22, lineHeight: 27 },
  body: { fontFamily: fontFamilies.medium, fontSize: 17, lineHeight: 24 },
  callout: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  subhead: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.heavy, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fontFamilies.heavy,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Dynamic Type limits: text in fixed-height controls and titles grows less than content. */
export const maxFontScale = { control: 1.35, content: 2 } as const;
