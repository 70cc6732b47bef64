import { DAY_MS } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import type { Draft, Transaction, Wallet } from '@safi/core/records';

import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { identifyName } from '../matching/identifyParty';
import { CLEARING_WINDOW_MS } from '../matching/transferSides';
import { rebuildTransaction } from '../posting/combineTransactions';
import { contradictsLast4 } from '../routing/walletIdentity';
import { getRemainingGap, listBalanceSteps, listUnbilledTexts } from './balanceSteps';

export interface CounterpartInference {
  /** `side` with the other wallet, where the evidence selects one. */
  transaction: Draft<Transaction>;
  /** The wallets among which only the user can choose. */
  walletOptions: Wallet[];
}

export function getRepaymentKey({ walletId }: Draft<Transaction>): AnswerKey {
  return { kind: 'repaymentSource', subject: [walletId] };
}

function hasFittingGap(batch: Batch, wallet: Wallet, side: Draft<Transaction>): boolean {
  const { id, direction, amountMinor, occurredAt } = side;
  const [earlierMs, laterMs] = direction === 'credit' ? [CLEARING_WINDOW_MS, DAY_MS] : [DAY_MS, CLEARING_WINDOW_MS];
  return listBalanceSteps(batch, wallet, occurredAt).some(
    (step) =>
      step.gapMinor !== 0 &&
      step.endAt >= occurredAt - earlierMs &&
      step.startAt <= occurredAt + laterMs &&
      listUnbilledTexts(step).length === 0 &&
      getRemainingGap(batch, step, id) === (direction === 'credit' ? -amountMinor : amountMinor),
  );
}

/** A card is repaid from a bank account, or from a mobile wallet where the user has none. */
function listRepaymentWallets(wallets: Wallet[], { direction }: Draft<Transaction>): Wallet[] {
  const listByType = (walletType: Wallet['type']): Wallet[] => wallets.filter(({ type }) => type === walletType);
  if (direction === 'debit') return listByType('card').filter(({ cardKind }) => cardKind !== 'prepaid');
  return listByType('bank').length > 0 ? listByType('bank') : listByType('mobile');
}

/**
 * Finds the other wallet of a card repayment, or of a transfer in the user's name, that only one text states. It is the
 * wallet whose gap fits. For a repayment it is otherwise the remembered wallet, or the only one.
 */
export function inferCounterpart(batch: Batch, side: Draft<Transaction>): CounterpartInference {
  const { data } = batch;
  const unchanged = { transaction: side, walletOptions: [] };
  const capture = batch.captures.findById(side.captureId);
  if (!capture?.parsed || side.link || side.splits || side.counterpartWalletId !== side.inferredWalletId)
    return unchanged;
  const { isCardRepayment, merchant, counterpartLast4 } = capture.parsed;
  const isRepayment = isCardRepayment === true && side.isOwnTransfer === true;
  if (!isRepayment && (side.type !== 'transfer' || identifyName(data, merchant) !== 'own')) return unchanged;

  function selectWallet(wallet: Wallet | undefined): CounterpartInference {
    const fields = { counterpartWalletId: wallet?.id, inferredWalletId: wallet?.id };
    const transaction = rebuildTransaction(data, { ...side, ...fields, counterpartAmountMinor: undefined });
    return { transaction, walletOptions: [] };
  }

  const wallets = listPaymentWallets(data).filter(
    ({ id, currency }) => id !== side.walletId && currency === side.currency,
  );
  const gapWallets = wallets.filter((wallet) => hasFittingGap(batch, wallet, side));
  if (gapWallets.length === 1) return selectWallet(gapWallets[0]);
  if (!isRepayment || capture.isMatchRejected) return selectWallet(undefined);

  const possibleWallets = wallets.filter((wallet) => !contradictsLast4(wallet, counterpartLast4));
  const answer = findAnswer(data, getRepaymentKey(side));
  const rememberedWallet = possibleWallets.find(({ id }) => id === answer?.targetId);
  if (rememberedWallet || answer?.verdict === 'separate') return selectWallet(rememberedWallet);
  const walletOptions = listRepaymentWallets(possibleWallets, side);
  return walletOptions.length > 1 ? { ...selectWallet(undefined), walletOptions } : selectWallet(walletOptions[0]);
}
