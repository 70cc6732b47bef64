import { EMULATOR_NAMES, type EmulatorName } from '../emulators/emulatorConfig';

interface TestRequirements {
  emulatorNames: readonly EmulatorName[];
  needsWebBuild: boolean;
}

const FULL_REQUIREMENTS: TestRequirements = { emulatorNames: EMULATOR_NAMES, needsWebBuild: true };

/** The subdirectories of test/ that need less than `FULL_REQUIREMENTS`. */
const REQUIREMENTS_BY_DIRECTORY: Record<string, TestRequirements> = {
  rules: { emulatorNames: ['firestore'], needsWebBuild: false },
  sync: { emulatorNames: EMULATOR_NAMES, needsWebBuild: false },
  functions: { emulatorNames: EMULATOR_NAMES, needsWebBuild: false },
  preview: { emulatorNames: [], needsWebBuild: true },
};

/** Returns what must run for `testPaths`, which are relative to test/. */
export function getTestRequirements(testPaths: readonly string[]): TestRequirements {
  const requirements = testPaths.map((testPath) => {
    const [directory = ''] = testPath.split('/');
    return REQUIREMENTS_BY_DIRECTORY[directory] ?? FULL_REQUIREMENTS;
  });
  return {
    emulatorNames: [...new Set(requirements.flatMap(({ emulatorNames }) => emulatorNames))],
    needsWebBuild: requirements.some(({ needsWebBuild }) => needsWebBuild),
  };
}
