import { listTestRows, parseTestStatement } from '@safi/core/testing';
import { strToU8, zipSync } from 'fflate';

const CSV = 'Date,Description,Amount\n2026-03-14,Bakery,-12.50\n';
const MEGABYTE = 1024 * 1024;

describe('OFX', () => {
  const buildAccount = (accountId: string, ...transactions: string[]) =>
    `<STMTRS><CURDEF>EGP\n<BANKACCTFROM><ACCTID>${accountId}\n</BANKACCTFROM><BANKTRANLIST>
    ${transactions.map((fields) => `<STMTTRN><DTPOSTED>20260304230000[-5:EST]\n${fields}\n</STMTTRN>`).join('')}
    </BANKTRANLIST></STMTRS>`;
  const buildOfx = (...transactions: string[]) =>
    `OFXHEADER:100\n\n<OFX>${buildAccount('1001', ...transactions)}</OFX>`;

  test.each([
    ['SGML with an empty element', '<TRNAMT>-12.50\n<MEMO>\n<NAME>B&amp;Q', '-12.50 B&Q'],
    ['XML', '<TRNAMT>12.50</TRNAMT><NAME><![CDATA[B&Q]]></NAME><MEMO/>', '+12.50 B&Q'],
    ['four decimals', '<TRNAMT>+0000041.2671\n<NAME>Interest', '+41.27 Interest'],
    ['a decimal comma', '<TRNAMT>-1,250\n<NAME>Bakery', '-1.25 Bakery'],
    ['a name that the memo completes', '<TRNAMT>-5\n<NAME>Corner Bak\n<MEMO>Corner Bakery', '-5.00 Corner Bakery'],
    ['a debit without a sign', '<TRNTYPE>DEBIT\n<TRNAMT>5\n<NAME>Bakery', '-5.00 Bakery'],
    ['a converted amount', '<TRNAMT>-5\n<NAME>Domain\n<ORIGCURRENCY><CURSYM>USD\n</ORIGCURRENCY>', '-5.00 Domain'],
  ])('reads %s', async (_form, fields, expected) => {
    expect(await listTestRows(buildOfx(fields))).toEqual([`2026-03-04 ${expected}`]);
  });

  test.each([
    ['at the end of the period', '-310.25', '20260331', -310_25],
    ['after the period', '-310.25', '20260420', undefined],
    ['before a row', '-310.25', '20260301', undefined],
    ['of 0', '0.00', '20260331', undefined],
  ])('a ledger balance %s of %s on %s gives the closing balance %s', async (_name, amount, date, expectedMinor) => {
    const balances = `<LEDGERBAL><BALAMT>${amount}\n<DTASOF>${date}\n</LEDGERBAL><AVAILBAL><BALAMT>9\n</AVAILBAL>`;
    const ofx = buildOfx('<TRNAMT>-5\n<NAME>Bakery')
      .replace('<BANKTRANLIST>', '$&<DTEND>20260331\n')
      .replace('</BANKTRANLIST>', `$&${balances}`);

    expect((await parseTestStatement(ofx)).closingBalanceMinor).toBe(expectedMinor);
  });

  test('skips a statement in another currency', async () => {
    const { skippedRows } = await parseTestStatement(buildOfx('<TRNAMT>-5\n<NAME>Bakery'), { currency: 'USD' });

    expect(skippedRows).toMatchObject([{ reason: 'otherCurrency' }]);
  });

  test('asks which of two accounts to read', async () => {
    const ofx = `<OFX>${buildAccount('1001', '<TRNAMT>-5')}${buildAccount('2002', '<TRNAMT>-7')}</OFX>`;

    await expect(parseTestStatement(ofx)).rejects.toMatchObject({ question: { setting: 'sourceWallet' } });
  });

  test('refuses a file that ends inside a transaction', async () => {
    await expect(parseTestStatement('<OFX><STMTTRN><DTPOSTED>20260304<TRNAMT>-12')).rejects.toMatchObject({
      reason: 'corrupt',
    });
  });
});

describe('QIF', () => {
  test('reads the payee, memo and category', async () => {
    const { rows } = await parseTestStatement("!Type:Bank\nD 3/14' 6\nT-1,250.50\nPLidl\nMParty\nLGroceries\n^");

    expect(rows).toMatchObject([
      { date: '2006-03-14', amountMinor: 1250_50, description: 'Lidl', note: 'Party', categoryName: 'Groceries' },
    ]);
  });

  test('takes a positive amount as money in', async () => {
    expect(await listTestRows('!Type:Bank\r\nD14/03/2026\r\nT90.00\r\nPPay\r\n^')).toEqual(['2026-03-14 +90.00 Pay']);
  });

  test('leaves out memorized payees', async () => {
    const qif = '!Type:Memorized\nT-5.00\nPTaxi\n^\n!Type:CCard\nD14/03/2026\nT-7.00\nPBakery\n^';

    expect(await parseTestStatement(qif)).toMatchObject({ rows: [{ description: 'Bakery' }], skippedRows: [] });
  });
});

test('reads the statement among the CSV files of an archive', async () => {
  const archive = zipSync({ 'Plan.csv': strToU8('Category,Assigned\nFood,100'), 'Register.csv': strToU8(CSV) });

  expect(await listTestRows(archive)).toEqual(['2026-03-14 -12.50 Bakery']);
});

test.each([
  { detail: 'MT940', content: ':20:STARTUMS\n:25:10020030/1234567\n:61:2603140314D12,50NTRF' },
  {
    detail: 'CAMT',
    content: '<?xml version="1.0"?><Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"/>',
  },
  { detail: 'XML', content: '<?xml version="1.0"?><transactions/>' },
  { detail: 'JSON', content: '[{"date":"2026-03-14","amount":-12.5}]' },
  { detail: 'SQLite', content: 'SQLite format 3\0' },
  { detail: 'Word', content: zipSync({ 'word/document.xml': strToU8('<document/>') }) },
])('names the unsupported format $detail', async ({ detail, content }) => {
  await expect(parseTestStatement(content)).rejects.toMatchObject({ reason: 'unsupported', detail });
});

describe('limits', () => {
  test.each(['', ',,'])('do not count 65,000 rows of "%s"', async (line) => {
    expect(await listTestRows(`${CSV}${`${line}\n`.repeat(65_000)}2026-03-15,Taxi,-7`)).toHaveLength(2);
  });

  test.each([',', 'a'])('refuse a line of 20 MB of "%s"', async (character) => {
    await expect(parseTestStatement(character.repeat(20 * MEGABYTE))).rejects.toMatchObject({ reason: 'tooManyCells' });
  });

  test('refuse a quoted cell of many lines', async () => {
    await expect(parseTestStatement(`"${'text\n'.repeat(20_000)}"`)).rejects.toMatchObject({ reason: 'tooManyCells' });
  });

  test('refuse a workbook by its row count before parsing it', async () => {
    const row = '<row><c t="n" s="1"><v>46095</v></c><c t="inlineStr"><is><t>Taxi to the airport</t></is></c></row>';
    const workbook = zipSync({ 'xl/worksheets/sheet1.xml': strToU8(row.repeat(60_000)) }, { level: 1 });

    await expect(parseTestStatement(workbook)).rejects.toMatchObject({ reason: 'tooManyRows' });
  });

  test('refuse a workbook by its cell count before parsing it', async () => {
    const row = `<row>${'<v>1</v><v>2</v>'.repeat(100)}</row>`;
    const workbook = zipSync({ 'xl/worksheets/sheet1.xml': strToU8(row.repeat(13_000)) }, { level: 1 });

    await expect(parseTestStatement(workbook)).rejects.toMatchObject({ reason: 'tooManyCells' });
  });

  test('refuse a workbook by its unpacked size', async () => {
    const workbook = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(46 * MEGABYTE) }, { level: 1 });

    await expect(parseTestStatement(workbook)).rejects.toMatchObject({ reason: 'tooManyCells' });
  });
});
