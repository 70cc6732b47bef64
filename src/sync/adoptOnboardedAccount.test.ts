import { planOnboarding } from '@safi/core/account';
import { buildTestWallet, TEST_NOW, TEST_TIME_ZONE, TEST_USER_ID } from '@safi/core/testing';

import { createFakeRemoteServer } from '~/dev/fakes/fakeRemoteServer';
import { buildTransactionChange, getData, listTransactionIds, startTestPhone } from '~/test/sync/testPhone';

const ACCOUNT = {
  userId: TEST_USER_ID,
  email: '',
  displayName: 'Mona',
  language: 'en',
  country: 'EG',
  timeZone: TEST_TIME_ZONE,
  monthStartDay: 1,
} as const;

function planAccount(currency: string, walletName: string) {
  return planOnboarding({ ...ACCOUNT, currency }, { wallet: buildTestWallet({ name: walletName }) }, TEST_NOW);
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe.each([
  ['phoneA', 'phoneB'],
  ['phoneB', 'phoneA'],
])('when %s onboards first and %s later, offline', (firstDeviceId, secondDeviceId) => {
  async function onboardBothPhones({ secondWalletName = 'NBE', editsProfile = false } = {}) {
    const server = createFakeRemoteServer();
    const firstPhone = await startTestPhone(server, firstDeviceId);
    const secondPhone = await startTestPhone(server, secondDeviceId);
    await secondPhone.setOnline(false);

    await firstPhone.commitChanges([...planAccount('EGP', 'CIB'), buildTransactionChange({ id: 'coffee' })]);
    const editedProfile = { ...getData(firstPhone.store).profile, biometricLock: true };
    if (editsProfile) await firstPhone.commitChanges([{ collection: 'users', record: editedProfile }]);
    jest.advanceTimersByTime(1000);
    await secondPhone.commitChanges([...planAccount('SAR', secondWalletName), buildTransactionChange({ id: 'taxi' })]);
    await secondPhone.setOnline(true);
    return [firstPhone.store, secondPhone.store];
  }

  test('both keep the first currency', async () => {
    const stores = await onboardBothPhones();

    expect(stores.map((store) => getData(store).ledger.currency)).toEqual(['EGP', 'EGP']);
  });

  test('both keep a setting that was changed in between', async () => {
    const stores = await onboardBothPhones({ editsProfile: true });

    expect(stores.map((store) => getData(store).profile.biometricLock)).toEqual([true, true]);
  });

  test('both keep every transaction', async () => {
    const stores = await onboardBothPhones();

    expect(stores.flatMap(listTransactionIds)).toEqual(['coffee', 'taxi', 'coffee', 'taxi']);
  });

  test.each([
    ['NBE', 2],
    ['CIB', 1],
  ])('the wallets CIB and %s become %i', async (secondWalletName, walletCount) => {
    const stores = await onboardBothPhones({ secondWalletName });

    expect(stores.map((store) => getData(store).wallets.length)).toEqual([walletCount, walletCount]);
  });
});
