import type { BuiltInCategoryId } from '@safi/core/reference';

import type { SeedText } from '../seedText';
import { WALLET_IDS } from './wallets';

const { bank, card, cash } = WALLET_IDS;

type PurchaseRow = [
  merchant: SeedText,
  categoryId: BuiltInCategoryId,
  walletId: string,
  minPounds: number,
  maxPounds: number,
  yearlyCount: number,
];

const PURCHASE_ROWS: PurchaseRow[] = [
  [{ en: 'Coffee', ar: 'قهوة' }, 'food', cash, 35, 60, 84],
  [{ en: 'Koshary', ar: 'كشري' }, 'food', cash, 55, 90, 20],
  ['Talabat', 'food', bank, 170, 340, 40],
  ['Cilantro', 'food', bank, 85, 170, 24],
  ['Zooba', 'food', card, 190, 380, 12],
  ['Seoudi Market', 'groceries', bank, 120, 380, 20],
  ['Carrefour', 'groceries', card, 520, 1100, 14],
  ['Breadfast', 'groceries', bank, 110, 290, 36],
  [{ en: 'Fruit and vegetables', ar: 'خضار وفاكهة' }, 'groceries', cash, 70, 160, 30],
  ['Uber', 'transport', bank, 70, 180, 96],
  [{ en: 'Taxi', ar: 'تاكسي' }, 'transport', cash, 50, 95, 24],
  ['Amazon', 'shopping', card, 220, 780, 12],
  ['Zara', 'shopping', card, 790, 1600, 4],
  ['El Ezaby Pharmacy', 'health', bank, 90, 380, 16],
  ['VOX Cinemas', 'entertainment', card, 220, 420, 7],
  ['Diwan Bookstore', 'education', card, 180, 420, 5],
  [{ en: 'Hairdresser', ar: 'كوافير' }, 'personal', cash, 200, 320, 7],
  [{ en: 'Flowers', ar: 'ورد' }, 'gifts', cash, 150, 260, 5],
];

/** One entry per purchase of a typical year, so a uniform pick has realistic frequencies. */
export const YEARLY_PURCHASES = PURCHASE_ROWS.flatMap(
  ([merchant, categoryId, walletId, minPounds, maxPounds, yearlyCount]) =>
    Array.from({ length: yearlyCount }, () => ({ merchant, categoryId, walletId, minPounds, maxPounds })),
);
