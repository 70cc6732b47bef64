import { buildTestTransaction } from '@safi/core/testing';

import { hasCertainCategory } from './match';

test.each([
  ['a trade word states', 'Wafaa Pharmacy', 'health', true],
  ['the model guessed', 'Wafaa Pharmcy', 'health', false],
  ['the user corrected', 'Wafaa Pharmcy', 'personal', true],
])('rates a category that %s', (_description, merchant, categoryId, expected) => {
  expect(hasCertainCategory(buildTestTransaction({ captureId: 'text', merchant, categoryId }), 'EG')).toBe(expected);
});
