import { REFUND_WORDS, REVERSAL_WORDS, SALARY_WORDS, type TermList } from '@safi/core/language';

/** Whole-word phrases in a statement description. */
export const ROW_PHRASES = {
  fee: 'fee, fees, commission, frais, رسوم, عمولة, مصاريف',
  cardRepayment: `credit card payment, credit card repayment, credit card settlement, card repayment, credit crd,
    credit card bill, credit card pmt, credit card pymt, cc payment, cc pmt, cc pymt, cc repayment, cc settlement,
    payment thank you, payment received thank you, سداد بطاقة, سداد البطاقة`,
  /** Marks a repayment only in a credit to a card. */
  payment: `payment, pymt, pmt, epayment, repayment, settlement, autopay, direct debit, thank you, paiement,
    reglement, prelevement, سداد, دفعة`,
  refund: `${REFUND_WORDS}, ${REVERSAL_WORDS}, reversed`,
  /** A credit to a card that the issuer pays, and that returns no purchase. */
  reward: 'cashback, cash back, reward, rewards, bonus, points, interest, كاش باك, مكافأة, مكافآت, نقاط, فوائد',
  cashDeposit: 'cash deposit, atm deposit, versement especes, إيداع نقدي',
  withdrawal: 'atm, cash withdrawal, cash machine, retrait, سحب نقدي, صراف, الصراف',
  salary: SALARY_WORDS,
  transfer: 'transfer, tfr, trf, instapay, virement, تحويل, حوالة',
} satisfies Record<string, TermList>;
