import type { ColumnRole } from '../settings';

/** The rank of an amount in the currency of the purchase, which need not be the currency of the account. */
export const FOREIGN_AMOUNT_RANK = 9;
/** The rank of an amount that already includes fees. */
export const NET_AMOUNT_RANK = 1;
/** The rank of an amount that its header states to be in the currency of the account. */
export const BILLING_AMOUNT_RANK = 2;
/** The rank of the date from which a transaction earns interest. */
export const VALUE_DATE_RANK = 4;
/** The rank of a bank's account column, which may also hold the account of the other party. */
export const ACCOUNT_RANK = 2;

/** Whole headers of columns that have these roles unless they are the description. */
export const CATEGORY_HEADERS = 'category, category name, spending category, categorie, الفئة, التصنيف';
export const NOTE_HEADERS = 'note, notes, notes and tags, memo, comment, comments, commentaire, ملاحظة, ملاحظات';

/** Comma-separated phrases in the header of a column of cheque numbers. */
export const CHEQUE_NUMBER_HEADERS = 'check, cheque, chq, serial';

interface HeaderRule {
  role: ColumnRole;
  /** Among the columns of one role, the lowest rank is mapped. Defaults to 1. */
  rank?: number;
  /** Comma-separated phrases that occur anywhere in the header. */
  contains?: string;
  /** Comma-separated phrases that are the whole header. */
  equals?: string;
}

/** The first rule that matches a header applies. */
export const HEADER_RULES: readonly HeaderRule[] = [
  { role: 'currency', rank: 2, equals: 'currency code, ccy code, iso currency code, code devise' },
  { role: 'status', equals: 'status code, result, balance impact, pending, is pending, النتيجة' },
  {
    role: 'ignored',
    contains: `hijri, due date, statement date, rate, limit, credit card, debit card, id, code, city, address, country,
      vat, tax, taux, cashback, cash back, reward, rewards, points, tip, commission amount, net position, ref currency,
      reference currency, main currency, هجري, سعر`,
  },
  {
    role: 'date',
    contains: `transaction date, transactions date, trans date, tran date, txn date, date of transaction, purchase date,
      started date, date operation, date d operation, date de l operation, date de debut, تاريخ العملية, تاريخ المعاملة,
      تاريخ الحركة`,
  },
  {
    role: 'date',
    rank: VALUE_DATE_RANK,
    contains: 'value date, value dt, date valeur, date de valeur, تاريخ القيمة, تاريخ الاستحقاق, تاريخ الحق',
    equals: 'valeur',
  },
  {
    role: 'date',
    rank: 3,
    contains: 'post date, posted date, posting date, processed date, clearing date, completed date, settlement date',
    equals: 'received by us',
  },
  { role: 'date', rank: 2, contains: 'date, التاريخ, datum, buchungstag, fecha', equals: 'trans, data' },
  {
    role: 'date',
    rank: 5,
    contains: 'datetime, timestamp',
    equals: 'time, day, post, posted, posted on, created, created on, jour, اليوم',
  },
  { role: 'balance', rank: 2, contains: 'available balance, opening balance, balance before' },
  { role: 'balance', contains: 'balance, bal, running total, solde, الرصيد, saldo, kontostand' },
  {
    role: 'amount',
    rank: FOREIGN_AMOUNT_RANK,
    contains: `foreign amount, original amount, local amount, currency amount, amount currency, amount foreign, to amount,
      foreign spend, montant d origine, montant en devise, المبلغ الأصلي, المبلغ بالعملة الأجنبية`,
  },
  {
    role: 'ignored',
    contains:
      'foreign, fremdwahrung, originalwahrung, original currency, local currency, devise d origine, العملة الأصلية, العملة الأجنبية',
  },
  {
    role: 'fee',
    equals: `fee, fees, fee amount, service fee, service fees, transaction fee, transaction fees, transfer fee, transfer fees,
      frais, الرسوم, رسوم الخدمة, رسوم التحويل, رسوم العملية`,
  },
  {
    role: 'amount',
    rank: 4,
    contains: 'debit credit, credit debit, debit or credit, dr cr, cr dr, in out, مدين دائن, دائن مدين',
  },
  {
    role: 'debit',
    contains: `debit, debits, debited, withdrawal, withdrawals, withdrawn, money out, paid out, amount out, outflow, spent,
      payments out, subtractions, retrait, retraits, sortie, sorties, depenses, مدين, مدينة, سحب, سحوبات, مسحوبات, خصم`,
    equals: 'dr, dr amount, amount dr, out, charges, expense, expenses, منه, صادر, مصروف, مصروفات, soll, debet',
  },
  {
    role: 'credit',
    contains: `credit, credits, credited, deposit, deposits, money in, paid in, inflow, received, additions, lodgement,
      lodgements, payments in, versement, entree, entrees, recettes, دائن, دائنة, إيداع, إيداعات, إضافة`,
    equals: 'cr, cr amount, amount cr, in, amount in, income, receipts, له, وارد, دخل, haben',
  },
  { role: 'amount', rank: NET_AMOUNT_RANK, contains: 'net, صافي' },
  {
    role: 'amount',
    rank: BILLING_AMOUNT_RANK,
    contains:
      'billing amount, billed amount, settlement amount, مبلغ الفاتورة, المبلغ بعملة الحساب, المبلغ بعملة البطاقة',
  },
  { role: 'amount', rank: 3, contains: 'amount, amt, montant, المبلغ, betrag, importe, bedrag' },
  { role: 'amount', rank: 5, contains: 'value, القيمة', equals: 'sum, total, gross, somme' },
  { role: 'currency', contains: 'billing currency, account currency, posted currency, عملة الحساب' },
  { role: 'currency', rank: 2, contains: 'currency, ccy, curr, devise, العملة' },
  { role: 'status', contains: 'status, statut, etat, الحالة', equals: 'state' },
  { role: 'wallet', equals: 'wallet, المحفظة' },
  {
    role: 'wallet',
    rank: ACCOUNT_RANK,
    equals:
      'account, account name, account number, account no, posted account, product, kontoname, الحساب, رقم الحساب, اسم الحساب',
  },
  {
    role: 'description',
    equals: `merchant, merchant name, payee, payee name, counter party, counterparty, other party, title, التاجر, اسم التاجر,
      empfanger, zahlungsempfanger, auftraggeber empfanger, beguenstigter zahlungspflichtiger, naam tegenpartij`,
  },
  { role: 'description', rank: 4, contains: 'extended details, original description, additional description' },
  {
    role: 'description',
    rank: 2,
    contains: 'description, desc, narrative, narration, details, detail, libelle, البيان, الوصف, التفاصيل, الشرح',
  },
  {
    role: 'description',
    rank: 3,
    contains: 'beneficiary, beneficiaire, partner name, المستفيد, verwendungszweck, omschrijving, concepto',
    equals: 'name, label, transaction, transactions, operation, العملية, الاسم',
  },
  { role: 'description', rank: 4, contains: 'particulars, memo, remarks, note, notes, nature, motif, ملاحظات, ملاحظة' },
  { role: 'description', rank: 5, contains: 'type, category, النوع, الفئة', equals: 'reference' },
];
