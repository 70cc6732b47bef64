import { TEST_LEDGER_ID } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';

const ARCHIVED_CATEGORY = {
  id: 'gym',
  ledgerId: TEST_LEDGER_ID,
  name: 'Gym',
  nameAr: 'النادي',
  icon: 'dumbbell',
  tint: 'teal',
  kind: 'expense',
  archived: true,
} as const;

export const scenarios: Scenario[] = [
  { name: 'list', route: 'Categories', records: { categories: [ARCHIVED_CATEGORY] }, height: 1300 },
  { name: 'new', route: 'CategoryForm', runSteps: ({ pressText, t }) => pressText(t('common.actions.save')) },
  { name: 'edit', route: ['CategoryForm', { categoryId: 'transport' }] },
];
