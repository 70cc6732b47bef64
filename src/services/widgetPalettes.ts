import type { WidgetPalette, WidgetSnapshot } from './widgetSnapshot';
import { COLORS, GRADIENTS, TINTS, type ColorScheme } from '@/theme/tokens';

function getCardPalette(colorScheme: ColorScheme): WidgetPalette {
  const { card, foreground, secondary, track, primarySoft } = COLORS[colorScheme];
  const { blue, green, amber, red } = TINTS[colorScheme];
  return {
    backgroundStart: card,
    backgroundEnd: card,
    foreground,
    secondary,
    track,
    accent: blue.fill,
    accentSoft: primarySoft,
    ok: green.fill,
    warning: amber.fill,
    over: red.fill,
  } as WidgetPalette;
}

function getHeroPalette(): WidgetPalette {
  const { onPrimary, onPrimaryTrack } = COLORS.light;
  const [backgroundStart, backgroundEnd] = GRADIENTS.blue;
  return {
    ...getCardPalette('light'),
    backgroundStart,
    backgroundEnd,
    foreground: onPrimary,
    secondary: onPrimary,
    track: onPrimaryTrack,
    accent: onPrimary,
    accentSoft: onPrimaryTrack,
  } as WidgetPalette;
}

/** A `theme` other than `system` applies in both of the phone's colour schemes. */
export function getPalettes(theme: ColorScheme | 'system'): WidgetSnapshot['palettes'] {
  return {
    light: getCardPalette(theme === 'system' ? 'light' : theme),
    dark: getCardPalette(theme === 'system' ? 'dark' : theme),
    hero: getHeroPalette(),
  };
}
