import { planBudget } from '@safi/core/budgets';
import { addDays, DAY_MS, getLocalDate, HOUR_MS, type Instant } from '@safi/core/calendar';
import { createMemoryAccount } from '@safi/core/ledger';
import { applyChange, type AccountData, type Ledger, type StoredRecord } from '@safi/core/records';

import {
  HOUSEHOLD_LEDGER_ID,
  HOUSEHOLD_MEMBERS,
  HOUSEHOLD_NAME,
  HOUSEHOLD_PURCHASES,
  HOUSEHOLD_WALLET_NAME,
} from './data/household';
import { planSeedTransaction } from './seedTransaction';
import { planSeedWallet } from './seedWallet';

const WALLET = { id: 'sharedCash', name: HOUSEHOLD_WALLET_NAME, type: 'cash', openingBalanceMinor: 20_000_00 } as const;
const CYCLE_OFFSET_DAYS = [0, 14, 28];
const HISTORY_DAY_COUNT = 42;
const TARGET_MINOR = 12_000_00;

function buildLedger({ ledger, profile }: AccountData): Ledger {
  const memberNames = [
    { userId: profile.id, displayName: profile.displayName },
    ...Object.entries(HOUSEHOLD_MEMBERS).map(([userId, names]) => ({ userId, displayName: names[profile.language] })),
  ];
  const memberIds = memberNames.map(({ userId }) => userId);
  return {
    ...ledger,
    id: HOUSEHOLD_LEDGER_ID,
    name: HOUSEHOLD_NAME[profile.language],
    isShared: true,
    memberIds,
    memberNames,
  };
}

function buildPurchases(data: AccountData, offsetDays: number, now: Instant): StoredRecord[] {
  return HOUSEHOLD_PURCHASES.flatMap(({ daysAgo, memberId = data.profile.id, ...purchase }, index) => {
    const change = planSeedTransaction(data, {
      ...purchase,
      id: `household_${offsetDays}_${index}`,
      walletId: WALLET.id,
      occurredAt: now - (offsetDays + daysAgo) * DAY_MS - HOUR_MS,
    });
    return applyChange(change, undefined, { userId: memberId, deviceId: 'seed', now }) ?? [];
  });
}

/** Returns a shared ledger with three members, owned by the user of `personalData`. */
export function buildHouseholdRecords(personalData: AccountData, now: Instant): StoredRecord[] {
  const { profile } = personalData;
  const ledger = buildLedger(personalData);
  const account = createMemoryAccount(profile.id, 'seed');
  account.commitChanges(
    [
      { collection: 'users', record: profile },
      { collection: 'ledgers', record: ledger },
      planSeedWallet({ ...personalData, ledger }, WALLET),
    ],
    now,
  );
  const data = account.getData(ledger.id);
  const startDate = addDays(getLocalDate(now, ledger.timeZone), -HISTORY_DAY_COUNT);
  account.commitChanges(planBudget(data, { limitMinor: TARGET_MINOR }, startDate), now);
  return [
    ...account.getRecords().filter(({ collection }) => collection !== 'users'),
    ...CYCLE_OFFSET_DAYS.flatMap((offsetDays) => buildPurchases(data, offsetDays, now)),
  ];
}
