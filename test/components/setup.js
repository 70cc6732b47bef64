require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();
// The default of 1 s is too short for `findBy` queries on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 5000 });
// By default query results arrive on a timer, which `flushUpdates` does not wait for.
require('@tanstack/react-query').notifyManager.setScheduler(queueMicrotask);

const { Dimensions, NativeModules } = require('react-native');
// The preset's window is 750 pt wide, with 200% text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
NativeModules.NativeAnimatedModule.startAnimatingNode = require('./nativeAnimations').queueAnimation;

// React's development build records a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// With reduced motion, sheets and dialogs open and close without waiting for an animation.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// react-native-modal uses InteractionManager, whose deprecation notice would print once for each test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key, message) => key === 'interaction-manager-deprecated' || warnOnce(key, message),
  };
});
jest.mock('../../global.css', () => ({}));
