import { getAmountIn, isCreditWallet, setCreditLimit } from '@safi/core/ledger';
import { memoizeByPartition, type Capture, type Draft, type MonthPartition, type Wallet } from '@safi/core/records';

import { addChanges, getStatedAt, type Batch } from '../batch/batch';

/** Returns each wallet's first text with each limit. `captures` are newest first. */
function selectLimitTexts(captures: readonly Draft<Capture>[]): Draft<Capture>[] {
  const textsByLimit = new Map<string, Draft<Capture>>();
  for (const capture of captures) {
    const { parsed, notice, state, walletId, isSenderUnconfirmed } = capture;
    const limit = (parsed ?? notice)?.creditLimit;
    if (limit && state !== 'discarded' && !isSenderUnconfirmed)
      textsByLimit.set(`${walletId} ${limit.amountMinor}`, capture);
  }
  return [...textsByLimit.values()];
}

const selectMonthTexts = memoizeByPartition(({ records }: MonthPartition<Capture>) => selectLimitTexts(records));

function applyLimitText(batch: Batch, card: Draft<Wallet>, text: Draft<Capture>): Draft<Wallet> {
  const limitMinor = getAmountIn(card, (text.parsed ?? text.notice)?.creditLimit) ?? 0;
  const statedAt = getStatedAt(batch, text);
  const { amountMinor, startAt = -Infinity } = card.creditLimits?.at(-1) ?? {};
  return limitMinor > 0 && limitMinor !== amountMinor && statedAt > startAt
    ? setCreditLimit(card, limitMinor, statedAt)
    : card;
}

/** Adds each new limit that a card's texts state to that card, so that it also serves the texts that state none. */
export function learnCreditLimits(batch: Batch): void {
  const { data, changedCaptures } = batch;
  const storedTexts = data.captures.flatMap((partition) => selectMonthTexts(partition));
  const stagedTexts = selectLimitTexts([...changedCaptures.values()].reverse());
  const texts = [...storedTexts, ...stagedTexts].sort(
    (first, second) => getStatedAt(batch, first) - getStatedAt(batch, second),
  );
  for (const card of data.wallets) {
    const record = texts
      .filter(({ walletId }) => walletId === card.id)
      .reduce((wallet: Draft<Wallet>, text) => applyLimitText(batch, wallet, text), card);
    if (record !== card && isCreditWallet(data, card)) addChanges(batch, [{ collection: 'wallets', record }]);
  }
}
