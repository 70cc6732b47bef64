import type { TermList } from '../termList';

/** These words mean the same in a bank text, a statement row and typed text. Each reader adds its own. */
export const REFUND_WORDS: TermList = 'refund, remboursement, استرداد, استرجاع, مرتجع';
export const REVERSAL_WORDS: TermList = 'reversal, عكس';
export const SALARY_WORDS: TermList = 'salary, payroll, wages, salaire, راتب, رواتب, مرتب';
