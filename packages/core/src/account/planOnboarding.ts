import {
  getInstant,
  getLocalDate,
  getScheduledPeriod,
  type Instant,
  type LocalDate,
  type PaySchedule,
} from '@safi/core/calendar';
import {
  buildTransaction,
  createMemoryAccount,
  getPaySchedule,
  planNewAccount,
  type NewAccount,
} from '@safi/core/ledger';
import { deriveId, type AccountData, type Draft, type RecordChange, type Wallet } from '@safi/core/records';

import { PRIOR_SPENDING_ID } from './priorSpending';

const PRIOR_SPENDING_NAMES = { en: 'Spent before Safi', ar: 'مصروفات قبل صافي' };

export interface TypedStart {
  wallet: Omit<Draft<Wallet>, 'id'>;
  priorSpendingMinor?: number;
}

export function isMidPeriod(today: LocalDate, schedule: PaySchedule): boolean {
  return getScheduledPeriod(schedule, today).startDate < today;
}

function planTypedStart(account: NewAccount, { wallet, priorSpendingMinor }: TypedStart, now: Instant): RecordChange[] {
  const { timeZone, language, currency } = account;
  const schedule = getPaySchedule(account);
  const walletId = deriveId('firstWallet', wallet.type, wallet.currency, wallet.name, ...wallet.last4);
  const changes: RecordChange[] = [{ collection: 'wallets', record: { ...wallet, id: walletId } }];
  const today = getLocalDate(now, timeZone);
  if (!priorSpendingMinor || !isMidPeriod(today, schedule)) return changes;

  // Its date is before the wallet's opening balance, which therefore stays as typed.
  const record = buildTransaction(buildDraftAccount(account, now), {
    id: PRIOR_SPENDING_ID,
    wallet: { ...wallet, id: walletId },
    type: 'expense',
    direction: 'debit',
    amountMinor: priorSpendingMinor,
    currency,
    categoryId: 'other',
    merchant: PRIOR_SPENDING_NAMES[language],
    occurredAt: getInstant(getScheduledPeriod(schedule, today).startDate, '12:00', timeZone),
    source: 'manual',
  });
  return [...changes, { collection: 'transactions', record }];
}

/**
 * Returns the one commit that ends onboarding. Two phones can onboard one account, so every change is generated and
 * undoes no edit, and the same wallet gets the same id on both, so that its balance counts once.
 */
export function planOnboarding(account: NewAccount, typedStart: TypedStart | undefined, now: Instant): RecordChange[] {
  const changes = [...planNewAccount(account, now), ...(typedStart ? planTypedStart(account, typedStart, now) : [])];
  return changes.map((change) => ({ ...change, isGenerated: true }));
}

/** Returns the empty account on which set-up works before anything is stored. */
export function buildDraftAccount(account: NewAccount, now: Instant): AccountData {
  const memoryAccount = createMemoryAccount(account.userId);
  memoryAccount.commitChanges(planNewAccount(account, now), now);
  return memoryAccount.getData();
}
