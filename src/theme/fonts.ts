import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';

import type { Direction } from '@/i18n/bidi';

export type FontWeight = 'regular' | 'semibold' | 'bold';

export const FONT_SOURCES = {
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
};

/** Each weight is a family of its own, because Android ignores `fontWeight` for a font loaded at run time. */
export const FONT_FAMILIES: Record<'latin' | 'arabic', Record<FontWeight, keyof typeof FONT_SOURCES>> = {
  latin: { regular: 'Manrope_500Medium', semibold: 'Manrope_600SemiBold', bold: 'Manrope_700Bold' },
  arabic: {
    regular: 'IBMPlexSansArabic_500Medium',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_600SemiBold',
  },
};

export function getFontFamily(direction: Direction, weight: FontWeight): string {
  return FONT_FAMILIES[direction === 'rtl' ? 'arabic' : 'latin'][weight];
}
