import { addDays, countDaysBetween } from '@safi/core/calendar';
import { getWalletBalance } from '@safi/core/ledger';
import { formatMoney } from '@safi/core/money';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { planSeedCapture } from '../seedCapture';
import { getPastInstant, type SeedContext } from '../seedContext';
import { getSeedWallet } from '../seedWallet';

const STATEMENT_AGE_DAY_COUNT = 12;
const GRACE_DAY_COUNT = 18;
const MINIMUM_PAYMENT_RATIO = 0.05;

/** An unpaid statement text for what the card owed some days after its last repayment. */
export function seedCardBill(context: SeedContext): RecordChange[] {
  const { data, periods, today } = context;
  const daysAgo = Math.min(STATEMENT_AGE_DAY_COUNT, countDaysBetween(periods.at(-1)?.startDate ?? today, today));
  const issuedAt = getPastInstant(context, daysAgo, '08:00');
  const totalMinor = -(getWalletBalance(data, getSeedWallet(data, WALLET_IDS.card), issuedAt) ?? 0);
  if (totalMinor <= 0) return [];
  const text =
    `Your credit card 9032 statement is ready. Total due EGP ${formatMoney(totalMinor, 'EGP')}, ` +
    `minimum due EGP ${formatMoney(Math.ceil(totalMinor * MINIMUM_PAYMENT_RATIO), 'EGP')}, ` +
    `due date ${addDays(today, GRACE_DAY_COUNT - daysAgo)}.`;
  return [planSeedCapture('CIB', text, issuedAt, WALLET_IDS.card)];
}
