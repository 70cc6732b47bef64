import { getLocalDate } from '@safi/core/calendar';
import {
  planAcceptCapture,
  planAddWalletForCapture,
  planDiscardCaptures,
  planSeparateCapture,
  planUndoCaptures,
  reviewCapture,
} from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';
import {
  getInstallmentOccurrence,
  listInstallmentProgress,
  planDeleteInstallmentPlan,
  planPayOccurrence,
  planPayOffInstallments,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
} from '@safi/core/plans';
import { findInPartitions, type Capture, type Transaction } from '@safi/core/records';
import { TEST_TIME_ZONE, type TestPhone, type TestPlanner } from '@safi/core/testing';
import {
  planCreateTransaction,
  planDeleteTransactions,
  planEditTransaction,
  planRestoreTransactions,
} from '@safi/core/transactions';
import {
  getWalletRestriction,
  planChangeLedgerCurrency,
  planCorrectBalance,
  planDeleteWallet,
  planMergeWallets,
  planSaveWallet,
} from '@safi/core/wallets';

import type { ConflictModel, Movement } from './conflictModel';

export const CONVERTIBLE_PURCHASE_ID = 'television';
/** The ledger has a rate for USD and none for this currency. */
const UNPRICED_CURRENCY = 'JPY';

/** `choice` selects among the records that the phone shows. An action that has none does nothing. */
type UserAction = (phone: TestPhone, model: ConflictModel, choice: number) => void;

function pickValue<Value>(values: readonly Value[], choice: number): Value | undefined {
  return values[choice % values.length];
}

export function listCaptures(phone: TestPhone, state: Capture['state']): Capture[] {
  return phone.getData().captures.flatMap(({ records }) => records.filter((capture) => capture.state === state));
}

function findMovement(
  { movements }: ConflictModel,
  record: Pick<Transaction, 'localDate'> | Capture,
): Movement | undefined {
  const date = 'localDate' in record ? record.localDate : getLocalDate(record.receivedAt, TEST_TIME_ZONE);
  return movements.find((movement) => movement.date === date);
}

/** The last write wins per record, so an action supersedes the earlier edits of each movement that it writes. */
function commitAction(phone: TestPhone, model: ConflictModel, plan: TestPlanner): void {
  for (const { collection, record, isGenerated } of phone.commitPlan(plan)) {
    const movement = collection === 'transactions' && !isGenerated && findMovement(model, record);
    if (movement) model.lastEdits.delete(movement);
  }
}

const TRANSACTION_ACTIONS = {
  receiveAlert(phone, { movements }, choice) {
    const alert = pickValue(
      movements.flatMap(({ alerts }) => alerts),
      choice,
    );
    if (alert) phone.receiveAlerts([alert]);
  },
  acceptCapture(phone, model, choice) {
    const capture = pickValue(listCaptures(phone, 'pending'), choice);
    if (!capture) return;
    commitAction(phone, model, (data, now) => planAddWalletForCapture(data, capture.id, now));
    commitAction(phone, model, (data, now) => {
      const { suggestion } = reviewCapture(data, capture, now);
      const other = suggestion?.kind === 'duplicate' ? (suggestion.capture as Capture) : suggestion?.transaction;
      const isSame = other !== undefined && findMovement(model, other) === findMovement(model, capture);
      return planAcceptCapture(data, capture.id, now, { matchDecision: isSame ? 'confirm' : undefined });
    });
  },
  discardCapture(phone, model, choice) {
    const capture = pickValue(listCaptures(phone, 'pending'), choice);
    const movement = capture && findMovement(model, capture);
    if (!movement) return;
    phone.commitPlan((data, now) => planDiscardCaptures(data, [capture.id], now));
    model.removed.add(movement);
    model.lastEdits.delete(movement);
  },
  undoCapture(phone, model, choice) {
    const capture = pickValue(listCaptures(phone, 'posted'), choice);
    if (capture && findInPartitions(phone.getData().transactions, capture.transactionId ?? ''))
      commitAction(phone, model, (data, now) => planUndoCaptures(data, [capture.id], now));
  },
  typeEntry(phone, model, choice) {
    const shown = [...phone.listTransactions(), ...listCaptures(phone, 'posted')].map((record) =>
      findMovement(model, record),
    );
    const untyped = model.movements.filter((other) => other.entry && !model.typed.has(other) && !shown.includes(other));
    const movement = pickValue(untyped, choice);
    if (!movement?.entry) return;
    const { date } = movement;
    const defaults = { kind: 'expense', transferDirection: 'debit', walletId: 'bank', categoryId: 'other' } as const;
    const entry = { ...defaults, currency: 'EGP', date, time: '12:00', ...movement.entry };
    const wallet = findWallet(phone.getData(), entry.counterpartWalletId ?? entry.walletId);
    if (!wallet || wallet.currency === UNPRICED_CURRENCY) return;
    phone.commitPlan((data, now) => planCreateTransaction(data, { id: `entry-${date}`, entry }, now));
    model.typed.add(movement);
  },
  addNote(phone, model, choice) {
    const transaction = pickValue(phone.listTransactions(), choice);
    if (!transaction) return;
    const note = `Note ${choice}.`;
    phone.commitPlan((data, now) => planEditTransaction(data, transaction.id, { note }, now));
    const movement = findMovement(model, transaction);
    if (movement) model.lastEdits.set(movement, { note });
  },
  deleteTransaction(phone, model, choice) {
    const transaction = pickValue(phone.listTransactions(), choice);
    const movement = transaction && findMovement(model, transaction);
    if (!movement) return;
    phone.commitPlan((data) => planDeleteTransactions(data, [transaction.id]));
    model.removed.add(movement);
    model.lastEdits.set(movement, { isDeletion: true });
  },
  separateCapture(phone, model, choice) {
    const capture = pickValue([...listCaptures(phone, 'merged'), ...listCaptures(phone, 'posted')], choice);
    const movement = capture && findMovement(model, capture);
    if (!movement) return;
    commitAction(phone, model, (data, now) => planSeparateCapture(data, capture.id, now));
    model.separated.add(movement);
  },
  restoreTransaction(phone, model, choice) {
    const deleted = phone.getData().transactions.flatMap(({ deletedRecords }) => deletedRecords);
    const transaction = pickValue(
      deleted.filter((record) => findMovement(model, record)),
      choice,
    );
    if (transaction) commitAction(phone, model, (data) => planRestoreTransactions(data, [transaction.id]));
  },
} satisfies Record<string, UserAction>;

const WALLET_ACTIONS = {
  deleteWallet(phone) {
    phone.commitPlan((data) => (getWalletRestriction(data, 'spare') ? [] : planDeleteWallet(data, 'spare')));
  },
  changeWalletCurrency(phone, _model, choice) {
    const wallet = findWallet(phone.getData(), 'spare');
    const currency = pickValue(['USD', UNPRICED_CURRENCY, 'EGP'], choice);
    if (wallet && currency && !getWalletRestriction(phone.getData(), wallet.id))
      phone.commitPlan((data) => planSaveWallet(data, { ...wallet, currency }));
  },
  renameWallet(phone, _model, choice) {
    const wallet = pickValue(phone.getData().wallets, choice);
    if (wallet) phone.commitPlan((data) => planSaveWallet(data, { ...wallet, name: `Wallet ${choice}` }));
  },
  mergeWallets(phone, _model, choice) {
    const walletIds = choice % 2 === 0 ? ['spare', 'spareCopy'] : ['spareCopy', 'spare'];
    const [source, target] = walletIds.map((id) => findWallet(phone.getData(), id));
    if (source && source.currency === target?.currency)
      phone.commitPlan((data) => planMergeWallets(data, { sourceId: source.id, targetId: target.id }));
  },
  countCash(phone, model, choice) {
    model.cashMinor = choice * 100;
    phone.commitPlan((data, now) => planCorrectBalance(data, { walletId: 'cash', balanceMinor: model.cashMinor }, now));
  },
  changeMainCurrency(phone, model) {
    const isInPounds = phone.getData().ledger.currency === 'EGP';
    const change = isInPounds ? { currency: 'USD', price: '0.02' } : { currency: 'EGP', price: '50' };
    phone.commitPlan((data, now) => planChangeLedgerCurrency(data, change, getLocalDate(now, TEST_TIME_ZONE)));
    model.currency = change.currency;
  },
} satisfies Record<string, UserAction>;

const INSTALLMENT_ACTIONS = {
  convertPurchase(phone) {
    const purchase = findInPartitions(phone.getData().transactions, CONVERTIBLE_PURCHASE_ID);
    if (purchase) phone.commitPlan((data) => planSaveInstallmentPlan(data, proposeInstallmentPlan(data, purchase, 6)));
  },
  payInstallment(phone) {
    const [progress] = listInstallmentProgress(phone.getData());
    const occurrence = progress?.nextInstallment && getInstallmentOccurrence(progress, progress.nextInstallment);
    if (occurrence) phone.commitPlan((data, now) => planPayOccurrence(data, occurrence, now));
  },
  payOffPlan(phone) {
    phone.commitPlan((data, now) => data.installmentPlans.flatMap(({ id }) => planPayOffInstallments(data, id, now)));
  },
  deletePlan(phone) {
    phone.commitPlan((data) => data.installmentPlans.flatMap(({ id }) => planDeleteInstallmentPlan(data, id)));
  },
} satisfies Record<string, UserAction>;

/** What a user can do on one phone, through the app's own planners, by the records that it concerns. */
export const ACTION_GROUPS = {
  transactions: TRANSACTION_ACTIONS,
  wallets: WALLET_ACTIONS,
  installments: INSTALLMENT_ACTIONS,
};
