import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPOSITORY_ROOT } from './paths';
import { addCleanup } from './runCli';

const STOP_TIMEOUT_MS = 15_000;
const START_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 200;

/** Turns off telemetry, update checks and the Google Cloud metadata probe. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

interface ProcessOptions {
  workingDirectory?: string;
  environment?: Record<string, string | undefined>;
  /** Prints the output instead of collecting it for `getOutput`. */
  isOutputInherited?: boolean;
}

export interface RunningProcess {
  command: string;
  exitCode: Promise<number>;
  isRunning: () => boolean;
  getOutput: () => string;
}

/** Starts `command` and stops it, with its descendants, when this process exits. */
export function startProcess(command: string, args: readonly string[], options: ProcessOptions = {}): RunningProcess {
  const outputMode = options.isOutputInherited ? 'inherit' : 'pipe';
  const child = spawn(command, args, {
    cwd: options.workingDirectory ?? REPOSITORY_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.environment },
    stdio: ['ignore', outputMode, outputMode],
    // In its own process group it gets one SIGINT, not two. A second one makes the Firebase CLI leave Java running.
    detached: true,
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  child.on('error', (error) => (output += error.message));
  const exitCode = new Promise<number>((resolve) => child.on('close', (code) => resolve(code ?? 1)));
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  addCleanup(async () => {
    if (child.pid === undefined || !isRunning()) return;
    process.kill(-child.pid, 'SIGINT');
    await Promise.race([exitCode, sleep(STOP_TIMEOUT_MS)]);
    if (isRunning()) process.kill(-child.pid, 'SIGKILL');
  });

  return { command, exitCode, isRunning, getOutput: () => output };
}

/** Runs `command` to completion and returns its output. Throws when the exit code is not 0. */
export async function runCommand(command: string, args: readonly string[], options?: ProcessOptions): Promise<string> {
  const child = startProcess(command, args, options);
  const exitCode = await child.exitCode;
  if (exitCode !== 0) {
    throw new Error(`${child.getOutput()}\n"${command} ${args.join(' ')}" exited with code ${exitCode}`);
  }
  return child.getOutput();
}

/** Polls `isReady`. Throws when `child` exits first or the start timeout expires. */
export async function waitUntilReady(child: RunningProcess, isReady: () => Promise<boolean> | boolean): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady())) {
    if (!child.isRunning()) throw new Error(`${child.getOutput()}\n"${child.command}" exited before it was ready`);
    if (Date.now() > deadline) {
      throw new Error(`${child.getOutput()}\n"${child.command}" was not ready after ${START_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
