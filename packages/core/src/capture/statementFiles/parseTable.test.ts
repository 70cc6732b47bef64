import { listTestRows, parseTestStatement } from '@safi/core/testing';

import { assignColumnRole } from './settings';

const buildCsv = (...rows: string[]) => ['Date,Description,Amount', ...rows].join('\n');
const buildBalanceCsv = (...rows: string[]) => ['Date,Description,Amount,Balance', ...rows].join('\n');
const askedAbout = (setting: string) => ({ question: { setting } });

async function listSkipReasons(...parameters: Parameters<typeof parseTestStatement>) {
  return (await parseTestStatement(...parameters)).skippedRows.map(({ reason }) => reason);
}

describe('dates', () => {
  test('asks for the order, with both readings, when every date fits both', async () => {
    await expect(parseTestStatement(buildCsv('01/01/2026,A,-1', '03/04/2026,B,-1'))).rejects.toMatchObject({
      question: { example: '03/04/2026', options: [{ reading: '2026-04-03' }, { reading: '2026-03-04' }] },
    });
  });

  test('takes the order from the period in the title', async () => {
    expect(await listTestRows(`From 03/01/2026 to 03/31/2026\n${buildCsv('03/04/2026,A,-1')}`)).toEqual([
      '2026-03-04 -1.00 A',
    ]);
  });

  test('takes the order from one late row of a long file', async () => {
    const rows = await listTestRows(buildCsv(...Array(1000).fill('03/04/2026,A,-1'), '03/14/2026,B,-1'));

    expect(rows[0]).toBe('2026-03-04 -1.00 A');
  });

  test('overrules an answer that the dates contradict', async () => {
    expect(await listTestRows(buildCsv('14/03/2026,A,-1'), { dateOrder: 'MDY' })).toEqual(['2026-03-14 -1.00 A']);
  });

  test('asks when one file mixes orders', async () => {
    await expect(
      parseTestStatement(buildCsv('14/03/2026,A,-1', '03/15/2026,B,-1', '03/04/2026,C,-1')),
    ).rejects.toMatchObject(askedAbout('dateOrder'));
  });

  test('reads a two-digit year first when the other orders span decades', async () => {
    expect(await listTestRows(buildCsv('26/03/02,A,-1', '26/03/21,B,-1'))).toEqual([
      '2026-03-02 -1.00 A',
      '2026-03-21 -1.00 B',
    ]);
  });

  test('offers only past years for dates without one', async () => {
    const error = await parseTestStatement(buildCsv('14 Mar,A,-1')).catch((reason) => reason);

    expect(error.question.options[0].answer).toEqual({ year: 2026 });
  });

  test('crosses the new year in a file that is newest first', async () => {
    expect(await listTestRows(buildCsv('3 Jan,A,-1', '29 Dec,B,-1'), { year: 2027 })).toEqual([
      '2027-01-03 -1.00 A',
      '2026-12-29 -1.00 B',
    ]);
  });
});

describe('amounts', () => {
  test('asks whether "1.250" has a decimal point', async () => {
    await expect(parseTestStatement(buildCsv('2026-03-14,A,-1.250'))).rejects.toMatchObject({
      question: { example: '1.250', options: [{ reading: '1.25' }, { reading: '1250' }] },
    });
  });

  test('reads "1.250" by the separator of the other amounts', async () => {
    expect(await listTestRows(buildCsv('2026-03-14,A,-1.250', '2026-03-14,B,"-3,50"'))).toContain(
      '2026-03-14 -1250.00 A',
    );
  });

  test('reads three decimals in dinars', async () => {
    expect(await listTestRows(buildCsv('2026-03-14,A,KD -1.250'), { currency: 'KWD' })).toEqual([
      '2026-03-14 -1.250 A',
    ]);
  });

  test('removes the error of a binary float', async () => {
    expect(await listTestRows(buildCsv('2026-03-14,A,-0.30000000000000004'))).toEqual(['2026-03-14 -0.30 A']);
  });
});

describe('direction', () => {
  test('asks about a file that is mostly positive', async () => {
    await expect(
      parseTestStatement(buildCsv('2026-03-14,A,5', '2026-03-15,B,6', '2026-03-16,C,-7')),
    ).rejects.toMatchObject(askedAbout('isPositiveDebit'));
  });

  test('asks when a card repayment is negative', async () => {
    await expect(
      parseTestStatement(buildCsv('2026-03-14,A,5', '2026-03-15,Payment - thank you,-90')),
    ).rejects.toMatchObject(askedAbout('isPositiveDebit'));
  });

  test('reads positive amounts as money out when the balance falls by them', async () => {
    expect(await listTestRows(buildBalanceCsv('2026-03-14,A,5,95', '2026-03-15,B,6,89', '2026-03-16,C,-7,96'))).toEqual(
      ['2026-03-14 -5.00 A', '2026-03-15 -6.00 B', '2026-03-16 +7.00 C'],
    );
  });

  test('uses the order of the dates when equal amounts fit the balance both ways', async () => {
    expect(await listTestRows(buildBalanceCsv('2026-03-14,A,5,95', '2026-03-15,B,5,90'))).toEqual([
      '2026-03-14 -5.00 A',
      '2026-03-15 -5.00 B',
    ]);
  });

  test('does not take the rising balance of a card for income', async () => {
    await expect(
      parseTestStatement(buildBalanceCsv('2026-03-14,A,5,5', '2026-03-15,B,6,11'), { type: 'card' }),
    ).rejects.toMatchObject(askedAbout('isPositiveDebit'));
  });

  test('asks about a card with one purchase, a repayment and a refund', async () => {
    const csv = buildCsv('2026-03-14,Shop,50', '2026-03-15,Autopay,-90', '2026-03-16,Shop,-50');

    await expect(parseTestStatement(csv, { type: 'card' })).rejects.toMatchObject(askedAbout('isPositiveDebit'));
  });

  test('reads unmarked amounts as money out when only credits are marked', async () => {
    expect(await listTestRows(buildCsv('2026-03-14,A,5.00', '2026-03-15,B,6.00CR'))).toEqual([
      '2026-03-14 -5.00 A',
      '2026-03-15 +6.00 B',
    ]);
  });

  test('reads a negative amount in a positive debit column as a reversal', async () => {
    expect(await listTestRows('Date,Description,Debit,Credit\n2026-03-14,A,5,\n2026-03-15,B,-5,')).toEqual([
      '2026-03-14 -5.00 A',
      '2026-03-15 +5.00 B',
    ]);
  });

  test('reports an unsigned row whose type goes both ways', async () => {
    const csv = 'Date,Description,Type,Amount\n2026-03-14,A,Expense,5\n2026-03-15,B,Income,6\n2026-03-16,C,Transfer,7';

    expect(await listSkipReasons(csv)).toEqual(['unknownDirection']);
  });
});

describe('currency', () => {
  test.each([
    ['a column', 'Date,Description,Amount,Currency\n2026-03-14,A,-5,USD'],
    ['a symbol', buildCsv('2026-03-14,A,-$5')],
    ['the header', 'Date,Description,Amount (USD)\n2026-03-14,A,-5'],
    ['the start of the header', 'Date,Description,USD Amount\n2026-03-14,A,-5'],
    ['an Arabic header', 'التاريخ,البيان,المبلغ بالدولار\n2026-03-14,A,-5'],
    ['the title', `Currency:,USD\n${buildCsv('2026-03-14,A,-5')}`],
    ['the balance in the title', `Closing balance: 120.00 USD\n${buildCsv('2026-03-14,A,-5')}`],
    ['a column without a header', '2026-03-14,Bakery,-5.00,USD'],
  ])('skips a row that %s puts in another currency', async (_source, csv) => {
    expect(await listSkipReasons(csv)).toEqual(['otherCurrency']);
  });

  test('skips the table of a second account in another currency', async () => {
    const csv = `Currency,EGP\n${buildCsv('2026-03-14,A,-5')}\nCurrency,USD\n${buildCsv('2026-03-15,B,-6')}`;

    expect(await listTestRows(csv)).toEqual(['2026-03-14 -5.00 A']);
  });

  test('takes "$" as the dollar of the wallet', async () => {
    expect(await listTestRows(buildCsv('2026-03-14,A,-$5'), { currency: 'NZD' })).toHaveLength(1);
  });
});

describe('skipped rows', () => {
  test.each([
    ['2026-02-30,B,-5', 'unreadableDate'],
    [',B,-5', 'unreadableDate'],
    ['2026-03-15,B,five', 'unreadableAmount'],
    ['2026-03-15,B,n/a', 'unreadableAmount'],
    ['2026-03-15,B,-5.1234', 'unreadableAmount'],
    ['2026-03-15,B,-1,250.00', 'misaligned'],
    ['2026-03-15;B;-5', 'misaligned'],
    ['2026-03-15,B', 'misaligned'],
    ['2026-03-15,B,0.00', 'noAmount'],
    ['Pending,B,-5', 'pending'],
    ['2026-03-31,Closing balance,95.00', 'summary'],
    ['2026-03-31,Total debits,-5.00', 'summary'],
    ['Total,,-5', 'summary'],
  ])('reports "%s" as %s', async (row, reason) => {
    expect(await listSkipReasons(buildCsv('2026-03-14,A,-5.00', row))).toEqual([reason]);
  });

  test.each(['2026-03-15,-6.00,89.00', '2026-03-15,B,-6,50,'])('reports the shifted cells of "%s"', async (row) => {
    expect(await listSkipReasons(buildBalanceCsv('2026-03-14,A,-5.00,95.00', row))).toEqual(['misaligned']);
  });

  test('reports a dated total of both amount columns as a summary', async () => {
    const csv = 'Date,Description,Debit,Credit\n2026-03-14,A,5,\n2026-03-15,B,,6\n2026-03-31,Total movements,5,6';

    expect(await listSkipReasons(csv)).toEqual(['summary']);
  });

  test.each(['TOTAL', 'TotalEnergies Maadi', 'NEW BALANCE', 'Balance transfer fee'])(
    'keeps a purchase described as "%s"',
    async (description) => {
      expect(await listTestRows(buildCsv(`2026-03-14,${description},-5`))).toHaveLength(1);
    },
  );
});

describe('running balance', () => {
  test('matches when only the last row of each day has a balance', async () => {
    const { balanceCheck } = await parseTestStatement(
      buildBalanceCsv('2026-03-14,A,-5,95', '2026-03-15,B,-6,', '2026-03-15,C,-7,82'),
    );

    expect(balanceCheck).toEqual({ status: 'matches' });
  });

  test('names the first row after a missing one', async () => {
    const { balanceCheck } = await parseTestStatement(
      buildBalanceCsv('2026-03-14,A,-5,95', '2026-03-15,B,-6,89', '2026-03-17,D,-8,74'),
    );

    expect(balanceCheck).toEqual({ status: 'differs', firstRowNumber: 4 });
  });
});

describe('columns', () => {
  const WALLETS_CSV = 'Date,Description,Amount,Wallet\n2026-03-14,A,-5,Bank\n2026-03-14,B,-6,Cash';

  test('asks when two unnamed columns could be the amount', async () => {
    await expect(parseTestStatement('2026-03-14,A,-5.00,1.20\n2026-03-15,B,-6.00,1.40')).rejects.toMatchObject(
      askedAbout('columns'),
    );
  });

  test('finds the credit column beside a named debit column', async () => {
    const csv = 'Date,Description,Debit,Gutschrift\n2026-03-14,A,5,\n2026-03-15,B,6,\n2026-03-16,C,,7';

    expect(await listTestRows(csv)).toContain('2026-03-16 +7.00 C');
  });

  test('reads only the rows of the wallet from an export of several', async () => {
    expect(await listTestRows(WALLETS_CSV, { name: 'Cash' })).toEqual(['2026-03-14 -6.00 B']);
  });

  test('asks which rows to read when no exported wallet has the name', async () => {
    await expect(parseTestStatement(WALLETS_CSV, { name: 'Savings' })).rejects.toMatchObject(
      askedAbout('sourceWallet'),
    );
  });

  test('assigning the amount role clears the debit and credit columns', () => {
    expect(assignColumnRole(['date', 'debit', 'credit', 'ignored'], 3, 'amount')).toEqual([
      'date',
      'ignored',
      'ignored',
      'amount',
    ]);
  });
});

describe('further columns', () => {
  test.each([
    ['Status,Balance Impact', 'Completed,Debit', 'Completed,Memo', 'pending'],
    ['Status', 'Settled', 'Authorized', 'pending'],
    ['Posting date', '2026-03-15', 'Pending', 'pending'],
    ['Pending', 'false', 'true', 'pending'],
    ['State,Status', 'NY,Posted', 'NY,Declined', 'cancelled'],
    ['Result', 'Successful', 'Unsuccessful', 'cancelled'],
    ['حالة العملية', 'ناجحة', 'غير ناجحة', 'cancelled'],
    ['Currency Code', 'EGP', 'JPY', 'otherCurrency'],
    ['Currency,Local Amount', 'EGP,-5', 'USD,-300', 'otherCurrency'],
  ])('skips a row by its "%s" cells', async (headers, keptCells, skippedCells, reason) => {
    const csv = `Date,Description,Amount,${headers}\n2026-03-14,A,-5,${keptCells}\n2026-03-15,B,-6,${skippedCells}`;

    expect(await listSkipReasons(csv)).toEqual([reason]);
  });

  test('asks about a net amount that no fee explains', async () => {
    const csv = 'Date,Description,Amount,Net,VAT\n2026-03-14,A,-12,-10,-2';

    await expect(parseTestStatement(csv)).rejects.toMatchObject({ question: { setting: 'columns' } });
  });

  test('takes no direction from the type of a reversal', async () => {
    const rows = ['2026-03-14,A,POS debit,5', '2026-03-15,B,ACH credit,6', '2026-03-16,A,POS debit reversal,5'];

    expect(await listSkipReasons(['Date,Description,Type,Amount', ...rows].join('\n'))).toEqual(['unknownDirection']);
  });
});

test('joins a description that continues in the next row', async () => {
  expect(await listTestRows(buildCsv('2026-03-14,POS purchase,-5', ',Corner Bakery,'))).toEqual([
    '2026-03-14 -5.00 POS purchase Corner Bakery',
  ]);
});
