import type { TermList } from '@safi/core/language';

/** Words of payees that are no shops. The model knows only shops, so it guesses nothing for such a name. */
export const ORGANIZATION_WORDS: TermList = `
  bank, banque, finance, financial, credit, card, loan, installment, instalment, exchange, remittance, investment, capital, holding
  wallet, pay, payment, transfer, instapay, atm, savings, ministry, government, authority, municipality, council, police, court
  embassy, customs, consulting, consultancy, solicitor, attorney, law, legal, logistics, contracting, software, solutions
  gov, establishment, est, absher, tabby, tamara, valu, sympl, souhoola, klarna, afterpay, paypal, venmo, zelle, urpay, barq, wise
  بنك, مصرف, تمويل, قرض, قسط, أقساط, صرافة, استثمار, قابضة, محفظة, بطاقة, تحويل, حوالة, سداد, وزارة, هيئة, بلدية, شرطة, مرور, محكمة
  سفارة, جمارك, استشارات, محاماة, مقاولات, أبشر, تابي, تمارا`;
