import type { TransactionTemplate } from '../seedTransaction';
import { WALLET_IDS } from './wallets';

const { bank, card, mobile } = WALLET_IDS;

export const PAYDAY = 25;

export const MONTHLY_TRANSACTIONS: Record<string, TransactionTemplate & { dayOfMonth: number }> = {
  salary: {
    dayOfMonth: PAYDAY,
    merchant: { en: 'Salary', ar: 'الراتب' },
    categoryId: 'salary',
    walletId: bank,
    amountMinor: 30_000_00,
    type: 'income',
    direction: 'credit',
  },
  metroPass: {
    dayOfMonth: PAYDAY,
    merchant: 'Cairo Metro',
    categoryId: 'transport',
    walletId: card,
    amountMinor: 310_00,
  },
  rent: {
    dayOfMonth: 1,
    merchant: { en: 'Rent', ar: 'الإيجار' },
    categoryId: 'housing',
    walletId: bank,
    amountMinor: 4_500_00,
    source: 'manual',
  },
  internet: { dayOfMonth: 10, merchant: 'WE Internet', categoryId: 'bills', walletId: bank, amountMinor: 649_00 },
  phone: { dayOfMonth: 14, merchant: 'Vodafone', categoryId: 'bills', walletId: mobile, amountMinor: 320_00 },
  music: { dayOfMonth: 17, merchant: 'Spotify', categoryId: 'entertainment', walletId: card, amountMinor: 79_00 },
  gym: { dayOfMonth: 20, merchant: "Gold's Gym", categoryId: 'health', walletId: card, amountMinor: 850_00 },
};
