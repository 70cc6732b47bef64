import { buildTestPdf, layOutTestRows, listTestRows, parseTestStatement } from '@safi/core/testing';

const COLUMN_LEFTS = [40, 120, 340, 420, 520];
const HEADER = 'Date|Description|Amount';
const TABLE_LINES = layOutTestRows(COLUMN_LEFTS, [HEADER, '14/03/2026|Bakery|-12.50', '15/03/2026|Fuel|-40.00']);
const EXPECTED_ROWS = ['2026-03-14 -12.50 Bakery', '2026-03-15 -40.00 Fuel'];

const buildPdf = (...rows: string[]) => buildTestPdf([layOutTestRows(COLUMN_LEFTS, rows)]);

describe('a dated line with an unknown label, adjacent to the last row', () => {
  test.each([
    ['an integer where the rows print .00', layOutTestRows(COLUMN_LEFTS, ['02/04/2026|Dokki branch|16990'])],
    ['text that aligns with no column', layOutTestRows([40, 200, 360], ['02/04/2026|Form version|3.20'])],
    ['a smaller font', layOutTestRows(COLUMN_LEFTS, ['02/04/2026|Form version|3.20'], 7)],
  ])('is a footer when it has %s', async (_evidence, footerLines) => {
    expect(await listTestRows(buildTestPdf([[...TABLE_LINES, ...footerLines]]))).toEqual(EXPECTED_ROWS);
  });

  test('is a transaction when only its description is indented', async () => {
    const rowLines = layOutTestRows([40, 135, 340], ['16/03/2026|Card fee|-3.20']);

    expect(await listTestRows(buildTestPdf([[...TABLE_LINES, ...rowLines]]))).toContain('2026-03-16 -3.20 Card fee');
  });
});

test('ignores a sidebar to the right of the amounts', async () => {
  const pdf = buildPdf(
    HEADER,
    '14/03/2026|Bakery|-12.50|Miles earned|3.75',
    '|||Redeem online',
    '15/03/2026|Fuel|-40.00',
  );

  expect(await listTestRows(pdf)).toEqual(EXPECTED_ROWS);
});

test('gives the date of a heading to the rows under it', async () => {
  const pdf = buildPdf(HEADER, '14 March 2026', '', '|Bakery|-12.50', '', '|Fuel|-40.00');

  expect(await parseTestStatement(pdf)).toMatchObject({
    rows: [{ date: '2026-03-14' }, { date: '2026-03-14' }],
    skippedRows: [],
  });
});

test('reads descriptions under a header that names their section', async () => {
  const refundLines = layOutTestRows(COLUMN_LEFTS, ['Date|Payments and credits|Amount', '16/03/2026|Shoe refund|9.00']);

  expect(await listTestRows(buildTestPdf([TABLE_LINES, refundLines]))).toContain('2026-03-16 +9.00 Shoe refund');
});

test('continues a day at the top of a page without a header', async () => {
  const pages = [
    ['Date|Description|Debit|Credit', '14/03/2026|Bakery|12.50', '', 'Continued overleaf'],
    ['|Fuel|40.00'],
  ];
  const pdf = buildTestPdf(pages.map((rows) => layOutTestRows(COLUMN_LEFTS, rows)));

  expect(await listTestRows(pdf)).toContain('2026-03-14 -40.00 Fuel');
});
