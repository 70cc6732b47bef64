import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID, type EmulatorName } from '../emulators/emulatorConfig';
import { runCommand, startProcess, waitUntilReady, type RunningProcess } from './childProcess';
import { REPOSITORY_ROOT } from './paths';
import { requireExecutable } from './prerequisites';
import { addCleanup } from './runCli';

const CONFIG_PATH = path.join(REPOSITORY_ROOT, 'firebase.dev.json');
const LAN_CONFIG_PATH = path.join(REPOSITORY_ROOT, 'firebase.lan.json');
const READY_MESSAGE = 'All emulators ready';
/** The emulator's load is too light to repay the optimizing compiler or a parallel garbage collector. */
const JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** The CLI has no host option, so this writes a copy of the configuration that listens on every interface. */
async function writeLanConfig(names: readonly EmulatorName[]): Promise<string> {
  const config = JSON.parse(await readFile(CONFIG_PATH, 'utf8')) as { emulators: Record<string, object> };
  for (const name of names) config.emulators[name] = { ...config.emulators[name], host: '0.0.0.0' };
  await writeFile(LAN_CONFIG_PATH, JSON.stringify(config));
  addCleanup(() => rm(LAN_CONFIG_PATH));
  return LAN_CONFIG_PATH;
}

/** The hub's locator file is named after the project alone, so concurrent runs need separate directories. */
async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'safi-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts the emulators, and points the Admin SDK of this process and its children at them. */
export async function startEmulators(names: readonly EmulatorName[], { isLan = false } = {}): Promise<RunningProcess> {
  requireExecutable('firebase');
  requireExecutable('java');
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  if (names.includes('functions')) await runCommand('npm', ['run', 'build:functions']);

  const configPath = isLan ? await writeLanConfig(names) : CONFIG_PATH;
  const emulators = startProcess(
    'firebase',
    ['emulators:start', '--config', configPath, '--project', PROJECT_ID, '--only', names.join(',')],
    { environment: { TMPDIR: await createTemporaryDirectory(), JAVA_TOOL_OPTIONS: JAVA_OPTIONS } },
  );
  await waitUntilReady(emulators, () => emulators.getOutput().includes(READY_MESSAGE));
  // The CLI reports that it is ready even when the functions bundle throws on load.
  if (emulators.getOutput().includes('Failed to load function definition')) throw new Error(emulators.getOutput());
  return emulators;
}
