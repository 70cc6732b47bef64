import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../dev/cli/paths';
import { getProjectPath, listRepositoryFiles, runExpo } from './nativeProject';

/** Jest's global setup: generates both native projects in a temporary copy, so that the checkout stays unchanged. */
export default function createProject() {
  process.env.NATIVE_PROJECT_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'safi-native-'));
  process.on('exit', () => rmSync(getProjectPath(), { recursive: true }));

  for (const filePath of listRepositoryFiles()) cpSync(path.join(REPOSITORY_ROOT, filePath), getProjectPath(filePath));
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), getProjectPath('node_modules'));
  runExpo('cli', ['prebuild', '--no-install', '--platform', 'all']);
}
