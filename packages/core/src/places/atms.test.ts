import { markOwnBankAtms } from './atms';

function isOwnBank(name: string | undefined, wallet: object) {
  const atm = { id: 'node/1', name, latitude: 30, longitude: 31, distanceKm: 1 };
  return markOwnBankAtms([atm], [{ senderPatterns: [], archived: false, ...wallet }], 'EG')[0]?.isOwnBank;
}

test.each([
  ['cib atm machine', 'eg-cib'],
  ['البنك التجارى الدولى', 'eg-cib'],
  ['Bank Misr / بنك مصر', 'eg-banque-misr'],
])('marks "%s" for a wallet at %s', (name, institutionId) => {
  expect(isOwnBank(name, { institutionId })).toBe(true);
});

test.each([
  ['Arab African International Bank', 'eg-arab-bank'],
  ['بنك مصر إيران', 'eg-banque-misr'],
  [undefined, 'eg-cib'],
])('does not mark "%s" for a wallet at %s', (name, institutionId) => {
  expect(isOwnBank(name, { institutionId })).toBe(false);
});

test('a wallet with no chosen bank counts by its sender', () => {
  expect(isOwnBank('Commercial International Bank', { senderPatterns: ['CIB'] })).toBe(true);
});

test('ignores an archived wallet', () => {
  expect(isOwnBank('CIB', { institutionId: 'eg-cib', archived: true })).toBe(false);
});
