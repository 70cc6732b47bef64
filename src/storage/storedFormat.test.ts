import { getTestTotals } from '@safi/core/testing';

import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { reopenStore } from '~/test/sync/testPhone';
import { NewerFormatError } from './accountStorage';
import formatVersion1 from './fixtures/formatVersion1.json';
import schemaVersion2 from './fixtures/schemaVersion2.json';

// Phones hold data in this format, so the fixture never changes. A failure here calls for a migration.
describe('format version 1', () => {
  test('its records open', async () => {
    const { state } = await reopenStore(createFakeStorage(formatVersion1));

    expect(state.getState()).toMatchObject({
      hasUnreadableValues: false,
      data: { ledger: { id: 'household' }, transactions: [{ records: [{ id: 'rent' }] }] },
      personalData: {
        profile: { displayName: 'Mona' },
        wallets: [{ id: 'bank' }],
        transactions: [
          { month: '2027-01', records: [{ id: 'coffee', amountMinor: 4500, note: 'قهوة' }] },
          { month: '2026-12', records: [{ id: 'taxi' }], deletedRecords: [{ id: 'duplicate' }] },
        ],
      },
    });
  });

  test('its outbox opens', async () => {
    const { replica } = await reopenStore(createFakeStorage(formatVersion1));

    expect(replica.listUnsyncedRecords()).toMatchObject([{ collection: 'transactions', record: { id: 'coffee' } }]);
  });

  test('its cursors open', async () => {
    const { replica } = await reopenStore(createFakeStorage(formatVersion1));

    expect(replica.getCursor('ledgers/household/transactions')?.newest.id).toBe('rent');
  });
});

describe('schema version 2', () => {
  async function openPersonalData() {
    const { state } = await reopenStore(createFakeStorage(schemaVersion2));
    return state.getState().personalData!;
  }

  test('its new collections open', async () => {
    expect(await openPersonalData()).toMatchObject({
      observations: [{ walletId: 'card', amountMinor: -90_000 }],
      matchAnswers: [{ kind: 'ownName', verdict: 'same' }],
      senderDecisions: [{ sender: 'NileBank', status: 'confirmed' }],
      sharingChoices: [{ kind: 'merchant', targetId: 'Pharmacy' }],
    });
  });

  test('its totals and balances are unchanged', async () => {
    expect(getTestTotals(await openPersonalData())).toEqual({ spent: 365, income: 9000, bank: 4860, card: -900 });
  });

  test('its outbox opens', async () => {
    const { replica } = await reopenStore(createFakeStorage(schemaVersion2));

    expect(replica.listUnsyncedRecords()).toMatchObject([{ collection: 'observations' }]);
  });
});

test('a newer format is refused and left unchanged', async () => {
  const entries = { ...formatVersion1, 'account/user1/v2/metadata': '{}' };
  const storage = createFakeStorage(entries);

  await expect(reopenStore(storage)).rejects.toThrow(NewerFormatError);

  expect(storage.getEntries()).toEqual(entries);
});
