import { addDays, addMonths, type Instant, type LocalDate } from '@safi/core/calendar';
import { listOpenBills } from '@safi/core/home';
import { findWallet, getPayPeriod, getWalletBalance, listPaymentWallets } from '@safi/core/ledger';
import {
  detectRepeatingCharges,
  detectSubscriptions,
  listRuleOccurrences,
  listUnpaidBills,
  sumBills,
  sumSubscriptions,
  type Bill,
} from '@safi/core/plans';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';
import { getCountedValuation, getCurrentCutoff, getNetWorth, getWalletValuation } from '@safi/core/wallets';

import type { Query } from '../query';
import type { Answer } from './answer';
import { sumAmounts } from './planAnswers';

/** A yearly rule has a due date within this many months. */
const LOOKAHEAD_MONTH_COUNT = 12;

/** Shows each wallet. An account and a card have no total, which would hide the card's debt in the account's money. */
function answerEachBalance(data: AccountData, walletIds: readonly string[], today: LocalDate): Answer {
  const wallets = data.wallets.filter(({ id }) => walletIds.includes(id));
  const amounts = wallets.flatMap((wallet) => {
    const { amountMinor } = getWalletValuation(data, wallet, getCurrentCutoff(today));
    return amountMinor === undefined ? [] : { amountMinor, currency: wallet.currency };
  });
  const isMixed = new Set(wallets.map(({ type }) => type === 'card')).size > 1;
  if (isMixed || amounts.length < wallets.length) return { outcome: 'eachBalance', wallets };
  return { ...sumAmounts(data, amounts, today), outcome: 'holdings', wallets };
}

export function answerBalance(data: AccountData, { walletId, recordIds }: Query, today: LocalDate): Answer {
  if (recordIds) return answerEachBalance(data, recordIds, today);
  const wallet = findWallet(data, walletId);
  if (wallet) {
    const amountMinor = getWalletBalance(data, wallet);
    return {
      outcome: amountMinor === undefined ? 'unknownBalance' : 'walletBalance',
      amountMinor,
      currency: wallet.currency,
      wallets: [wallet],
      filter: { walletId },
    };
  }
  const wallets = listPaymentWallets(data);
  const amounts = wallets.map((candidate) => getCountedValuation(data, candidate, getCurrentCutoff(today)).ledgerMinor);
  return {
    outcome: 'totalBalance',
    amountMinor: sumBy(amounts, (amountMinor) => amountMinor ?? 0),
    isRateMissing: amounts.includes(undefined),
    wallets,
  };
}

export function answerNetWorth(data: AccountData, now: Instant): Answer {
  const { totalMinor, unpricedHoldings } = getNetWorth(data, now);
  return { outcome: 'netWorth', amountMinor: totalMinor, isRateMissing: unpricedHoldings.length > 0 };
}

export function listCardBills(data: AccountData, walletIds: readonly string[], today: LocalDate): Bill[] {
  return listOpenBills(data, today).filter(({ kind, sourceId }) => kind === 'card' && walletIds.includes(sourceId));
}

/** For a wallet, its own bill as a card, else the bills that it pays. By default, those due by the end of this month. */
function listQueriedBills(data: AccountData, { range, walletId, recordIds }: Query, today: LocalDate): Bill[] {
  const walletIds = walletId === undefined ? recordIds : [walletId];
  if (range && !walletIds) return listUnpaidBills(data, range, today);
  const { endDate } = getPayPeriod(data, today);
  const cardBills = walletIds ? listCardBills(data, walletIds, today) : [];
  if (cardBills.length > 0) return cardBills;
  return listOpenBills(data, today).filter(
    (bill) => bill.dueDate <= endDate && (!walletIds || walletIds.includes(bill.walletId ?? '')),
  );
}

export function answerBills(data: AccountData, query: Query, today: LocalDate): Answer {
  const bills = listQueriedBills(data, query, today).filter(
    ({ kind }) => query.measure !== 'dueInstallments' || kind === 'installment',
  );
  if (bills.length === 0) return { outcome: 'noBills' };
  const isRateMissing = bills.some(({ ledgerMinor }) => ledgerMinor === undefined);
  return { outcome: 'bills', amountMinor: sumBills(bills), count: bills.length, isRateMissing, bills };
}

/** The merchant's earliest unpaid bill, else the next charge of its subscription. */
export function answerNextPayment(data: AccountData, { merchants = [] }: Query, today: LocalDate): Answer {
  const isQueried = (name: string): boolean =>
    merchants.some(({ merchantKey }) => merchantKey === getMerchantKey(name));
  const laterBills = listUnpaidBills(data, { startDate: today, endDate: addMonths(today, LOOKAHEAD_MONTH_COUNT) });
  const bill = [...listOpenBills(data, today), ...laterBills].find(({ name }) => isQueried(name));
  if (bill) {
    const { amountMinor, currency, dueDate } = bill;
    return { outcome: 'nextPayment', amountMinor, currency, date: dueDate, bills: [bill] };
  }

  const subscription = detectRepeatingCharges(data, today).find(
    ({ status, merchant }) => status === 'active' && isQueried(merchant),
  );
  if (!subscription) return { outcome: 'noNextPayment' };
  const { amountMinor, currency, nextChargeDate } = subscription;
  return { outcome: 'nextPayment', amountMinor, currency, date: nextChargeDate, subscriptions: [subscription] };
}

export function answerNextIncome(data: AccountData, { categoryId = 'salary' }: Query, today: LocalDate): Answer {
  const [next] = listRuleOccurrences(data, { startDate: today, endDate: addMonths(today, LOOKAHEAD_MONTH_COUNT) })
    .filter(
      (occurrence) => occurrence.isOpen && occurrence.direction === 'credit' && occurrence.categoryId === categoryId,
    )
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  if (!next && categoryId === 'salary')
    return { outcome: 'nextPeriod', date: addDays(getPayPeriod(data, today).endDate, 1) };
  if (!next) return { outcome: 'noNextIncome' };
  return { outcome: 'nextIncome', amountMinor: next.amountMinor, currency: next.currency, date: next.dueDate };
}

export function answerSubscriptions(data: AccountData, { unit }: Query, today: LocalDate): Answer {
  const subscriptions = detectSubscriptions(data, today).filter(({ status }) => status === 'active');
  if (subscriptions.length === 0) return { outcome: 'noSubscriptions' };
  const { monthlyMinor, yearlyMinor, isRateMissing } = sumSubscriptions(subscriptions);
  return unit === 'year'
    ? {
        outcome: 'yearlySubscriptions',
        amountMinor: yearlyMinor,
        detailMinor: monthlyMinor,
        isRateMissing,
        subscriptions,
      }
    : {
        outcome: 'monthlySubscriptions',
        amountMinor: monthlyMinor,
        detailMinor: yearlyMinor,
        isRateMissing,
        subscriptions,
      };
}

/** Ranks the earliest unpaid bill of each source. */
export function answerLargestBill(data: AccountData, _query: Query, today: LocalDate): Answer {
  const bills = listOpenBills(data, today)
    .filter((bill, _index, openBills) => openBills.find(({ sourceId }) => sourceId === bill.sourceId) === bill)
    .sort((first, second) => (second.ledgerMinor ?? 0) - (first.ledgerMinor ?? 0));
  if (!bills[0]) return { outcome: 'noBills' };
  const { amountMinor, currency } = bills[0];
  const isRateMissing = bills.some(({ ledgerMinor }) => ledgerMinor === undefined);
  return { outcome: 'largest', amountMinor, currency, isRateMissing, bills };
}

export function answerLargestSubscription(data: AccountData, query: Query, today: LocalDate): Answer {
  const answer = answerSubscriptions(data, query, today);
  if (!answer.subscriptions) return answer;
  const subscriptions = [...answer.subscriptions].sort(
    (first, second) => (second.yearlyLedgerMinor ?? 0) - (first.yearlyLedgerMinor ?? 0),
  );
  const amountMinor = sumSubscriptions(subscriptions.slice(0, 1)).monthlyMinor;
  return { outcome: 'largest', amountMinor, isRateMissing: answer.isRateMissing, subscriptions };
}
