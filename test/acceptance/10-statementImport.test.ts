import { utils, write } from '@e965/xlsx';
import { addDays, DAY_MS, getLocalDate } from '@safi/core/calendar';
import {
  buildTestPdf,
  buildTestTransaction,
  buildTestWallet,
  layOutTestRows,
  TEST_TIME_ZONE,
} from '@safi/core/testing';

import { chooseStatement } from '../../dev/automation/importSteps';
import { createAccount, openPhone, waitUntil } from '../browser';

const DATE = getLocalDate(Date.now() - 5 * DAY_MS, TEST_TIME_ZONE);
const ROWS = ['Date|Description|Amount', `${DATE}|CARREFOUR|-412.50`, `${DATE}|UBER|-85.00`, `${DATE}|TALABAT|-60.00`];
/** The merchants are in the column `Shop`, so the user must map it in place of `Description`. */
const CSV_ROWS = ['Date|Shop|Amount|Description', ...ROWS.slice(1).map((row) => `${row}|POS`)];

async function openPreview(
  fileName: string,
  content: string | Uint8Array,
  transactions: ReturnType<typeof buildTestTransaction>[] = [],
) {
  const account = await createAccount({ records: { wallets: [buildTestWallet({ name: 'Current' })], transactions } });
  const phone = await openPhone(account, { route: 'Import' });
  await chooseStatement(phone, fileName, content);
  await phone.pressText('Current');
  return { account, phone };
}

test('three mapped CSV rows become three pending captures, and "Add all that look right" posts the confident ones', async () => {
  const similarEntry = buildTestTransaction({
    amountMinor: 60_00,
    merchant: 'Pharmacy',
    categoryId: 'health',
    localDate: addDays(DATE, -1),
    occurredAt: Date.now() - 6 * DAY_MS,
  });
  const csv = CSV_ROWS.join('\n').replaceAll('|', ',');
  const { account, phone } = await openPreview('statement.csv', csv, [similarEntry]);
  const readStates = async () =>
    (await account.readRecords('captures'))
      .map(({ rawText, state, confidence }) => [rawText, state, confidence >= 0.85])
      .sort();

  await phone.pressText(phone.t('statementImport.mapping.title'));
  await phone.pressText('Shop');
  await phone.pressText(phone.t('statementImport.roles.description'));
  await phone.pressText('POS');
  await phone.pressText(phone.t('statementImport.roles.ignored'));
  await phone.pressText(phone.t('common.actions.apply'));
  await phone.pressText(phone.t('statementImport.preview.send', { count: 3 }));
  for (const merchant of ['Carrefour', 'Uber', 'Talabat']) await phone.waitForText(merchant);

  await waitUntil(async () =>
    expect(await readStates()).toEqual([
      ['CARREFOUR', 'pending', true],
      ['TALABAT', 'pending', false],
      ['UBER', 'pending', true],
    ]),
  );

  await phone.pressText(phone.t('inbox.acceptAll', { total: 2 }));

  await waitUntil(async () =>
    expect(await readStates()).toEqual([
      ['CARREFOUR', 'posted', true],
      ['TALABAT', 'pending', false],
      ['UBER', 'posted', true],
    ]),
  );
  await waitUntil(async () => expect(await account.readRecords('transactions')).toHaveLength(3));
});

test.each([
  ['statement.pdf', buildTestPdf([layOutTestRows([40, 120, 400], ROWS)])],
  ['statement.xlsx', write(utils.book_new(utils.aoa_to_sheet(ROWS.map((row) => row.split('|')))), { type: 'buffer' })],
])('the bundle loads the reader for %s on demand', async (fileName, content) => {
  const { phone } = await openPreview(fileName, content);

  await phone.waitForText(phone.t('statementImport.preview.send', { count: 3 }));
});
