export const HOUSEHOLD_LEDGER_ID = 'shared_household';
export const HOUSEHOLD_NAME = { en: 'Our home', ar: 'بيتنا' };
export const HOUSEHOLD_WALLET_NAME = { en: 'Shared cash', ar: 'النقد المشترك' };

/** The members other than the owner. They have no login. */
export const HOUSEHOLD_MEMBERS = {
  seedOmar: { en: 'Omar', ar: 'عمر' },
  seedLaila: { en: 'Laila', ar: 'ليلى' },
};

/** Repeated every two weeks. A purchase with no `memberId` is the owner's. */
export const HOUSEHOLD_PURCHASES = [
  {
    daysAgo: 0,
    memberId: 'seedOmar',
    amountMinor: 85_00,
    categoryId: 'food',
    merchant: { en: 'Bakery', ar: 'المخبز' },
  },
  { daysAgo: 1, amountMinor: 1_240_50, categoryId: 'groceries', merchant: { en: 'Supermarket', ar: 'السوبرماركت' } },
  {
    daysAgo: 1,
    memberId: 'seedLaila',
    amountMinor: 310_00,
    categoryId: 'health',
    merchant: { en: 'Pharmacy', ar: 'الصيدلية' },
  },
  {
    daysAgo: 3,
    memberId: 'seedOmar',
    amountMinor: 450_00,
    categoryId: 'housing',
    merchant: { en: 'Plumber', ar: 'السبّاك' },
  },
  { daysAgo: 5, amountMinor: 600_00, categoryId: 'housing', merchant: { en: 'Cleaning', ar: 'التنظيف' } },
  {
    daysAgo: 7,
    memberId: 'seedOmar',
    amountMinor: 780_00,
    categoryId: 'food',
    merchant: { en: 'Family lunch', ar: 'غداء العائلة' },
  },
  {
    daysAgo: 9,
    memberId: 'seedLaila',
    amountMinor: 265_00,
    categoryId: 'groceries',
    merchant: { en: 'Fruit', ar: 'فاكهة' },
  },
  { daysAgo: 11, amountMinor: 520_00, categoryId: 'groceries', merchant: { en: 'Butcher', ar: 'الجزّار' } },
];
