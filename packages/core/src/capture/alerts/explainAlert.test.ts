import { buildTestAlert } from '@safi/core/testing';

import { explainAlert, listAlertRuleIds } from './explainAlert';

const explanation = explainAlert(buildTestAlert('EGP 50 was debited from your card 4410 at Willow. Balance EGP 900'), {
  country: 'EG',
});

test.each([
  ['tokens', 'debited: debit past movement'],
  ['amounts', 'EGP 900: balance'],
  ['accounts', '4410: from isOwn isCard'],
  ['names', 'Willow: at'],
  ['rules', 'direction.debit.plain'],
] as const)('lists among the %s %j', (field, expectedLine) => {
  expect(explanation[field]).toContain(expectedLine);
});

test('no two rules share an id', () => {
  expect(listAlertRuleIds().filter((id, index, ids) => ids.indexOf(id) !== index)).toEqual([]);
});
