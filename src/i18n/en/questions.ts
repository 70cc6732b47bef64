export const questions = {
  duplicate: { prompt: 'Does this repeat another text?', confirm: 'Same payment', reject: 'Add it too' },
  recorded: { prompt: 'Did you already add this?', confirm: 'Yes, count it once', reject: 'No, add it too' },
  counterpart: {
    prompt: 'Did you move this between your own wallets?',
    confirm: 'Yes, my transfer',
    reject: 'No, someone else',
  },
  refund: { prompt: 'Is this a refund of this purchase?', confirm: 'Yes, a refund', reject: 'Something else' },
  scheduled: {
    prompt: 'Is this your {{name}} of {{amount}}?',
    due: 'Due: {{day}}',
    confirm: 'Yes, that’s it',
    reject: 'Something else',
  },
  repayment: {
    credit: { prompt: 'Which account paid this card?', untracked: 'One that isn’t in Safi' },
    debit: { prompt: 'Which card did this pay?', untracked: 'One that isn’t in Safi' },
    detail: 'Safi will remember it for next time.',
  },
  billedAmount: { prompt: 'How much was this in your currency?', enter: 'Enter the amount', skip: 'Add it without' },
  release: {
    prompt: 'Did you count this hold as spending?',
    detail: 'Your bank released a hold that Safi can’t find.',
    discard: 'No, skip it',
    add: 'Yes, add a refund',
  },
  debitCard: 'Is {{digits}} the debit card of {{name}}?',
  direction: { prompt: 'Did this money go out or come in?', debit: 'Money out', credit: 'Money in' },
  reading: { prompt: 'Did Safi read this right?', confirm: 'Yes, add it', reject: 'No, fix it' },
  moreAnswers: 'More choices',
  like: {
    answerAll: { one: 'Same answer for 1 more', other: 'Same answer for {{count}} more' },
    covered: { one: '1 more text like this', other: '{{count}} more texts like this' },
    show: 'Show',
    hide: 'Hide',
  },
} as const;
