import { buildTestPdf, layOutTestRows, listTestRows, parseTestStatement } from '@safi/core/testing';

const HEADER = 'Date|Description|Money out|Money in|Balance';
const COLUMN_LEFTS = [40, 120, 340, 410, 480];

const buildPdf = (...rows: string[]) => buildTestPdf([layOutTestRows(COLUMN_LEFTS, [HEADER, ...rows])]);

describe('a dated line adjacent to the table', () => {
  test.each(['Call us|19555', 'Hotline|920001122||1', 'Page|1', 'Printed by Online Banking||2'])(
    'is a footer with the text %s',
    async (footerCells) => {
      const pdf = buildPdf('14/03/2026|Bakery|12.55', `02/04/2026|${footerCells}`);

      expect(await listTestRows(pdf)).toEqual(['2026-03-14 -12.55 Bakery']);
    },
  );

  test.each(['Page One Books|200', 'Hotline|200.00'])('is a transaction with the text %s', async (rowCells) => {
    expect(await listTestRows(buildPdf('14/03/2026|Bakery|12.50', `15/03/2026|${rowCells}`))).toHaveLength(2);
  });
});

describe('an undated fee line', () => {
  test.each(['|Fee:|0.12', '|Fee: 0.12|12.38'])('is part of a row that has a balance: %s', async (feeLine) => {
    const pdf = buildPdf('14/03/2026|Hotel|12.50||87.50', feeLine);

    expect(await parseTestStatement(pdf)).toMatchObject({ rows: [{ amountMinor: 1250 }], skippedRows: [] });
  });

  test('is reported under a row without a balance', async () => {
    const pdf = buildPdf('14/03/2026|Hotel|12.50', '|Fee:|0.12');

    expect(await parseTestStatement(pdf)).toMatchObject({ skippedRows: [{ reason: 'unreadableDate' }] });
  });

  test('is a transaction when it has its own balance', async () => {
    const pdf = buildPdf('14/03/2026|Hotel|12.50||87.50', '|Fee:|0.12||87.38');

    expect(await listTestRows(pdf)).toContain('2026-03-14 -0.12 Fee:');
  });
});

describe('an undated line with a summary word', () => {
  test.each(['TOTAL Fuel', 'Card payment TOTAL Maadi', 'New Balance London'])(
    'is a transaction between rows: %s',
    async (merchant) => {
      const pdf = buildPdf('14/03/2026|Bakery|12.50', `|${merchant}|7.50`, '|Water|20.00||60.00');

      expect(await listTestRows(pdf)).toContain(`2026-03-14 -7.50 ${merchant}`);
    },
  );

  test('is reported when it ends the table and may name a merchant', async () => {
    const pdf = buildPdf('14/03/2026|Bakery|12.50', '|TOTAL Fuel|7.50');

    expect(await parseTestStatement(pdf)).toMatchObject({ skippedRows: [{ reason: 'unreadableDate' }] });
  });

  test.each(['Total', 'Daily total', 'Total for Mona', 'Total money out', 'Total EGP'])(
    'is a summary between rows: %s',
    async (label) => {
      const pdf = buildPdf('14/03/2026|Bakery|12.50', `|${label}|12.50`, '15/03/2026|Water|20.00');

      expect(await parseTestStatement(pdf)).toMatchObject({ skippedRows: [{ reason: 'summary' }] });
    },
  );
});
