import { planTransactionSharing, planWalletSharing } from '@safi/core/account';
import { listWaitingCaptures, planAcceptCapture, planIngestAlerts } from '@safi/core/capture';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getCollectionPath,
  getPersonalLedgerId,
  type StoredRecord,
} from '@safi/core/records';
import { buildTestTransaction, buildTestWallet } from '@safi/core/testing';
import { collection, doc, getDoc, getDocs, type DocumentData, type Firestore } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import type { RecordStore } from '@/storage/recordStore';
import { writeEmulatorRecords } from '../../dev/emulators/emulatorAdmin';
import { waitUntil } from '../browser/waitUntil';
import { createAccount, createProAccount, setUpEmulatorPhones, startPhone } from './emulatorPhone';
import { buildSharedLedger, listTransactions } from './testPhone';

setUpEmulatorPhones();

const BANK_TEXT = 'Your card 2046 was charged EGP 349.00 at ZARA. Available balance EGP 87,654.32. Ref 55667788';
const PRIVATE_VALUES = /2046|87,?654|1234567|55667788|0109876|Available|CIB|Payroll|birthday|Jeweller|999900/i;
/** Random ids and instants can hold any digits. */
const OPAQUE_FIELDS = [
  'id',
  'ledgerId',
  'createdBy',
  'ownerId',
  'memberIds',
  'deviceId',
  'updatedAt',
  'syncedAt',
  'occurredAt',
];

async function shareBankActivity(store: RecordStore, sharedLedgerId: string) {
  const { commitChanges } = store;
  const now = Date.now();
  const ledgerId = getPersonalLedgerId(store.userId);
  const wallet = buildTestWallet({ ledgerId, name: 'Payroll 2046', last4: ['2046'], openingBalanceMinor: 12345_67 });
  const transfer = buildTestTransaction({ ledgerId, occurredAt: now, merchant: 'Karim 01098765432' });
  const gift = buildTestTransaction({ ledgerId, occurredAt: now, merchant: 'Jeweller', amountMinor: 9999_00 });
  const sharing = { sharesSpending: true, sharesIncome: true, isJoint: true, startDate: '2020-01-01' };

  await commitChanges([{ collection: 'wallets', record: wallet }]);
  await commitChanges((data) => planWalletSharing(data, { sharedLedgerId, walletId: wallet.id }, sharing, now));
  await commitChanges((data) =>
    planIngestAlerts(data, [{ text: BANK_TEXT, sender: 'CIB', channel: 'sms', receivedAt: now }], now),
  );
  await commitChanges((data) => planAcceptCapture(data, listWaitingCaptures(data)[0]!.id, now));
  const purchase = { ...listTransactions(store)[0]!, note: 'birthday present' };
  await commitChanges([purchase, transfer, gift].map((record) => ({ collection: 'transactions', record })));
  await commitChanges((data) => planTransactionSharing(data, sharedLedgerId, [gift], false));
  await waitUntil(() => expect(store.state.getState().unsyncedCount).toBe(0));
}

async function readIfAllowed(firestore: Firestore, path: string): Promise<DocumentData[]> {
  const isDocument = path.split('/').length % 2 === 0;
  try {
    const snapshots = isDocument
      ? [await getDoc(doc(firestore, path))]
      : (await getDocs(collection(firestore, path))).docs;
    return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return [];
    throw error;
  }
}

/** Every path at which a record of `userId` can be stored. */
function listRecordPaths(userId: string, sharedLedgerId: string) {
  const paths = [getPersonalLedgerId(userId), sharedLedgerId].flatMap((ledgerId) =>
    COLLECTION_NAMES.map((name) => {
      const { scope } = COLLECTIONS[name];
      if (scope === 'user' || scope === 'ledger') return getCollectionPath(name, userId, ledgerId);
      return `${name}/${name === 'ledgers' ? ledgerId : userId}`;
    }),
  );
  return [...new Set(paths)];
}

test("everything that the owner can read of a member's shared wallet holds no balance, digits, note or text", async () => {
  const [owner, member] = await Promise.all([createProAccount(), createAccount()]);
  const ledger = { ...buildSharedLedger([owner.userId, member.userId], 1).record, id: randomUUID() };
  await writeEmulatorRecords(owner.userId, [{ collection: 'ledgers', record: ledger } as StoredRecord]);
  await shareBankActivity((await startPhone(member)).store, ledger.id);
  const { firestore } = await startPhone(owner);

  const reads = listRecordPaths(member.userId, ledger.id).map((path) => readIfAllowed(firestore, path));
  const documents = (await Promise.all(reads)).flat();

  expect(documents.flatMap(({ merchant }) => merchant?.toLowerCase() ?? []).sort()).toEqual(['karim', 'zara']);
  expect(JSON.stringify(documents, (field, value) => (OPAQUE_FIELDS.includes(field) ? undefined : value))).not.toMatch(
    PRIVATE_VALUES,
  );
});
