import { listWaitingCaptures } from '@safi/core/capture';

import type { Page } from 'playwright-core';

import type { Scenario } from '../automation/scenario';
import {
  buildInboxRecords,
  buildQuotaCaptures,
  buildTestAlert,
  INBOX_WALLETS,
  UNREADABLE_CAPTURE,
} from '../fixtures/inboxRecords';
import { PLAN_QUESTION_RECORDS } from '../fixtures/planQuestionRecords';

const PURCHASE = buildTestAlert('Your card 2046 was charged EGP 349.00 at AMAZON EG', -300);
const TRANSFER_OUT = buildTestAlert('Transfer of EGP 1,000 was sent from your account 2046', -200);
const TRANSFER_IN_TEXT = 'You received EGP 1,000 in your wallet';
const STATEMENT_TEXT = 'Your card 7713 statement: total due EGP 900.00 by 25/01/2027';
const OTP_TEXT = 'Your OTP is 482913. Do not share it with anyone.';

const WAITING_PURCHASE = buildInboxRecords({ waiting: [PURCHASE] });
const POSTED_PAIR = buildInboxRecords({ posted: [TRANSFER_OUT, buildTestAlert(TRANSFER_IN_TEXT, -199, 'VF-Cash')] });
const UNREADABLE_RECORDS = { wallets: INBOX_WALLETS, captures: [UNREADABLE_CAPTURE] };

const ROWS = {
  account: 'empty',
  route: 'ReviewInbox',
  records: buildInboxRecords({
    waiting: [
      'Your card 2046 was charged EGP 550.00 at LC WAIKIKI. Available balance EGP 9,450.00',
      'Your card 2046 was charged EGP 92.00 at UBER *TRIP. Available balance EGP 9,358.00',
      'تم خصم مبلغ 103.50 جم من بطاقة الخصم المباشر المنتهية بـ 2046 عند EL EZABY PHARMACY. الرصيد المتاح 9,254.50 جم',
      'ATM withdrawal of EGP 2,000.00 with your card 2046. Available balance EGP 7,254.50',
      'Your card 2046 was charged USD 20.00 (EGP 1,030.00) at NETFLIX',
      'Your card 2046 was charged EGP 644.50 at SEOUDI MARKET. Available balance EGP 5,580.00',
    ].map((text, index) => buildTestAlert(text, 30 * index - 200)),
  }),
} as const;

function openRow(page: Page): Promise<void> {
  return page.getByRole('button', { name: /Seoudi/ }).click({ position: { x: 180, y: 10 } });
}

export const scenarios: Scenario[] = [
  { name: 'list', route: 'ReviewInbox' },
  { ...ROWS, name: 'rows' },
  { ...ROWS, name: 'openRow', runSteps: ({ page }) => openRow(page) },
  {
    ...ROWS,
    name: 'category',
    runSteps: ({ page, t }) =>
      page
        .getByRole('button', { name: t('inbox.category.title') })
        .first()
        .click(),
  },
  {
    ...ROWS,
    name: 'undo',
    runSteps: async ({ page, pressText, waitForText, t }) => {
      await openRow(page);
      await pressText(t('inbox.accept'));
      await waitForText(t('common.actions.undo'));
    },
  },
  {
    name: 'empty',
    account: 'empty',
    route: 'ReviewInbox',
    records: { captures: buildQuotaCaptures(18) },
    runSteps: ({ page }) => page.evaluate(() => window.safi.services.connectivity.setOnline(false)),
  },
  {
    name: 'overLimit',
    account: 'empty',
    route: 'ReviewInbox',
    records: {
      ...WAITING_PURCHASE,
      captures: [...buildQuotaCaptures(25), ...(WAITING_PURCHASE.captures ?? []), UNREADABLE_CAPTURE],
    },
  },
  {
    name: 'questions',
    account: 'empty',
    route: 'ReviewInbox',
    height: 1650,
    records: buildInboxRecords({
      posted: [PURCHASE],
      waiting: [
        buildTestAlert('Your card 4417 was charged EGP 1,264,400.50 at MISR ITALIA PROPERTIES NEW CAIRO', -1),
        buildTestAlert('You received EGP 5,000 from AHMED SAMIR', -2, '+201001234567'),
        buildTestAlert('Your card 5590 was charged USD 15.99 at NETFLIX', -3),
        buildTestAlert(PURCHASE.text, -299),
      ],
    }),
  },
  { name: 'planQuestions', account: 'empty', route: 'ReviewInbox', records: PLAN_QUESTION_RECORDS },
  {
    name: 'likeQuestions',
    account: 'empty',
    route: 'ReviewInbox',
    records: buildInboxRecords({
      waiting: [300, 420, 150].flatMap((amount) => [
        buildTestAlert(`Transfer EGP ${amount}.00, account 2046`, -amount),
        buildTestAlert(`Transfer of EGP ${amount + 5} sent to KARIM A`, -2 * amount, ''),
      ]),
    }),
  },
  {
    name: 'matches',
    account: 'empty',
    route: 'ReviewInbox',
    height: 1400,
    records: buildInboxRecords({
      posted: [
        PURCHASE,
        TRANSFER_OUT,
        buildTestAlert(TRANSFER_IN_TEXT, -100, 'VF-Cash'),
        buildTestAlert('Transfer of EGP 600 was sent from your account 2046', -9),
      ],
      waiting: [
        buildTestAlert('You received EGP 600 in your wallet', -8, 'VF-Cash'),
        buildTestAlert('A refund of EGP 349.00 from AMAZON EG was credited to your card 2046', -5),
        buildTestAlert('Your card 2046 was charged EGP 140.00 at UBER', -3),
        buildTestAlert('You spent EGP 140.00 at UBER', -2, 'CIB', 'notification'),
      ],
    }),
  },
  { name: 'options', route: 'ReviewInbox', runSteps: ({ pressText, t }) => pressText(t('common.actions.more')) },
  { name: 'paste', route: 'ReviewInbox', runSteps: ({ pressText, t }) => pressText(t('inbox.paste.title')) },
  {
    name: 'pasteResult',
    route: 'ReviewInbox',
    runSteps: async ({ pressText, fillField, waitForText, t }) => {
      await pressText(t('inbox.paste.title'));
      await fillField(
        t('inbox.paste.label'),
        [PURCHASE.text, OTP_TEXT, STATEMENT_TEXT, TRANSFER_OUT.text].join('\n\n'),
      );
      await pressText(t('inbox.paste.submit'));
      await waitForText(t('inbox.paste.skipped'));
    },
  },
  { name: 'edit', route: ({ data }) => ['CaptureEdit', { captureId: listWaitingCaptures(data)[0]!.id }] },
  {
    name: 'teach',
    account: 'empty',
    route: ['TeachFormat', { captureId: UNREADABLE_CAPTURE.id }],
    records: UNREADABLE_RECORDS,
    runSteps: async ({ pressText }) => {
      for (const label of ['75.50', 'CORNER', 'SHOP']) await pressText(label);
    },
  },
  {
    name: 'teachArabic',
    account: 'empty',
    route: ['TeachFormat', { captureId: UNREADABLE_CAPTURE.id }],
    records: {
      captures: [{ ...UNREADABLE_CAPTURE, rawText: 'حركة رقم 12 بقيمة 75.50 جم طرف CORNER SHOP يوم 15/01.' }],
    },
    runSteps: ({ pressText }) => pressText(/75\.50/),
  },
  {
    name: 'firstWithdrawal',
    account: 'empty',
    route: 'ReviewInbox',
    records: buildInboxRecords({
      waiting: [buildTestAlert('ATM withdrawal of EGP 2,000.00 with your card 2046. Fee EGP 5.00', -1500)],
    }),
  },
  {
    ...ROWS,
    name: 'swipe',
    runSteps: async ({ page, waitForText, t }) => {
      await waitForText(t('inbox.sections.confident'));
      const isRtl = await page.evaluate(() => document.dir === 'rtl');
      await page.mouse.move(isRtl ? 60 : 290, 165);
      await page.mouse.down();
      await page.mouse.move(isRtl ? 260 : 90, 165, { steps: 10 });
      // A browser would also click the row on which the mouse is released.
      await page.mouse.move(isRtl ? 260 : 90, 110);
      await page.mouse.up();
    },
  },
  { name: 'history', route: 'CaptureHistory' },
  { name: 'historyEmpty', account: 'empty', route: 'CaptureHistory' },
  { name: 'handled', account: 'empty', route: ['CaptureEdit', { captureId: 'missing' }] },
  {
    name: 'manualEntry',
    account: 'empty',
    route: ['CaptureEdit', { captureId: UNREADABLE_CAPTURE.id }],
    records: UNREADABLE_RECORDS,
  },
  {
    name: 'newBank',
    account: 'empty',
    route: 'ReviewInbox',
    records: {
      ...buildInboxRecords({ waiting: [buildTestAlert(TRANSFER_IN_TEXT, -5, 'VF-Cash')] }),
      wallets: INBOX_WALLETS.filter(({ type }) => type !== 'mobile'),
    },
  },
  {
    name: 'rules',
    account: 'empty',
    route: 'LearnedRules',
    records: {
      wallets: INBOX_WALLETS,
      merchantRules: [
        {
          id: 'renamed',
          merchantKey: 'qx trading',
          merchant: 'QX Trading',
          displayName: 'Corner Café',
          categoryId: 'food',
        },
        { id: 'routed', merchantKey: 'uber', merchant: 'Uber', walletId: 'card' },
      ],
      senderFormats: [
        {
          id: 'format',
          sender: 'NBE',
          amountPrefix: 'out',
          amountIndex: 0,
          merchantPrefix: 'ctp',
          wordingHash: 'hash',
          currency: 'EGP',
          type: 'expense',
          direction: 'debit',
        },
      ],
    },
  },
  { name: 'rulesEmpty', account: 'empty', route: 'LearnedRules' },
  {
    name: 'source',
    account: 'empty',
    records: POSTED_PAIR,
    route: ['TransactionDetail', { transactionId: POSTED_PAIR.transactions![0]!.id }],
  },
];
