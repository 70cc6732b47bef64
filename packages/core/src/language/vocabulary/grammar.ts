import type { TermList } from '../termList';
import type { GrammarRole } from '../typedText/meaning';
import { REFUND_WORDS } from './movements';

export const GRAMMAR_PHRASES: Record<GrammarRole, TermList> = {
  word: `7 eleven, seven eleven, 7 up, 7up, five guys, forever 21, circle k, o2, marks and spencer, pull and bear
    bath and body works, black friday, ruby tuesday, tgi friday, sunday roast, day care, day pass, pound shop
    quarter pounder, omega 3, vitamin b6, vitamin b12
    gift card, sim card, metro card, travel card, birthday card, memory card, phone credit, mobile credit, visa fee
    visa fees
    bank fee, bank fees, bank charge, bank charges, card fee, atm fee, atm fees, withdrawal fee
    power bank, food bank, cash and carry
    كارت شحن, كرت شحن, بطاقة شحن, كارت فكة, كارت الكهربا, كارت كهربا, كارت المترو, بطاقة هدية, رسوم البنك, باور بنك
    سفن اب, اوميجا 3, فيتامين ب12, 6 اكتوبر
    رسوم سحب, الجمعة البيضاء
    bed and breakfast, barnes and noble, head and shoulders, half and half, motel 6, pier 1, xbox 360, covid 19
    nintendo switch 2, airpods pro 2, airpods pro 3, non profit, sold out
    قطع غيار, قطعة غيار, حبة البركة, سفن الفن, ربع نقل, نص نقل, ضريبة دخل, ضريبة الدخل, في حولي, من حولي, إلى حولي
    chick fil a, vitamin a, atm charge, atm charges, atm surcharge, withdrawal fees, withdrawal charge
    عمولة سحب, عمولة السحب, مصاريف سحب, مصاريف السحب, رسوم السحب, سحب عصب, سحب دم, سحب السيارة
    night out, night bus, v bucks, jd sports, dollar tree, dollar store, dollar general, food 4 less, هاف مليون`,
  separator: `then, and then, also, plus, after that, puis, ثم, بعدين, بعدها, بعد كده, كمان, أيضا, ba3den, ba3deen
    kaman`,
  conjunction: `and, et, و, w, wa, wi, ou`,
  filler: `i, i've, i just, we've, a, an, the, my, some, of, was, is, it, it was, just, about, around, roughly, only
    um, uh
    add, please, from me, came in, had, another, &, +, el, al
    أنا, مني, كان, كانت, حوالي, تقريبا, بس, يعني, سجل, ضيف, أضف`,
  preposition: `at, with, in, by, via, using, chez, avec, par, fel, fi, ma3, bel, في, ف, مع, عند, عن طريق`,
  purpose: `for, on, pour, 3ala, 3al, على, ع, عال, حق, عشان, ديال, تاع, بتاع`,
  origin: `from, men, mn, min, من`,
  destination: `to, into, l, lel, إلى, ل`,
  priceMarker: `cost, costs, cost me, total, came to, worth, =, @, b, be, bi, ب, بسعر, بمبلغ, بقيمة, مبلغ, كلفني
    كلفتني, بحوالي`,
  decimalPoint: `point, فاصلة, فاصل`,
  minus: `إلا, ella`,
  times: `x, ×, *`,
  each: `each, apiece, per person, الواحد, الواحدة, للواحد, للواحدة, الحبة, للحبة, للفرد
    per night, per hour, per day, per kg, per kilo, per ticket, per head, للكيلو, لليلة, للساعة, للشخص, للنفر`,
  unit: `kg, kgs, kilo, kilos, g, gm, gram, grams, lb, lbs, oz, litre, litres, liter, liters, ml, gallon, gallons
    km, miles
    gb, mb, inch, pcs, pieces, pack, packs, bottles, boxes, cups, slices, items, people, persons, friends, guests, %
    percent
    night, nights, hour, hours, hrs, minutes, mins, month, months, year, years, st, nd, rd, th, dozen
    كيلو, كجم, جرام, غرام, لتر, لترات, متر, جيجا, قيقا, ميجا, بوصة, حبة, حبات, قطعة, قطع, علب, أكياس, كراتين, أرغفة
    أشخاص, أفراد, أنفار, نفر, ليالي, ليال, ساعات, دقيقة, دقايق, شهور, أشهر, سنين, سنوات, حصص
    mg, mcg, iu, cl, ltr, gal, ounce, ounces, cm, mm, ft, feet, metres, meters, inches, tb, mah, watt, watts, kwh
    karat, carat, pk, ct, pairs, pages, tablets, capsules, servings, pax, ways, times, hr, yrs
    cans, rolls, jars, tins, cartons, packets, loaves, copies, sessions, scoops, portions, count, holes, laps, rounds, loads
    ملجم, مجم, ملغ, ملي, مل, كغ, كغم, سم, أمتار, جالون, غالون, واط, أمبير, قيراط, غيغا, مرات, دقائق, بالمية, بالمئة
    في المية`,
  label: `iphone, ipad, galaxy, pixel, playstation, ps, fifa, windows, office, microsoft, size, grade, level, number
    no, route, line
    flat, apartment, room, seat, gate, terminal, term, #, ايفون, جالكسي, بلايستيشن, بلاي ستيشن, فيفا, مقاس, رقم, نمرة, صف, ترم, شهر
    version, chapter, episode, season, exit, spf, موديل, عيار, شارع, مخرج, مستوى`,
  countNoun: `adult, adults, child, children, kids, coworkers, colleagues, large, medium, small, bottle, box, can, bags
    plates
    علبة, كيس, كرتونة, كرتون, ازازة, ازايز, زجاجة, زجاجات, قنينة, قناني, ربطة, ربطات, باكيت, باكيتات, كوب, أكواب, كوباية
    كاسة, كاسات, طبق, أطباق, صحن, صحون, شريط, شرايط, عبوة, عبوات, نسخ, جلسات, تذاكر, كبار, أطفال, كبير, صغير
    ثياب, أثواب, قمصان, بناطيل, فساتين, عبايات, دفاتر, أقلام, كفرات, رغيف`,
  serviceNoun: `حجز, تفصيل, تغيير, تبديل, تركيب, تصليح, إصلاح, تجديد, استئجار`,
  comparison: `including, incl, instead of, down from, out of, discount, بدل من, بدلا من, بدال, شامل, شاملة, منهم
    منها, خصم, بخصم, من أصل`,
  lastDigitsMarker: `ending, ending in, ending with, ends in, ends with, •, آخرها, آخره, المنتهية, المنتهي, تنتهي
    ينتهي`,
  ago: `ago, قبل, منذ`,
  past: `last, dernier, الماضي, الماضية, اللي فات, اللي فاتت, الفايت, elly fat`,
  hourMarker: `الساعة, el sa3a`,
  expenseVerb: `paid, pay, spent, spend, bought, buy, purchased, ordered, gave, we paid, we spent, we bought, we had
    achete, paye
    دفعت, دفعنا, صرفت, صرفنا, اشتريت, اشترينا, شريت, جبت, جبنا, سددت, حاسبت, خلصت, طلبت, ركبت, اديت, عطيت, أعطيت
    dafa3t, dafaat, saraft, eshtaret, eshtareet, ishtareet, gebt, chrit, khalast
    purchase of, شراء, سداد, تسديد, أنفقت, دفعتله, دفعتلها, شرينا, خلصنا, انخصم, اتخصم`,
  incomeVerb: `received, earned, collected, recu
    قبضت, استلمت, جالي, جاني, جاتني, جاتلي, جتني, اجاني, اجتني, وصلني, وصلتني, وصلي, نزل, نزلي, دخلي, دخلني, كسبت
    ربحت, حصلت
    2abadt, 2abadet, abadt, 2abatt, qabadt, gali, galy, estalamt, kesebt
    قبضنا, استلمنا, تسلمت, تلقيت, جالنا, جانا, اجانا, اجالي, نزل لي, نزللي, اتحولي, اتحوللي, تحول لي
    ياني, يتني`,
  receiveVerb: `got, made, won, found, لقيت, وجدت`,
  takeVerb: `took, أخدت, خدت, أخذت, خذيت, akhadt, 5adt, khadt`,
  transferVerb: `transfer, transferred, moved, sent, wired, حولت, حول, تحويل, حوالة, نقلت, بعثت, أرسلت, 7awelt, 7awalt`,
  withdrawalVerb: `withdrew, withdraw, withdrawal, atm, retrait, سحبت, سحب, sa7abt`,
  cardRepayment: `credit card payment, credit card bill, card repayment, paid off card, paid off my card
    paid off credit card
    سداد البطاقة, سداد الفيزا, سددت البطاقة, سددت الفيزا, سددت الكريدت`,
  billWord: `bill, fine, package, parcel, shipment, فاتورة, مخالفة, غرامة, اوردر, طلب, طلبية, شحنة, طرد, fatora, fatoret`,
  expenseWord: `income tax, pension contribution, maid, maid's, cleaner, cleaner's, nanny, nanny's, driver, driver's
    gardener
    سواق, سائق, شغالة, خادمة, خدامة, عاملة, عامل, بواب, حارس, مربية, دادة
    babysitter, housekeeper, helper, cook, staff, employees, worker, workers, salaries
    موظفين, عمال, طباخ, طباخة, جنايني, ناطور, صانعة`,
  incomeWord: `got paid, was paid, get paid, paid me, gave me, sent me, transferred me, sold, cash back, tax refund
    profit
    gift from, reimbursed, reimbursement, overtime, payday, interest earned, savings interest, money from
    client paid, customer paid, child benefit, universal credit
    بعت, بعنا, دخل, إيراد, ربح, اداني, ادتني, عطاني, عطتني, أعطاني, حولي, حوللي, حول لي, حولتلي, حولولي, بعتلي
    بعتتلي, بعثلي, هدية من, عيدية من
    كاش باك, إيداع, حساب المواطن, be3t, edani, 7aweli
    tenant paid, company paid, employer paid, venmoed me, zelled me, wired me, tipped me, venmo from, zelle from
    paypal from, payment from, check from, cheque from, allowance from, payout, rebate, stipend, scholarship, royalties
    winnings, inheritance, earnings, bank interest, sales commission
    العميل دفع, عميل دفع, الزبون دفع, زبون دفع, المستأجر دفع, دفعلي, دفع لي, حولت لي, أعطتني, أرسل لي, عيدني, إيرادات
    مبيعات, عائد, فوايد الشهادة, فوائد الشهادة, فوائد الوديعة, منحة, ميراث, علاوة, بدل سكن, بدل نقل, بدل مواصلات
    اوفر تايم, اوفرتايم, نهاية الخدمة, الضمان الاجتماعي, دعم سكني
    from tenant, from my tenant, from the tenant, sale of, etsy sale, etsy sales, ebay sale, vinted sale, depop sale
    بيع, من المستأجر, مصروف من, فلوس من, مصاري من, دفعة من العميل`,
  payer: `mom, mum, mother, dad, father, parents, grandma, grandpa, uncle, aunt, brother, sister, husband, wife, client
    customer, tenant, employer, boss, roommate, flatmate, baba, mama
    بابا, ماما, أبويا, أبوي, أبي, أمي, والدي, والدتي, الوالد, الوالدة, جدي, جدتي, جدو, تيتا, عمي, عمتي, خالي, خالتي, أخويا
    أخوي, أخي, أختي, جوزي, زوجي, عميل, زبون, مستأجر`,
  lendVerb: `lent, lend, loaned, loan to, سلفت, أقرضت, سلفة ل, استلف, اقترض, تسلف, استلفت مني, اقترضت مني
    sallaft, salaft`,
  borrowVerb: `borrowed, borrow, استلفت, اقترضت, تسلفت, اتسلفت, estalaft, estalft`,
  lentToMeVerb: `lent me, loaned me, loan from, took a loan, got a loan, سلفني, سلفتني, أقرضني, أقرضتني, سلفة من
    أخدت سلفة, أخذت سلفة, أخدت قرض, أخذت قرض, sallefni`,
  repayVerb: `repaid, paid back, pay back, رجعت, رديت`,
  repaidToMeVerb: `repaid me, paid me back, ردلي, رد لي, ردت لي, سددلي, سدد لي`,
  refundWord: `${REFUND_WORDS}, refunded, returned, money back, استرجعت, رجعولي
    رجعلي, استرديت
    مسترد, استردت, استرددت`,
};

/** Egyptian بعت is "sold", but "sent" before a recipient. */
export const SOLD_OR_SENT_WORD = 'بعت';

/** Egyptian رجعت is "I went back" or "I returned it", but "I repaid" before a recipient. */
export const RETURNED_OR_REPAID_WORD = 'رجعت';

/** After its subject, "paid" is passive and states no direction: "salary paid 900". */
export const PASSIVE_PAID_WORD = 'paid';

/** The role that each verb takes when `PAY_BACK_PARTICLE` follows it at a distance: "paid Ali back". */
export const PAY_BACK_ROLES: ReadonlyMap<string, GrammarRole> = new Map([
  ['paid', 'repayVerb'],
  ['pay', 'repayVerb'],
  ['gave', 'repayVerb'],
  ['paid me', 'repaidToMeVerb'],
  ['gave me', 'repaidToMeVerb'],
]);

export const PAY_BACK_PARTICLE = 'back';

/** As the subject of "repaid", these name the debt and not the debtor. */
export const DEBT_NOUNS = ['loan', 'debt', 'overdraft', 'advance', 'mortgage'];

/** Words whose first letter is و and not the conjunction. */
export const WAW_INITIAL_WORDS: TermList = `
  وجبة, وجبات, وجبتين, ورد, وردة, ورود, ورق, ورقة, وقود, ورشة, ولاعة, وصل, وصلة, وصفة, وسادة, وايت, واي, وايفاي
    وافل, واتساب
  وليمة, ولادة, ولد, ولدي, ولاد, ولادي, والد, والدي, والدة, والدتي, وكالة, وكيل, وزارة, وثيقة, وديعة, ونش, وسط, وقت
    واقي, وشاح
  وي, ويفر, ويندوز, وول, وولمارت, ورنيش, وطنية, وطني, وادي, واحة, ويكند, وقف, وقوف`;
