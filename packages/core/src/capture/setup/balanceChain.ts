import { MINUTE_MS } from '@safi/core/calendar';

import { sortByTime, type AccountText } from './accountTexts';

const MAX_COPY_DELAY_MS = 10 * MINUTE_MS;

/** A foreign payment with no billed amount gives a wrong figure, which only breaks its own link. */
function getSignedAmount({ capture: { parsed } }: AccountText): number {
  if (!parsed) return 0;
  const { amountMinor } = parsed.billed ?? parsed;
  return (parsed.direction === 'credit' ? amountMinor : -amountMinor) - (parsed.fee?.amountMinor ?? 0);
}

function isCopy(text: AccountText, previous: AccountText | undefined): boolean {
  if (!previous || getSignedAmount(previous) !== getSignedAmount(text)) return false;
  if (previous.statedBalance && text.statedBalance)
    return previous.statedBalance.amountMinor === text.statedBalance.amountMinor;
  return text.occurredAt - previous.occurredAt <= MAX_COPY_DELAY_MS;
}

/** Counts the stated balances that follow from the one before and the amounts in between. */
export function countChainLinks(texts: readonly AccountText[]): number {
  let linkCount = 0;
  let balanceMinor: number | undefined;
  let changeMinor = 0;
  let previous: AccountText | undefined;
  for (const text of sortByTime(texts)) {
    if (!isCopy(text, previous)) changeMinor += getSignedAmount(text);
    previous = text;
    if (!text.statedBalance) continue;
    if (changeMinor !== 0 && text.statedBalance.amountMinor - changeMinor === balanceMinor) linkCount += 1;
    balanceMinor = text.statedBalance.amountMinor;
    changeMinor = 0;
  }
  return linkCount;
}

/** Positive when two sets of texts fill each other's gaps, negative when they break each other's chain. */
export function getChainGain(first: readonly AccountText[], second: readonly AccountText[]): number {
  return countChainLinks([...first, ...second]) - countChainLinks(first) - countChainLinks(second);
}
