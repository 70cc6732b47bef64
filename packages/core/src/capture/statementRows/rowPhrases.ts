import { REFUND_WORDS, REVERSAL_WORDS, SALARY_WORDS, type TermList } from '@safi/core/language';

/** Whole-word phrases in a statement description. */
export const ROW_PHRASES = {
  fee: 'fee, fees, commission, frais, رسوم, عمولة, مصاريف',
  cardRepayment: `credit card payment, credit card repayment, credit card settlement, card repayment, credit crd,
    payment thank you, payment received thank you, سداد بطاقة, سداد البطاقة`,
  /** Marks a repayment only in a credit to a card. */
  payment: 'payment, pymt, autopay, direct debit, سداد',
  refund: `${REFUND_WORDS}, ${REVERSAL_WORDS}, reversed`,
  cashDeposit: 'cash deposit, atm deposit, versement especes, إيداع نقدي',
  withdrawal: 'atm, cash withdrawal, cash machine, retrait, سحب نقدي, صراف, الصراف',
  salary: SALARY_WORDS,
  transfer: 'transfer, tfr, trf, instapay, virement, تحويل, حوالة',
} satisfies Record<string, TermList>;
