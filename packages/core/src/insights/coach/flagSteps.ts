import { addDays, type LocalDate } from '@safi/core/calendar';
import { getLedgerAmount } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';

import { listFlags, type Flag } from '../flags';
import type { CoachStep } from './coachStep';

const RECENT_DAY_COUNT = 31;

function createFlagStep(data: AccountData, flag: Flag): CoachStep | undefined {
  const { kind, transaction } = flag;
  const { id: transactionId, merchant } = transaction;
  const amountMinor =
    kind === 'priceRise' ? flag.subscription.yearlyLedgerMinor : getLedgerAmount(transaction, data.ledger.currency);
  if (amountMinor === undefined || kind === 'refund') return undefined;
  // A bill cannot be cancelled, so its price rise leaves nothing to decide.
  if (kind === 'priceRise' && flag.subscription.kind !== 'subscription') return undefined;

  const step = { kind, amountMinor, merchant };
  if (kind === 'priceRise')
    return { ...step, action: { type: 'openSubscription', subscriptionId: flag.subscription.id } };
  if (kind !== 'possibleRefund') return { ...step, action: { type: 'openTransaction', transactionId } };
  return canChangeTransaction(data, transaction)
    ? { ...step, action: { type: 'countAsRefund', transactionId } }
    : undefined;
}

export function listFlagSteps(data: AccountData, today: LocalDate): CoachStep[] {
  const startDate = addDays(today, -RECENT_DAY_COUNT);
  return listFlags(data, today, true)
    .filter(({ transaction }) => transaction.localDate >= startDate)
    .flatMap((flag) => createFlagStep(data, flag) ?? []);
}
