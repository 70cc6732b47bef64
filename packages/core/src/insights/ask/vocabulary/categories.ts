import type { TermsByCategory } from '@safi/core/reference';

/** Other names for a whole category. A part of one, such as "coffee", is looked up among the merchants instead. */
export const CATEGORY_SYNONYMS: TermsByCategory = {
  food: `eating out, eat out, dining, dining out, restaurants, restaurant, meals, food and drink, food and drinks, eating
    food bill
    أكل, الأكل برا, مطاعم, وجبات, الأكل والشرب`,
  groceries: `grocery, grocery shopping, supermarkets, supermarket, grocery bill, grocery bills, food shop
    سوبر ماركت, سوبرماركت, مقاضي, تموين`,
  transport: `transportation, commuting, getting around, نقل, تنقل, تنقلات, مشاوير`,
  fuel: `petrol, gasoline, gas station
    بنزين, محروقات, بترول`,
  shopping: `شوبينج, شوبنج`,
  bills: `bill, utilities, مرافق, فاتورة, فواتيري`,
  housing: `مسكن`,
  health: `healthcare, medical, علاج`,
  education: `دراسة, مدارس`,
  entertainment: `fun, going out, تسلية, خروجات, فسح, طلعات`,
  travel: `travelling, traveling, سفريات`,
  personal: `personal care, العناية الشخصية`,
  gifts: `gift, presents, donations, هدايا, تبرعات, الهدايا والتبرعات`,
  fees: `fee, bank fees, bank charges, رسوم البنك, رسوم بنكية, الرسوم البنكية, عمولات, مصاريف بنكية, مصاريف البنك, رسوما
    رسوما بنكية`,
  salary: `wages, paycheck, paycheque, pay check, wage
    راتبي, مرتب, مرتبي, القبض, معاش, معاشي, الراتب نزل, نزل الراتب, المرتب نزل, نزل المرتب, وصل راتبي, وصل الراتب
    نزل راتبي, نزل مرتبي`,
};
