import path from 'node:path';

import { runCommand, startProcess } from './childProcess';
import { REPOSITORY_ROOT } from './paths';
import { requireExecutable } from './prerequisites';
import { runCli } from './runCli';
import { startEmulators } from './startEmulators';
import { getTestRequirements } from './testRequirements';
import { serveWebBuild } from './webBuild';

const TEST_DIRECTORY = path.join(REPOSITORY_ROOT, 'test');

async function listTestPaths(jestArguments: readonly string[]): Promise<string[]> {
  const output = await runCommand('jest', [...jestArguments, '--listTests']);
  return output
    .split('\n')
    .filter((line) => line.startsWith(TEST_DIRECTORY))
    .map((testPath) => path.relative(TEST_DIRECTORY, testPath));
}

/** Usage: npm run test:integration [-- PATH… JEST_OPTION…] */
async function runIntegrationTests(): Promise<number> {
  const userArguments = process.argv.slice(2);
  const jestArguments = [...userArguments, '--selectProjects', 'integration'];
  const testPaths = await listTestPaths(jestArguments);
  if (testPaths.length === 0) throw new Error(`No integration test matches "${userArguments.join(' ')}"`);

  const { emulatorNames, needsWebBuild } = getTestRequirements(testPaths);
  if (needsWebBuild) requireExecutable('chromium');
  const [previewUrl] = await Promise.all([
    needsWebBuild ? serveWebBuild() : undefined,
    emulatorNames.length > 0 ? startEmulators(emulatorNames) : undefined,
  ]);

  return startProcess('jest', jestArguments, { environment: { PREVIEW_URL: previewUrl }, isOutputInherited: true })
    .exitCode;
}

runCli(runIntegrationTests);
