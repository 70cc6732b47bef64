import { getInstant, getLocalDate, getPeriod, shiftPeriod, type Instant } from '@safi/core/calendar';
import { createMemoryAccount, planNewAccount, type MemoryAccount } from '@safi/core/ledger';
import type { Language, StoredRecord } from '@safi/core/records';

import { SEED_ACCOUNTS, type SeedAccountName } from './accounts';
import { buildHouseholdRecords } from './buildHouseholdRecords';
import { PAYDAY } from './data/monthlyTransactions';
import { SEED_TIME_ZONE } from './seedContext';
import { SEED_STEPS } from './steps';

const COMPLETE_PERIOD_COUNT = 6;
const DISPLAY_NAMES = { en: 'Mona', ar: 'منى' };
const ACCOUNT_SETTINGS = { country: 'EG', currency: 'EGP', timeZone: SEED_TIME_ZONE, monthStartDay: PAYDAY };

/** Returns Mona's account with six complete periods and the current one. Equal arguments give equal records. */
export function buildSeedAccount(accountName: 'free' | 'pro', now: Instant, language: Language = 'en'): MemoryAccount {
  const { userId, email } = SEED_ACCOUNTS[accountName];
  const today = getLocalDate(now, SEED_TIME_ZONE);
  const firstPeriod = shiftPeriod(getPeriod(today, PAYDAY), -COMPLETE_PERIOD_COUNT);
  const periods = Array.from({ length: COMPLETE_PERIOD_COUNT + 1 }, (_, index) => shiftPeriod(firstPeriod, index));

  const account = createMemoryAccount(userId, 'seed');
  const newAccount = { ...ACCOUNT_SETTINGS, userId, email, language, displayName: DISPLAY_NAMES[language] };
  account.commitChanges(planNewAccount(newAccount, getInstant(firstPeriod.startDate, '00:00', SEED_TIME_ZONE)), now);
  for (const planStep of SEED_STEPS) {
    account.commitChanges(
      planStep({ data: account.getData(), isPro: accountName === 'pro', now, today, periods }),
      now,
    );
  }
  return account;
}

/** The `new` account has no records, so it opens on onboarding. */
export function buildSeedRecords(accountName: SeedAccountName, now: Instant, language?: Language): StoredRecord[] {
  if (accountName === 'new') return [];
  const account = buildSeedAccount(accountName, now, language);
  return [...account.getRecords(), ...(accountName === 'pro' ? buildHouseholdRecords(account.getData(), now) : [])];
}
