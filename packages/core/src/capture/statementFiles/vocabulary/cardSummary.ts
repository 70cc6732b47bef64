import { CLOSING_BALANCE_TITLES, OPENING_BALANCE_LABELS } from './rowWords';

/** The labels of a card statement's summary. The `other` ones only keep labels and figures aligned. */
export const CARD_SUMMARY_LABELS = {
  total: `total amount due, total due, total payment due, total balance due, full amount due, statement balance,
    montant total du, total a payer, إجمالي المبلغ المستحق, إجمالي المستحق, المبلغ الإجمالي المستحق, رصيد الكشف`,
  closingBalance: `${CLOSING_BALANCE_TITLES}, total outstanding, outstanding balance, الرصيد المستحق`,
  minimum: `minimum payment, minimum payment due, minimum repayment, minimum due, minimum amount due, minimum amount,
    min payment, min payment due, min amount due, min due, paiement minimum, الحد الأدنى, الحد الأدنى للسداد,
    الحد الأدنى للدفع, المبلغ الأدنى المستحق`,
  creditLimit:
    'credit limit, total credit limit, card limit, credit line, limite de credit, الحد الائتماني, حد الائتمان',
  otherAmount: `${OPENING_BALANCE_LABELS}, available credit, available credit limit, available limit, credit available,
    available to spend, cash limit, cash credit limit, cash advance limit, available cash limit, purchases, payments,
    credits, payments and credits, debits, fees, interest, past due, overdue amount, المتاح, الحد المتاح,
    الحد الائتماني المتاح, المشتريات, المدفوعات`,
  dueDate: `due date, payment due date, payment due by, due by, due on, pay by, date d echeance, date limite de paiement,
    تاريخ الاستحقاق, تاريخ استحقاق السداد, آخر موعد للسداد`,
  statementDate: `statement date, closing date, statement closing date, billing date, date du releve, تاريخ الكشف,
    تاريخ كشف الحساب, تاريخ إصدار الكشف`,
  otherDate: 'next statement date, next closing date, previous statement date, last statement date',
} as const;
