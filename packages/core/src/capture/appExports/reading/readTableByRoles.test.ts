import { readStatementFile } from '../../statementFiles/reading/readStatementFile';
import { findTable } from '../../statementFiles/table/findTable';
import { readTableByRoles } from './readTableByRoles';

const CONTEXT = { ledgerCurrency: 'EGP', timeZone: 'Africa/Cairo', today: '2027-01-15' };
const ROWS = [
  '2027-01-02,Main,Bakery,-10.00',
  '2027-01-03,Jar,Taxi,-20.00',
  '2027-01-04,Main,Grocer,-30.00',
  '2027-01-05,Jar,Cinema,-40.00',
  '2027-01-06,Main,Pharmacy,-50.00',
  '2027-01-07,Jar,Florist,-60.00',
];

async function listDoubtfulTitles(balances: number[]) {
  const csv = ['Date,Account,Payee,Amount,Balance', ...ROWS.map((row, index) => `${row},${balances[index]}`)].join(
    '\n',
  );
  const table = findTable(await readStatementFile(new TextEncoder().encode(csv)));
  const { entries } = await readTableByRoles(table, CONTEXT, {});
  return entries.filter(({ isDoubtful }) => isDoubtful).map(({ title }) => title);
}

test.each([
  ['each account has its own balance', [990, 480, 960, 440, 910, 380]],
  ['the accounts share one balance', [990, 970, 940, 900, 850, 790]],
])('marks no row when %s', async (_description, balances) => {
  expect(await listDoubtfulTitles(balances)).toEqual([]);
});

test('marks the unconfirmed rows of only the account whose balance differs', async () => {
  expect(await listDoubtfulTitles([990, 480, 960, 440, 910, 300])).toEqual(['Taxi', 'Florist']);
});

test('marks the rows that a shared balance does not confirm', async () => {
  expect(await listDoubtfulTitles([990, 970, 940, 800, 750, 690])).toEqual(['Bakery', 'Cinema']);
});
