import { countDaysBetween, getPeriod } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';

import { PAYDAY } from '../data/monthlyTransactions';
import { WALLET_IDS } from '../data/wallets';
import { getPastInstant, type SeedContext } from '../seedContext';
import { planSeedTransaction, type SeedTransaction } from '../seedTransaction';

const { bank, card, cash } = WALLET_IDS;

export function seedOneOffTransactions(context: SeedContext): RecordChange[] {
  const daysSincePayday = countDaysBetween(getPeriod(context.today, PAYDAY).startDate, context.today);
  const transactions: SeedTransaction[] = [
    {
      id: 'morningCoffee',
      merchant: { en: 'Coffee', ar: 'قهوة' },
      categoryId: 'food',
      walletId: cash,
      amountMinor: 45_00,
      occurredAt: getPastInstant(context, 0, '07:45'),
    },
    // Lets the food limit be exceeded even on the first day of the period.
    {
      id: 'teamBreakfast',
      merchant: 'Zooba',
      categoryId: 'food',
      walletId: card,
      amountMinor: 785_00,
      occurredAt: getPastInstant(context, daysSincePayday, '09:00'),
    },
    {
      id: 'returnedOrder',
      merchant: 'Amazon',
      categoryId: 'shopping',
      walletId: bank,
      amountMinor: 1_329_00,
      occurredAt: getPastInstant(context, 5, '21:10'),
    },
    {
      id: 'annualCardFee',
      merchant: 'CIB Annual Card Fee',
      categoryId: 'fees',
      walletId: card,
      amountMinor: 250_00,
      occurredAt: getPastInstant(context, 41, '06:00'),
    },
    {
      id: 'onlineCourse',
      merchant: 'Udemy',
      categoryId: 'education',
      walletId: card,
      amountMinor: 14_99,
      currency: 'USD',
      billedMinor: 742_75,
      feeMinor: 22_28,
      occurredAt: getPastInstant(context, 66, '22:05'),
    },
    {
      id: 'freelanceProject',
      merchant: { en: 'Design project', ar: 'مشروع تصميم' },
      categoryId: 'otherIncome',
      type: 'income',
      direction: 'credit',
      source: 'manual',
      walletId: bank,
      amountMinor: 4_000_00,
      occurredAt: getPastInstant(context, 83, '15:20'),
    },
    {
      id: 'newLaptop',
      merchant: 'B.TECH',
      categoryId: 'shopping',
      walletId: bank,
      amountMinor: 38_499_00,
      isExcludedFromBudget: true,
      occurredAt: getPastInstant(context, 104, '19:40'),
    },
  ];
  return transactions.map((transaction) => planSeedTransaction(context.data, transaction));
}
