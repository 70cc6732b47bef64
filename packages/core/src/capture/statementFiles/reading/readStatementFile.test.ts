import { utils, write, type BookType } from '@e965/xlsx';
import { listTestRows, parseTestStatement } from '@safi/core/testing';

const HEADERS = ['Date', 'Description', 'Amount'];
const CSV = 'Date,Description,Amount\n2026-03-14,Café,-12.50\n';

function buildWorkbook(rowsBySheet: Record<string, unknown[][]>, bookType: BookType = 'xlsx', date1904 = false) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(rowsBySheet))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
}

describe('text', () => {
  test.each([
    ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${CSV}`)],
    ['UTF-16 with a byte-order mark', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
    ['carriage returns', Buffer.from(CSV.replaceAll('\n', '\r'))],
    ['a separator hint', Buffer.from(`sep=;\n${CSV.replaceAll(',', ';')}`)],
  ])('reads %s', async (_form, bytes) => {
    expect(await listTestRows(bytes)).toEqual(['2026-03-14 -12.50 Café']);
  });

  test('asks for a legacy encoding, with a cell in each', async () => {
    await expect(
      parseTestStatement(Buffer.from(CSV.replace('Café', '\xd1\xc7\xca\xc8'), 'latin1')),
    ).rejects.toMatchObject({
      question: { options: [{ answer: { encoding: 'windows-1256' }, reading: 'راتب' }, { reading: 'ÑÇÊÈ' }, {}] },
    });
  });

  test('does not ask for the legacy encoding of a pound sign', async () => {
    const bytes = Buffer.from('Date,Description,Amount\n2026-03-14,Bakery,-£12.50', 'latin1');

    expect(await listTestRows(bytes, { currency: 'GBP' })).toEqual(['2026-03-14 -12.50 Bakery']);
  });

  test('removes the apostrophe that guards a formula', async () => {
    expect(await listTestRows(CSV.replace('Café', "'=1+1"))).toEqual(['2026-03-14 -12.50 =1+1']);
  });
});

describe('workbooks', () => {
  test.each(['xlsx', 'biff8'] as const)('reads date cells on a later sheet of %s', async (bookType) => {
    const bytes = buildWorkbook(
      { Cover: [['Statement']], Rows: [[], HEADERS, [{ t: 'n', v: 46085.99, z: 'm/d/yy' }, 'Bakery', -1250]] },
      bookType,
    );

    expect(await listTestRows(bytes)).toEqual(['2026-03-04 -1250.00 Bakery']);
  });

  test('reads the 1904 date system', async () => {
    const bytes = buildWorkbook({ Rows: [HEADERS, [{ t: 'n', v: 44623, z: 'm/d/yy' }, 'Bakery', -5]] }, 'xlsx', true);

    expect(await listTestRows(bytes)).toEqual(['2026-03-04 -5.00 Bakery']);
  });

  test('asks which sheet to read when two have transactions', async () => {
    const rows = [HEADERS, ['2026-03-14', 'Bakery', -5]];

    await expect(parseTestStatement(buildWorkbook({ Current: rows, Savings: rows }))).rejects.toMatchObject({
      question: { setting: 'sheetName' },
    });
  });

  test('decodes the entities of an HTML table', async () => {
    const html = '<table><tr><td>14/03/2026</td><td>Caf&#233;</td><td>-&pound;5.50</td></tr></table>';

    expect(await listTestRows(html, { currency: 'GBP' })).toEqual(['2026-03-14 -5.50 Café']);
  });

  test('keeps the dates of an HTML table as text', async () => {
    const html =
      '<html><table><tr><td>Date</td><td>Details</td><td>Amount</td></tr><tr><td>04/03/2026</td><td>مخبز</td><td>-5,50</td></tr></table></html>';

    expect(await listTestRows(html, { dateOrder: 'DMY' })).toEqual(['2026-03-04 -5.50 مخبز']);
  });
});

test.each(
  [
    ['an empty file', ' \n', 'empty'],
    ['a letter', 'Dear customer,\nthank you.', 'noTable'],
    ['a header without rows', 'Date,Description,Amount', 'noTable'],
    ['an unclosed quote', `${CSV}2026-03-15,"Shop,-1\n2026-03-16,Shop,-2`, 'corrupt'],
    ['a truncated workbook', buildWorkbook({ Rows: [HEADERS] }).slice(0, 500), 'corrupt'],
    ['binary data', Uint8Array.from({ length: 256 }, (_, index) => index), 'corrupt'],
    ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'scanned'],
    ['more than 20 MB', new Uint8Array(20 * 1024 * 1024 + 1), 'tooLarge'],
    ['more than 50,000 rows', CSV + '2026-03-14,A,-1\n'.repeat(50_000), 'tooManyRows'],
  ].map(([name, content, reason]) => ({ name, content, reason })),
)('refuses $name', async ({ content = '', reason }) => {
  await expect(parseTestStatement(content)).rejects.toMatchObject({ reason });
});
