export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { small: 8, medium: 12, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Width divided by height. */
export const CARD_ASPECT_RATIO = 63 / 88;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mana: 'Mana',
  setSymbols: 'Keyrune',
} as const;

export const TYPOGRAPHY = {
  total: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  header: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  name: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  meta: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
