import { MINUTE_MS } from '@safi/core/calendar';
import type { Capture, Draft } from '@safi/core/records';

import { hasClockTime, readBankText, type BankText, type TextWallet } from './bankText';

/** How many of the following texts are searched for the one that continues a balance. */
const MAX_LOOKAHEAD_COUNT = 8;

function getSortInstant({ earliestAt, latestAt }: BankText): number {
  return Math.max(earliestAt, latestAt - MINUTE_MS);
}

/** A total order, so that every device agrees. */
function compareTimes(first: BankText, second: BankText): number {
  return (
    getSortInstant(first) - getSortInstant(second) ||
    first.capture.receivedAt - second.capture.receivedAt ||
    (first.capture.id < second.capture.id ? -1 : 1)
  );
}

export function continuesBalance(text: BankText, balanceMinor: number | undefined): boolean {
  const { statedMinor, changeMinor, capture } = text;
  if (balanceMinor === undefined || statedMinor === undefined || changeMinor === undefined) return false;
  const stepMinor = statedMinor - balanceMinor;
  return stepMinor === changeMinor || (capture.parsed?.isDirectionUnsure === true && stepMinor === -changeMinor);
}

function getBalanceAfter({ statedMinor, changeMinor }: BankText, balanceMinor: number | undefined): number | undefined {
  if (statedMinor !== undefined) return statedMinor;
  return balanceMinor === undefined || changeMinor === undefined ? undefined : balanceMinor + changeMinor;
}

/** Returns the text of `following` that the balances put before `first`, if any. */
function findPredecessor<Text extends BankText>(
  first: Text,
  following: readonly Text[],
  balanceMinor: number | undefined,
): Text | undefined {
  const candidates = following.filter(({ earliestAt }) => earliestAt <= first.latestAt);
  const continuation = candidates.find((text) => continuesBalance(text, balanceMinor));
  if (continuation) return continuation;
  const predecessor = candidates.find(
    (text) =>
      continuesBalance(first, getBalanceAfter(text, balanceMinor)) && !continuesBalance(text, first.statedMinor),
  );
  const others = candidates.filter((text) => text !== predecessor);
  return predecessor && (findPredecessor(predecessor, others, balanceMinor) ?? predecessor);
}

/** Reorders `texts`, which are sorted by time, wherever their balances chain in another order. */
function chainBalances<Text extends BankText>(texts: Text[]): void {
  let balanceMinor: number | undefined;
  for (const [index, text] of texts.entries()) {
    const predecessor = continuesBalance(text, balanceMinor)
      ? undefined
      : findPredecessor(text, texts.slice(index + 1, index + 1 + MAX_LOOKAHEAD_COUNT), balanceMinor);
    if (predecessor) {
      texts.copyWithin(index + 1, index, texts.indexOf(predecessor, index));
      texts[index] = predecessor;
    }
    balanceMinor = getBalanceAfter(predecessor ?? text, balanceMinor);
  }
}

/** A repeated text is a copy when it states a clock time, or a balance that does not follow from the one before. */
function removeCopies<Text extends BankText>(texts: readonly Text[]): Text[] {
  const rawTexts = new Set<string>();
  let balanceMinor: number | undefined;
  return texts.filter((text) => {
    const { capture, statedMinor } = text;
    const isRepeated = capture.state === 'pending' && !capture.isMatchRejected && rawTexts.has(capture.rawText);
    const breaksChain = statedMinor !== undefined && !continuesBalance(text, balanceMinor);
    if (isRepeated && capture.channel !== 'import' && (breaksChain || hasClockTime(capture))) return false;
    rawTexts.add(capture.rawText);
    balanceMinor = getBalanceAfter(text, balanceMinor);
    return true;
  });
}

/** Hands the times of `texts` out again in their order. A text is strictly later than the balance before it. */
function assignTimes(texts: readonly BankText[]): void {
  const instants = texts.map(({ occurredAt }) => occurredAt).sort((first, second) => first - second);
  let minimumAt = 0;
  for (const [index, text] of texts.entries()) {
    text.occurredAt = Math.max(instants[index] ?? 0, minimumAt);
    minimumAt = text.occurredAt + (text.statedMinor === undefined ? 0 : 1);
  }
}

/** A merged `copy` gives `original` its time when it arrived earlier, and the figures that `original` lacks. */
function completeFromCopy(original: BankText, copy: BankText): void {
  const addsFee = copy.capture.parsed?.fee !== undefined && original.capture.parsed?.fee === undefined;
  original.statedMinor ??= copy.statedMinor;
  original.changeMinor = (addsFee ? copy.changeMinor : undefined) ?? original.changeMinor ?? copy.changeMinor;
  if (copy.capture.receivedAt >= original.capture.receivedAt) return;
  original.occurredAt = Math.min(original.occurredAt, copy.occurredAt);
  original.earliestAt = Math.min(original.earliestAt, original.occurredAt);
  original.latestAt = Math.min(original.latestAt, copy.latestAt);
}

/**
 * Returns `captures` as the texts of `wallet`, oldest first: by stated time, by how their balances chain, and by
 * arrival. Leaves out copies, and discarded and unreadable captures.
 */
export function orderBankTexts<Value extends Draft<Capture>>(
  captures: readonly Value[],
  wallet: TextWallet,
  timeZone: string,
): BankText<Value>[] {
  const originals = new Map<string | undefined, BankText<Value>>();
  const copies: BankText[] = [];
  for (const capture of captures) {
    if (capture.deleted || capture.state === 'discarded' || !(capture.parsed ?? capture.notice)) continue;
    const text = readBankText(capture, wallet, timeZone);
    if (capture.state === 'merged') copies.push(text);
    else originals.set(capture.id, text);
  }
  for (const copy of copies.sort(compareTimes)) {
    const original = originals.get(copy.capture.duplicateOfId);
    if (original) completeFromCopy(original, copy);
  }

  const texts = removeCopies([...originals.values()].sort(compareTimes));
  if (texts.some(({ statedMinor }) => statedMinor !== undefined)) chainBalances(texts);
  assignTimes(texts);
  return texts;
}
