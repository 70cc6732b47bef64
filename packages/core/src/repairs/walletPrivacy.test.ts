import { listSharedSources, planSharingStep } from '@safi/core/account';
import { buildTestTransaction, buildTestWallet, createTwoPhones, type TestPhone } from '@safi/core/testing';
import { planMergeWallets } from '@safi/core/wallets';

const SHARED_LEDGER_ID = 'household';

function addPurchase(phone: TestPhone, walletId: string, merchant: string) {
  const record = buildTestTransaction({ walletId, merchant, amountMinor: merchant.length * 100 });
  phone.commitPlan(() => [{ collection: 'transactions', record }]);
}

function saveWallet(phone: TestPhone, id: string) {
  const record = buildTestWallet({ id, last4: ['9184'], senderPatterns: ['CIB'] });
  phone.commitPlan(() => [{ collection: 'wallets', record }]);
}

function shareWallet(phone: TestPhone, targetId: string) {
  const key = { sharedLedgerId: SHARED_LEDGER_ID, kind: 'spending', targetId } as const;
  phone.commitPlan((data) => [planSharingStep(data, key, { startAt: 0, isShared: true })]);
}

/** The first phone shares its copy of the wallet, and the second phone does not. */
function createWalletCopies(newerWalletId: string) {
  const phones = createTwoPhones({ wallets: [] });
  const { first, second } = phones;
  saveWallet(first, 'shared');
  saveWallet(second, 'private');
  if (newerWalletId === 'shared') saveWallet(first, 'shared');
  shareWallet(first, 'shared');
  addPurchase(first, 'shared', 'Zooba');
  addPurchase(second, 'private', 'Jeweller');
  return phones;
}

function listSharedMerchants({ getData }: TestPhone) {
  return listSharedSources(getData(), SHARED_LEDGER_ID, '2027-01').map(({ merchant }) => merchant);
}

describe.each(['shared', 'private'])('an automatic merge where the %s copy is newer', (newerWalletId) => {
  function mergeOnFirstPhone() {
    const phones = createWalletCopies(newerWalletId);
    phones.second.pushRecords();
    phones.first.pullRecords();
    return phones;
  }

  test('leaves one wallet', () => {
    expect(mergeOnFirstPhone().first.getData().wallets).toHaveLength(1);
  });

  test('shares no private transaction', () => {
    const { second, syncPhones } = createWalletCopies(newerWalletId);

    syncPhones();

    expect(listSharedMerchants(second)).toEqual(['Zooba']);
  });

  test('shares no private transaction that syncs after the merge', () => {
    const { second, syncPhones } = mergeOnFirstPhone();
    addPurchase(second, 'private', 'Clinic');

    syncPhones();

    expect(listSharedMerchants(second)).toEqual(['Zooba']);
  });
});

test('a transaction of a shared wallet stays shared when it syncs after a manual merge', () => {
  const { first, second, syncPhones } = createTwoPhones();
  shareWallet(first, 'bank');
  first.commitPlan((data) => planMergeWallets(data, { sourceId: 'bank', targetId: 'savings' }));
  addPurchase(second, 'bank', 'Zooba');

  syncPhones();

  expect(listSharedMerchants(second)).toEqual(['Zooba']);
});
