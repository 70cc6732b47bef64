import type { Language } from '@safi/core/records';
import { createContext, useContext } from 'react';

import { getLanguageDirection, type Direction } from '@/i18n/bidi';
import { COLORS, TINTS, type Colors, type ColorScheme, type Tint, type TintColors } from './tokens';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tints: Record<Tint, TintColors>;
  direction: Direction;
  isRtl: boolean;
}

export function createTheme(colorScheme: ColorScheme, language: Language): Theme {
  const direction = getLanguageDirection(language);
  return { colorScheme, colors: COLORS[colorScheme], tints: TINTS[colorScheme], direction, isRtl: direction === 'rtl' };
}

export const ThemeContext = createContext(createTheme('light', 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
