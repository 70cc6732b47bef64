import { buildTestInstallmentPlan, buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { WALLET_IDS } from '../seed/data/wallets';

const getDetailRoute = (planId: string): Scenario['route'] => ['InstallmentDetail', { planId }];
const walletId = WALLET_IDS.card;
const sofaFields = { walletId, merchant: 'IKEA', categoryId: 'housing' };

const records = {
  installmentPlans: [
    buildTestInstallmentPlan({
      id: 'sofaPlan',
      name: 'IKEA',
      walletId,
      purchaseId: 'sofa',
      paymentCount: 4,
      feeMinor: 350_00,
      startDate: '2027-01-08',
    }),
    buildTestInstallmentPlan({
      id: 'laptopPlan',
      name: 'Laptop',
      walletId,
      principalMinor: 18_000_00,
      paymentCount: 6,
      priorPaymentCount: 6,
      startDate: '2026-03-01',
    }),
    buildTestInstallmentPlan({ id: 'cancelledPlan', name: 'Headphones', walletId, purchaseId: 'deleted' }),
  ],
  transactions: [
    buildTestTransaction({
      ...sofaFields,
      id: 'sofa',
      amountMinor: 9_400_00,
      localDate: '2026-12-08',
      installmentPlanId: 'sofaPlan',
    }),
    buildTestTransaction({
      ...sofaFields,
      type: 'income',
      direction: 'credit',
      isRefund: true,
      refundOfId: 'sofa',
      amountMinor: 600_00,
    }),
  ],
};
const longPlan = buildTestInstallmentPlan({
  id: 'apartmentPlan',
  name: 'Apartment in the New Administrative Capital',
  categoryId: 'housing',
  walletId,
  principalMinor: 14_750_000_00,
  paymentCount: 96,
  priorPaymentCount: 20,
  startDate: '2025-06-05',
});

export const scenarios: Scenario[] = [
  {
    name: 'closedByRefund',
    route: getDetailRoute('returnedPlan'),
    records: {
      installmentPlans: [buildTestInstallmentPlan({ id: 'returnedPlan', walletId, purchaseId: 'phone' })],
      transactions: [
        buildTestTransaction({ id: 'phone', walletId, amountMinor: 6_000_00, installmentPlanId: 'returnedPlan' }),
        buildTestTransaction({
          walletId,
          amountMinor: 6_000_00,
          type: 'income',
          direction: 'credit',
          isRefund: true,
          refundOfId: 'phone',
        }),
      ],
    },
  },
  { name: 'list', route: 'Installments', records, height: 1100 },
  { name: 'long', route: 'Installments', records: { installmentPlans: [longPlan] } },
  { name: 'empty', route: 'Installments', account: 'empty', records: { wallets: [buildTestWallet()] } },
  { name: 'detail', route: getDetailRoute('phonePlan') },
  { name: 'refunded', route: getDetailRoute('sofaPlan'), records, height: 1100 },
  { name: 'cancelled', route: getDetailRoute('cancelledPlan'), records },
  {
    name: 'menu',
    route: getDetailRoute('sofaPlan'),
    records,
    runSteps: ({ pressText, t }) => pressText(t('common.actions.more')),
  },
  {
    name: 'link',
    route: getDetailRoute('phonePlan'),
    async runSteps({ pressText, t }) {
      await pressText(t('installments.detail.payNext', { number: 6 }));
      await pressText(t('recurring.payment.link'));
    },
  },
  { name: 'purchase', route: ['TransactionDetail', { transactionId: 'sofa' }], records, height: 1100 },
  { name: 'noWallet', route: 'InstallmentForm', account: 'empty' },
  { name: 'formNew', route: 'InstallmentForm', height: 1100 },
  {
    name: 'formErrors',
    route: 'InstallmentForm',
    account: 'empty',
    records: { wallets: [buildTestWallet()] },
    height: 1100,
    runSteps: ({ pressText, t }) => pressText(t('common.actions.save')),
  },
  { name: 'form', route: ['InstallmentForm', { planId: 'phonePlan' }], height: 1100 },
  { name: 'formPurchase', route: ['InstallmentForm', { planId: 'sofaPlan' }], records },
];
