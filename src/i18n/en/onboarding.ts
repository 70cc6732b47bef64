export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  profile: {
    title: 'A little about you',
    message: 'Setting up takes about a minute.',
    welcome: 'Welcome to Safi',
    namedWelcome: 'Welcome, {{name}}',
    name: 'Your name',
    language: 'Language',
    country: 'Country',
    currency: 'Main currency',
    currencyHint: 'Your totals and budgets use this currency.',
  },
  monthStart: {
    title: 'When is your payday?',
    message: 'Your month starts on this day, so budgets and safe-to-spend last until you’re paid again.',
    currentPeriod: 'Your current month',
    hint: 'No fixed payday? Keep 1. Paid at the end of the month? Choose 28.',
  },
  wallet: {
    title: 'Add your first wallet',
    message: 'Start with the account you use most.',
    unnamed: 'Your wallet',
    finish: 'Finish setup',
  },
} as const;
