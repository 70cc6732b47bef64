import { buildTestPdf, layOutTestRows, listTestRows } from '@safi/core/testing';

const COLUMN_LEFTS = [40, 120, 220, 300, 380, 480];

const buildPdf = (rows: string[]) => buildTestPdf([layOutTestRows(COLUMN_LEFTS, rows)]);

describe('a statement in sections', () => {
  const depositLines = ['Deposits', 'Date|Description|Amount', '03/13/26|Payroll|900.00', ''];
  const sectionLines = [...depositLines, 'Withdrawals', 'Date|Description|Amount', '03/14/26|Check 101|12.50', ''];

  test('has its cheques read from lists side by side', async () => {
    const chequeLines = ['Checks', 'Date|Check #|Amount|Date|Check #|Amount', '03/15/26|102|40.00|03/16/26|103|7.50'];
    const pdf = buildPdf([...sectionLines, ...chequeLines]);

    expect((await listTestRows(pdf)).slice(2)).toEqual(['2026-03-15 -40.00 Check 102', '2026-03-16 -7.50 Check 103']);
  });

  test('counts a cheque once when the withdrawals repeat it', async () => {
    const pdf = buildPdf([...sectionLines, 'Checks', 'Date|Check #|Amount', '03/14/26|101|12.50']);

    expect(await listTestRows(pdf)).toEqual(['2026-03-13 +900.00 Payroll', '2026-03-14 -12.50 Check 101']);
  });

  test('takes the direction from a heading with a sentence beside it', async () => {
    const pdf = buildPdf([...depositLines, 'Other Deductions||There was 1 other deduction', '03/14/26|Bakery|12.50']);

    expect(await listTestRows(pdf)).toContain('2026-03-14 -12.50 Bakery');
  });

  test('ends its credits at an unknown heading of purchases', async () => {
    const pdf = buildPdf(['Minimum payment 25.00', ...depositLines, 'Promotional purchases', '03/14/26|Bakery|12.50']);

    expect(await listTestRows(pdf)).toContain('2026-03-14 -12.50 Bakery');
  });

  test('leaves out daily balances under an unknown heading', async () => {
    const pdf = buildPdf([...sectionLines, 'Day by day', 'Date||Balance', '03/14/26||887.50']);

    expect(await listTestRows(pdf)).toHaveLength(2);
  });
});
