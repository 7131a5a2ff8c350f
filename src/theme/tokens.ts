export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, input: 12, button: 14, card: 16, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  addButton: 56,
  /** Maximum widths of a screen's content. */
  formColumn: 560,
  listColumn: 720,
  wideColumn: 1120,
} as const;

export const fontFamilies = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Line heights leave room for Arabic diacritics and descenders. */
export const typography = {
  display: { fontSize: 36, lineHeight: 50, fontFamily: fontFamilies.bold },
  title: { fontSize: 26, lineHeight: 38, fontFamily: fontFamilies.bold },
  heading: { fontSize: 20, lineHeight: 30, fontFamily: fontFamilies.bold },
  subheading: { fontSize: 18, lineHeight: 27, fontFamily: fontFamilies.semibold },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  body: { fontSize: 15, lineHeight: 23, fontFamily: fontFamilies.regular },
  label: { fontSize: 13, lineHeight: 20, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 13, lineHeight: 20, fontFamily: fontFamilies.regular },
  small: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof typography;

export const heroGradients = {
  blue: ['#24479B', '#14224D'],
  green: ['#047857', '#064032'],
} as const;

export const TRANSITION_MS = 200;
