import { countDaysBetween, shiftPeriod, type DateRange } from '@safi/core/calendar';
import { getBalanceChange, getTransactionsInRange } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { roundUp } from '../rounding';
import { getPastInstant, type SeedContext } from '../seedContext';
import { planSeedTransaction, type TransactionTemplate } from '../seedTransaction';

const { bank, card, cash, mobile } = WALLET_IDS;

function sumOutflow(data: AccountData, walletId: string, period: DateRange): number {
  return sumBy(getTransactionsInRange(data, period), (transaction) => -getBalanceChange(transaction, walletId));
}

/** Each payday repays last period's card purchases and funds this period's cash and mobile wallet spending. */
export function seedOwnTransfers(context: SeedContext): RecordChange[] {
  const { data, periods, today } = context;
  return periods.flatMap((period) => {
    const occurredAt = getPastInstant(context, countDaysBetween(period.startDate, today), '07:40');
    const transfers: Omit<TransactionTemplate, 'walletId'>[] = [
      { type: 'transfer', counterpartWalletId: card, amountMinor: sumOutflow(data, card, shiftPeriod(period, -1)) },
      {
        type: 'atm',
        counterpartWalletId: cash,
        amountMinor: roundUp(sumOutflow(data, cash, period), 100_00),
        feeMinor: 5_00,
      },
      { type: 'topup', counterpartWalletId: mobile, amountMinor: roundUp(sumOutflow(data, mobile, period), 50_00) },
    ];
    return transfers
      .filter(({ amountMinor }) => amountMinor > 0)
      .map((transfer) =>
        planSeedTransaction(data, {
          ...transfer,
          id: `${transfer.type}_${period.startDate}`,
          walletId: bank,
          occurredAt,
        }),
      );
  });
}
