import { COLLECTIONS } from '@safi/core/records';

import { generateRules } from '../../scripts/rules/generateRules';
import { buildDocument, buildEntitlement, setUpRulesEnvironment } from './rulesEnvironment';

const rules = generateRules({
  ...COLLECTIONS,
  activeDays: { ...COLLECTIONS.activeDays, requiresPro: true },
});
const { seedDocuments, canWrite } = setUpRulesEnvironment('demo-rules-requires-pro', rules);

describe.each(['trips', 'incomeSplits', 'activeDays'] as const)('%s with requiresPro', (name) => {
  test('a Pro user creates a record', async () => {
    expect(await canWrite('owner', buildDocument(name))).toBe(true);
  });

  test('a lapsed user cannot create a record', async () => {
    await seedDocuments(buildEntitlement('owner', -1));

    expect(await canWrite('owner', buildDocument(name))).toBe(false);
  });

  test('a lapsed user edits a record', async () => {
    await seedDocuments(buildEntitlement('owner', -1), buildDocument(name));

    expect(await canWrite('owner', buildDocument(name, { updatedAt: 2000 }))).toBe(true);
  });
});
