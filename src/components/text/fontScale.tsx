import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useWindowMetrics } from '@/theme';

const MAX_FONT_SCALE = 2;
/** Large type grows less than body text, as in the system type scales of iOS and Android. */
const MAX_FONT_SIZE_INCREASE = 15;
const MAX_SCALED_FONT_SIZE = 38;
const MIN_WINDOW_WIDTH = 320;

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Caps the font scale of all text in `children`. Use it only in a graphic or a bar whose size is fixed. */
export function FontScaleLimit({ maxScale, children }: PropsWithChildren<{ maxScale: number }>): ReactNode {
  return <FontScaleLimitContext value={maxScale}>{children}</FontScaleLimitContext>;
}

/** Returns the scale at which body text is drawn here. */
export function useFontScale(): number {
  return Math.min(useWindowMetrics().fontScale, useContext(FontScaleLimitContext));
}

/** Returns the `maxFontSizeMultiplier` for text of `fontSize`. */
export function useMaxFontScale(fontSize: number): number {
  const maxFontSize = Math.min(fontSize + MAX_FONT_SIZE_INCREASE, MAX_SCALED_FONT_SIZE);
  return Math.max(1, Math.min(maxFontSize / fontSize, useContext(FontScaleLimitContext)));
}

/** Returns the `maxFontSizeMultiplier` for labels that fill one line of the smallest phone at the default size. */
export function useFullLineFontScale(): number {
  return Math.max(1, useWindowMetrics().width / MIN_WINDOW_WIDTH);
}

/**
 * Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
 * Returns the factor by which text must scale both itself, or undefined when the platform's own scaling is right.
 */
export function useFixedFontScale(maxFontScale: number): number | undefined {
  const { fontScale } = useWindowMetrics();
  return Platform.OS === 'android' && fontScale > maxFontScale ? maxFontScale : undefined;
}
