import { createWalletFormSchema, type WalletFormValues } from './walletFormSchema';
import { buildWallet, getWalletFormDefaults } from './walletFormValues';

const locale = { currency: 'EGP', country: 'EG' };

function parseWallet(fields: Partial<WalletFormValues>) {
  const values = { ...getWalletFormDefaults(locale), name: 'Main', ...fields };
  return buildWallet(createWalletFormSchema(values).parse(values), {
    id: 'id',
    ledgerId: 'ledger',
    openingBalanceAt: 0,
  });
}

test.each<[string, Partial<WalletFormValues>, object]>([
  ['no balance for a blank field', {}, { openingBalanceMinor: undefined }],
  ['card debt as a negative balance', { type: 'card', balance: '1,200' }, { openingBalanceMinor: -1_200_00 }],
  [
    'a prepaid balance as positive',
    { type: 'card', cardBalanceKind: 'held', balance: '80' },
    { openingBalanceMinor: 80_00 },
  ],
  ['three decimals for a dinar', { currency: 'KWD', balance: '1.505' }, { openingBalanceMinor: 1_505 }],
  ['last digits in ASCII, once each', { last4: ['٤٤١٧', '', '4417', '32'] }, { last4: ['4417', '32'] }],
  ['units with a decimal comma', { type: 'gold', units: '012,50' }, { units: '12.5', karat: 21 }],
  ['no karat for silver', { type: 'silver', units: '.5' }, { units: '0.5', karat: undefined }],
  [
    'nothing from the fields that cash hides',
    { type: 'cash', last4: ['x'], institutionId: 'eg-cib' },
    { last4: [], institutionId: undefined },
  ],
])('stores %s', (_, fields, expected) => {
  expect(parseWallet(fields)).toMatchObject(expected);
});

test.each<[Partial<WalletFormValues>, string]>([
  [{ name: '  ' }, 'wallets.form.errors.name'],
  [{ last4: ['7'] }, 'wallets.form.errors.last4'],
  [{ type: 'card', balance: '-5' }, 'common.errors.amount.negative'],
  [{ type: 'gold' }, 'rates.errors.empty'],
  [{ type: 'gold', units: '-1' }, 'common.errors.amount.malformed'],
  [{ type: 'gold', units: '1e5' }, 'common.errors.amount.malformed'],
  [{ type: 'fund', units: '12345678901' }, 'rates.errors.tooLarge'],
  [{ type: 'fund', units: '1', price: '0.0' }, 'rates.errors.zero'],
])('rejects %j with %s', (fields, errorKey) => {
  expect(() => parseWallet(fields)).toThrow(errorKey);
});

test('shows stored card debt without a sign', () => {
  expect(getWalletFormDefaults({ ...locale, type: 'card', openingBalanceMinor: -75_50 })).toMatchObject({
    cardBalanceKind: 'owed',
    balance: '75.50',
  });
});
