/** Whole-word phrases in a statement description, as `normalizeForSearch` returns them. */
export const ROW_PHRASES = {
  fee: ['fee', 'fees', 'commission', 'frais', 'رسوم', 'عموله', 'مصاريف'],
  cardRepayment: [
    ...['credit card payment', 'credit card repayment', 'credit card settlement', 'card repayment', 'credit crd'],
    ...['payment thank you', 'payment received thank you', 'سداد بطاقه', 'سداد البطاقه'],
  ],
  /** Marks a repayment only in a credit to a card. */
  payment: ['payment', 'pymt', 'autopay', 'direct debit', 'سداد'],
  refund: ['refund', 'reversal', 'reversed', 'remboursement', 'استرداد', 'استرجاع', 'مرتجع', 'عكس'],
  cashDeposit: ['cash deposit', 'atm deposit', 'versement especes', 'ايداع نقدي'],
  withdrawal: ['atm', 'cash withdrawal', 'cash machine', 'retrait', 'سحب نقدي', 'صراف', 'الصراف'],
  salary: ['salary', 'payroll', 'wages', 'salaire', 'راتب', 'مرتب', 'رواتب'],
  transfer: ['transfer', 'tfr', 'trf', 'instapay', 'virement', 'تحويل', 'حواله'],
} as const;
