import type { TermList } from '../merchants/termList';

/** Words that many bills share, so they identify none. */
export const GENERIC_BILL_WORDS: TermList = `bill, bills, invoice, subscription, membership, payment, fee, fees, monthly, month, the, my, for, of
  january, february, march, april, may, june, july, august, september, october, november, december
  فاتورة, فواتير, اشتراك, رسوم, مصاريف, سداد, شحن, كارت, شهر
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
