import type { TermList } from '@safi/core/language';
import type { BuiltInCategoryId } from '@safi/core/reference';

interface MerchantGroup {
  categoryId: BuiltInCategoryId;
  /** Each selects the group in a question, and a merchant that has it in its name. */
  phrases: TermList;
  brands: TermList;
}

/** Parts of a category that a merchant's name identifies. */
export const MERCHANT_GROUPS: readonly MerchantGroup[] = [
  {
    categoryId: 'food',
    phrases: `coffee, coffees, cafe, cafes, caffe, قهوة, قهاوي, كوفي, كوفيهات, كافيه, كافيهات, مقهى, مقاهي`,
    brands: `starbucks, costa, cilantro, dunkin, tim hortons, caribou, espresso, ستاربكس, كوستا, سيلانترو, دانكن`,
  },
  {
    categoryId: 'food',
    phrases: `delivery, deliveries, takeaway, takeaways, takeout, دليفري, ديليفري, توصيل`,
    brands: `talabat, elmenus, deliveroo, hungerstation, jahez, mrsool, uber eats, doordash, just eat, طلبات, جاهز, مرسول`,
  },
  {
    categoryId: 'transport',
    phrases: `taxi, taxis, cab, cabs, تاكسي, تكسي, تاكسيات, تكاسي`,
    brands: `uber, careem, indrive, didi, bolt, lyft, jeeny, أوبر`,
  },
  {
    categoryId: 'health',
    phrases: `pharmacy, pharmacies, medicine, medicines, medication, صيدلية, صيدليات, أدوية, دواء, دوا`,
    brands: `ezaby, nahdi, dawaa, cvs, walgreens, العزبي, النهدي`,
  },
];

/** Each list holds the equivalent names of a common goal or installment plan. */
export const PLAN_NAME_GROUPS: readonly TermList[] = [
  `car, سيارة, عربية, موتر`,
  `house, home, apartment, منزل, بيت, شقة`,
  `wedding, marriage, زواج, جواز, فرح, عرس`,
  `emergency, emergencies, طوارئ`,
  `phone, هاتف, موبايل, جوال, تليفون`,
  `sofa, couch, كنبة, أريكة`,
  `fridge, refrigerator, ثلاجة, تلاجة`,
  `furniture, أثاث, عفش`,
];
