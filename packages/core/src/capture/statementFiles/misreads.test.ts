import { buildTestPdf, layOutTestRows, listTestRows, parseTestStatement } from '@safi/core/testing';

const buildPdf = (columnLefts: number[], rows: string[]) => buildTestPdf([layOutTestRows(columnLefts, rows)]);
const buildBalancePdf = (...rows: string[]) =>
  buildPdf([40, 120, 340, 410, 480], ['Date|Description|Paid out|Paid in|Balance', ...rows]);
const buildAmountPdf = (...rows: string[]) => buildPdf([40, 120, 400], ['Date|Description|Amount', ...rows]);

async function listDoubtfulRows(...parameters: Parameters<typeof parseTestStatement>) {
  const { rows } = await parseTestStatement(...parameters);
  return rows.filter(({ isDoubtful }) => isDoubtful).map(({ description }) => description);
}

describe('columns', () => {
  test.each([
    ['alone', 'Date,Payee,Inflow\n2026-03-14,Taxi,-7.50\n2026-03-15,Lidl,-9.00\n2026-03-16,Salary,800.00'],
    [
      'beside an empty outflow',
      'Date,Payee,Outflow,Inflow\n2026-03-14,Taxi,,-7.50\n2026-03-15,Lidl,,-9.00\n2026-03-16,Salary,,800.00',
    ],
  ])('keeps the signs of an inflow column %s', async (_name, csv) => {
    expect(await listTestRows(csv)).toEqual([
      '2026-03-14 -7.50 Taxi',
      '2026-03-15 -9.00 Lidl',
      '2026-03-16 +800.00 Salary',
    ]);
  });

  test('reads both unnamed amount columns beside cheque numbers and unsorted balances', async () => {
    const csv = [
      '2026-03-19,Cheque,207,-30.00,,1170.00',
      '2026-03-18,Salary,,,+400.00,1200.00',
      '2026-03-17,Cheque,206,-90.00,,800.00',
      '2026-03-16,Cheque,205,-15.50,,600.00',
      '2026-03-16,Returned,205,,+15.50,600.00',
    ].join('\n');

    expect(await listTestRows(csv)).toEqual([
      '2026-03-19 -30.00 Cheque',
      '2026-03-18 +400.00 Salary',
      '2026-03-17 -90.00 Cheque',
      '2026-03-16 -15.50 Cheque',
      '2026-03-16 +15.50 Returned',
    ]);
  });

  test('takes no account number for the amount', async () => {
    const csv = 'Date,Description,Debit,Credit,Account\n2026-03-14,Taxi,n.a,,4417';

    await expect(parseTestStatement(csv)).rejects.toMatchObject({ question: { setting: 'columns' } });
  });

  test('applies a currency column with an unknown header', async () => {
    const { skippedRows } = await parseTestStatement('Date,Description,Amount,Waluta\n2026-03-14,Taxi,-7.50,PLN');

    expect(skippedRows).toMatchObject([{ reason: 'otherCurrency' }]);
  });

  test('reads an OFX timestamp in a CSV file', async () => {
    expect(await listTestRows('DEBIT,20260314120000[0:GMT],Taxi ride,-7.50')).toEqual(['2026-03-14 -7.50 Taxi ride']);
  });

  test('skips a Spanish or Portuguese opening balance', async () => {
    const csv = 'Fecha,Concepto,Importe\n2026-03-13,Saldo anterior,90.00\n2026-03-14,Taxi,-7.50';

    expect(await listTestRows(csv)).toEqual(['2026-03-14 -7.50 Taxi']);
  });

  test('prefers explicit signs to a type', async () => {
    const csv = 'Date,Type,Note,Amount\n2026-03-14,Charge,Lunch,+ $27.25\n2026-03-15,Payment,Cinema,- $9.00';

    expect(await listTestRows(csv, { currency: 'USD' })).toEqual([
      '2026-03-14 +27.25 Lunch',
      '2026-03-15 -9.00 Cinema',
    ]);
  });

  test('does not ask about a majority of plus signs', async () => {
    expect(await listTestRows('Date,Note,Amount\n2026-03-14,Lunch,+27.25')).toEqual(['2026-03-14 +27.25 Lunch']);
  });

  test('applies a currency column that precedes the amount and its conversion', async () => {
    const csv =
      'Date,Note,Currency,Amount,Amount in main currency\n2026-03-14,Taxi,EGP,-70,-70\n2026-03-15,Domain,USD,-12,-600';

    expect(await listTestRows(csv, { currency: 'USD' })).toEqual(['2026-03-15 -12.00 Domain']);
  });

  test('reads a title, a category and a note', async () => {
    const { rows } = await parseTestStatement(
      'Date,Amount,Title,Note,Type,Category\n2026-03-14,-5,Lidl,Milk,null,Groceries',
    );

    expect(rows).toMatchObject([{ description: 'Lidl', categoryName: 'Groceries', note: 'Milk' }]);
  });
});

describe('balances', () => {
  const HEADER = 'Date,Description,Debit,Credit,Balance\n2026-03-13,Opening balance,,,100';
  const RISING_DEBITS = `${HEADER}\n2026-03-14,Bakery,10,,110\n2026-03-15,Taxi,5,,115`;

  test('correct swapped columns', async () => {
    const csv = `${HEADER}\n2026-03-14,Bakery,,10,90\n2026-03-15,Taxi,,5,85\n2026-03-16,Pay,50,,135`;

    expect(await listTestRows(csv)).toEqual([
      '2026-03-14 -10.00 Bakery',
      '2026-03-15 -5.00 Taxi',
      '2026-03-16 +50.00 Pay',
    ]);
  });

  test('correct one row in the wrong column', async () => {
    const csv = `${HEADER}\n2026-03-14,Bakery,10,,90\n2026-03-15,Refund,5,,95\n2026-03-16,Taxi,7,,88`;

    expect(await listTestRows(csv)).toContain('2026-03-15 +5.00 Refund');
  });

  test('raise a question when they rise with most debits', async () => {
    await expect(parseTestStatement(RISING_DEBITS)).rejects.toMatchObject({ question: { setting: 'isPositiveDebit' } });
  });

  test('are a debt when the user confirms those debits', async () => {
    expect(await parseTestStatement(RISING_DEBITS, { isPositiveDebit: true })).toMatchObject({
      closingBalanceMinor: -115_00,
    });
  });

  test('make every row of a contradicting answer doubtful', async () => {
    const csv = 'Date,Description,Amount,Balance\n2026-03-14,Bakery,-10,90\n2026-03-15,Taxi,-5,85';

    expect(await listDoubtfulRows(csv, { isPositiveDebit: true })).toEqual(['Bakery', 'Taxi']);
  });

  test('leave no doubt about the rows that they confirm', async () => {
    const csv = `${HEADER}\n2026-03-14,Bakery,10,,90\n2026-03-15,Taxi,5,,70\n2026-03-16,Water,7,,63`;

    expect(await listDoubtfulRows(csv)).toEqual(['Taxi']);
  });
});

describe('a PDF', () => {
  test('has headers that touch', async () => {
    const pdf = buildPdf(
      [40, 120, 340, 383, 480],
      ['Date|Description|Money in|Withdrawn|Balance', '14/03/2026|Bakery||12.50', '15/03/2026|Pay|90.00'],
    );

    expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery', '2026-03-15 +90.00 Pay']);
  });

  test.each([' ', ''])('has "%s" between an amount and its balance', async (gap) => {
    const pdf = buildPdf(
      [40, 120, 400, 450],
      [
        'Date|Description|Amount|Balance',
        '14/03/2026|Bakery|-12.50|87.50',
        `15/03/2026|Pay|125,000.00${gap}125,087.50`,
      ],
    );

    expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery', '2026-03-15 +125000.00 Pay']);
  });

  test.each([
    ['a name above the others', ['||Transaction amount', 'Date|Description', '||(EGP)']],
    ['a name below the others', ['Date|Description', '||Amount in EGP']],
    ['a title beside a name', ['Your transaction information||Amount', 'Date|Description']],
  ])('has a header with %s', async (_form, headerLines) => {
    const pdf = buildPdf([40, 120, 400], [...headerLines, '14/03/2026|Bakery|-12']);

    expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.00 Bakery']);
  });

  test.each([
    ['text in the amount column', '15/03/2026|Phone plan|03/12 -250.00'],
    ['the amount in the description', '15/03/2026|Phone plan 03/12 -250.00'],
  ])('has an installment line with %s', async (_form, line) => {
    expect(await listTestRows(buildAmountPdf('14/03/2026|Bakery|-12.50', line))).toEqual([
      '2026-03-14 -12.50 Bakery',
      '2026-03-15 -250.00 Phone plan 03/12',
    ]);
  });

  test.each([1, 3])('has a dated notice at index %i that the running balance excludes', async (index) => {
    const rows = ['14/03/2026|Bakery|12.50||87.50', '15/03/2026|Taxi|7.50||80.00', '16/03/2026|Water|5.00||75.00'];
    rows.splice(index, 0, '15/03/2026|New monthly tariff|9.00');

    expect((await parseTestStatement(buildBalancePdf(...rows))).skippedRows).toMatchObject([
      { reason: 'outsideBalance' },
    ]);
  });

  test('has a dated notice that the opening and closing balances exclude', async () => {
    const pdf = buildAmountPdf(
      ...['|Opening balance|100.00', '14/03/2026|Bakery|-12.50', '15/03/2026|New monthly tariff|-9.00'],
      ...['16/03/2026|Taxi|-7.50', '|Closing balance|80.00'],
    );

    expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.50 Bakery', '2026-03-16 -7.50 Taxi']);
  });

  test('without a balance or a total marks a line that reads as a notice', async () => {
    const pdf = buildAmountPdf('14/03/2026|Bakery|-12.50', '15/03/2026|Our monthly fee will be|-9.00');

    expect(await listDoubtfulRows(pdf)).toEqual(['Our monthly fee will be']);
  });

  test('without a balance or a total marks a row that has no date of its own', async () => {
    expect(await listDoubtfulRows(buildBalancePdf('14/03/2026|Hotel|120.00', '|Conversion fee|3.00'))).toEqual([
      'Conversion fee',
    ]);
  });

  test('has a date alone on a line, which is no unreadable row', async () => {
    const { skippedRows } = await parseTestStatement(buildAmountPdf('14/03/2026|Bakery|-12.50', '', '', '31/03/2026'));

    expect(skippedRows).toEqual([]);
  });

  test('marks nothing when its total agrees', async () => {
    const pdf = buildAmountPdf('14/03/2026|Bakery|-12.50', '15/03/2026|Water rates|-9.00', '|Total|21.50');

    expect(await listDoubtfulRows(pdf)).toEqual([]);
  });
});

describe("a card's unsigned amounts", () => {
  const buildCardCsv = (creditName: string, sign = '') =>
    [
      'Credit card statement',
      'Date,Description,Amount,Balance',
      `2026-03-14,Lidl,40.00,${sign}540.00`,
      `2026-03-15,${creditName},500.00,${sign}40.00`,
      `2026-03-16,Taxi,7.50,${sign}47.50`,
    ].join('\n');

  test.each(['', '-'])('take their directions from a debt with the sign "%s"', async (sign) => {
    expect(await listTestRows(buildCardCsv('Payment received', sign))).toEqual([
      '2026-03-14 -40.00 Lidl',
      '2026-03-15 +500.00 Payment received',
      '2026-03-16 -7.50 Taxi',
    ]);
  });

  test('stay doubtful without a repayment or a clear majority', async () => {
    expect(await listDoubtfulRows(buildCardCsv('Zara'))).not.toEqual([]);
  });
});
