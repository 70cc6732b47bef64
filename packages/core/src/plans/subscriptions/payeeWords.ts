import type { TermList } from '@safi/core/language';

/** Single words in a payee's name that tell what a repeating payment is. */
export const PAYEE_WORDS = {
  circle: `gameya, gam3eya, gam3ya, gam3ia, gamya, gamiya, gameia, jamiya, jameya, jamiyah, rosca, moneyfellows, fellows
    elgameya, hakbah, جمعية, هكبة`,
  installment: `installment, installments, instalment, instalments, emi, loan, financing, valu, souhoola, sympt, tabby
    tamara, postpay, klarna, afterpay, clearpay, affirm, laybuy, قسط, أقساط, تقسيط, قرض, تمويل, فاليو, سهولة, تابي, تمارا`,
  bill: `rent, lettings, landlord, mortgage, electric, electricity, energy, utilities, insurance, takaful, council, tax
    tuition, school, nursery, إيجار, كهرباء, تأمين, ضريبة, مدرسة, حضانة`,
} satisfies Record<string, TermList>;
