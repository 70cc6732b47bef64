import { buildTestTransaction, buildTestWallet, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { AppDriver } from '../automation/appDriver';
import type { Scenario } from '../automation/scenario';

const freeRecords = {
  wallets: [buildTestWallet()],
  transactions: [
    { id: 'kettle', merchant: 'B.TECH', amountMinor: 1_450_00 },
    {
      id: 'phone',
      merchant: 'Tradeline',
      note: 'iPhone',
      amountMinor: 52_000_00,
      localDate: '2026-02-02',
      warrantyUntil: '2027-02-02',
      receiptPath: 'user1/receipts/phone.jpg',
    },
    {
      merchant: 'Raya',
      note: 'Washing machine',
      amountMinor: 21_500_00,
      localDate: '2026-08-10',
      warrantyUntil: '2028-08-10',
    },
    {
      merchant: 'Amazon',
      note: 'Headphones',
      amountMinor: 2_300_00,
      localDate: '2026-05-01',
      warrantyUntil: '2026-11-01',
    },
  ].map((fields) => buildTestTransaction({ ...fields, categoryId: 'shopping' })),
};
const records = { ...freeRecords, entitlements: [TEST_PRO_ENTITLEMENT] };
const detail: Omit<Scenario, 'name'> = {
  account: 'empty',
  records,
  route: ['TransactionDetail', { transactionId: 'kettle' }],
};

const setOffline = (): void => window.safi.services.connectivity.setOnline(false);

/** Runs in the page. */
async function queueDrawnReceipt(): Promise<void> {
  const canvas = new OffscreenCanvas(600, 860);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  context.fillStyle = 'ivory';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.direction = 'ltr';
  context.font = '34px monospace';
  [
    'B.TECH',
    '15/01/2027 12:00',
    '',
    'Kettle        1,271.93',
    'VAT 14%         178.07',
    '',
    'TOTAL         1,450.00',
  ].forEach((line, index) => context.fillText(line, 70, 140 + index * 80));
  window.safi.services.photos.queuePhoto(new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer()));
}

async function addReceipt({ page, pressText, t }: AppDriver): Promise<void> {
  await page.evaluate(queueDrawnReceipt);
  await pressText(t('receipts.add'));
  await pressText(t('receipts.sources.camera'));
}

export const scenarios: Scenario[] = [
  { ...detail, name: 'locked', height: 1100, records: freeRecords },
  { ...detail, name: 'sources', runSteps: ({ pressText, t }) => pressText(t('receipts.add')) },
  { ...detail, name: 'stored', height: 1100, runSteps: addReceipt },
  {
    ...detail,
    name: 'viewer',
    runSteps: async (driver) => {
      await addReceipt(driver);
      await driver.pressText(driver.t('receipts.backedUpHint'));
    },
  },
  {
    ...detail,
    name: 'pending',
    height: 1100,
    prepareFakes: () => window.safi.services.mediaStore.setDiskFull(true),
    runSteps: addReceipt,
  },
  {
    ...detail,
    name: 'cameraDenied',
    prepareFakes: () => window.safi.services.photos.setPermission('denied'),
    runSteps: addReceipt,
  },
  { ...detail, name: 'missing', route: ['Receipt', { transactionId: 'kettle' }] },
  { ...detail, name: 'otherPhone', height: 1100, route: ['TransactionDetail', { transactionId: 'phone' }] },
  {
    ...detail,
    name: 'notBackedUp',
    height: 1100,
    runSteps: (driver) => driver.page.evaluate(setOffline).then(() => addReceipt(driver)),
  },
  {
    ...detail,
    name: 'unreachable',
    height: 1100,
    route: 'Tabs',
    async runSteps({ page, openRoute }) {
      await page.evaluate(setOffline);
      await openRoute(['TransactionDetail', { transactionId: 'phone' }]);
    },
  },
  { ...detail, name: 'warrantySheet', runSteps: ({ pressText, t }) => pressText(t('receipts.warranty.add')) },
  { name: 'warranties', account: 'empty', records, route: 'Warranties' },
  { name: 'warrantiesFree', account: 'empty', records: freeRecords, route: 'Warranties' },
  { name: 'warrantiesEmpty', account: 'empty', route: 'Warranties' },
];
