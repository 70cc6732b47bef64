import { listTestRows } from '@safi/core/testing';

// Model-written layouts in the style of each region's banks. Each holds the same three transactions.
const EXPECTED_ROWS = ['2026-03-02 -12.50 Bakery', '2026-03-14 +2000.00 Payroll', '2026-03-21 -1250.75 Rent'];

const LAYOUTS: [name: string, currency: string, text: string][] = [
  [
    'Egypt: Arabic headers, Arabic-Indic digits, opening balance and total',
    'EGP',
    `كشف حساب
    العملة:,جنيه مصري
    تاريخ العملية,تاريخ الحق,البيان,مدين,دائن,الرصيد
    ٠١/٠٣/٢٠٢٦,,الرصيد الافتتاحي,,,١٠٠٫٠٠
    ٠٢/٠٣/٢٠٢٦,٠٣/٠٣/٢٠٢٦,Bakery,١٢٫٥٠,,٨٧٫٥٠
    ١٤/٠٣/٢٠٢٦,١٥/٠٣/٢٠٢٦,Payroll,,٢٬٠٠٠٫٠٠,٢٬٠٨٧٫٥٠
    ٢١/٠٣/٢٠٢٦,٢٢/٠٣/٢٠٢٦,Rent,١٬٢٥٠٫٧٥,,٨٣٦٫٧٥
    الإجمالي,,,١٬٢٦٣٫٢٥,٢٬٠٠٠٫٠٠,`,
  ],
  [
    'Egypt: trailing minus signs and compact month names',
    'EGP',
    `TXN_DATE|NARRATIVE|TXN_AMT
    02MAR26|Bakery|12.50-
    14MAR26|Payroll|2,000.00
    21MAR26|Rent|1,250.75-`,
  ],
  [
    'Egypt: a mobile wallet with a type and a status',
    'EGP',
    `التاريخ;نوع العملية;الوصف;المبلغ;الحالة
    2026/03/02 09:15 ص;خصم;Bakery;12.50 ج.م;ناجحة
    2026/03/03 10:00 ص;خصم;Cinema;90.00 ج.م;مرفوضة
    2026/03/14 01:00 م;إيداع;Payroll;2,000 ج.م;ناجحة
    2026/03/21 08:30 م;خصم;Rent;1,250.75 ج.م;ناجحة`,
  ],
  [
    'Saudi Arabia: columns from right to left, with Hijri dates',
    'SAR',
    `الرصيد,دائن,مدين,تفاصيل العملية,التاريخ الهجري,التاريخ الميلادي
    87.50,0.00,-12.50,Bakery,1447/09/13,2026/03/02
    2087.50,2000.00,0.00,Payroll,1447/09/25,2026/03/14
    836.75,0.00,-1250.75,Rent,1447/10/02,2026/03/21`,
  ],
  [
    'UAE: a header in each language, and dashes for no amount',
    'AED',
    `Date,Narration,Withdrawals,Deposits,Running Balance
    التاريخ,البيان,السحوبات,الإيداعات,الرصيد
    21-Mar-2026,Rent,"1,250.75",-,836.75 Cr
    14-Mar-2026,Payroll,-,"2,000.00","2,087.50 Cr"
    02-Mar-2026,Bakery,12.50,-,87.50 Cr`,
  ],
  [
    'UAE: a card with original and billed amounts',
    'AED',
    `Transaction Date,Posting Date,Details,Transaction Currency,Transaction Amount,Billing Amount,Debit/Credit
    02/03/2026,04/03/2026,Bakery,USD,3.40,12.50,Debit
    14/03/2026,14/03/2026,Payroll,AED,2000.00,2000.00,Credit
    21/03/2026,23/03/2026,Rent,AED,1250.75,1250.75,Debit`,
  ],
  [
    'Qatar: debit and credit under one merged header',
    'QAR',
    `Date,Description,Amount,,Balance
    ,,Debit,Credit,
    02.03.2026,Bakery,12.50,,87.50
    14.03.2026,Payroll,,2000.00,2087.50
    21.03.2026,Rent,1250.75,,836.75`,
  ],
  [
    'Lebanon: one amount column per currency',
    'USD',
    `Date,Description,Amount LBP,Amount USD
    02/03/2026,Bakery,-1118750,-12.50
    14/03/2026,Payroll,179000000,2000
    21/03/2026,Rent,-111942125,-1250.75`,
  ],
  [
    'Morocco: French headers and a direction column',
    'MAD',
    `Date d'opération;Libellé;Montant (MAD);Sens
    02 mars 2026;Bakery;12,50;D
    14 mars 2026;Payroll;2.000,00;C
    21 mars 2026;Rent;1.250,75;D`,
  ],
  [
    'Jordan: unsigned amounts and a running balance',
    'USD',
    `Date,Description,Amount,Balance
    ,Balance brought forward,,100.00
    02/03/2026,Bakery,12.50,87.50
    14/03/2026,Payroll,2000.00,2087.50
    21/03/2026,Rent,1250.75,836.75`,
  ],
  [
    'France: narrow spaces, signed columns and a balance in the title',
    'EUR',
    `Solde au 31/03/2026;836,75 €

    Date;Libellé;Débit euros;Crédit euros;
    02/03/2026;"Bakery\n\n";-12,50;;
    14/03/2026;Payroll;;+2\u202f000,00;
    21/03/2026;Rent;-1\u00a0250,75;;`,
  ],
  [
    'France: camel-case headers',
    'EUR',
    `dateOp;label;category;amount;accountNum
    2026-03-02;Bakery;Alimentation;-12,50;00040012345
    2026-03-14;Payroll;Virements reçus;2 000,00;00040012345
    2026-03-21;Rent;Logement;-1 250,75;00040012345`,
  ],
  [
    'France: no header, under a title with a dated balance',
    'EUR',
    `Compte de chèques;****1234;31/03/2026;;836,75
    02/03/2026;CB;Bakery;-12,50
    14/03/2026;VIR;Payroll;2 000,00
    21/03/2026;PRLV;Rent;-1 250,75`,
  ],
  [
    'UK: the description in a memo column',
    'GBP',
    `Number,Date,Account,Amount,Subcategory,Memo
    ,02/03/2026,20-11-12 12345678,-12.50,PAYMENT,Bakery
    0,14/03/2026,20-11-12 12345678,2000.00,DIRECTDEP,Payroll
    0,21/03/2026,20-11-12 12345678,-1250.75,DIRECTDEBIT,Rent`,
  ],
  [
    'UK: a value column and padded cells',
    'GBP',
    `Date, Type, Description, Value, Balance, Account Name
    02 Mar 2026, POS, "Bakery", -12.50, 87.50, Select
    14 Mar 2026, BAC, "Payroll", "2,000.00", "2,087.50", Select
    21 Mar 2026, D/D, "Rent", "-1,250.75", 836.75, Select`,
  ],
  [
    'Ireland: a date printed once a day, and payments out and in',
    'EUR',
    `Date,Transaction details,Payments - out,Payments - in,Balance
    02 Mar 2026,Balance forward,,,100.00
    ,Bakery,12.50,,87.50
    14 Mar 2026,Payroll,,2000.00,2087.50
    21 Mar 2026,Rent,1250.75,,836.75
    ,Total,1263.25,,836.75`,
  ],
  [
    'Egypt: instant transfers with a service fee',
    'EGP',
    `Date,Beneficiary,Amount,Service Fee
    02/03/2026,Bakery,-12.00,0.50
    14/03/2026,Payroll,2000.00,0
    21/03/2026,Rent,-1249.50,1.25`,
  ],
  [
    'Ireland: fees on top of the amount, and a reverted row',
    'EUR',
    `Type,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
    CARD_PAYMENT,2026-03-02 23:10:00,2026-03-03 08:00:00,Bakery,-12.50,0.00,EUR,COMPLETED,87.50
    CARD_PAYMENT,2026-03-04 10:00:00,,Hotel,-1.00,0.00,EUR,REVERTED,
    TOPUP,2026-03-14 09:00:00,2026-03-14 09:00:00,Payroll,2000.00,0.00,EUR,COMPLETED,2087.50
    TRANSFER,2026-03-21 09:00:00,2026-03-21 09:00:00,Rent,-1250.00,0.75,EUR,COMPLETED,836.75`,
  ],
  [
    'Ireland: fees that the amount includes',
    'EUR',
    `Date,Description,Amount,Fee,Balance
    02-03-26,Bakery,-12.50,0,87.50
    14-03-26,Payroll,2000.00,0,2087.50
    21-03-26,Rent,-1250.75,0.75,836.75`,
  ],
  [
    'US: a type column beside signed amounts, and trailing delimiters',
    'USD',
    `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
    DEBIT,03/02/2026,Bakery,-12.50,DEBIT_CARD,87.50,,
    CREDIT,03/14/2026,Payroll,2000.00,ACH_CREDIT,2087.50,,
    CHECK,03/21/2026,Rent,-1250.75,CHECK_PAID,836.75,104,`,
  ],
  [
    'US: parentheses and a pending row',
    'USD',
    `Date,Status,Description,Amount
    3/2/26,Posted,Bakery,($12.50)
    3/14/26,Posted,Payroll,"$2,000.00"
    3/21/26,Posted,Rent,"($1,250.75)"
    3/22/26,Pending,Fuel,($40.00)`,
  ],
  [
    'US: one table per section',
    'USD',
    `Withdrawals
    Date,Description,Amount
    "Mar 2, 2026",Bakery,12.50
    "Mar 21, 2026",Rent,1250.75
    Deposits
    Date,Amount,Description
    "Mar 14, 2026",2000.00,Payroll`,
  ],
  [
    'New Zealand: the other party, and several reference columns',
    'NZD',
    `Date,Amount,Other Party,Description,Reference,Particulars,Analysis Code
    02/03/2026,-12.50,Bakery,EFTPOS TRANSACTION,10:42-311,************,7741
    14/03/2026,2000.00,Payroll,DIRECT CREDIT,,Wages,
    21/03/2026,-1250.75,,Rent,,,`,
  ],
  [
    'New Zealand: credit, debit and signed columns together',
    'NZD',
    `Account number,Date,Memo/Description,Amount (credit),Amount (debit),Amount,Balance
    38-9000-0123456-00,02-03-2026,Bakery,,12.50,-12.50,87.50
    38-9000-0123456-00,14-03-2026,Payroll,2000.00,,2000.00,2087.50
    38-9000-0123456-00,21-03-2026,Rent,,1250.75,-1250.75,836.75`,
  ],
  [
    'no header, with money in before money out',
    'EGP',
    `20260302\t1001\tBakery\t\t12.50\t87.50
    20260314\t1002\tPayroll\t2000.00\t\t2087.50
    20260321\t1003\tRent\t\t1250.75\t836.75`,
  ],
  [
    'unsigned amounts with types of several words',
    'SAR',
    `Date,Description,Type,Amount
    2026-03-02,Bakery,POS debit,12.50
    2026-03-14,Payroll,حوالة واردة,2000.00
    2026-03-21,Rent,Outgoing transfer,1250.75`,
  ],
  [
    'a total beside cashback and commission amounts, and an apostrophe before each text',
    'GBP',
    `Date,Description,Total,Cashback amount,Commission amount
    2026-03-02,'Bakery,-12.50,0.12,0
    2026-03-14,'Payroll,2000.00,0,0
    2026-03-21,'Rent,-1250.75,0,0.75`,
  ],
  [
    'headers in an unknown language',
    'TRY',
    `Tarih;Açıklama;Tutar;Bakiye
    02.03.2026;Bakery;-12,50;87,50
    14.03.2026;Payroll;2.000,00;2.087,50
    21.03.2026;Rent;-1.250,75;836,75`,
  ],
];

test.each(LAYOUTS)('reads %s', async (_name, currency, text) => {
  expect((await listTestRows(text.replace(/^ +/gm, ''), { currency })).sort()).toEqual(EXPECTED_ROWS);
});
