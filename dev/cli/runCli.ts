import { constants } from 'node:os';

type Cleanup = () => Promise<void> | void;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers `cleanup` to run before the process exits. Cleanups run in reverse order of registration. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

function printError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
}

async function exitAfterCleanups(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      printError(error);
    }
  }
  process.exit(exitCode);
}

/** Runs `main`, which resolves to the exit code. The cleanups run on success, on failure and on a signal. */
export function runCli(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitAfterCleanups(128 + constants.signals[signal]));
  }
  function handleError(error: unknown): void {
    if (!isExiting) printError(error);
    void exitAfterCleanups(1);
  }
  process.on('uncaughtException', handleError);
  main().then(exitAfterCleanups, handleError);
}
