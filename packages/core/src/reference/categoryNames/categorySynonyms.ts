import type { BuiltInCategoryId } from '../categories';

/** Comma-separated names that banks and other finance apps give to each built-in category. */
export const CATEGORY_SYNONYMS: Partial<Record<BuiltInCategoryId, string>> = {
  food: `food & drink, food & dining, dining, dining out, eating out, restaurant, restaurant fast-food, fast food, bar cafe,
    meal, takeaway, مطاعم, أكل, طعام وشراب`,
  groceries: 'grocery, supermarket, alimentation, سوبر ماركت',
  transport: 'transportation, transit, commute, public transport, taxi, auto & transport, parking, نقل, تاكسي',
  fuel: 'petrol, gasoline, gas & fuel, carburant, بنزين',
  shopping: 'clothes, clothing, clothes & shoes, apparel, electronics accessories, merchandise, ملابس',
  bills: `utilities, bills & utilities, bills & fees, energy utilities, communication, phone cell phone, internet,
    electricity, facture`,
  housing: 'house, home, rent, mortgage, rent/mortgage, logement, loyer, إيجار, منزل',
  health: 'healthcare, health care doctor, health & wellness, medical, pharmacy, drug-store chemist, sante, علاج',
  education: 'education development, school, tuition, دراسة',
  entertainment: 'life & entertainment, leisure, fun money, loisir',
  travel: 'holiday, vacation, holiday trips hotels, voyage, سياحة',
  personal: 'personal care, beauty, wellness beauty',
  gifts: 'gifts joy, gifts & donations, charity, charity gifts, donation, cadeaux, هدايا, تبرعات',
  fees: 'bank fee, bank charge, charges fees, interest & fees, frais',
  other: 'miscellaneous, misc, autre',
  salary: 'wage, wage invoices, paycheck, payroll, salaire, مرتب',
  otherIncome: 'income, other, ready to assign, to be budgeted, available this month, available next month, دخل',
};
