import { listTestRows, parseTestStatement } from '@safi/core/testing';

const PURCHASES = ['2026-03-14,Bakery,-5.00', '2026-03-15,Fuel,-6.50'];
const MATCHES = { balanceCheck: { status: 'matches' } };
const DIFFERS = { balanceCheck: { status: 'differs' } };

const buildCsv = (...rows: string[]) => ['Date,Description,Amount', ...rows].join('\n');
const buildBalanceCsv = (...rows: string[]) =>
  ['Date,Description,Amount,Balance', '2026-03-14,A,-5,95', '2026-03-15,B,-6,89', ...rows].join('\n');

describe('a running balance', () => {
  test('differs when no balance includes the latest row', async () => {
    expect(await parseTestStatement(buildBalanceCsv('2026-03-16,Hotel,-70,'))).toMatchObject(DIFFERS);
  });

  test('differs when it restarts at another opening balance', async () => {
    const csv = buildBalanceCsv('2026-03-01,Opening balance,,500', '2026-03-16,C,-7,493');

    expect(await parseTestStatement(csv)).toMatchObject(DIFFERS);
  });

  test('makes a row below the closing balance pending', async () => {
    const csv = buildBalanceCsv('2026-03-31,Closing balance,,89', '2026-03-30,Hotel,-70,');

    expect(await parseTestStatement(csv)).toMatchObject({
      skippedRows: [{ reason: 'summary' }, { reason: 'pending' }],
    });
  });

  test('takes its sign from a second column of marks', async () => {
    const csv = 'Date,Description,Amount,Dr/Cr,Balance,Dr/Cr\n2026-03-14,A,5,DR,15,DR\n2026-03-15,B,40,CR,25,CR';

    expect(await parseTestStatement(csv)).toMatchObject(MATCHES);
  });

  test('shows that a negative fee is refunded', async () => {
    const rows = ['2026-03-13,Bakery,-5,0,100', '2026-03-14,Hotel,-40,2,58', '2026-03-15,Hotel,40,-2,100'];
    const csv = ['Date,Description,Amount,Fee,Balance', ...rows].join('\n');

    expect(await listTestRows(csv)).toContain('2026-03-15 +42.00 Hotel');
  });
});

describe('opening and closing balances', () => {
  test.each([
    ['on two lines', 'Opening balance on 01.03.2026: 100.00\nClosing balance: 88.50'],
    ['on one line', 'Limit,900.00,Previous balance,100.00,New balance,88.50'],
    ['in a summary box', 'Opening balance,Spent,Closing balance\n100.00,11.50,88.50'],
    ['from right to left', '100.00,الرصيد السابق\n88.50,الرصيد الختامي'],
    ['of an overdrawn account', 'Opening balance,10.00 DR\nClosing balance,21.50 DR'],
  ])('match %s', async (_form, title) => {
    expect(await parseTestStatement(`${title}\n${buildCsv(...PURCHASES)}`)).toMatchObject(MATCHES);
  });

  test('differ when a row is missing', async () => {
    const csv = buildCsv(',Opening balance,100.00', ...PURCHASES, ',Closing balance,80.00');

    expect(await parseTestStatement(csv)).toMatchObject(DIFFERS);
  });

  test.each([
    ['card', 'matches'],
    ['bank', 'differs'],
  ] as const)('that rise with the purchases of a %s wallet have the status %s', async (type, status) => {
    const csv = buildCsv(',Opening balance,100.00', ...PURCHASES, ',Closing balance,111.50');

    expect(await parseTestStatement(csv, { type, isPositiveDebit: false })).toMatchObject({ balanceCheck: { status } });
  });

  test('are absent when two labels share one figure', async () => {
    const csv = `Opening balance,100,Closing balance,88.50\n${buildCsv(...PURCHASES)}`;

    expect(await parseTestStatement(csv)).toMatchObject({ balanceCheck: { status: 'absent' } });
  });

  test('with unknown labels are skipped when the rows add up to them', async () => {
    const csv = buildCsv('2026-03-01,Last month balance,100.00', ...PURCHASES, '2026-03-31,New balance,88.50');

    expect(await listTestRows(csv)).toEqual(['2026-03-14 -5.00 Bakery', '2026-03-15 -6.50 Fuel']);
  });
});

describe('a dated row with a summary word', () => {
  test('is skipped when it is the sum of the rows above it', async () => {
    expect(await listTestRows(buildCsv(...PURCHASES, '2026-03-31,Total for March,-11.50'))).toHaveLength(2);
  });

  test.each(['Total Maadi,-11.50', 'TOTAL,-11.50', 'Total Service,-30.00', 'Balance payment,11.50'])(
    'is a transaction: %s',
    async (cells) => {
      expect(await listTestRows(buildCsv(...PURCHASES, `2026-03-31,${cells}`))).toHaveLength(3);
    },
  );
});
