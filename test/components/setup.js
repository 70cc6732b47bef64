require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();
// The default of 1 s is too short for `findBy` queries on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 5000 });
// By default query results arrive on a timer, which `flushUpdates` does not wait for.
require('@tanstack/react-query').notifyManager.setScheduler(queueMicrotask);

// React's development build records a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// With reduced motion, sheets and dialogs open and close without waiting for an animation.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('../../global.css', () => ({}));
