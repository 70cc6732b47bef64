export const appImport = {
  title: 'Move in from another app',
  hint: 'Choose an export from Wallet, Cashew, Ivy, Monefy, Money Manager, YNAB or Safi',
  wholeHistory: {
    title: 'It’s my whole history',
    hint: 'From a spreadsheet or another app, with its accounts and categories',
  },
  fromApp: 'From {{appName}}',
  skipsReview: 'Nothing to review, and one Undo takes it all back',
  undoHint: 'One Undo takes it all back',
  doubtful: {
    title: 'Some rows don’t add up',
    message: 'The file’s balances don’t confirm the marked rows. Compare them with your file before adding.',
    confirm: 'Add anyway',
  },
  overview: 'Overview',
  currency: 'The amounts in this file are in',
  wallets: 'Wallets',
  walletsHint: 'Already have one in Safi under another name? Tap it to choose that wallet, so nothing counts twice.',
  noBalances:
    'This file has no starting balances, so each new wallet will ask for today’s. Tap an account to put it in a wallet you already have.',
  chooseWallet: 'Which wallet should its transactions go to?',
  categories: 'Categories',
  newCategory: 'New category',
  chooseCategory: 'Which category should its transactions get?',
  goesTo: 'Goes to {{name}}',
  route: '{{from}} to {{to}}',
  noRows: 'No row of this file can be added.',
  add: { one: 'Add 1 transaction', other: 'Add {{count}} transactions' },
  added: { one: '1 transaction added', other: '{{count}} transactions added' },
  undoMessage:
    'The transactions, wallets and categories it added are removed, with any edits you made to them. Those your bank confirmed or other records use will stay.',
} as const;
