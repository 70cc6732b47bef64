import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { REPOSITORY_ROOT } from '../../dev/cli/paths';

interface Reference {
  value: string;
  comment: string;
}

export const APPLICATION_ID = 'com.example.safi';

/** Tracked and new files, relative to the repository root. */
export function listRepositoryFiles() {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', gitArguments, { cwd: REPOSITORY_ROOT, encoding: 'utf8' })
    .split('\n')
    .filter((filePath) => filePath !== '' && existsSync(path.join(REPOSITORY_ROOT, filePath)));
}

/** The copy of the repository in which `createProject.ts` ran `expo prebuild`. */
export function getProjectPath(...segments: string[]) {
  return path.join(process.env.NATIVE_PROJECT_DIRECTORY!, ...segments);
}

export function readProjectFile(filePath: string) {
  return readFileSync(getProjectPath(filePath), 'utf8');
}

/** Runs an executable of the `expo` package in the project, and returns its output. */
export function runExpo(executable: 'cli' | 'autolinking', cliArguments: string[], settings = {}) {
  const identifiers = { IOS_BUNDLE_IDENTIFIER: APPLICATION_ID, ANDROID_PACKAGE: APPLICATION_ID };
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${executable}`), ...cliArguments], {
    cwd: getProjectPath(),
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...identifiers, ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns each Xcode target by name, with the file names of each of its build phases. */
export function readXcodeTargets(): Record<string, Record<string, string[]>> {
  const { objects } = IOSConfig.XcodeUtils.getPbxproj(getProjectPath()).hash.project;
  const objectsById = Object.assign({}, ...Object.values(objects));
  const listFileNames = (phase: Reference) =>
    objectsById[phase.value].files.map(({ comment }: Reference) => comment.replace(/ in [\w ]+$/, ''));
  const targetIds = Object.keys(objects.PBXNativeTarget).filter((key) => !key.endsWith('_comment'));

  return Object.fromEntries(
    targetIds.map((targetId) => {
      const { name, buildPhases } = objectsById[targetId];
      const fileNamesByPhase: Record<string, string[]> = {};
      for (const phase of buildPhases) (fileNamesByPhase[phase.comment] ??= []).push(...listFileNames(phase));
      return [IOSConfig.XcodeUtils.unquote(name), fileNamesByPhase];
    }),
  );
}
