import { StyleSheet, type TextStyle } from 'react-native';

import type { Language } from '../domain/records';

/** Android picks no weight inside an embedded font, so each weight is its own family. */
const FONT_FAMILIES = {
  en: { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' },
  ar: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_700Bold',
  },
};

const TEXT_VARIANTS = {
  largeTitle: { fontSize: 34, lineHeight: 41, weight: 'bold', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, weight: 'bold', letterSpacing: -0.6 },
  subtitle: { fontSize: 22, lineHeight: 28, weight: 'bold', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold', letterSpacing: -0.3 },
  body: { fontSize: 17, lineHeight: 22, weight: 'regular', letterSpacing: -0.3 },
  subhead: { fontSize: 15, lineHeight: 20, weight: 'regular', letterSpacing: -0.2 },
  footnote: { fontSize: 13, lineHeight: 18, weight: 'regular', letterSpacing: -0.1 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', letterSpacing: -0.1 },
  micro: { fontSize: 11, lineHeight: 14, weight: 'regular', letterSpacing: -0.2 },
} as const;

const ARABIC_LINE_HEIGHT_RATIO = 1.55;

export type TextVariant = keyof typeof TEXT_VARIANTS;

function createTextStyle(variant: TextVariant, language: Language, isStrong: boolean): TextStyle {
  const { fontSize, lineHeight, weight, letterSpacing } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[language][isStrong ? 'semibold' : weight];
  // Tracking would break the joins between Arabic letters.
  return language === 'ar'
    ? {
        fontFamily,
        fontSize,
        lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO),
        writingDirection: 'rtl',
      }
    : { fontFamily, fontSize, lineHeight, letterSpacing, writingDirection: 'ltr' };
}

const textStyles = new Map<string, TextStyle>();

/** Returns the same object for the same arguments, which spares each text a style comparison. */
export function getTextStyle(
  variant: TextVariant,
  language: Language,
  isStrong = false,
): TextStyle {
  const key = `${variant}:${language}:${isStrong}`;
  const style =
    textStyles.get(key) ??
    StyleSheet.create({ text: createTextStyle(variant, language, isStrong) }).text;
  textStyles.set(key, style);
  return style;
}
