export const zakat = {
  title: 'Zakat',
  subtitle: 'Work it out from your wallets',
  overridden: 'Typed by you',
  reset: 'Reset',
  disclaimer:
    'Zakat is due on wealth that has stayed at or above the nisab for a lunar year. Scholars differ on jewellery you wear and on debts, so change any line to match the opinion you follow.',
  sections: { assets: 'What you own', metals: 'Gold and silver', debts: 'What you owe', breakdown: 'The working' },
  summary: {
    due: 'Zakat due',
    incomplete: 'Zakat so far, with a price still missing',
    reached: '2.5% of {{eligible}}, which reaches the nisab of {{threshold}}.',
    below: 'Your {{eligible}} is below the nisab of {{threshold}}.',
    noPriceTitle: 'Start with today’s gold price',
    noPrice: 'Zakat is due once your wealth reaches the nisab: the value of 85 grams of gold.',
  },
  price: { title: '1 g of 24 karat gold', update: 'Update', stale: 'Over a week old' },
  lines: {
    cash: {
      title: 'Money',
      source: 'From your wallets',
      hint: 'Cash, bank accounts and mobile wallets, in every currency.',
    },
    investments: { title: 'Shares and funds', source: 'From your wallets', hint: 'What they would sell for today.' },
    receivables: {
      title: 'Owed to you',
      source: 'Loans and gam’eya savings',
      hint: 'Count only what you expect to get back.',
    },
    tradeGoods: {
      title: 'Goods for sale',
      source: 'Add any business stock',
      hint: 'Stock or property you hold to sell, at today’s value.',
    },
    debtsDue: {
      title: 'Debts due',
      source: 'From your cards and plans',
      hint: 'Cards, loans, gam’eya and the installments of the coming lunar year.',
    },
  },
  metals: {
    add: 'Add gold or silver',
    gold: 'Gold, {{karat}} karat',
    weight: 'Weight in grams',
    weightHint: 'The total you want counted. Only its pure content is valued.',
  },
  breakdown: {
    assets: 'Everything you own',
    debts: 'Less debts due',
    eligible: 'Wealth that counts',
    threshold: 'Nisab: 85 g of gold',
    due: 'Zakat at 2.5%',
    notDue: 'Below the nisab',
  },
  reminder: {
    title: 'Remind me each lunar year',
    startDate: 'Count the year from',
    denied: 'Notifications are off, so this reminder can’t reach you.',
    notificationTitle: 'Time to work out your zakat',
    notificationBody: 'A lunar year has passed. Update the gold price to see what’s due.',
  },
} as const;
