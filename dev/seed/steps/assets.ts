import { addDays, addMonths } from '@safi/core/calendar';
import { planRate } from '@safi/core/ledger';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS, type SeedWallet } from '../data/wallets';
import type { SeedContext } from '../seedContext';
import { planSeedWallet } from '../seedWallet';

const ASSET_WALLETS: SeedWallet[] = [
  { id: WALLET_IDS.gold, type: 'gold', name: { en: 'Gold', ar: 'ذهب' }, units: '20', karat: 21 },
  {
    id: WALLET_IDS.dollars,
    type: 'cash',
    name: { en: 'Dollar savings', ar: 'مدخرات بالدولار' },
    currency: 'USD',
    openingBalanceMinor: 500_00,
  },
];

/** Sample prices in EGP, a month apart, newest first. */
const PRICES_BY_ASSET = {
  gold: ['5320', '5210', '5090', '4880', '4930', '4790', '4740'],
  USD: ['50', '49.8', '49.55', '49.2', '49.35', '48.9', '48.7'],
};

export function seedAssets({ data, isPro, today }: SeedContext): RecordChange[] {
  if (!isPro) return [];
  const rateChanges = Object.entries(PRICES_BY_ASSET).flatMap(([asset, prices]) =>
    prices.map((price, monthsAgo) => {
      const date = addMonths(addDays(today, -2), -monthsAgo);
      return planRate(data.ledger.id, { asset, currency: data.ledger.currency, price, date, source: 'user' });
    }),
  );
  return [...ASSET_WALLETS.map((wallet) => planSeedWallet(data, wallet)), ...rateChanges];
}
