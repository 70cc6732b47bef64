import { buildTestData, buildTestWallet, createTestAccount, getPropertyParameters, TEST_NOW } from '@safi/core/testing';
import fc from 'fast-check';

import { EMPTY_DRAFT } from '../draft';
import { planQuickAdd } from '../planQuickAdd';
import { previewQuickAdd } from './previewQuickAdd';

const bank = buildTestWallet({ name: 'Everyday', last4: ['2046'], institutionId: 'eg-cib' });
const wallets = [
  bank,
  buildTestWallet({ id: 'pocket', name: 'Pocket', type: 'cash' }),
  buildTestWallet({ id: 'platinum', name: 'Platinum', type: 'card', last4: ['7781'] }),
  buildTestWallet({ id: 'abroad', name: 'Abroad', currency: 'USD' }),
];

function previewText(text: string, data = buildTestData({ wallets })) {
  return previewQuickAdd(data, { ...EMPTY_DRAFT, text }, TEST_NOW);
}

describe('saving', () => {
  test('any text gives records that the store accepts', () => {
    const words = [
      'tea',
      '0',
      '2',
      '1.25',
      '99999999999',
      'm',
      'x',
      '$',
      'إلا',
      'نص',
      'to',
      'cash',
      'CIB',
      'atm',
      '9:75',
      '1/1/01',
    ];
    const account = createTestAccount({ wallets });
    const data = account.getData();
    fc.assert(
      fc.property(
        fc.array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'binary' })), { maxLength: 10 }),
        (parts) => {
          const changes = planQuickAdd(data, previewText(parts.join(' '), data), 'batch', TEST_NOW);

          expect(() => account.commitChanges(changes, TEST_NOW)).not.toThrow();
        },
      ),
      getPropertyParameters(1000),
    );
  });
});
