import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './childProcess';
import { findDevelopmentSources } from './findDevelopmentSources';
import { listFiles } from './listFiles';
import { METRO_WORKER_ARGUMENTS } from './metroArguments';
import { REPOSITORY_ROOT } from './paths';
import { runCli } from './runCli';

const PLATFORMS = ['android', 'ios'];

function readBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(REPOSITORY_ROOT, 'dist/_expo/static/js', platform);
  return listFiles(bundleDirectory, [])
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')) as { sources: string[] })
    .flatMap((sourceMap) => sourceMap.sources);
}

/** Exports the production entry for both platforms, and fails when a bundle holds development code. */
async function checkProductionBundles(): Promise<number> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runCommand('expo', [
    'export',
    '--source-maps',
    'true',
    ...platformArguments,
    ...bytecodeArguments,
    ...METRO_WORKER_ARGUMENTS,
  ]);

  for (const platform of PLATFORMS) {
    const sources = readBundleSources(platform);
    const developmentSources = findDevelopmentSources(sources);
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle holds development code:\n${developmentSources.join('\n')}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
  }
  return 0;
}

runCli(checkProductionBundles);
