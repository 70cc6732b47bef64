import { requireExecutable } from './prerequisites';

test('names a missing executable and says what to install', () => {
  expect(() => requireExecutable('java', __dirname)).toThrow(
    '"java" was not found on PATH. The Firestore emulator needs Java 17 or later.',
  );
});
