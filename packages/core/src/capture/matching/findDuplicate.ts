import { DAY_MS } from '@safi/core/calendar';

import { getStatedAt, listMergedCaptures, MAX_COPY_DELAY_MS, type Batch } from '../batch/batch';
import { getWalletKey, listPaymentKeys } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { compareArrival, getStatedBalance, isParsedCapture, type ParsedCapture } from '../captureFields';
import { isSenderInQuestion } from '../trust/isTrustedCapture';
import { hasSameSource } from './alertSources';
import { compareAlerts } from './compareAlerts';
import type { DuplicateMatch, Verdict } from './match';

const REDELIVERY_WINDOW_MS = 31 * DAY_MS;

function getGapMs(batch: Batch, first: ParsedCapture, second: ParsedCapture): number {
  return Math.abs(getStatedAt(batch, first) - getStatedAt(batch, second));
}

/**
 * Returns the originals that `capture` may repeat, nearest first. Of two pending captures, the later one is the copy.
 * A text whose sender is in question is no evidence until it is posted.
 */
function listOriginals(batch: Batch, capture: ParsedCapture): ParsedCapture[] {
  const statedAt = getStatedAt(batch, capture);
  const range = getRangeAround(statedAt, capture.channel === 'share' ? MAX_COPY_DELAY_MS : REDELIVERY_WINDOW_MS);
  const candidates = batch.texts.listNearest(listPaymentKeys(capture), statedAt, range);
  return [...new Set(candidates.map(({ id, duplicateOfId }) => duplicateOfId ?? id))]
    .map(batch.captures.findById)
    .filter(isParsedCapture)
    .filter(
      (original) =>
        original.id !== capture.id && (original.state !== 'pending' || compareArrival(original, capture) < 0),
    )
    .filter((original) => original.state === 'posted' || !isSenderInQuestion(batch.data, original))
    .map((original) => ({ original, gapMs: Math.abs(getStatedAt(batch, original) - statedAt) }))
    .sort((first, second) => first.gapMs - second.gapMs || compareArrival(first.original, second.original))
    .map(({ original }) => original);
}

/** Compares two originals, each with the captures merged into it. Each source reports a payment once. */
function compareGroups(batch: Batch, group: ParsedCapture[], otherGroup: ParsedCapture[]): Verdict {
  const pairs = group.flatMap((member) =>
    otherGroup.map((other) => ({ member, other, isSameSource: hasSameSource(member, other) })),
  );
  const isSourceTaken = pairs.some(({ isSameSource }) => isSameSource);
  const verdicts = pairs.map(({ member, other }) => compareAlerts(batch, member, other, isSourceTaken));
  const separatePairs = pairs.filter((_pair, index) => verdicts[index] === 'separate');
  if (separatePairs.some(({ member, other }) => getStatedBalance(member) && getStatedBalance(other))) return 'separate';
  if (verdicts.includes('same')) return 'same';
  const isSeparateInOneSource = separatePairs.some(({ isSameSource }) => isSameSource);
  return verdicts.includes('ask') && !isSeparateInOneSource ? 'ask' : 'separate';
}

/** True when the two are one payment only because each of two sources reports it once. */
function isPairedBySource(batch: Batch, first: ParsedCapture, second: ParsedCapture): boolean {
  return compareAlerts(batch, first, second) === 'same' && compareAlerts(batch, first, second, true) !== 'same';
}

/** Two files are compared as a whole on import, which leaves only its question on the row. */
function findRepeatedRow(batch: Batch, { possibleOriginalId }: ParsedCapture): DuplicateMatch | undefined {
  const original = batch.captures.findById(possibleOriginalId);
  return isParsedCapture(original) ? { kind: 'duplicate', verdict: 'ask', capture: original } : undefined;
}

/** Returns the text, notification or statement row that `capture` repeats. */
export function findDuplicate(batch: Batch, capture: ParsedCapture): DuplicateMatch | undefined {
  if (capture.isMatchRejected) return undefined;
  if (capture.channel === 'import') return findRepeatedRow(batch, capture);
  const group = [capture, ...listMergedCaptures(batch, capture)];
  let question: DuplicateMatch | undefined;
  for (const original of listOriginals(batch, capture)) {
    const verdict = compareGroups(batch, group, [original, ...listMergedCaptures(batch, original)]);
    if (verdict === 'separate') continue;
    // The user may have discarded a notification in order to keep the text.
    const isReplacement = original.state === 'discarded' && isPairedBySource(batch, capture, original);
    if (verdict === 'same' && !isReplacement) return { kind: 'duplicate', verdict, capture: original };
    question ??= { kind: 'duplicate', verdict: 'ask', capture: original };
  }
  return question;
}

/** Returns the copy in the group of `original` where `capture` is a nearer report from a source that the group has. */
function findDisplacedCopy(batch: Batch, capture: ParsedCapture, original: ParsedCapture): ParsedCapture | undefined {
  const [copy, ...otherCopies] = listMergedCaptures(batch, original);
  if (!copy || otherCopies.length > 0) return undefined;
  const [sameSourceCopy, partner] = hasSameSource(capture, copy) ? [copy, original] : [original, copy];
  if (
    !hasSameSource(capture, sameSourceCopy) ||
    getGapMs(batch, capture, partner) >= getGapMs(batch, sameSourceCopy, partner)
  )
    return undefined;
  return isPairedBySource(batch, sameSourceCopy, partner) && compareAlerts(batch, capture, partner) === 'same'
    ? copy
    : undefined;
}

/** Returns the copies by equal balance that `capture`, a movement between them and their original, proves to be payments. */
function listDisprovedCopies(batch: Batch, capture: ParsedCapture): ParsedCapture[] {
  if (capture.walletId === undefined) return [];
  const statedAt = getStatedAt(batch, capture);
  const neighbours = batch.texts.listNearest(
    [getWalletKey(capture.walletId)],
    statedAt,
    getRangeAround(statedAt, REDELIVERY_WINDOW_MS),
  );
  return neighbours.filter(isParsedCapture).filter((copy) => {
    const original = batch.captures.findById(copy.duplicateOfId);
    if (!isParsedCapture(original) || !getStatedBalance(copy) || !getStatedBalance(original)) return false;
    const isBetween = getStatedAt(batch, copy) < statedAt !== getStatedAt(batch, original) < statedAt;
    return isBetween && compareAlerts(batch, copy, original) === 'separate';
  });
}

/** Returns the copies that would not have been merged so, had `capture`, which repeats none, been filed before them. */
export function listMismatchedCopies(batch: Batch, capture: ParsedCapture): ParsedCapture[] {
  if (capture.isMatchRejected || listMergedCaptures(batch, capture).length > 0) return [];
  const displaced = listOriginals(batch, capture).flatMap(
    (original) => findDisplacedCopy(batch, capture, original) ?? [],
  );
  return [...displaced.slice(0, 1), ...listDisprovedCopies(batch, capture)];
}
