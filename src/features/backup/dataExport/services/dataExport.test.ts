import { buildExportReport } from '@safi/core/backup';
import { runTaskSync } from '@safi/core/primitives';
import type { Language, Transaction, Wallet } from '@safi/core/records';
import {
  buildTestData,
  buildTestTexts,
  buildTestTransaction,
  buildTestWallet,
  importTestExport,
  listTestRows,
  parseTestStatement,
  TEST_NOW,
} from '@safi/core/testing';

import { buildCsv } from './buildCsv';
import { buildStatementHtml } from './statement/buildStatementHtml';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const withdrawal = { type: 'atm', counterpartWalletId: 'cash', counterpartAmountMinor: 10_000 } as const;

function exportJanuary(transactions: Partial<Transaction>[], language: Language = 'en', wallet: Partial<Wallet> = {}) {
  const data = buildTestData({
    wallets: [buildTestWallet(wallet), buildTestWallet({ id: 'cash', name: 'Cash' })],
    transactions: transactions.map(buildTestTransaction),
  });
  const report = buildExportReport(data, { range: JANUARY, wallets: data.wallets });
  return {
    report,
    csv: runTaskSync(buildCsv(data, report, language)),
    html: buildStatementHtml(data, report, language, '2027-02-01'),
  };
}

describe('report', () => {
  test('leads from the opening to the closing balance of the range', () => {
    const { report } = exportJanuary([
      { localDate: '2026-12-31' },
      { feeMinor: 50 },
      { direction: 'credit', amountMinor: 70_000 },
      { localDate: '2027-02-01' },
    ]);

    expect(report.statements[0]).toMatchObject({
      openingMinor: -10_000,
      moneyInMinor: 70_000,
      moneyOutMinor: 10_050,
      closingMinor: 49_950,
    });
  });

  test('derives the balance before a wallet was added', () => {
    const { report } = exportJanuary([{ localDate: '2027-01-05' }], 'en', {
      openingBalanceAt: TEST_NOW,
      openingBalanceMinor: 500,
    });

    expect(report.statements[0]).toMatchObject({ openingMinor: 10_500, closingMinor: 500 });
  });

  test('shows no balance for a wallet whose balance is unknown', () => {
    const { report } = exportJanuary([{}], 'en', { openingBalanceMinor: undefined });

    expect(report.statements[0]).toMatchObject({ openingMinor: undefined, closingMinor: undefined });
  });

  test("ends at the bank's balance, with a line for what no transaction explains", () => {
    const texts = buildTestTexts([{ hour: 0, change: -100, balance: 855 }]);
    const data = buildTestData({ wallets: [buildTestWallet({ openingBalanceMinor: 1_000_00 })], ...texts });

    const { statements } = buildExportReport(data, { range: JANUARY, wallets: data.wallets });

    expect(statements[0]).toMatchObject({ openingMinor: 1_000_00, correctionMinor: -45_00, closingMinor: 855_00 });
  });

  test('counts an own transfer once and not as spending', () => {
    expect(exportJanuary([withdrawal]).report).toMatchObject({ transactionCount: 1, totals: { spentMinor: 0 } });
  });
});

describe('CSV', () => {
  test('starts with a byte order mark', () => {
    expect(exportJanuary([], 'ar').csv).toMatch(/^\ufeffالتاريخ,/);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '01001234567'])(
    'keeps %j as text in every text column',
    (text) => {
      const { csv } = exportJanuary([{ merchant: text, note: text }], 'en', { name: text });
      const cell = `'${text.trim()}`;

      expect(csv.split('\r\n')[1]).toBe(`2027-01-15,12:00,${cell},-100.00,,EGP,${cell},Expense,Food,,,${cell},`);
    },
  );

  test('leaves the amount empty when its rate is missing', () => {
    expect(exportJanuary([{ currency: 'USD', billedCurrency: 'EGP' }]).csv).toContain(
      'Food,,,EGP,Bank,Expense,Food,100.00,USD',
    );
  });

  test.each(['en', 'ar'] as const)('imports back in %s', async (language) => {
    const { csv } = exportJanuary(
      [
        { localDate: '2027-01-02', merchant: 'كشري "التحرير", وسط البلد', note: 'two\nlines' },
        { localDate: '2027-01-03', merchant: '=1+1', type: 'income', direction: 'credit', amountMinor: 1_250_050 },
        { localDate: '2027-01-04', merchant: 'Udemy', currency: 'USD', billedCurrency: 'EGP', billedMinor: 74_275 },
      ],
      language,
    );

    expect(await listTestRows(csv)).toEqual([
      '2027-01-02 -100.00 كشري "التحرير", وسط البلد',
      '2027-01-03 +12500.50 =1+1',
      '2027-01-04 -742.75 Udemy',
    ]);
  });

  test.each(['en', 'ar'] as const)('imports a split back in %s', async (language) => {
    const splits = [
      { categoryId: 'food', amountMinor: 62_50 },
      { categoryId: 'transport', amountMinor: 37_50 },
    ];

    const data = await importTestExport(exportJanuary([{ splits }], language).csv);

    expect(data.transactions[0]?.records).toMatchObject([{ amountMinor: 100_00, splits }]);
  });

  test.each(['en', 'ar'] as const)('imports back as a whole history in %s', async (language) => {
    const purchase = {
      localDate: '2027-01-04',
      merchant: 'Udemy',
      currency: 'USD',
      billedCurrency: 'EGP',
      billedMinor: 74_275,
      feeMinor: 300,
      categoryId: 'education',
      note: 'Course',
    };
    const refund = { localDate: '2027-01-03', direction: 'credit', isRefund: true, categoryId: 'shopping' } as const;

    const { transactions } = await importTestExport(exportJanuary([withdrawal, purchase, refund], language).csv);

    expect(transactions[0]?.records).toMatchObject([{ type: 'atm', counterpartAmountMinor: 10_000 }, purchase, refund]);
  });

  test('describes an unnamed transfer as a transfer', async () => {
    const { csv } = exportJanuary([{ type: 'transfer', categoryId: 'other' }]);

    expect(await listTestRows(csv)).toEqual(['2027-01-15 -100.00 Transfer']);
  });

  test.each(['en', 'ar'] as const)('imports an unnamed transfer back without a merchant in %s', async (language) => {
    const data = await importTestExport(exportJanuary([{ type: 'transfer' }], language).csv);

    expect(data.transactions[0]?.records.map(({ merchant }) => merchant)).toEqual([undefined]);
  });

  test('imports back a currency with three decimals', async () => {
    const { csv } = exportJanuary([{ currency: 'KWD', amountMinor: 1250 }], 'en', { currency: 'KWD' });

    expect(await listTestRows(csv, { currency: 'KWD' })).toEqual(['2027-01-15 -1.250 Food']);
  });

  test.each([
    ['Bank', 'debit'],
    ['Cash', 'credit'],
  ])('imports back the %s side of an own transfer', async (name, direction) => {
    // The reader asks for the sign convention when a wallet has only positive rows.
    const { rows } = await parseTestStatement(exportJanuary([withdrawal]).csv, { name, isPositiveDebit: false });

    expect(rows).toMatchObject([{ direction, amountMinor: 10_000 }]);
  });
});

describe('PDF statement', () => {
  test('escapes the text of users', () => {
    const { html } = exportJanuary([{ merchant: '<img src=x>' }], 'en', { name: '<img src=y>' });

    expect(html).not.toContain('<img');
    expect(html).toContain('&#60;img src=x&#62;');
  });

  test('repeats the table header on every page', () => {
    const { html } = exportJanuary(Array.from({ length: 50 }, () => ({})));
    const pages = html.split('<section').slice(1);

    expect(pages.map((page) => page.includes('Description'))).toEqual([true, true, true]);
  });

  test('shrinks an amount of billions to its column', () => {
    const { html } = exportJanuary([{ amountMinor: 1_234_567_890_00 }]);

    expect(html).toContain('font-size: 83%"><bdi>1,234,567,890.00');
  });

  test.each([
    ['debit', 'Includes a fee of 0.50'],
    ['credit', 'After a fee of 0.50'],
  ] as const)('explains the fee of a %s', (direction, expected) => {
    expect(exportJanuary([{ direction, feeMinor: 50 }]).html).toContain(expected);
  });

  test.each(['en', 'ar'] as const)('gives a plain transaction no line of details in %s', (language) => {
    expect(exportJanuary([{}], language).html).not.toContain('single-line secondary');
  });

  test('runs right to left in Arabic', () => {
    expect(exportJanuary([], 'ar').html).toContain('dir="rtl"');
  });
});
