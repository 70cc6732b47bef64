import type { Instant } from '@safi/core/calendar';
import { planLinkShareRepayments } from '@safi/core/capture';
import { normalizeForSearch } from '@safi/core/language';
import { getMovementKind, isLedgerOwner } from '@safi/core/ledger';
import { listMovements } from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import {
  deriveId,
  MAX_SHARE_COUNT,
  previewChanges,
  type AccountData,
  type Debt,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import {
  canChangeTransaction,
  getChangeableTransaction,
  planReplaceTransaction,
} from '../editing/planUpdateTransaction';

/** The user has one of the shares. */
export const MAX_PERSON_COUNT = MAX_SHARE_COUNT - 1;

/** What another person owes for a purchase, in the purchase's currency. */
export interface PersonAmount {
  name: string;
  amountMinor: number;
}

/** A payment of an installment plan or a circle already belongs to that plan. Only a ledger's owner writes its debts. */
export function canSplitWithPeople(data: AccountData, transaction: Transaction): boolean {
  const isPurchase = getMovementKind(transaction) === 'spending' && (transaction.link?.kind ?? 'rule') === 'rule';
  return isPurchase && isLedgerOwner(data) && canChangeTransaction(data, transaction);
}

export function isSameName(first: string, second: string): boolean {
  return normalizeForSearch(first.trim()) === normalizeForSearch(second.trim());
}

/** Returns the share of each of `personCount` other people. The user takes the rounding remainder. */
export function getEqualShare(totalMinor: number, personCount: number): number {
  return Math.floor(totalMinor / (personCount + 1));
}

/** Negative when `people` owe more than `totalMinor`. */
export function getOwnShare(totalMinor: number, people: readonly PersonAmount[]): number {
  return totalMinor - sumBy(people, ({ amountMinor }) => amountMinor);
}

/** Returns the person's debt in the currency that the purchase was billed in, preferring one that it has a share in. */
function findPersonDebt(data: AccountData, purchase: Transaction, name: string): Debt | undefined {
  const currency = purchase.billedCurrency ?? purchase.currency;
  const debts = data.debts
    .filter((debt) => debt.direction === 'owedToMe' && debt.currency === currency && isSameName(debt.name, name))
    .sort((first, second) => second.createdAt - first.createdAt);
  return debts.find(({ id }) => purchase.shares?.some(({ debtId }) => debtId === id)) ?? debts[0];
}

function getNewDebtId(purchase: Transaction, name: string): string {
  return deriveId('share', purchase.id, name);
}

function buildDebt(purchase: Transaction, name: string, createdAt: Instant): Draft<Debt> {
  const { ledgerId, billedCurrency: currency = purchase.currency } = purchase;
  return { id: getNewDebtId(purchase, name), ledgerId, name, currency, direction: 'owedToMe', createdAt };
}

/** Deletes the debts that an earlier split of `purchase` created and that have no movement left. */
function planDeleteUnusedDebts(data: AccountData, purchase: Transaction): RecordChange[] {
  return data.debts
    .filter((debt) => debt.id === getNewDebtId(purchase, debt.name) && listMovements(data, debt).length === 0)
    .map((debt) => ({ collection: 'debts', record: { ...debt, deleted: true } }));
}

/**
 * Makes each of `people` owe a part of the purchase, and links their transfers that have arrived. No `people` removes
 * the split. Throws when the transaction is no purchase, when a name repeats, or when `people` owe more than it cost.
 */
export function planSplitWithPeople(
  data: AccountData,
  transactionId: string,
  people: readonly PersonAmount[],
  now: Instant,
): RecordChange[] {
  const original = getChangeableTransaction(data, transactionId);
  const ownMinor = getOwnShare(original.amountMinor, people);
  if (!canSplitWithPeople(data, original)) throw new RangeError(`transactionId "${transactionId}" cannot be split`);
  if (ownMinor < 0) throw new RangeError(`people owe more than the amountMinor of transaction "${transactionId}"`);
  if (people.some(({ name }, index) => people.findIndex((other) => isSameName(other.name, name)) < index))
    throw new RangeError('people must have distinct names');

  const debtChanges: RecordChange[] = [];
  const personShares = people.map(({ name, amountMinor: weight }) => {
    const existingDebt = findPersonDebt(data, original, name);
    const debt = existingDebt ?? buildDebt(original, name, now);
    if (!existingDebt) debtChanges.push({ collection: 'debts', record: debt });
    return { debtId: debt.id, weight };
  });
  const shares = ownMinor > 0 ? [...personShares, { weight: ownMinor }] : personShares;
  const edited = { ...original, shares: people.length > 0 ? shares : undefined };
  const changes = [...debtChanges, ...planReplaceTransaction(data, original, edited)];
  const splitData = previewChanges(data, changes, now);
  return [
    ...changes,
    ...planDeleteUnusedDebts(splitData, original),
    ...planLinkShareRepayments(splitData, edited, now),
  ];
}
