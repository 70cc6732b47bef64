import { DAY_MS } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';

import { listEqualAmountCaptures, type Batch } from '../batch/batch';
import { getMergedCaptureKey } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { compareArrival, hasClockTime, isParsedCapture, type ParsedCapture } from '../captureFields';
import { routeWallet } from '../routing/routeWallet';
import { compareAlerts, hasSameSource, isComparable } from './compareAlerts';
import { compareVerdicts, type DuplicateMatch } from './match';

/** A text can be pasted long after the phone captured it. */
const DUPLICATE_WINDOW_MS = 90 * DAY_MS;

/** Returns the captures that were merged into `capture`. */
export function listMergedCaptures(batch: Batch, capture: ParsedCapture): ParsedCapture[] {
  const range = getRangeAround(capture.receivedAt, DUPLICATE_WINDOW_MS);
  return batch.captures
    .listByKeys([getMergedCaptureKey(capture.id)], range)
    .filter(isParsedCapture)
    .sort(compareArrival);
}

/** True when the amount returned to the wallet between the two texts, and no time or reference ties them together. */
function isRepeatAfterReversal(
  batch: Batch,
  original: ParsedCapture,
  capture: ParsedCapture,
  others: ParsedCapture[],
): boolean {
  const { reference, occurredAt, direction } = capture.parsed;
  const isIdentified =
    (reference !== undefined && reference === original.parsed.reference) ||
    (hasClockTime(capture) && occurredAt === original.parsed.occurredAt);
  if (isIdentified || !hasSameSource(original, capture)) return false;
  return others.some(
    (other) =>
      other.parsed.direction !== direction &&
      other.receivedAt > original.receivedAt === other.receivedAt < capture.receivedAt &&
      routeWallet(batch.data, other).wallet === routeWallet(batch.data, original).wallet,
  );
}

/** Compares `capture` with an original and the captures merged into it. Each source joins such a group once. */
function matchGroup(
  batch: Batch,
  capture: ParsedCapture,
  original: ParsedCapture,
  group: ParsedCapture[],
): DuplicateMatch | undefined {
  const relations = group.map((member) => compareAlerts(batch.data, capture, member));
  if (relations.includes('redelivery')) return { kind: 'duplicate', verdict: 'same', capture: original };
  if (relations.includes('otherSource') && !group.some((member) => hasSameSource(member, capture))) {
    // The user may have discarded a notification in order to keep the text.
    return { kind: 'duplicate', verdict: original.state === 'discarded' ? 'ask' : 'same', capture: original };
  }
  return relations.includes('suspected') ? { kind: 'duplicate', verdict: 'ask', capture: original } : undefined;
}

/** Returns the text or notification that `capture` repeats. Of two pending captures, the later one is the duplicate. */
export function findDuplicate(batch: Batch, capture: ParsedCapture): DuplicateMatch | undefined {
  if (capture.channel === 'import') return undefined;
  const others = listEqualAmountCaptures(batch, capture, DUPLICATE_WINDOW_MS, (other) => isComparable(capture, other));
  const matches: DuplicateMatch[] = [];
  for (const [originalId, group] of groupBy(others, ({ id, duplicateOfId }) => duplicateOfId ?? id)) {
    const original = batch.captures.findById(originalId);
    if (!isParsedCapture(original) || originalId === capture.id) continue;
    if (original.state === 'pending' && compareArrival(capture, original) < 0) continue;
    const match = matchGroup(batch, capture, original, group);
    if (match && !isRepeatAfterReversal(batch, original, capture, others)) matches.push(match);
  }
  const getGapMs = (match: DuplicateMatch): number => Math.abs(match.capture.receivedAt - capture.receivedAt);
  return matches.sort((first, second) => compareVerdicts(first, second) || getGapMs(first) - getGapMs(second))[0];
}
