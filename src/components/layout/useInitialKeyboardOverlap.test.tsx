import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { useInitialKeyboardOverlap } from './useInitialKeyboardOverlap';

function showKeyboard(height: number) {
  const endCoordinates = { screenX: 0, screenY: 800 - height, width: 400, height };
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(endCoordinates);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

test('returns the height of a keyboard that is open at mount', () => {
  showKeyboard(300);

  const { result } = renderHook(useInitialKeyboardOverlap);

  expect(result.current).toBe(300);
});

test('returns 0 after the next keyboard event', () => {
  showKeyboard(300);
  const { result } = renderHook(useInitialKeyboardOverlap);

  showKeyboard(260);

  expect(result.current).toBe(0);
});
