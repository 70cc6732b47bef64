import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { LOOPBACK_HOST } from '../emulators/emulatorConfig';
import { runCommand } from './childProcess';
import { listFiles } from './listFiles';
import { METRO_WORKER_ARGUMENTS } from './metroArguments';
import { DEV_DIRECTORY, REPOSITORY_ROOT } from './paths';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const FINGERPRINT_PATH = path.join(OUTPUT_DIRECTORY, 'fingerprint.txt');

/** Paths that cannot affect the bundle. A change to any other file causes a new build. */
const UNBUNDLED_PATH_PATTERNS = [
  /(^|\/)(node_modules|dist|\.git|\.expo)$/,
  /^(android|ios|bench|coverage|docs|functions\/lib|screenshots|scripts|test)$/,
  /^dev\/(automation|cli|functions|scenarios)$/,
  /\.(test\.tsx?|md|log|tsbuildinfo|eslintcache)$/,
];

function computeSourceFingerprint(): string {
  const hash = createHash('sha1');
  for (const filePath of listFiles(REPOSITORY_ROOT, UNBUNDLED_PATH_PATTERNS)) {
    const { size, mtimeMs } = statSync(path.join(REPOSITORY_ROOT, filePath));
    hash.update(`${filePath} ${size} ${mtimeMs}\n`);
  }
  return hash.digest('hex');
}

async function exportWebBuild(): Promise<void> {
  const fingerprint = computeSourceFingerprint();
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint) return;

  console.log('Building the browser preview…');
  await runCommand('expo', ['export', '--platform', 'web', '--no-minify', ...METRO_WORKER_ARGUMENTS], {
    workingDirectory: DEV_DIRECTORY,
  });
  // An interrupted export exits with code 0.
  if (!existsSync(path.join(OUTPUT_DIRECTORY, 'index.html'))) throw new Error('expo export wrote no index.html');
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}

/** Builds the dev entry unless the last build is current, serves it until this process exits, and returns its URL. */
export async function serveWebBuild(): Promise<string> {
  await exportWebBuild();
  const serveFile = sirv(OUTPUT_DIRECTORY, { maxAge: 3600, immutable: true });
  const server = createServer((request, response) => {
    // Chromium logs a missing favicon as a console error, which fails a scenario.
    if (request.url === '/favicon.ico') response.writeHead(204).end();
    else serveFile(request, response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
