import { findWallet } from '@safi/core/ledger';
import { findCardBill } from '@safi/core/plans';
import { buildTestPdf, createTestInbox, layOutTestRows, parseTestStatement, TEST_NOW } from '@safi/core/testing';

import { planUndoImport } from '../../statementRows/planUndoImport';
import { listImports } from '../listImports';
import { planPreviewedImport, previewImport } from '../previewImport';
import { findTable } from '../table/findTable';

const TABLE = ['Date|Description|Amount', '14/12/2026|ZARA|1200.50', '18/12/2026|COSTA|99.50'];
const SUMMARY = [
  'Statement date|20/12/2026',
  'Total amount due|1,300.00',
  'Minimum payment|65.00',
  'Payment due date|10/01/2027',
];
const EXPECTED_BILL = { totalMinor: 1300_00, minimumMinor: 65_00, dueDate: '2027-01-10' };

const toCsv = (lines: string[]) => lines.map((line) => `"${line.replaceAll('|', '","')}"`).join('\n');
const readBill = async (content: string | Uint8Array) =>
  (await parseTestStatement(content, { type: 'card', isPositiveDebit: true })).bill;

describe.each([
  ['CSV', toCsv],
  ['PDF', (lines: string[]) => buildTestPdf([layOutTestRows([40, 160, 290, 420], lines)])],
])('in a %s', (_format, buildFile) => {
  test.each([
    ['one label a line', [...SUMMARY, ...TABLE]],
    ['a summary after the rows', [...TABLE, '', '', ...SUMMARY]],
    [
      'several labels a line',
      ['Previous balance: 800.00|New balance: 1,300.00', 'Minimum due: EGP 65.00|Due date: 10 Jan 2027', ...TABLE],
    ],
    [
      'a box of labels over figures',
      [
        'Available credit limit|Total amount due|Minimum amount due|Payment due date',
        '18,700.00|1,300.00|65.00|10/01/2027',
        '',
        ...TABLE,
      ],
    ],
    [
      'a box that starts with dates',
      [
        'Statement date|Due date|Total amount due|Minimum payment',
        '20/12/2026|10/01/2027|1,300.00|65.00',
        '',
        ...TABLE,
      ],
    ],
    [
      'a box with an unknown label',
      ['Reward points|Total amount due|Minimum payment|Due date', '410|1,300.00|65.00|10/01/2027', '', ...TABLE],
    ],
    [
      'a box with an unknown label for a date',
      ['Total due (EGP)|Minimum due EGP|Due date|Member since', '1,300.00|65.00|10/01/2027|05/03/2019', '', ...TABLE],
    ],
    [
      'a line with an unknown label',
      ['Total due: 1,300.00|Miles: 410', 'Minimum due: 65.00|Due date: 10 Jan 2027', ...TABLE],
    ],
  ])('reads %s', async (_name, lines) => {
    expect(await readBill(buildFile(lines))).toMatchObject(EXPECTED_BILL);
  });
});

test('reads Arabic labels', async () => {
  const summary = ['إجمالي المبلغ المستحق|١٣٠٠٫٠٠', 'الحد الأدنى للسداد|65.00', 'تاريخ الاستحقاق|10/01/2027'];

  expect(await readBill(toCsv([...summary, ...TABLE]))).toMatchObject(EXPECTED_BILL);
});

test.each(['10/01', '01/10', '10 Jan', 'January 10', '10-Jan', '١٠ يناير'])(
  'takes the year of the due date "%s" from the rows',
  async (dueDate) => {
    const summary = [...SUMMARY.slice(1, 3), `Payment due date|${dueDate}`];

    expect(await readBill(toCsv([...summary, ...TABLE]))).toMatchObject(EXPECTED_BILL);
  },
);

test('reads a due date beside a period with no year', async () => {
  const summary = [...SUMMARY.slice(1, 3), '21 Nov to 20 Dec|Due date: 10/01/2027'];

  expect(await readBill(toCsv([...summary, ...TABLE]))).toMatchObject(EXPECTED_BILL);
});

test('reads the credit limit', async () => {
  expect((await readBill(toCsv(['Credit limit|20,000.00', ...SUMMARY, ...TABLE])))?.creditLimitMinor).toBe(20_000_00);
});

test("reads a total in the user's favour as negative", async () => {
  expect((await readBill(toCsv(['New balance|40.00 CR', 'Due date|10/01/2027', ...TABLE])))?.totalMinor).toBe(-40_00);
});

test.each([
  ['no due date', SUMMARY.slice(0, 3)],
  ['unknown words on both sides of a label', ['Your total due|Points|Miles|Due date', '1,300.00|410|90|10/01/2027']],
  ['a number between a label and its figure', ['Total due for card 4417: 1,300.00', 'Due date|10/01/2027']],
])('finds no bill with %s', async (_name, summary) => {
  expect(await readBill(toCsv([...summary, ...TABLE]))).toBeUndefined();
});

describe('an import', () => {
  async function importStatement() {
    const inbox = createTestInbox();
    const wallet = findWallet(inbox.getData(), 'card')!;
    const table = findTable([{ name: '', rows: [...SUMMARY, ...TABLE].map((line) => line.split('|')) }]);
    const preview = await previewImport(
      table,
      { data: inbox.getData(), wallet, now: TEST_NOW },
      { isPositiveDebit: true },
    );
    inbox.commitPlan((data, now) => planPreviewedImport(data, preview, now));
    return {
      inbox,
      importId: preview.plan.importId,
      findBill: () => findCardBill(inbox.getData(), wallet, '2027-01-15'),
    };
  }

  test("gives the card's bill", async () => {
    const { findBill } = await importStatement();

    expect(findBill()).toMatchObject({ ...EXPECTED_BILL, statementDate: '2026-12-20' });
  });

  test('does not count the bill as a row', async () => {
    const { inbox } = await importStatement();

    expect(listImports(inbox.getData())[0]?.rowCount).toBe(2);
  });

  test('loses the bill when it is undone', async () => {
    const { inbox, importId, findBill } = await importStatement();

    inbox.commitPlan((data, now) => planUndoImport(data, importId, now));

    expect(findBill()).toBeUndefined();
  });
});
