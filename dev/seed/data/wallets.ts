import type { Draft, Wallet } from '@safi/core/records';

import type { SeedText } from '../seedText';

export const WALLET_IDS = {
  bank: 'cibCurrent',
  card: 'cibCard',
  mobile: 'vodafoneCash',
  cash: 'cash_EGP',
  gold: 'gold21',
  dollars: 'dollarSavings',
} as const;

export interface SeedWallet extends Pick<Wallet, 'id' | 'type'>, Partial<Omit<Draft<Wallet>, 'id' | 'type' | 'name'>> {
  name: SeedText;
}

export const BASE_WALLETS: readonly SeedWallet[] = [
  {
    id: WALLET_IDS.bank,
    type: 'bank',
    name: { en: 'CIB Current', ar: 'حساب CIB الجاري' },
    openingBalanceMinor: 14_250_75,
    institutionId: 'eg-cib',
    senderPatterns: ['CIB'],
    last4: ['4417'],
  },
  {
    id: WALLET_IDS.card,
    type: 'card',
    name: { en: 'CIB Credit Card', ar: 'بطاقة CIB الائتمانية' },
    institutionId: 'eg-cib',
    senderPatterns: ['CIB'],
    last4: ['9032'],
    cardKind: 'credit',
    creditLimits: [{ amountMinor: 60_000_00, startAt: 0 }],
  },
  {
    id: WALLET_IDS.mobile,
    type: 'mobile',
    name: { en: 'Vodafone Cash', ar: 'فودافون كاش' },
    openingBalanceMinor: 880_00,
    institutionId: 'eg-vodafone-cash',
    senderPatterns: ['VF-Cash'],
  },
  { id: WALLET_IDS.cash, type: 'cash', name: { en: 'Cash', ar: 'نقدي' }, openingBalanceMinor: 860_00 },
];
