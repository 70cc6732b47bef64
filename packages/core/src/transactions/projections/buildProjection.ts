import { getChoiceIndex } from '@safi/core/account';
import { getInstant, getLocalDate, MINUTE_MS, type Instant } from '@safi/core/calendar';
import {
  calculateTotals,
  getLedgerAmount,
  JOINT_WALLET_ID,
  PRIVATE_WALLET_ID,
  toCategoryFields,
  type CategoryAmount,
  isExcludedByTrip,
} from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { Draft, Transaction } from '@safi/core/records';
import { getCategory, listCategories } from '@safi/core/reference';

import { isCaptured } from '../sources';
import { getProjectionId, type Household } from './household';
import { matchMember } from './memberTransfers';
import { redactMerchant } from './redactMerchant';

type Projection = Draft<Transaction>;

/** A category of the user's own is shared only where the shared ledger has one of the same name. */
function mapCategoryId({ personal, shared }: Household, categoryId: string): string {
  if (getCategory(shared, categoryId).id === categoryId) return categoryId;
  const { name, kind } = getCategory(personal, categoryId);
  const namesake = listCategories(shared).find(
    (category) => category.kind === kind && category.name.toLowerCase() === name.toLowerCase(),
  );
  return namesake?.id ?? (kind === 'income' ? 'otherIncome' : 'other');
}

function mapCategoryAmounts(household: Household, spentByCategory: ReadonlyMap<string, number>): CategoryAmount[] {
  const groups = groupBy(spentByCategory, ([categoryId]) => mapCategoryId(household, categoryId));
  return [...groups]
    .map(([categoryId, entries]) => ({ categoryId, amountMinor: Math.abs(sumBy(entries, ([, minor]) => minor)) }))
    .filter(({ amountMinor }) => amountMinor > 0);
}

/** With no amount in the shared ledger's currency, that ledger's rates convert the projection on reading. */
function selectCurrency({ shared }: Household, source: Transaction): string {
  const { currency, billedCurrency = currency } = source;
  const candidates = [shared.ledger.currency, billedCurrency];
  return candidates.find((candidate) => getLedgerAmount(source, candidate) !== undefined) ?? currency;
}

/** A projection keeps the date of its source, so across time zones its time moves to the edge of that date. */
function getSharedInstant({ personal, shared }: Household, { occurredAt, localDate }: Transaction): Instant {
  const { timeZone } = shared.ledger;
  const sharedDate = timeZone === personal.ledger.timeZone ? localDate : getLocalDate(occurredAt, timeZone);
  if (sharedDate === localDate) return occurredAt - (occurredAt % MINUTE_MS);
  return getInstant(localDate, sharedDate < localDate ? '00:00' : '23:59', timeZone);
}

function isFromJointWallet({ personal, shared }: Household, { walletId }: Transaction): boolean {
  const { spending, income } = getChoiceIndex(personal, shared.ledger.id);
  return [spending, income].some((choices) => choices.get(walletId)?.isJoint);
}

/** Only a `transfer` can pair with another member's side on reading, so one that names somebody else is none. */
function getCounterpartyFields(
  { shared }: Household,
  source: Transaction,
): Pick<Projection, 'type' | 'merchant' | 'otherMemberId' | 'isOwnTransfer'> {
  const match = matchMember(shared, source);
  if (match.verdict === 'same') return { type: 'transfer', otherMemberId: match.memberId, isOwnTransfer: true };
  const plainType = source.direction === 'debit' ? 'expense' : 'income';
  return { type: match.verdict === 'separate' ? plainType : 'transfer', merchant: redactMerchant(source.merchant) };
}

/**
 * Returns what the members see of `source`, without a bill, or undefined when it has no effect on any total.
 * Every field is named here, so a field that transactions gain later stays private.
 */
export function buildProjection(household: Household, source: Transaction): Projection | undefined {
  const currency = selectCurrency(household, source);
  const totals = calculateTotals([source.feeMinor ? { ...source, feeMinor: undefined } : source], currency);
  const amountMinor = Math.abs(totals.spentMinor) + totals.incomeMinor;
  const feeMinor = source.feeMinor ? calculateTotals([source], currency).spentMinor - totals.spentMinor : 0;
  const common = {
    id: getProjectionId(household.personal, source.id),
    ledgerId: household.shared.ledger.id,
    walletId: isFromJointWallet(household, source) ? JOINT_WALLET_ID : PRIVATE_WALLET_ID,
    currency,
    occurredAt: getSharedInstant(household, source),
    localDate: source.localDate,
    source: isCaptured(source) ? 'sms' : source.source,
    isExcludedFromBudget: source.isExcludedFromBudget || isExcludedByTrip(household.personal, source) || undefined,
    // Only its author can judge a repeat, and the personal ledger asks them.
    isDoubleChargeDismissed: true,
  } satisfies Partial<Projection>;
  if (amountMinor === 0) {
    if (feeMinor === 0) return undefined;
    return { ...common, type: 'expense', direction: 'debit', amountMinor: feeMinor, categoryId: 'fees' };
  }
  const categoryId = mapCategoryId(household, source.categoryId);
  return {
    ...common,
    ...getCounterpartyFields(household, source),
    ...toCategoryFields(categoryId, source.splits ? mapCategoryAmounts(household, totals.spentByCategory) : []),
    direction: source.direction,
    amountMinor,
    feeMinor: feeMinor || undefined,
    isRefund: source.isRefund,
  };
}
