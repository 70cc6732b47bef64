import { DAY_MS } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import type { Draft, Transaction, Wallet } from '@safi/core/records';

import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import type { Batch } from '../batch/batch';
import { identifyName, isCertainOwnName } from '../matching/identifyParty';
import { paysCardIssuer } from '../matching/namesOtherWallet';
import { CLEARING_WINDOW_MS } from '../matching/transferSides';
import { rebuildTransaction } from '../posting/combineTransactions';
import { contradictsLast4 } from '../routing/walletIdentity';
import { getRemainingGap, isBalanced, listBalanceSteps, listUnbilledTexts, type BalanceStep } from './balanceSteps';

export interface CounterpartInference {
  /** `side` with the other wallet, where the evidence selects one. */
  transaction: Draft<Transaction>;
  /** The wallets among which only the user can choose. */
  walletOptions: Wallet[];
  /** `side` states a name that can be the user's or a namesake's. */
  isNameAmbiguous?: boolean;
}

export function getRepaymentKey({ walletId }: Draft<Transaction>): AnswerKey {
  return { kind: 'repaymentSource', subject: [walletId] };
}

/** Returns the period in which the other wallet's balance can show `side`. A credit can lag its debit by days. */
function getBookingRange({ direction, occurredAt }: Draft<Transaction>): Pick<BalanceStep, 'startAt' | 'endAt'> {
  const [earlierMs, laterMs] = direction === 'credit' ? [CLEARING_WINDOW_MS, DAY_MS] : [DAY_MS, CLEARING_WINDOW_MS];
  return { startAt: occurredAt - earlierMs, endAt: occurredAt + laterMs };
}

function listBookingSteps(batch: Batch, wallet: Wallet, side: Draft<Transaction>): BalanceStep[] {
  const { startAt, endAt } = getBookingRange(side);
  const steps = listBalanceSteps(batch, wallet, side.occurredAt);
  const laterSteps = steps.some((step) => step.endAt >= endAt) ? [] : listBalanceSteps(batch, wallet, endAt);
  return [...steps, ...laterSteps].filter((step) => step.endAt >= startAt && step.startAt <= endAt);
}

function hasFittingGap(batch: Batch, wallet: Wallet, side: Draft<Transaction>): boolean {
  const { id, direction, amountMinor } = side;
  return listBookingSteps(batch, wallet, side).some(
    (step) =>
      step.gapMinor !== 0 &&
      listUnbilledTexts(step).length === 0 &&
      getRemainingGap(batch, step, id) === (direction === 'credit' ? -amountMinor : amountMinor),
  );
}

/** True when the texts of `wallet` explain every change of its balance from before `side` until it would be booked. */
function isExcludedByBalances(batch: Batch, wallet: Wallet, side: Draft<Transaction>): boolean {
  const steps = listBookingSteps(batch, wallet, side);
  return (
    steps.some(({ startAt }) => startAt < side.occurredAt) &&
    steps.some(({ endAt }) => endAt >= getBookingRange(side).endAt) &&
    steps.every(isBalanced)
  );
}

function selectCounterpart(
  { data }: Batch,
  side: Draft<Transaction>,
  wallet: Wallet | undefined,
): CounterpartInference {
  if (wallet?.id === side.counterpartWalletId) return { transaction: side, walletOptions: [] };
  const fields = { counterpartWalletId: wallet?.id, inferredWalletId: wallet?.id, counterpartAmountMinor: undefined };
  return { transaction: rebuildTransaction(data, { ...side, ...fields, type: 'transfer' }), walletOptions: [] };
}

/** With no tracked wallet on the other side, the name alone decides whether the money stayed the user's. */
function inferUntrackedAccount(batch: Batch, side: Draft<Transaction>, name: string): CounterpartInference {
  if (!isCertainOwnName(batch.data, name))
    return { ...selectCounterpart(batch, side, undefined), isNameAmbiguous: true };
  const ownSide = side.isOwnTransfer ? side : { ...side, isOwnTransfer: true, isOwnByName: true };
  return selectCounterpart(batch, rebuildTransaction(batch.data, ownSide), undefined);
}

/** Returns the remembered wallet, none where the user said that it is untracked, and otherwise every possible one. */
function listRepaymentWallets({ data }: Batch, side: Draft<Transaction>, wallets: Wallet[]): Wallet[] {
  const answer = findAnswer(data, getRepaymentKey(side));
  const remembered = wallets.filter(({ id }) => id === answer?.targetId);
  if (remembered.length > 0 || answer?.verdict === 'separate') return remembered;
  const listByType = (walletType: Wallet['type']): Wallet[] => wallets.filter(({ type }) => type === walletType);
  if (side.direction === 'debit') return listByType('card').filter(({ cardKind }) => cardKind !== 'prepaid');
  return listByType('bank').length > 0 ? listByType('bank') : listByType('mobile');
}

/**
 * Finds the other wallet of a movement that only one text states: a payment to a card's issuer, a transfer in the user's
 * name that fills a gap, or a card repayment. A repayment's is the one whose gap fits, else the remembered or only one
 * that its balances do not exclude.
 */
export function inferCounterpart(batch: Batch, side: Draft<Transaction>): CounterpartInference {
  const { data } = batch;
  const capture = batch.captures.findById(side.captureId);
  const isDecided =
    capture?.isMatchRejected === true || (side.link ?? side.splits ?? side.installmentPlanId) !== undefined;
  if (!capture?.parsed || isDecided || side.counterpartWalletId !== side.inferredWalletId)
    return { transaction: side, walletOptions: [] };

  const { isCardRepayment, merchant, counterpartLast4 } = capture.parsed;
  const isRepayment = isCardRepayment === true && side.isOwnTransfer === true;
  const party = side.type === 'transfer' ? identifyName(data, merchant) : undefined;
  const canBeOwnMoney = isRepayment || party === 'own' || party === 'compatible';
  const wallets = listPaymentWallets(data).filter(
    ({ id, currency }) => id !== side.walletId && currency === side.currency,
  );
  const provenWallets = wallets.filter(
    (wallet) => paysCardIssuer(data, side, wallet) || (canBeOwnMoney && hasFittingGap(batch, wallet, side)),
  );
  if (provenWallets.length === 1) return selectCounterpart(batch, side, provenWallets[0]);
  if (!canBeOwnMoney) return selectCounterpart(batch, side, undefined);
  if (!isRepayment) return inferUntrackedAccount(batch, side, merchant ?? '');

  const walletOptions = listRepaymentWallets(
    batch,
    side,
    wallets.filter((wallet) => !contradictsLast4(wallet, counterpartLast4)),
  ).filter((wallet) => !isExcludedByBalances(batch, wallet, side));
  if (walletOptions.length <= 1) return selectCounterpart(batch, side, walletOptions[0]);
  return { ...selectCounterpart(batch, side, undefined), walletOptions };
}
