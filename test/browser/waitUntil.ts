import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Repeats `assert` until it does not throw. After `timeoutMs` it throws the last failure. */
export async function waitUntil(assert: () => Promise<unknown> | void, timeoutMs = 20_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    try {
      await assert();
      return;
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  await assert();
}
