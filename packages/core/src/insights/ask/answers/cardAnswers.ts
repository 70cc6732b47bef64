import type { LocalDate } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { getBalanceStatus, getEndOfDayCutoff } from '@safi/core/wallets';

import type { Query } from '../query';
import { answerBalance, listCardBills } from './accountAnswers';
import type { Answer } from './answer';
import { sumAmounts } from './planAnswers';

/** A credit card's unused limit. Any other wallet, and a card with no known limit, gives its balance. */
export function answerAvailable(data: AccountData, query: Query, today: LocalDate): Answer {
  const wallet = findWallet(data, query.walletId);
  const credit =
    wallet && getBalanceStatus(data, wallet, getEndOfDayCutoff(today, data.ledger.timeZone).instant).credit;
  const balance = answerBalance(data, query, today);
  if (credit?.availableMinor === undefined) return balance;
  return { ...balance, outcome: 'availableCredit', amountMinor: credit.availableMinor };
}

export function answerCardMinimum(data: AccountData, { walletId, recordIds }: Query, today: LocalDate): Answer {
  const walletIds = walletId === undefined ? (recordIds ?? data.wallets.map(({ id }) => id)) : [walletId];
  const bills = listCardBills(data, walletIds, today);
  if (bills.length === 0) return { outcome: 'noBills' };
  const minimums = bills.flatMap(({ minimumMinor, currency }) =>
    minimumMinor ? { amountMinor: minimumMinor, currency } : [],
  );
  if (minimums.length === 0) return { outcome: 'noCardMinimum', bills };
  return { ...sumAmounts(data, minimums, today), outcome: 'cardMinimum', bills };
}
