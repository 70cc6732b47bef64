import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import type { AccountData, Ledger, Profile, RecordChange, Wallet } from '@safi/core/records';
import { buildTestWallet, TEST_NOW } from '@safi/core/testing';
import { planMergeWallets } from '@safi/core/wallets';

import { buildServerRecord, createTestServer, getData, startTestPhone } from '~/test/sync/testPhone';

type Planner = (data: AccountData) => RecordChange[];

const WALLETS = [buildTestWallet({ last4: ['7713'] }), buildTestWallet({ id: 'card', last4: ['9184'] })];

function createProfileEdit(fields: Partial<Profile>): Planner {
  return ({ profile }) => [{ collection: 'users', record: { ...profile, ...fields } }];
}

function createLedgerEdit(fields: Partial<Ledger>): Planner {
  return ({ ledger }) => [{ collection: 'ledgers', record: { ...ledger, ...fields } }];
}

function createWalletEdit(fields: Partial<Wallet>): Planner {
  return (data) => [{ collection: 'wallets', record: { ...findWallet(data, 'bank')!, ...fields } }];
}

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

describe.each(['earlier', 'later'])('two phones edit offline, and the %s edit uploads first', (firstUpload) => {
  /** Returns the data on which both phones agree after the sync. */
  async function runConflict(planEarlierEdit: Planner, planLaterEdit: Planner) {
    const server = createTestServer(WALLETS.map((record) => buildServerRecord({ collection: 'wallets', record })));
    const earlierPhone = await startTestPhone(server, 'phoneA');
    const laterPhone = await startTestPhone(server, 'phoneB');
    const phones = firstUpload === 'earlier' ? [earlierPhone, laterPhone] : [laterPhone, earlierPhone];
    for (const phone of phones) await phone.setOnline(false);

    jest.advanceTimersByTime(MINUTE_MS);
    await earlierPhone.commitChanges(planEarlierEdit(getData(earlierPhone.store)));
    jest.advanceTimersByTime(DAY_MS);
    await laterPhone.commitChanges(planLaterEdit(getData(laterPhone.store)));
    for (const phone of phones) await phone.setOnline(true);

    expect(getData(laterPhone.store)).toEqual(getData(earlierPhone.store));
    return getData(earlierPhone.store);
  }

  test('different settings both hold', async () => {
    const { profile } = await runConflict(
      createProfileEdit({ displayName: 'Mona Adel', autoPost: true }),
      createProfileEdit({ briefTime: '07:15' }),
    );

    expect(profile).toMatchObject({ displayName: 'Mona Adel', autoPost: true, briefTime: '07:15' });
  });

  test('the later value of one setting holds', async () => {
    const { profile } = await runConflict(
      createProfileEdit({ briefTime: '06:00', displayName: 'Mona Adel' }),
      createProfileEdit({ briefTime: '07:15' }),
    );

    expect(profile.briefTime).toBe('07:15');
  });

  test('a save that changes nothing reverts nothing', async () => {
    const { profile } = await runConflict(createProfileEdit({ displayName: 'Mona Adel' }), createProfileEdit({}));

    expect(profile.displayName).toBe('Mona Adel');
  });

  test('a new payday keeps the new main currency', async () => {
    const { ledger } = await runConflict(
      createLedgerEdit({ currency: 'USD' }),
      createLedgerEdit({ monthStartDay: 25 }),
    );

    expect(ledger).toMatchObject({ currency: 'USD', monthStartDay: 25 });
  });

  test("renaming a merge's target keeps the source's digits", async () => {
    const { wallets } = await runConflict(
      (data) => planMergeWallets(data, { sourceId: 'card', targetId: 'bank' }),
      createWalletEdit({ name: 'Salary' }),
    );

    expect(wallets).toMatchObject([{ name: 'Salary', last4: ['7713', '9184'] }]);
  });

  test('a starting balance stays in the currency in which it was typed', async () => {
    const data = await runConflict(
      createWalletEdit({ currency: 'USD' }),
      createWalletEdit({ openingBalanceMinor: 2_000_00 }),
    );

    expect(findWallet(data, 'bank')).toMatchObject({ currency: 'EGP', openingBalanceMinor: 2_000_00 });
  });
});
