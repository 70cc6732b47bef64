import { COLLECTION_NAMES, COLLECTIONS } from '@safi/core/records';

import type { Fields } from './largestRecord';
import { listRecordViolations } from './recordViolations';
import { buildDocument, PERSONAL_LEDGER, setUpRulesEnvironment } from './rulesEnvironment';

const { seedDocuments, resetDatabase, canWrite } = setUpRulesEnvironment('demo-rules-validation');

describe.each(COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope !== 'server'))('%s', (name) => {
  const creationOverrides = name === 'ledgers' ? PERSONAL_LEDGER : {};

  test('a retry of the largest record stays within the expression limit', async () => {
    await seedDocuments(buildDocument(name));

    expect(await canWrite('owner', buildDocument(name))).toBe(true);
  });

  test('allows a record without its optional fields', async () => {
    const optionalFields = Object.entries(COLLECTIONS[name].schema.shape)
      .filter(([, schema]) => schema.safeParse(undefined).success)
      // The ledger already exists: only the server changes its `memberNames`, and nobody lowers its version.
      .filter(([field]) => name !== 'ledgers' || !['memberNames', 'schemaVersion'].includes(field))
      .map(([field]) => [field, undefined]);
    const document = buildDocument(name, { ...Object.fromEntries(optionalFields), updatedAt: 2000 });

    expect(await canWrite('owner', document)).toBe(true);
  });

  test.each([0, 1])('allows a record whose lists have %i items, or their minimum', async (itemCount) => {
    expect(await canWrite('owner', buildDocument(name, creationOverrides, itemCount))).toBe(true);
  });

  test('denies each violation of its schema', async () => {
    const { path, record } = buildDocument(name, creationOverrides);
    const allowedViolations = [];

    for (const { description, value } of listRecordViolations(name, record)) {
      if (!(await canWrite('owner', { path, record: value as Fields }))) continue;
      allowedViolations.push(description);
      await resetDatabase();
    }

    expect(allowedViolations).toEqual([]);
    expect(await canWrite('owner', { path, record })).toBe(true);
  });
});

const split = { categoryId: 'food', amountMinor: 1 };

test.each([
  ['a missing required field', { walletId: undefined }],
  ['a fractional amount', { amountMinor: 12.5 }],
  ['an amount of 0', { amountMinor: 0 }],
  ['an amount as a string', { amountMinor: '100' }],
  ['an amount over the maximum', { amountMinor: Number.MAX_SAFE_INTEGER }],
  ['an unknown type', { type: 'gift' }],
  ['a malformed date', { localDate: '15/01/2027' }],
  ['an empty merchant', { merchant: '' }],
  ['a null merchant', { merchant: null }],
  ['a list as a note', { note: ['text'] }],
  ['a note of 1,001 characters', { note: 'a'.repeat(1001) }],
  ['a string as a flag', { isRefund: 'true' }],
  ['one split', { splits: [split] }],
  ['eleven splits', { splits: Array(11).fill(split) }],
  ['an unknown nested field', { link: { kind: 'goal', id: 'goal1', unknownField: 1 } }],
])('denies a transaction with %s', async (_, overrides) => {
  expect(await canWrite('owner', buildDocument('transactions', overrides))).toBe(false);
});

test.each([
  ['transactions', 'note', 'line breaks', 'first\r\nsecond\n'],
  ['transactions', 'note', '1,000 emoji', '💳'.repeat(1000)],
  ['captures', 'rawText', '4,000 emoji', '💳'.repeat(4000)],
  ['captures', 'rawText', '4,001 emoji', '💳'.repeat(4001)],
] as const)('agrees with the schema on a %s %s of %s', async (name, field, _, text) => {
  const document = buildDocument(name, { [field]: text });

  expect(await canWrite('owner', document)).toBe(COLLECTIONS[name].schema.safeParse(document.record).success);
});

test.each([
  ['empty', ''],
  ['oversized', 'c'.repeat(201)],
])('denies a wallet with an %s string in a list', async (_, sender) => {
  expect(await canWrite('owner', buildDocument('wallets', { senderPatterns: ['a', 'b', sender] }))).toBe(false);
});

test('allows a list with empty strings where the schema does', async () => {
  expect(await canWrite('owner', buildDocument('circles', { memberNames: ['', 'Omar', '', ''] }))).toBe(true);
});
