import { MINUTE_MS, type Instant } from '@safi/core/calendar';

/** Calls `listener` at the start of each minute, so that every screen changes its date at the same moment. */
export function subscribeToMinutes(getNow: () => Instant, listener: () => void): () => void {
  function scheduleTick(): ReturnType<typeof setTimeout> {
    return setTimeout(runTick, MINUTE_MS - (getNow() % MINUTE_MS));
  }

  function runTick(): void {
    timeoutId = scheduleTick();
    listener();
  }

  let timeoutId = scheduleTick();
  return () => clearTimeout(timeoutId);
}
