import type { TermList } from '@safi/core/language';

import type { TimeUnit } from '../query';

export const GRAMMAR_PHRASES = {
  /** Leaving one out never changes what a question asks. */
  filler: `how much, how, how's, what, what's, whats, which, i, i've, i'm, we, we've, my, our, me, us, the, a, an, of, for, in, on, by, with
    did, do, does, doing, have, has, had, is, are, was, were, am, been, get, got, there, any, anything, all, all of, total, in total, to date, until now, overall, altogether
    so far, still, now, right now, currently, money, amount, show, tell, give, list, please, can you, could you, hi, hey, safi
    during, using, via, account, accounts, wallet, wallets, out of, yet, or not, can i see, can i get my
    add up to, about, toward, towards, roughly, exactly, hw, wat, pls, plz
    be, looking, look like, looks like, i'd, know, see, check, let me, any idea
    do you know, would you, kindly, thanks, thank you, hello, just, actually, really, approximately, already
    everything, end up, ended up, come to, came to, sitting, status, at the moment, sum, i need to know
    i was wondering
    looking like, want to know, want to see, like to know, like to see, i would, wanna know
    something, some, figure, mine, quick question, ok, okay, so, um, can i know, may i know, could i see, remind me
    find out, tell me about, combined, across
    good morning, good evening, please show, pull up, look up, calculate, i wonder, curious, as of today, as of now
    up to now, till now, thus far, exact, entire, whole, full, current total, im, ive, hows, much, approx
    in all, lol, ugh, btw
    from my account, into my account
    كم, ما, ماذا, هو, هي, هل, أي, في, على, عن, مع, ب, لي, أن, أنا, التي, الذي, كان, كانت, يبلغ, بلغ, بلغت, إجمالي, مجموع, مبلغ, مبالغ
    قيمة, مال, مالي, أموالي, نقودي, الآن, حاليا, حتى الآن, حتى اليوم, خلال, اعرض, أظهر, أخبرني, أريد, أعرف, من فضلك, لو سمحت, حسب, حساب, حساباتي, جميع, عليها, عليه
    كام, بكام, قد إيه, أد إيه, إيه, اللي, فلوس, فلوسي, لسه, دلوقتي, لحد دلوقتي, وريني, قولي, عايز, عايزة, بتاعي, بتاعتي, ليا, ف, ع, ال
    بكم, وش, إيش, شنو, شكثر, جم, الحين, للحين, أبي, أبغى, أبغا, حقي, عطني, طيب, طب, تقريبا, بالضبط, بالظبط
    قديش, أديش, شقد, شو, هلأ, هلق, لهلق, مصاري, مصرياتي, بدي, فرجيني, عم
    شكد, شحال, قداش, ولا لسه, ولا لا, ممكن أعرف, أقدر أعرف, ممكن تقولي, به, تبلغ, مقدار, قمت, بها, عنده, يا
    يا ترى, بالله, رجاء, شكرا, مرحبا, أود, أشوف, ورني, علمني, قلي, قل لي, أعطني, اديني, عاوز, عاوزة, محتاج أعرف, ودي
    حق, بتاع, بتاعت, وضع, كده, يعني, هناك, كلها, كله, ياريت, تكفى, سؤال, أريد معرفة, أود معرفة, معرفة, أرني, اعرضلي
    الخاص بي, الخاصة بي, حقتي, الإجمالي, كلي, السلام عليكم, سلام, أهلا, هلا, صباح الخير, مساء الخير, يمكنك, إخباري
    تخبرني, تقولي, تقدر, تعطيني, توريني, ممكن توريني, ممكن أشوف, بعد إذنك, احسب, احسبلي, هات, هاتلي, صار, إلى الآن
    لحد الآن, لحد الحين, لين الحين, لحد النهارده, لغاية دلوقتي, عشان, علشان, لو تكرمت, نفسي أعرف, نقود, نقودا, أموال
    سويتها, سويته, عملتها, عملته, أجريتها, حجم, أرجو, يرجى, عرض, إظهار, موجود, موجودة`,
  /** The word after it is a name, even one that is also in the vocabulary: "at Total". */
  merchantMarker: `at, عند`,
  /** The category or merchant after it is left out. */
  except: `except, excluding, without, besides, not counting, not including, apart from, other than
    غير, من غير, بدون, دون, عدا, باستثناء`,
  /** These change the question in a way that a query cannot express, or use a filler as a name (the carrier WE). */
  unsupported: `not, no, never, but, why, if, before, after, over, under, above, below, it, that, them
    st, nd, rd, th, get from, got from, which account, which wallet, how many accounts, how many wallets
    what do i spend more, what did i spend more, what do i spend less, what did i spend less, was in, كان رصيدي
    لا, لم, لن, ليس, إلا, لماذا, لو, إذا, بعد, مش, مو, ليه, ليش
    أقل, آخر الأسبوع, آخر السنة, أي حساب, عدد حساباتي
    how do i, how can i, how to, on we, to we, for we, pay we, paid we, على we, في we, الطب, الطيب`,
  this: `this, current, هذا, هذه, حالي, حالية, جاري, ده, دا, دي, هذي, هاد, هاي, هيدا, هال`,
  past: `last, previous, ماضي, ماضية, سابق, سابقة, فائت, اللي فات, اللي فاتت, اللي فاتوا, فايت, فايتة, اللي طاف, اللي راح, اللي قبله, ماضيين
    اللي طافت, اللي راحت, اللي قبلها, الي فات, الي فاتت, الي راح, الي طاف, lst`,
  recent: `past, the last, over the last, over the past, آخر, أخير, أخيرة`,
  next: `next, coming, following
    قادم, قادمة, مقبل, مقبلة, جاي, جاية, اللي جاي, تالي, تالية, اللي جاية, الياي`,
  ago: `ago, قبل`,
  since: `since, between, منذ, من, بين`,
  /** Starts a span only when an end follows: "expenses from May" are those of May. */
  from: `from`,
  until: `to, until, till, through, إلى, حتى, لحد, لغاية, لين, ل`,
  weekend: `weekend, over the weekend, عطلة نهاية الأسبوع, ويك إند, ويكند`,
  tomorrow: `tomorrow, غدا, بكرة, بكرا, باكر, باجر`,
  sincePayday: `since payday, since pay day, since i got paid, since i was paid, since my salary, this pay period, this period
    since my last paycheck, since my last salary
    منذ الراتب, منذ نزول الراتب, من يوم الراتب, من يوم نزل الراتب, من يوم ما قبضت, من ساعة ما قبضت, من ساعة المرتب
    من ساعة القبض, من يوم القبض, من يوم المرتب, من بعد الراتب, منذ استلام الراتب`,
  lately: `lately, recently, these days, مؤخرا, الفترة الأخيرة, الفترة اللي فاتت`,
  allTime: `ever, all time, على الإطلاق, منذ البداية, من البداية, من الأول`,
} satisfies Record<string, TermList>;

export type GrammarKind = keyof typeof GRAMMAR_PHRASES;

/** `rate` is "per unit", `dual` is two units and `current` is "this unit" in one phrase. */
export const UNIT_PHRASES: Record<TimeUnit, Record<'unit' | 'rate' | 'dual' | 'current', TermList>> = {
  day: {
    unit: `day, days, in one day, in a single day, يوم, يوما, أيام, تيام`,
    rate: `a day, per day, each day, every day, daily, يوميا, يومي, يومية, في اليوم, باليوم, كل يوم`,
    dual: `يومين`,
    current: `this day`,
  },
  week: {
    unit: `week, weeks, week's, wk, أسبوع, أسابيع`,
    rate: `a week, per week, each week, every week, weekly, أسبوعيا, أسبوعي, أسبوعية, في الأسبوع, بالأسبوع, كل أسبوع`,
    dual: `fortnight, أسبوعين`,
    current: `for the week, rest of the week, هالأسبوع, من أول الأسبوع, من بداية الأسبوع, منذ بداية الأسبوع`,
  },
  month: {
    unit: `month, months, for the month of, month's, mnth, mth, شهر, شهرا, أشهر, شهور`,
    rate: `a month, a typical month, a normal month, per month, each month, every month, monthly, شهريا, شهري, شهرية, في الشهر, بالشهر, كل شهر`,
    dual: `شهرين`,
    current: `for the month, rest of the month, rest of this month
      month to date, هالشهر, من أول الشهر, من بداية الشهر, منذ بداية الشهر, لآخر الشهر
      لحد آخر الشهر, لنهاية الشهر, حتى نهاية الشهر, لين نهاية الشهر`,
  },
  year: {
    unit: `year, years, year's, yr, سنة, سنوات, سنين, عام, أعوام`,
    rate: `a year, per year, each year, every year, yearly, annually, annual, سنويا, سنوي, سنوية, في السنة, بالسنة, كل سنة`,
    dual: `سنتين, عامين`,
    current: `year to date, ytd, هالسنة, السنادي, من أول السنة, من بداية السنة, منذ بداية السنة, منذ بداية العام`,
  },
};

/** The first day of the week, 0 for Sunday, of the countries in which it is not Monday. */
export const FIRST_WEEKDAY_BY_COUNTRY: Partial<Record<string, number>> = {
  BH: 6,
  DZ: 6,
  EG: 6,
  IQ: 6,
  JO: 6,
  KW: 6,
  LY: 6,
  OM: 6,
  PS: 6,
  QA: 6,
  SD: 6,
  SY: 6,
  SA: 0,
  US: 0,
  YE: 0,
};
