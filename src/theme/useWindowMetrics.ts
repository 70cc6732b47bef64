import { createContext, useContext } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

export const WindowMetricsContext = createContext(Dimensions.get('window'));

/** `useWindowDimensions` through one subscription, for components of which a screen has hundreds. */
export function useWindowMetrics(): ScaledSize {
  return useContext(WindowMetricsContext);
}
