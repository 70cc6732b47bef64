import type { TermList } from '@safi/core/language';

/** The phrases that select a measure. Each list has English, then standard Arabic, then the dialects. */
export const CUE_PHRASES = {
  spend: `spend, pay, paying, cost, costs, costing, charge, buy, order, blow, visit, go to, goes to, goes on, use, spnd, spen, sepnd, spedn
    waste, buying, burn through
    paying off
    أنفق, إنفاق, إنفاقه, أدفع, أشتري, شراء, تكلفة, تكلفني, يكلفني
    صرف, أصرف, أصرفه, بصرف, باصرف, بنصرف, بدفع, بدفعله, بتكلفني, بيكلفني, أجيب, سداد, بتتخصم, بيتخصم, بصرفه, أنفقه
    أدفعه, أدفعها, بدفعها, بطلب, بصرف فيه, أصرف فيه, أنفق فيه, أتسوق, أتسوق منه, أشتري منه, بشتري, بشتري منه, أصرفهم
    أصرفها, نصرف`,
  /** Money that is already gone, so a "can I" beside it is only a polite request. */
  spent: `spent, spending, spendings, expenses, paid, charged, bought, ordered, blew, went out, outgoings, money out, visited
    went to, went on, put on, used, spnt, sepnt, spended, payed, expences
    wasted, damage, set me back
    did i drop, i dropped
    i given, did i give, splurge, splurged, shell out, shelled out, burned, burnt, gone on, blown, purchased
    fork out, forked out, spending like, spending look like
    gone out, left my account
    charged me
    أنفقت, أنفقته, أنفقنا, إنفاقي, نفقات, نفقاتي, دفعت, دفعته, دفعنا, اشتريت, كلفني, كلفتني, كلف, كلفت, كلفتنا, اتكلفت, رحت, روحت, زرت, مصروفات, مصروفاتي, طلبت
    صرفت, صرفته, صرفتها, صرفنا, صرفي, صارف, مصاريف, مصاريفي, مصروفي, اشتريته, اشتريتها, شريت, دفعتها, دفعتله, صرفيتي
    صرفياتي, مصاريفنا, ركبت, المصروفات, إنفاقا, صرفا, راح على, راحت على, راح في, اتصرف, انصرف, اتخصم, انخصم, ضيعت
    صرفتهم, أنفقتها, صرفت فيه, أنفقت فيه, تسوقت, استهلكت, خلصت فلوس, طلع مني, خرج مني, استهلاكا, أخذت مني, أخذ مني
    خدت مني, خد مني, شريته, شريتها`,
  item: `expense, purchase, purchases, payment, payments, orders, transaction, transactions, charges, thing, things, rides
    ride, activity, history
    مصروف, عملية, عمليات, معاملة, معاملات, دفعة, مدفوعات, مدفوعاتي, مشترياتي
    حاجة, حاجات, شي, شيء, إشي, عملياتي, معاملاتي, حركات, مشتريات, طلبية`,
  income: `income, earn, earned, earning, earnings, receive, received, came in, come in, arrive, arrived, money in, get paid, got paid
    pay me, paid me, was i paid, am i paid, i was paid, i been paid, my pay
    bring in, brought in, take home, deposited
    came into, come into
    دخل, دخلي, كسبت, أكسب, استلمت, إيرادات, إيراداتي
    قبضت, بقبض, بكسب, دخلي فلوس, دخللي, دخلني, جالي, جاني, إجاني, وصلني, نزل لي, دخلنا, نزلي, نزللي, تقاضيت`,
  /** Spending beside an `item` ("payments I made"), else income. */
  make: `make, made`,
  withdrawal: `withdraw, withdrew, withdrawn, withdrawal, withdrawals, atm, atms, cash withdrawal, cash withdrawals
    cash did i withdraw, cash have i withdrawn, cash did i get, cash did i take out
    taken out, took out
    سحبت, سحوبات, سحوباتي, صراف, الصراف الآلي, سحبت كاش, سحبت كام كاش, مكنة, ماكينة`,
  sent: `send, sent, transfer, transferred, حولت, حولته, أرسلت`,
  net: `save, saved, saving, keep, kept, cash flow, cashflow
    put aside, set aside, put away, manage to save
    وفرت, أوفر, ادخرت, أدخر, توفير, ادخار, التدفق النقدي
    حوشت, بحوش, بوفر, صمدت, جمعت, وفرته, ادخرته`,
  refund: `refund, refunds, refunded, get back, got back, استرداد, مستردات, مستردة, استرددت, استرجعت, مرتجعات, رجعلي, رجع لي`,
  largest: `largest, biggest, highest, top, most expensive, priciest, in one go, at once, أكبر, أغلى, أعلى`,
  most: `most, mostly, معظم, أغلب, الأكثر`,
  /** In Arabic one word means both "more" and "most". */
  moreOrMost: `أكثر, أكتر`,
  where: `where, go, going, went, goes, gone, where's, wheres, eating my budget, eating my money
    أين, ذهبت, تذهب, فين, وين, راحت, راح, بتروح, تروح
    على ماذا, فيم, على إيه, في إيه, على شو, على وش, على إيش, بتاخد, تاخذ, بتاكل`,
  category: `category, categories, breakdown, break down, summary, summarize, summarise, overview, report
    distribution, split, recap
    فئة, فئات, تصنيف, تصنيفات, بند, بنود, توزيع, ملخص, تقرير, لخص, لخصلي, ملخصا, تقريرا, تفاصيل, تقسيمة`,
  merchant: `merchant, merchants, shop, shops, store, stores, place, places, متجر, متاجر, تاجر, تجار, محل, محلات, مكان, أماكن`,
  /** Asks for merchants only beside a word for spending: "who did I pay". */
  who: `who, who's
    مين, لمين, منو`,
  average: `average, avg, on average, usually, typically, normally, typical, متوسط, في المتوسط, معدل, عادة, بالعادة`,
  count: `how many, times, number of, عدد, مرة, مرات`,
  /** A count over several months unless the question has a period. */
  frequency: `how often, كل قد إيه`,
  duration: `how long, how many days, كم يوما بقي, كم يوم باقي, باقي كم يوم, كام يوم فاضل, فاضل كام يوم, كم يوما تبقى
    كم يوم تبقى, كم يوما يتبقى`,
  when: `when, when's, whens, what date
    متى, إمتى, إيمتى, وقتيش`,
  latest: `last time, latest, did i last, when did i, when did i last, when did my, last payment, the last time
    آخر مرة, آخر دفعة`,
  newest: `most recent, newest, recent
    أحدث`,
  compare: `compare, compared, compared to, comparison, vs, versus, against, than, more, less, higher, lower, or, difference
    go up, gone up, going up, go down, gone down, increase, increased, decrease, decreased, changed
    drop, dropped
    more expensive, cheaper, compared with
    قارن, مقارنة, مقابل, أقل من, أم أقل, أو أقل, أكثر من, أم, أو, فرق, زاد, زادت, قل, قلت
    أكتر من, ولا, ولا أقل, قارنلي, زادت عن, زاد عن, بالمقارنة, أزيد, ولا اللي فات, ولا اللي قبله, أكثر من اللي قبله
    أكتر من اللي فات, أكتر من اللي قبله, مما, أكثر مما, أكتر مما, نقص, نقصت, ارتفع, ارتفعت, انخفض, انخفضت`,
  /** Also means coins, so it compares only beside a measure or a category. */
  change: `change`,
  balance: `balance, balances, owe on, worth, يساوي, يسوى, رصيد, رصيدي, رصيدي الحالي, الرصيد الحالي, أرصدة, أرصدتي
    أرصدة حساباتي`,
  have: `do i have, i have, have i got, do we have, is in, what's in, is on, i've got
    لدي, أملك, عندي, معي, معايا, فيها, أملكه, أمتلك, فيه كام, كم فيه`,
  netWorth: `net worth, networth, am i worth, صافي الثروة, صافي ثروتي, ثروتي`,
  budget: `budget, budgets, limit, target, over budget, go over budget, went over budget, within budget, on budget, on track, overspending, how am i doing
    spending too much
    stay on budget
    exceed, exceeded, overspend, overspent, under budget, within my budget, over my budget, sticking to my budget
    gone over budget, going over budget, gone over my budget
    my finances, doing financially, how are we doing, doing ok, doing okay
    until i hit my budget, before i hit my budget
    ميزانية, ميزانيتي, حد, تجاوزت, عديت, تعديت, بادجت
    كيف ميزانيتي, كيف وضعي, شلون ميزانيتي, شلون وضعي, شلون صرفي, كيف صرفي, صرفت كتير, بصرف كتير, تخطيت, ضمن الميزانية
    ماشي على الميزانية, وضعي المالي, وضعي, حالتي المالية, ميزانيتي بخير, الميزانية تمام`,
  untilPayday: `until payday, till payday, before payday, to payday, to pay day, until pay day, until i get paid, until my salary
    till i get paid, till my salary, until the salary, till the salary, before my salary, before i get paid
    حتى الراتب, إلى الراتب, قبل الراتب, حتى موعد الراتب, حتى يوم الراتب, إلى يوم الراتب
    لين الراتب, لين المعاش, لين ينزل الراتب, لحد الراتب, لحد المرتب, لحد القبض, لحد ما أقبض, قبل المرتب, قبل القبض`,
  /** Asks whether the money will last. */
  sufficiency: `will i make it, can i make it, will we make it, going to make it, will my money last, will it last
    will i have enough, will i run out, will i run short, going to run out
    last until payday, be ok until payday
    يكفيني, سيكفي, سيكفيني, تكفي, تكفيني, ستكفي, ستكفيني, سينفد, ستنفد, هتكفي, هتكفيني, هيكفي, هيكفيني, بتكفي, بتكفيني, هتخلص
    هتكفي لآخر الشهر, هتكفيني لآخر الشهر, يكفيني لآخر الشهر, هكمل الشهر, تكفينا`,
  futureBalance: `will i have left, after bills, after my bills, after paying my bills
    after paying bills
    going to have left
    سيتبقى, سيبقى, هيفضل, هيفضلي, هيتبقى, هيبقى, بيبقى, راح يبقى, بعد الفواتير, بعد دفع الفواتير, بعد سداد الفواتير`,
  remaining: `left, remaining, remains, remain, left over, leftover
    متبقي, تبقى, بقي, باقي, فاضل, فاضلي, باقيلي, ضايل, ضل, ظل, متبقية, باقية, فاضلة, يتبقى, اتبقى`,
  can: `can i, can we, could i, may i, afford, afford to, afford a new, buy a new, safe, safe to, safely, ok to, okay to
    is it ok to, is it okay to, is it safe to, do i have to spend
    allowance, allowed to
    should i spend
    have to live on, do i have to live, have to spend
    أستطيع, يمكنني, بإمكاني, أتحمل, تحمل, متاح, آمن, تسمح
    أقدر, بقدر, فيني, ينفع, يمديني, ممكن, مسموح, مسموحلي`,
  /** Needs a price: no measure says whether the user's money covers bills or a category. */
  enough: `enough, يكفي`,
  bills: `bill, bills, فواتير, فواتيري, فاتورة`,
  due: `due, upcoming, coming up, unpaid, have to pay, do i have to pay, need to pay
    soon
    outstanding
    haven't i paid, havent i paid, i haven't paid, not paid, still to pay
    مستحق, مستحقة, مستحقات, تستحق, يستحق, التزامات, التزاماتي, غير المدفوعة, لازم أدفع, لازم أدفعها, لازم أسدد
    لازم أدفعه, قريبا, علي دفعه, علي دفعها, يجب أن أدفع, المفروض أدفع, علي أسدده, علي أدفعه, المطلوب مني, لم أدفعها
    ما دفعتها, مدفعتهاش`,
  leftToPay: `left to pay`,
  future: `will, i'll, expected, projected, going to be, gonna be
    سيكون, متوقع, هيكون, بيكون, راح يكون`,
  end: `end, ends, finish, finished, done, paid off, pay off, until i finish, until i pay off
    ينتهي, تنتهي, أنتهي, سأنتهي, نهاية
    يخلص, تخلص, هيخلص, بيخلص, أخلص, هخلص`,
  monthEnd: `end of the month, end of month, month end, آخر الشهر, نهاية الشهر`,
  dueDate: `due date, renew, renews, renewal, موعد, ميعاد, معاد, يتجدد, بيتجدد, هيتجدد, تجديد, موعد سداد, ميعاد سداد
    تاريخ استحقاق, موعده, موعدها, ميعاده, ميعادها, معاده, معادها`,
  statement: `statement, كشف, أسدد`,
  minimum: `minimum, الحد الأدنى, الحد الأدنى للسداد`,
  available: `available, available credit, room is left, credit limit, الحد المتاح, الحد الائتماني`,
  owe: `عليا`,
  /** In either direction. */
  debt: `debt, debts, still owe, owe
    ديون, مديون, مديونة`,
  iOwe: `i owe, i still owe, debt do i have, debt am i in
    i owe money to
    ديوني, علي ديون, أنا مديون, أنا مديونة, مديونيتي, له فلوس عندي, له عندي, لها عندي, يطلبني, أدين, أنا مدين
    عايز مني, عايزة مني, يبي مني`,
  owedToMe: `owes me, owe me, owed to me, am i owed, i am owed, i'm owed, still owe me, still owes, still owes me, owes
    مدين لي, يدين لي, مديون لي, مديون ليا
    pay me back, paid me back, hasn't paid me back, repay me, repaid me, سدد لي, سددني, كم أطلب
    عليه فلوس, عليه كام, عليها كام, ليا عند, ليا كام عند, ليا فلوس عند, لي عند, لي فلوس عند, المدين لي, ليا عنده
    ليا عندهم, لي عنده, رجعلي الفلوس, رجع لي فلوسي, رجعلي فلوسي, رد لي`,
  anyone: `anyone, anybody, people, أحد, ناس`,
  /** Income that is still to come. Its past tense asks about the last one instead. */
  payday: `payday, pay day, when do i get paid, when will i get paid, when am i paid, when is my salary
    سأقبض, سأستلم, ينزل, هينزل, حينزل, بينزل, هقبض, حقبض, أقبض, أستلم, هستلم, باقي على الراتب, فاضل على القبض
    إمتى القبض, القبض إمتى, متى الراتب, المرتب إمتى, إمتى المرتب, الراتب متى`,
  goal: `goal, goals, savings goal, savings goals, fund
    أهداف, أهدافي, هدف الادخار, أهداف الادخار, باقي على هدفي, فاضل على هدفي`,
  /** In Arabic one word names both a savings goal and the monthly target. */
  goalOrTarget: `هدف, هدفي`,
  progress: `how close, how far, progress, do i still need
    more do i need, do i need
    to reach, to hit, away from, how far am i from
    وصلت, وصلت لفين, وين وصلت, ناقصني, ناقص, أوصل, أحتاج, محتاج, لتحقيق, للوصول إلى, أحقق`,
  installment: `installment, instalment, قسط, قسطي`,
  installments: `installments, instalments, أقساط, أقساطي, تقسيط`,
  circle: `gam'eya, gameya, gamiya, savings circle, circle, gam3eya, gam3ia, jamiya
    جمعية, جمعيتي, جمعيات`,
  trip: `trip, trips, vacation, holiday, trip to, رحلة, رحلتي, رحلاتي, رحلتي إلى, سفرية, سفريتي, سفرة, سفرتي, إجازة, إجازتي`,
  lastTrip: `last trip, the last trip, latest trip, last vacation, last holiday, آخر رحلة, آخر سفرية, آخر سفرة, رحلتي الأخيرة`,
  turn: `my turn, payout, collect, دوري`,
  subscriptions: `subscription, subscriptions, subscribed to, subs, recurring payments, recurring charges, memberships
    اشتراك, اشتراكات, اشتراكاتي, مشترك`,
} satisfies Record<string, TermList>;

export type Cue = keyof typeof CUE_PHRASES;
