export const ahead = {
  title: 'Ahead',
  tool: 'Ahead',
  horizon: { title: 'How far ahead?', payday: 'To payday', month: '30 days', quarter: '90 days' },
  headline: {
    beforePayday: 'You’ll have about {{amount}} on the day before payday.',
    billsOnly: 'Your bills leave about {{amount}} until payday.',
    shortfall: 'You’ll be about {{amount}} short before payday.',
  },
  basis: {
    usual: 'Accounts and cash, after bills and your usual {{amount}} a day.',
    billsOnly: 'Accounts and cash, after bills.',
    cards: 'The {{amount}} a day on your credit cards leaves when you pay their bills.',
  },
  chart: {
    lowest: 'Lowest',
    summary: 'From {{opening}} today to {{closing}} on {{endDate}}. The lowest day is {{lowestDate}}, with {{lowest}}.',
  },
  sections: { week: 'This week', later: 'Later' },
  event: {
    left: '{{amount}} left',
    short: '{{amount}} short',
    varies: 'it varies',
    estimate: 'estimate',
    late: 'Expected since {{date}}',
  },
  noEvents: {
    title: 'Nothing scheduled in this time',
    message: 'Add your salary and bills to see what each leaves you.',
  },
  noIncome: {
    title: 'Your pay isn’t counted yet',
    message: 'Until you schedule it, the days after payday look lower than they will be.',
    action: 'Schedule your pay',
  },
  shortHistory: {
    title: 'Too early to know your usual spending',
    message: 'Safi needs two weeks of it. Until then this shows only your pay and bills.',
  },
  unknown: {
    message: 'Left out, with their bills and spending, until Safi knows the balance: {{names}}',
    action: 'Add the balance',
  },
  noBalance: {
    title: 'See your money ahead',
    message: 'Tell Safi what’s in your account, and it shows each day until payday.',
    unknownMessage: 'Safi needs a balance to start from: {{names}}',
    sharedMessage:
      'Members’ balances stay private, so there’s none to start from here. Switch to Personal to see yours.',
    addWallet: 'Add a wallet',
  },
  rateMissing: 'Money in another currency isn’t counted until you add its exchange rate.',
  addRate: 'Add the rate',
  shortfall: {
    title: 'You may run short on {{date}}',
    message: 'After bills and your usual spending, you’d need about {{amount}} more to reach payday.',
    advice: 'Spending less or moving a bill before then would help.',
    action: 'See what’s ahead',
    brief: 'You may run short on {{date}}, before payday.',
  },
  pro: { title: 'See 90 days ahead', subtitle: 'With Safi Pro' },
} as const;
