export const cashCount = {
  title: 'How much was left?',
  prompt: 'You took out {{amount}}. Tell Safi what cash you still had, and it counts the rest as spent.',
  action: 'Count it',
  expected: 'By your entries you had {{amount}} before this withdrawal',
  before: 'Cash left before you took out {{amount}}',
  hint: 'What’s missing counts as cash spending.',
  missing: '{{amount}} will count as cash spending.',
  surplus: 'That’s {{amount}} more than your entries show. It isn’t counted as income.',
  correctOnly: 'It wasn’t spent: only correct the balance',
  note: 'Cash spending',
  done: '{{amount}} added as cash spending',
} as const;
