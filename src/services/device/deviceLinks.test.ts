import { deviceLinks } from './deviceLinks';

const mockLinking: { storedUrl: string | null; listener?: (event: { url: string }) => void } = { storedUrl: null };

jest.mock('react-native', () => ({}));
jest.mock('./nativeDeviceInfo', () => ({}));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinking.storedUrl,
  clearInitialURL: () => (mockLinking.storedUrl = null),
  addEventListener: (_eventName: string, listener: typeof mockLinking.listener) => {
    mockLinking.listener = listener;
    return { remove: () => delete mockLinking.listener };
  },
}));

/** expo-linking stores every link, whether or not it has a listener. */
function receiveUrl(url: string) {
  mockLinking.storedUrl = url;
  mockLinking.listener?.({ url });
}

test('returns once a link that arrived without a subscriber', () => {
  receiveUrl('safi://speak');

  expect(deviceLinks.consumeInitialUrl()).toBe('safi://speak');
  expect(deviceLinks.consumeInitialUrl()).toBeUndefined();
});

test('does not return a link that a subscriber received', () => {
  const unsubscribe = deviceLinks.subscribeToUrls(jest.fn());
  receiveUrl('safi://speak');
  unsubscribe();

  expect(deviceLinks.consumeInitialUrl()).toBeUndefined();
});
