import { captureSchema, movementSchema, parsedAlertSchema } from '@safi/core/records';

import { buildDocument, setUpRulesEnvironment } from './rulesEnvironment';

const { seedDocuments, canWrite } = setUpRulesEnvironment('demo-rules-captures');

const fullCapture = buildDocument('captures');

test('the sample capture has every field of its schema', () => {
  const fullSchema = captureSchema
    .required()
    .extend({ parsed: parsedAlertSchema.required(), previousMovement: movementSchema.required() });

  expect(fullSchema.safeParse(fullCapture.record).error).toBeUndefined();
});

test('the owner creates a capture with every field', async () => {
  expect(await canWrite('owner', fullCapture)).toBe(true);
});

test('the owner updates a capture with every field', async () => {
  await seedDocuments(fullCapture);

  expect(await canWrite('owner', buildDocument('captures', { state: 'posted', updatedAt: 2000 }))).toBe(true);
});

test('a member of a shared ledger cannot write the captures of its owner', async () => {
  expect(await canWrite('member', fullCapture)).toBe(false);
});
