import { buildTestTransaction } from '@safi/core/testing';

import { applyChange } from '../recordChange';
import type { Transaction } from '../schemas/transaction';
import { overlayRecord } from './overlayRecord';
import { SCHEMA_VERSION } from './schemaVersion';

const author = { userId: 'user1', deviceId: 'phoneA', now: 5000 };
const food = { categoryId: 'food', amountMinor: 100 };
const fuel = { categoryId: 'fuel', amountMinor: 200 };
const gifts = { categoryId: 'gifts', amountMinor: 300 };
const link = { kind: 'goal', id: 'car' } as const;
const knownRecord = { ...buildTestTransaction({ note: 'lunch', link, splits: [food, fuel, gifts] }) } as Transaction;
const newerRecord = {
  ...knownRecord,
  createdBy: 'user1',
  updatedAt: 1000,
  schemaVersion: SCHEMA_VERSION + 1,
  futureField: 'top',
  link: { ...link, futureField: 'nested' },
  splits: [food, fuel, gifts].map((split) => ({ ...split, futureField: split.categoryId })),
};

function editNewerRecord(changes: Partial<Transaction>) {
  return applyChange({ collection: 'transactions', record: { ...knownRecord, ...changes } }, newerRecord, author)
    ?.record;
}

test('a new record has the current schema version', () => {
  const stored = applyChange({ collection: 'transactions', record: knownRecord }, undefined, author);

  expect(stored?.record.schemaVersion).toBe(SCHEMA_VERSION);
});

describe("an edit of a newer app's record", () => {
  test('keeps its schema version', () => {
    expect(editNewerRecord({})?.schemaVersion).toBe(SCHEMA_VERSION + 1);
  });

  test('keeps an unknown field', () => {
    expect(editNewerRecord({ note: 'dinner' })).toMatchObject({ note: 'dinner', futureField: 'top' });
  });

  test('keeps an unknown nested field', () => {
    expect(editNewerRecord({})).toMatchObject({ link: { futureField: 'nested' } });
  });

  test('can remove a known field', () => {
    expect(editNewerRecord({ link: undefined })).toMatchObject({ link: undefined });
  });

  test('keeps the unknown field of an edited list item', () => {
    const splits = [food, { ...fuel, amountMinor: 250 }, gifts];

    expect(editNewerRecord({ splits })).toHaveProperty('splits.1', { ...splits[1], futureField: 'fuel' });
  });

  test('keeps unknown fields with their items when another item is removed', () => {
    expect(editNewerRecord({ splits: [fuel, gifts] })).toHaveProperty('splits', newerRecord.splits.slice(1));
  });
});

test('a write of version 1 gets back the fields that version 2 added, and not those that it removed', () => {
  const written = { collection: 'captures', record: { id: 'text', parsed: { amountMinor: 500 } } } as never;
  const base = { id: 'text', schemaVersion: 2, walletId: 'bank', parsed: { amountMinor: 400, isHold: true } } as never;

  expect(overlayRecord(written, base, 1).record).toEqual({
    id: 'text',
    schemaVersion: 2,
    parsed: { amountMinor: 500, isHold: true },
  });
});
