import type { TermList } from '@safi/core/language';
import { getMovementKind, isOwnMovement } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';

/** The words that find transactions by their kind. */
export const KIND_WORDS: readonly { words: TermList; hasKind: (transaction: Transaction) => boolean }[] = [
  {
    words: `transfer, transfers, تحويل, تحويلات, حوالة`,
    hasKind: (transaction) => transaction.type === 'transfer' || isOwnMovement(transaction),
  },
  { words: `atm, withdrawal, withdrawals, سحب, صراف`, hasKind: ({ type }) => type === 'atm' },
  { words: `top-up, topup, شحن`, hasKind: ({ type }) => type === 'topup' },
  { words: `refund, refunds, استرداد, مسترد`, hasKind: (transaction) => getMovementKind(transaction) === 'refund' },
  { words: `income, دخل`, hasKind: (transaction) => getMovementKind(transaction) === 'income' },
  { words: `loan, loans, دين, قرض, سلفة`, hasKind: ({ link }) => link?.kind === 'debt' },
  {
    words: `installment, installments, قسط, أقساط`,
    hasKind: ({ link, installmentPlanId }) => link?.kind === 'installment' || installmentPlanId !== undefined,
  },
];
