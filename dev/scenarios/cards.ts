import { chooseStatement } from '../automation/importSteps';
import type { Scenario } from '../automation/scenario';
import {
  CARD_RECORDS,
  DUE_NOTICE_RECORDS,
  NEW_CARD_RECORDS,
  UNKNOWN_KIND_RECORDS,
  UNKNOWN_KIND_WALLET_ID,
} from '../fixtures/cardRecords';

const STATEMENT = `Total amount due,"1,300.00"
Minimum payment,65.00
Payment due date,30/01/2027
Date,Description,Debit,Credit
24/12/2026,ZARA,"1,200.50",
03/01/2027,COSTA,99.50,`;

const CARDS = { account: 'empty', records: CARD_RECORDS } as const;
const BILLS = { account: 'empty', records: DUE_NOTICE_RECORDS, route: 'Bills' } as const;
const getDetailRoute = (walletId: string): Scenario['route'] => ['WalletDetail', { walletId }];

export const scenarios: Scenario[] = [
  ...['due', 'partlyPaid', 'paid', 'overdue', 'estimate', 'empty'].map((walletId) => ({
    name: walletId,
    ...CARDS,
    route: getDetailRoute(walletId),
  })),
  {
    name: 'payment',
    ...CARDS,
    route: getDetailRoute('due'),
    runSteps: ({ pressText, t }) => pressText(t('cards.payment.record')),
  },
  { name: 'form', ...CARDS, route: ['WalletForm', { walletId: 'due' }], height: 1640 },
  {
    name: 'unknownKind',
    account: 'empty',
    records: UNKNOWN_KIND_RECORDS,
    route: getDetailRoute(UNKNOWN_KIND_WALLET_ID),
  },
  { name: 'newCard', account: 'empty', records: NEW_CARD_RECORDS, route: 'ReviewInbox' },
  {
    name: 'importedBill',
    ...CARDS,
    route: 'Import',
    runSteps: async (driver) => {
      await chooseStatement(driver, 'Card statement.csv', STATEMENT);
      await driver.pressText('QNB Visa');
      await driver.waitForText(driver.t('statementImport.preview.title'));
    },
  },
  { name: 'noticeOffer', ...BILLS },
  {
    name: 'noticeBill',
    ...BILLS,
    runSteps: async ({ pressText, t }) => {
      await pressText(t('cards.notice.accept'));
      await pressText('valU');
    },
  },
];
