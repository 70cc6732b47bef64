import type { TermList } from '@safi/core/language';

/** Words that distinguish a bill from a purchase at the same merchant. */
export const BILL_MARKER_WORDS: TermList = `bill, bills, invoice, subscription, membership, fees
  فاتورة, فواتير, اشتراك, رسوم`;

/** Words that many bills share, so they identify none. */
export const GENERIC_BILL_WORDS: TermList = `${BILL_MARKER_WORDS}
  payment, fee, monthly, month, the, my, for, of
  january, february, march, april, may, june, july, august, september, october, november, december
  مصاريف, سداد, شحن, كارت, شهر
  يناير, فبراير, مارس, أبريل, مايو, يونيو, يوليو, أغسطس, سبتمبر, أكتوبر, نوفمبر, ديسمبر`;

/** The other words for the subject of a common rule. */
export const BILL_SYNONYMS: Record<string, TermList> = {
  electricity: `electric, power, كهرباء, كهربا, كهرب`,
  water: `مياه, ماء, مية, مايه, موية, ماي`,
  gas: `غاز`,
  internet: `wifi, broadband, إنترنت, نت, النت`,
  phone: `mobile, هاتف, تليفون, تلفون, موبايل, جوال`,
  rent: `إيجار, أجار`,
  salary: `paycheck, wages, راتب, مرتب, معاش`,
  gym: `جيم`,
};

/** The keys of `BILL_SYNONYMS` that never name a purchase, as "water" and "phone" can. */
export const UNAMBIGUOUS_BILL_SUBJECTS = ['electricity', 'rent', 'salary'];
