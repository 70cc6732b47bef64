import { useWindowMetrics } from '@/theme';
import { useFontScale } from '../text/fontScale';

/** A 390 pt window falls under it at 145% text, and a 320 pt window at 120%. */
const DEFAULT_MIN_WINDOW_WIDTH = 270;

/**
 * Returns whether a row must become a column.
 * `minWindowWidth` is the narrowest window in which the row fits at the default text size.
 */
export function useIsStacked(minWindowWidth = DEFAULT_MIN_WINDOW_WIDTH): boolean {
  return useWindowMetrics().width / useFontScale() < minWindowWidth;
}
