import { getTestRequirements } from './testRequirements';

test('combines the requirements of the selected directories', () => {
  expect(getTestRequirements(['rules/users.test.ts', 'preview/styles.test.ts'])).toEqual({
    emulatorNames: ['firestore'],
    needsWebBuild: true,
  });
});

test('requires every emulator and the web build for an unlisted directory', () => {
  expect(getTestRequirements(['flows/signIn.test.ts'])).toEqual({
    emulatorNames: ['auth', 'firestore', 'functions'],
    needsWebBuild: true,
  });
});
