import { listTestRows, parseTestStatement } from '@safi/core/testing';

const buildTable = (title: string, row: string) => [title, 'Date,Description,Amount', row].join('\n');
const buildTitledCsv = (firstTitle: string, secondTitle: string) =>
  [buildTable(firstTitle, '2026-03-14,A,-5'), buildTable(secondTitle, '2026-03-15,B,-6')].join('\n');
const buildColumnCsv = (...accounts: string[]) =>
  ['Date,Description,Amount,Account', ...accounts.map((account) => `2026-03-14,A,-5,${account}`)].join('\n');

test.each([
  ['a column', buildColumnCsv('7710-01', '7710-02')],
  ['titles', buildTitledCsv('Account number: 7710-01', 'Savings Account No. 7710-02 01/03/2026')],
  ['right-to-left titles', buildTitledCsv('7710-01,رقم الحساب', '7710-02,رقم الحساب')],
])('asks about the accounts in %s', async (_source, csv) => {
  await expect(parseTestStatement(csv)).rejects.toMatchObject({
    question: { setting: 'sourceWallet', options: [{ reading: '7710-01' }, { reading: '7710-02' }, { reading: '' }] },
  });
});

test('reads only the table of the chosen account', async () => {
  const csv = buildTitledCsv('Account number: 7710-01', 'Account number: 7710-02');

  expect(await listTestRows(csv, { sourceWallet: '7710-02' })).toEqual(['2026-03-15 -6.00 B']);
});

test.each(['Account number: XXXX 4402', 'Pay to account number 99001122'])(
  'finds no second account in the title "%s"',
  async (title) => {
    expect(await listTestRows(buildTitledCsv('Account number: 7710 4402', title))).toHaveLength(2);
  },
);

test('does not ask when only one account has the currency of the wallet', async () => {
  const csv = buildTitledCsv('Account number: 7710-01 EGP', 'Account number: 7710-02 USD');

  expect(await listTestRows(csv)).toEqual(['2026-03-14 -5.00 A']);
});

test('ignores an account column with blank cells', async () => {
  expect(await listTestRows(buildColumnCsv('7710-01', '', '7710-02'))).toHaveLength(3);
});
