import { buildTestTransaction, TEST_NOW, TEST_TIME_ZONE } from '@safi/core/testing';

import { getEntryChanges, getEntryInstant, toTransactionEntry } from './entry';

const entry = toTransactionEntry(buildTestTransaction({ note: 'Lunch', billedMinor: 500 }), TEST_TIME_ZONE);

test('returns a cleared field as undefined and leaves out the unchanged ones', () => {
  expect(getEntryChanges(entry, { ...entry, note: undefined })).toStrictEqual({ note: undefined });
});

test('returns the submitted billed amount with a changed amount', () => {
  expect(getEntryChanges(entry, { ...entry, amountMinor: 1 })).toMatchObject({ amountMinor: 1, billedMinor: 500 });
});

test('dates an entry of the current minute at now', () => {
  expect(getEntryInstant(entry, TEST_TIME_ZONE, TEST_NOW + 40_000)).toBe(TEST_NOW + 40_000);
});

test('dates an entry of an earlier minute at the end of that minute', () => {
  expect(getEntryInstant(entry, TEST_TIME_ZONE, TEST_NOW + 90_000)).toBe(TEST_NOW + 59_999);
});
