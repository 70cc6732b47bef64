// Comma-separated phrases. Matching ignores case, accents, punctuation, digits and the Arabic article.

export const DEBIT_MARKS = 'dr, db, d, od, debit, مدين';
export const CREDIT_MARKS = 'cr, c, credit, دائن';

/** Values of a type column. "Payment" and "transfer" are absent, because they go both ways. */
export const DEBIT_TYPES = `${DEBIT_MARKS}, dbit, out, money out, outgoing, withdrawal, expense, purchase, sale, fee, charge,
  retrait, achat, depense, خصم, سحب, شراء, مصروف, صادر, af, soll`;
export const CREDIT_TYPES = `${CREDIT_MARKS}, crdt, in, money in, incoming, deposit, income, refund, return, versement,
  remboursement, revenu, إيداع, إضافة, دخل, استرداد, وارد, bij, haben`;

/** Words that give a direction to a longer type, such as "POS debit", unless it also has an inverting phrase. */
export const DEBIT_TYPE_WORDS =
  'debit, withdrawal, purchase, sent, outgoing, outward, out, سحب, خصم, شراء, صادر, صادرة';
export const CREDIT_TYPE_WORDS = 'credit, deposit, refund, received, incoming, inward, إيداع, استرداد, وارد, واردة';
export const INVERTING_TYPE_PHRASES = `credit card, fixed, term, fee, reversal, reversed, return, returned, unpaid, cancelled,
  رسوم, عكس, إلغاء, مرتجع`;

export const AFFIRMATIVE_VALUES = 'true, yes, y, oui, نعم';
export const PENDING_STATUSES = `pending, processing, in progress, on hold, hold, uncleared, unposted, unsettled, scheduled,
  authorized, authorised, authorization, authorisation, memo, en attente, en cours, معلق, معلقة, محجوز, محجوزة,
  قيد الانتظار, قيد التنفيذ, قيد المعالجة`;
export const CANCELLED_STATUSES = `declined, denied, failed, rejected, reverted, cancelled, canceled, void, voided, refused,
  unsuccessful, not successful, not completed, failure, expired, echec, echoue, rejete, rejetee, refuse, refusee,
  annule, annulee, مرفوض, مرفوضة, ملغي, ملغاة, ملغية, فشل, فشلت, فاشلة, غير ناجح, غير ناجحة, غير مكتملة, لم تتم`;

export const OPENING_BALANCE_LABELS = `opening balance, beginning balance, starting balance, start balance, previous balance,
  previous statement balance, ancien solde, solde initial, solde precedent, الرصيد الافتتاحي, الرصيد السابق, رصيد أول المدة,
  رصيد بداية الفترة, saldo anterior, saldo inicial, anfangssaldo, alter kontostand, beginsaldo`;
const CLOSING_BALANCE_LABELS = `closing balance, ending balance, end balance, nouveau solde, solde final, الرصيد الختامي,
  رصيد آخر المدة, رصيد الإغلاق, رصيد نهاية الفترة, saldo final, endsaldo, neuer kontostand, eindsaldo`;
/** Outside the transactions, "New balance" is no shop. */
export const CLOSING_BALANCE_TITLES = `${CLOSING_BALANCE_LABELS}, new balance`;
/** A dated row is a balance line only when its description is one of these: Total and New Balance are also shops. */
export const BALANCE_LABELS = `${OPENING_BALANCE_LABELS}, ${CLOSING_BALANCE_LABELS}, statement balance, balance forward,
  balance brought forward, balance carried forward, brought forward, carried forward, balance b f, balance c f, b f, c f,
  solde, saldo, saldo dia, saldo do dia, الرصيد المرحل, رصيد منقول`;
export const TOTAL_LABELS = `totals, subtotal, grand total, total debit, total debits, total credit, total credits, total deposits,
  total withdrawals, total amount, total des operations, الإجمالي, المجموع, إجمالي المدين, إجمالي الدائن`;
export const BALANCE_LABEL_SUFFIXES = 'as, on, at, from, au, crediteur, debiteur, في, بتاريخ';

/** One of these marks a row without a date as a summary. */
export const SUMMARY_WORDS = `total, totals, subtotal, sum, balance, forward, turnover, limit, count, totaux, solde, الإجمالي,
  المجموع, الرصيد, عدد`;
/** With the words of section headings, these may follow a summary word in a label: "Total for March", "Balance due". */
export const SUMMARY_QUALIFIERS = `for, of, this, to, by, per, page, day, daily, month, monthly, period, year, statement, amount,
  amounts, value, money, payment, spend, spent, spending, expenses, outgoings, received, receipts, items, entries, movements,
  transaction, due, outstanding, available, brought, carried, b, de, des, du, المبلغ, المبالغ, الحركات, المعاملات, المستحق, المتاح`;

/** With one of these, a dated line of a PDF may be a notice to the customer. */
export const NOTICE_WORDS = `please, will, we, our, must, due, minimum, limit, effective, until, expires, rate, rates, notice,
  valid, veuillez, sera, يرجى, برجاء, سيتم, اعتبارا, الحد, المستحق`;

/** The whole text, beside a date and a number, of a page header or footer. */
export const MARGIN_LABELS = `page, printed, generated, print date, call us, contact us, call center, call centre, hotline, helpline,
  customer service, customer care, tel, service client, صفحة, تاريخ الطباعة, اتصل بنا, الخط الساخن, خدمة العملاء`;
export const MARGIN_LABEL_SUFFIXES = 'on, at, by, of, page, sur, على, من';

export const DEBIT_SECTION_WORDS =
  'withdrawals, debits, subtractions, deductions, purchases, purchase, fees, charges, checks, cheques, advances, retraits, prelevements, السحوبات, المشتريات';
export const CREDIT_SECTION_WORDS = 'deposits, credits, additions, refunds, depots, versements, الإيداعات';
/** The other words that a heading of a section may have. */
export const NEUTRAL_SECTION_WORDS = `and, other, electronic, atm, debit, card, cash, bank, service, paid, charged, new, payments, transfers,
  adjustments, interest, transactions, posted, account, activity, history, continued, standard, online, banking,
  et, autres, operations, العمليات`;
export const PENDING_SECTIONS = `pending, pending transactions, upcoming transactions, upcoming payments, upcoming automatic payments,
  scheduled payments, operations a venir, العمليات المعلقة`;
export const CANCELLED_SECTIONS =
  'reverted, reverted transactions, declined transactions, failed transactions, العمليات المرفوضة';
export const SUMMARY_SECTIONS = `daily balance, daily balances, daily ending balance, daily ledger balances,
  daily balance detail, date balance, date balance date balance, date balance date balance date balance,
  daily balance summary, installment summary, installments summary, installment plan summary, installment plans,
  instalment summary, instalment plan summary, instalment plans, ملخص الأقساط, ملخص التقسيط, خطط التقسيط`;

export const EXCHANGE_RATE_PHRASES = 'exchange rate, exchg rate, conversion rate, fx rate, taux de change, سعر الصرف';
/** With one of these, a line that names an exchange rate is a transaction of its own. */
export const CHARGE_WORDS = 'fee, fees, charge, commission, markup, adjustment, frais, رسوم, عمولة, فرق';

/** Only a credit card's statement prints these. */
export const CARD_STATEMENT_PHRASES = `minimum payment, minimum repayment, minimum due, minimum amount due,
  credit card statement, paiement minimum, الحد الأدنى للسداد, الحد الأدنى للدفع`;
/** How a card's statement describes a repayment, which is money in. */
export const CARD_REPAYMENT_PHRASES = 'thank you, thankyou, payment thank, payment received';

export const ACCOUNT_LABELS =
  'balance, account number, account no, current account, savings account, solde, الرصيد, رقم الحساب';
export const CURRENCY_LABELS = 'currency, account currency, devise, devise du compte, العملة, عملة الحساب';
