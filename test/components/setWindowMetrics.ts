import { act } from '@testing-library/react-native';
import { Dimensions, type ScaledSize } from 'react-native';

/** Changes the window, or its `fontScale`, for the rest of the test file. */
export function setWindowMetrics(metrics: Partial<ScaledSize>): void {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...metrics } }));
}
