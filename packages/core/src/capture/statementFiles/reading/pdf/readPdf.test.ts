import { buildTestPdf, layOutTestRows, listTestRows, parseTestStatement } from '@safi/core/testing';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const HEADER = 'Date|Description|Paid out|Paid in|Balance';
const COLUMN_LEFTS = [40, 120, 340, 410, 480];

const buildPdf = (...pages: string[][]) => buildTestPdf(pages.map((rows) => layOutTestRows(COLUMN_LEFTS, rows)));
const readFixture = (name: string) => readFileSync(join(__dirname, '../../fixtures', name));

test('joins a wrapped description, and leaves out the footer', async () => {
  const pdf = buildPdf([HEADER, '14/03/2026|Card payment|12.50||87.50', '|Corner Bakery', '', '', '|Page 1 of 1']);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Card payment Corner Bakery']);
});

test('carries a date that is printed once a day to later rows and pages', async () => {
  const pdf = buildPdf(
    [HEADER, '14 Mar 26|VIS Bakery', '|London|12.50', '|DD Water', '|Ref A|20.00', '|Balance carried forward|||67.50'],
    [HEADER, '|Balance brought forward|||67.50', '|TOTAL Fuel|7.50||60.00'],
  );

  expect(await listTestRows(pdf)).toEqual([
    '2026-03-14 -12.50 VIS Bakery London',
    '2026-03-14 -20.00 DD Water Ref A',
    '2026-03-14 -7.50 TOTAL Fuel',
  ]);
});

test('does not date a total row', async () => {
  expect(
    await listTestRows(buildPdf([HEADER, '14/03/2026|Bakery|12.50||87.50', '|Total withdrawals|12.50'])),
  ).toHaveLength(1);
});

test('continues a table on a page without a header', async () => {
  const pdf = buildPdf(
    [HEADER, '14/03/2026|Bakery|12.50||87.50', '', 'Continued overleaf'],
    ['15/03/2026|Refund||2.50|90.00'],
  );

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery', '2026-03-15 +2.50 Refund']);
});

test('reads a header of two lines', async () => {
  const pdf = buildPdf([
    'March 31, 2026',
    '',
    '||Deposits/|Withdrawals/|Ending daily',
    'Date|Description|Additions|Subtractions|balance',
    '3/14|Bakery||12.50|87.50',
  ]);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery']);
});

test('takes directions from sections and years from the period, and leaves out daily balances', async () => {
  const pdf = buildPdf([
    'December 16, 2025 to January 15, 2026',
    ...['Deposits and other credits', 'Date|Description|Amount', '01/02|Payroll|900.00', 'Total deposits||900.00'],
    ...['ATM and debit card withdrawals', 'Date|Description|Amount', '12/19|Bakery|12.50'],
    ...['Daily ending balance', 'Date||Amount', '12/19||87.50'],
  ]);

  expect(await listTestRows(pdf)).toEqual(['2026-01-02 +900.00 Payroll', '2025-12-19 -12.50 Bakery']);
});

test('reads positive amounts on a credit card statement as purchases', async () => {
  const pdf = buildPdf([
    'Minimum payment 25.00 by 20 April 2026',
    '',
    'Date|Description|Amount',
    'Mar 14|Bakery|12.50',
    'Mar 15|Fuel|40.00',
    'Mar 16|Refund|(2.50)',
  ]);

  expect(await listTestRows(pdf)).toEqual([
    '2026-03-14 -12.50 Bakery',
    '2026-03-15 -40.00 Fuel',
    '2026-03-16 +2.50 Refund',
  ]);
});

test('reads French dates without a year', async () => {
  const pdf = buildPdf([
    'Releve du 1 mars 2026 au 31 mars 2026',
    '',
    'Date|Nature des operations|Valeur|Debit|Credit',
    '14.03|Boulangerie|15.03|1 012,50',
    '|TOTAL DES OPERATIONS||1 012,50',
  ]);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -1012.50 Boulangerie']);
});

test('reads lines of plain text by word order', async () => {
  const pdf = buildPdf(['14/03/2026 Bakery 24 -12.50 87.50', '15/03/2026 Refund 2.50 90.00']);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery 24', '2026-03-15 +2.50 Refund']);
});

test.each(['arabic.pdf', 'bilingual.pdf'])('reads %s, printed by Chromium, in reading order', async (name) => {
  expect(await listTestRows(readFixture(name))).toEqual([
    '2026-03-02 -1250.50 شراء من كارفور الإسكندرية POS 1234',
    '2026-03-14 +5000.00 راتب (الأول)',
    '2026-03-21 -8.00 تحويل إلى عبد الله صلاح الدين مقابل إيجار الشقة والصيانة عن شهر مارس',
    '2026-03-22 -75.00 رسوم',
  ]);
});

test.each([
  [undefined, 'passwordRequired'],
  ['0000', 'passwordIncorrect'],
])('refuses an encrypted file with the password %s', async (password, reason) => {
  await expect(parseTestStatement(readFixture('encrypted.pdf'), { password })).rejects.toMatchObject({ reason });
});

test('opens an encrypted file with its password', async () => {
  expect(await listTestRows(readFixture('encrypted.pdf'), { password: '140390' })).toEqual([
    '2026-03-14 -12.50 Bakery',
  ]);
});

test.each(['128', ' 40'])('opens a file with an empty user password and the key length %s', async (keyLength) => {
  const text = readFixture('emptyPassword.pdf').toString('latin1').replace('/Length 128', `/Length ${keyLength}`);

  expect(await listTestRows(Buffer.from(text, 'latin1'))).toEqual(['2026-03-14 -12.50 Bakery']);
});

test('refuses a file without text as a scan', async () => {
  await expect(parseTestStatement(buildPdf([]))).rejects.toMatchObject({ reason: 'scanned' });
});

test('refuses a truncated file', async () => {
  await expect(parseTestStatement(buildPdf([HEADER]).slice(0, 100))).rejects.toMatchObject({ reason: 'corrupt' });
});

test('does not take a row whose cells all start with letters for a part of the header', async () => {
  const pdf = buildPdf([HEADER, 'Mar 14, 2026|Bakery|EGP 12.50||EGP 87.50']);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery']);
});

describe.each([
  [
    'pending rows',
    'Pending from 1 March 2026 to 31 March 2026',
    'Start date|Description|Paid out',
    '26/03/2026|Metro|2.80',
  ],
  ['reverted rows', 'Reverted transactions', 'Start date|Description|Paid out', '16/03/2026|Taxi|5.00'],
  ['installment plans', 'Installment Plan Summary', 'Date|Description|Paid out|Months', '15/01/2026|Fridge|900.00|12'],
  ['the minimum payment', '', 'Due date|Credit limit|Minimum payment', '25/04/2026|20,000.00|100.00'],
])('a table of %s', (_name, ...otherLines) => {
  const transactionLines = [HEADER, '14/03/2026|Bakery|12.50||87.50'];

  test('is skipped above the transactions', async () => {
    expect(await listTestRows(buildPdf(otherLines, transactionLines))).toEqual(['2026-03-14 -12.50 Bakery']);
  });

  test('is skipped below the transactions', async () => {
    expect(await listTestRows(buildPdf(transactionLines, otherLines))).toEqual(['2026-03-14 -12.50 Bakery']);
  });
});

test('reads a date with a footnote mark', async () => {
  const pdf = buildPdf(['03/14/26|Bakery|-12.50', '03/25/26*|Refund|5.00']);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery', '2026-03-25 +5.00 Refund']);
});

test('reads a CR mark on the line under its amount', async () => {
  const pdf = buildPdf(['Date|Description|Amount', '14/03/2026|Refund|5.00', '||CR', '15/03/2026|Bakery|12.50']);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 +5.00 Refund', '2026-03-15 -12.50 Bakery']);
});

test('leaves out the footer that a browser prints', async () => {
  const pdf = buildPdf([HEADER, '14/03/2026|Bakery|12.50', '', '', '02/04/2026|https://bank.example/print|1']);

  expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery']);
});

test.each(['920001122||1', '19555', '600 50 1100||1/2', '800.555.0100'])(
  'leaves out a dated footer with the number %s',
  async (numberCells) => {
    const pdf = buildPdf([HEADER, '14/03/2026|Bakery|12.50||87.50', '', '', `02/04/2026|Call us|${numberCells}`]);

    expect(await parseTestStatement(pdf)).toMatchObject({ rows: [{ amountMinor: 1250 }], skippedRows: [] });
  },
);

test('keeps an integer amount in the last of evenly spaced rows', async () => {
  const pdf = buildPdf([HEADER, '', '14/03/2026|Bakery|12.50', '', '15/03/2026|Rent|19555']);

  expect(await listTestRows(pdf)).toContain('2026-03-15 -19555.00 Rent');
});

test('keeps a detached integer amount where other rows have integers', async () => {
  const pdf = buildPdf([HEADER, '14/03/2026|Bakery|12.50', '14/03/2026|Fuel|40'], ['15/03/2026|Rent|19555']);

  expect(await listTestRows(pdf)).toContain('2026-03-15 -19555.00 Rent');
});

test.each(['|Rate 1.00 = 1.17|14.63 EUR', '||14.63 EUR', '|1 GBP = 1.17 EUR|14.63', '|Exchange rate|1.17'])(
  'reads the line %s as part of the row above it',
  async (conversionLine) => {
    const pdf = buildPdf([HEADER, '14/03/2026|Hotel|12.50||87.50', conversionLine]);

    expect(await parseTestStatement(pdf, { currency: 'GBP' })).toMatchObject({
      rows: [{ amountMinor: 1250 }],
      skippedRows: [],
    });
  },
);

test('keeps an exchange rate fee as its own row', async () => {
  const pdf = buildPdf([HEADER, '14/03/2026|Hotel|12.50', '|Exchange rate fee|0.35']);

  expect(await listTestRows(pdf)).toContain('2026-03-14 -0.35 Exchange rate fee');
});

test('keeps an undated purchase whose description names its exchange rate', async () => {
  const pdf = buildPdf([HEADER, '14/03/2026|Bakery|12.50', '|Hotel USD 10.00 exchange rate 1.27|7.87']);

  expect(await listTestRows(pdf)).toContain('2026-03-14 -7.87 Hotel USD 10.00 exchange rate 1.27');
});

test('keeps an undated row in the currency of other rows below a foreign row', async () => {
  const pdf = buildPdf([HEADER, '13/03/2026|Fuel|EGP 9.00', '14/03/2026|Hotel|EUR 40.00', '|Bakery|EGP 12.50']);

  expect(await listTestRows(pdf)).toContain('2026-03-14 -12.50 Bakery');
});

test('joins a year that wraps under every date', async () => {
  const pdf = buildPdf([HEADER, '29 Dec|Bakery|12.50', '2025', '02 Jan|Fuel|40.00', '2026']);

  expect(await listTestRows(pdf)).toEqual(['2025-12-29 -12.50 Bakery', '2026-01-02 -40.00 Fuel']);
});

test('does not append a year heading to the date above it', async () => {
  const pdf = buildPdf(['15 January 2026', HEADER, '29 Dec|Bakery|12.50', '2026', '02 Jan|Fuel|40.00']);

  expect(await listTestRows(pdf)).toEqual(['2025-12-29 -12.50 Bakery', '2026-01-02 -40.00 Fuel']);
});

test('uses the posting date of a row without a transaction date', async () => {
  const pdf = buildPdf([
    'Trans date|Description|Post date|Amount',
    '14/03/2026|Bakery|15/03/2026|-12.50',
    '|Fee|20/03/2026|-5.00',
  ]);

  expect(await listTestRows(pdf)).toContain('2026-03-20 -5.00 Fee');
});

test('carries a date that is printed once a day to a row with only a value date', async () => {
  const pdf = buildPdf([
    'Date|Description|Value date|Amount',
    '14/03/2026|Bakery|13/03/2026|-12.50',
    '|New Balance|13/03/2026|-40.00',
  ]);

  expect(await listTestRows(pdf)).toContain('2026-03-14 -40.00 New Balance');
});
