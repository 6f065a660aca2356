import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, md: 16, lg: 20, xl: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  input: 52,
  row: 56,
  iconBox: 36,
  icon: 20,
  largeIcon: 24,
  tabBar: 60,
  /** Lifts a toast above both the tab bar and a form's footer button. */
  toastOffset: 92,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(18, 49, 90, 0.06)',
  overlay: '0 8px 24px rgba(10, 18, 36, 0.25)',
} as const;

export const fonts = {
  display: 'Sora_600SemiBold',
  arabic: 'IBMPlexSansArabic_400Regular',
  arabicBold: 'IBMPlexSansArabic_600SemiBold',
  quran: 'AmiriQuran_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52, letterSpacing: -0.5 },
  titleLarge: { fontFamily: fonts.display, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  numeral: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  numeralSmall: { fontFamily: fonts.display, fontSize: 17, lineHeight: 22 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: -0.2 },
  subhead: { fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const bold = { fontFamily: fonts.arabicBold };
const regular = { fontFamily: fonts.arabic };

/** Arabic letters join and carry marks, so they take no letter spacing and taller lines. */
export const arabicTypography: Record<TextVariant, TextStyle> = {
  ...typography,
  titleLarge: { ...bold, fontSize: 30, lineHeight: 44 },
  title: { ...bold, fontSize: 22, lineHeight: 34 },
  headline: { ...bold, fontSize: 17, lineHeight: 26 },
  body: { ...regular, fontSize: 17, lineHeight: 26 },
  label: { ...bold, fontSize: 15, lineHeight: 23 },
  subhead: { ...regular, fontSize: 15, lineHeight: 23 },
  caption: { ...regular, fontSize: 13, lineHeight: 20 },
  eyebrow: { ...bold, fontSize: 14, lineHeight: 21 },
};
