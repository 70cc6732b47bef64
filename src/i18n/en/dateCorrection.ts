export const dateCorrection = {
  title: 'Check your phone’s date',
  message: 'It says {{date}}, but Safi has been used on a later date. Your balances may be wrong.',
  action: 'The date is right',
  confirmTitle: 'Is today {{date}}?',
  confirmMessage:
    'Safi will remove the recurring payments it added early, add each again on its day, and count your balances from the right date.',
  confirm: 'Yes, fix it',
  corrected: 'Balances corrected',
} as const;
