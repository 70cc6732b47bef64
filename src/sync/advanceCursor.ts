import { MINUTE_MS, type Instant } from '@safi/core/calendar';

import { compareSyncPositions, MICROSECONDS_PER_MILLISECOND, type SyncPosition } from '@/services/remoteStore';
import type { PullCursor } from '@/storage/accountMetadata';

/** `syncedAt` is the time at which a write began, so a document can appear this long after later ones. */
export const OVERLAP_MS = 5 * MINUTE_MS;

interface PullProgress {
  /** The position of the last document that the pull has stored. */
  position: SyncPosition;
  startedAt: Instant;
  now: Instant;
}

function getLaterPosition(first: SyncPosition, second: SyncPosition): SyncPosition {
  return compareSyncPositions(first, second) >= 0 ? first : second;
}

/**
 * Returns the cursor for a pull that began at `initialCursor`. The overlap before the newest document is read again
 * until one pull has begun after it closed. Device time is used only as a duration, so a skewed clock is harmless.
 */
export function advanceCursor(initialCursor: PullCursor | undefined, progress: PullProgress): PullCursor {
  const { position, startedAt, now } = progress;
  const overlapStart = { ...position, syncedAt: position.syncedAt - OVERLAP_MS * MICROSECONDS_PER_MILLISECOND };
  if (!initialCursor) return { settled: overlapStart, newest: position, newestReadAt: now };

  const { settled, newest, newestReadAt } = initialCursor;
  const order = compareSyncPositions(position, newest);
  const hasReadClosedOverlap = order >= 0 && startedAt - newestReadAt >= OVERLAP_MS;
  return {
    settled: getLaterPosition(hasReadClosedOverlap ? newest : settled, overlapStart),
    newest: order > 0 ? position : newest,
    newestReadAt: order > 0 ? now : newestReadAt,
  };
}
