import { planWalletSharing, type WalletSharing } from '@safi/core/account';
import { calculateTotals } from '@safi/core/ledger';
import {
  getPersonalLedgerId,
  type AccountData,
  type RecordAddress,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { buildServerRecord, buildSharedLedger, buildTransactionChange, reopenStore } from './testPhone';

export const HOUSEHOLD_ID = 'household';
const SPENDING_ONLY = { sharesSpending: true, sharesIncome: false, isJoint: false, startDate: '2027-01-01' };

export type TestMember = Awaited<ReturnType<typeof openMember>>;

const MEMBER_NAMES = [
  { userId: 'user1', displayName: 'Mona Adel' },
  { userId: 'user2', displayName: 'Omar' },
];

async function openMember(userId: string) {
  const ledgerId = getPersonalLedgerId(userId);
  const ledger = { ...buildSharedLedger(['user1', 'user2']).record, memberNames: MEMBER_NAMES };
  const wallets = [buildTestWallet({ ledgerId }), buildTestWallet({ ledgerId, id: 'savings' })];
  const store = await reopenStore(createFakeStorage(), { userId });
  await store.replica.applyRemoteRecords([
    ...createTestAccount({ wallets }, { userId }).getRecords(),
    buildServerRecord({ collection: 'ledgers', record: ledger } as RecordChange),
  ]);
  const getShared = () => store.getLedgerData(HOUSEHOLD_ID) as AccountData;
  const listShared = () => getShared().transactions.flatMap(({ records }) => records);

  return {
    store,
    getShared,
    listShared,
    getHousehold: () => ({ personal: store.getLedgerData(ledgerId) as AccountData, shared: getShared() }),
    getTotals: () => calculateTotals(listShared(), 'EGP'),
    saveTransaction: (fields: Partial<Transaction> = {}) =>
      store.commitPersonalChanges(() => [buildTransactionChange({ ledgerId, ...fields })]),
    shareWallet: (sharing: Partial<WalletSharing> = {}, stopAt = TEST_NOW) =>
      store.commitPersonalChanges((data) =>
        planWalletSharing(
          data,
          { sharedLedgerId: HOUSEHOLD_ID, walletId: 'bank' },
          { ...SPENDING_ONLY, ...sharing },
          stopAt,
        ),
      ),
  };
}

/** Returns the stores of the owner Mona Adel and the member Omar. `exchangeRecords` syncs their shared ledger. */
export async function openTestHousehold() {
  const [mona, omar] = await Promise.all([openMember('user1'), openMember('user2')]);

  async function exchangeRecords() {
    for (const [sender, receiver] of [
      [mona, omar],
      [omar, mona],
    ] as const) {
      const records = sender.store
        .listRecords()
        .filter(({ record }) => record.createdBy === sender.store.userId)
        .filter(({ record }: RecordAddress) => record.ledgerId === HOUSEHOLD_ID);
      await receiver.store.replica.applyRemoteRecords(records);
    }
  }

  return { mona, omar, exchangeRecords };
}
