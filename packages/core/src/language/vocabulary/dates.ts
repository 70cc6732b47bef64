import type { TermList } from '../termList';

/** By the count of days before today. */
export const RELATIVE_DAYS: Record<number, TermList> = {
  0: `today, tonight, this morning, this afternoon, this evening, earlier today, just now, aujourd'hui
    اليوم, النهاردة, النهاردا, انهاردة, انهاردا, الليلة, دلوقتي, الحين, هلأ, هلق, دابا, هسا
    naharda, elnaharda, ennaharda, enaharda, elyom, alyom, lyom, lyoum`,
  1: `yesterday, yesterday's, yday, last night, yesterday morning, yesterday afternoon, yesterday evening, hier
    hier soir
    أمس, ليلة أمس, امبارح, مبارح, مبارحة, امبارحة, البارح, البارحة, لبارح
    embare7, embareh, embar7, imbare7, imbarih, imbareh, mbare7, mbareh, mbere7, ams, lbare7, lbareh, elbareh, albar7a
    yest, ystrdy, yesterdays, a day ago, الليلة الماضية, ليلة امبارح, امبيرح, مبيرح`,
  2: `day before yesterday, the day before yesterday, night before last, a couple of days ago, avant hier
    أول أمس, أول من أمس, أمس الأول, قبل أمس, أول امبارح, أول مبارح, أول مبارحة, أول البارح, أول البارحة, قبل البارح
    قبل البارحة
    ول البارح, ولبارح, من يومين, قبل يومين, منذ يومين, هادي يومين
    awel embare7, awel embareh, awal embare7, awwel embare7, awel mbare7, awal ams, men yomen, mn yomen, men yomeen
    two nights ago, 2 nights ago, a couple days ago, أولت مبارح, أولت امبارح`,
  7: `last week, a week ago, الأسبوع الماضي, الأسبوع اللي فات, من أسبوع, قبل أسبوع, منذ أسبوع`,
  14: `من أسبوعين, قبل أسبوعين, منذ أسبوعين`,
};

/** By length in days. */
export const PERIODS: Record<number, TermList> = {
  1: `day, days, jours, يوم, أيام, تيام, ayam, yom`,
  7: `week, weeks, أسبوع, أسابيع`,
};

export const WEEKDAYS: Record<number, TermList> = {
  0: `sunday, dimanche, الأحد, الحد, el 7ad`,
  1: `monday, on mon, lundi, الاثنين, الاتنين, التنين, el etnen`,
  2: `tuesday, tue, tues, mardi, الثلاثاء, الثلاثا, التلات, التلاتا, الثلوث, el talat`,
  3: `wednesday, wed, mercredi, الأربعاء, الأربعا, الأربع, الربوع, el arba3`,
  4: `thursday, thu, thurs, jeudi, الخميس, el khamis, el khamees, el 5amis`,
  5: `friday, fri, vendredi, الجمعة, gom3a, elgom3a, jum3a`,
  6: `saturday, on sat, samedi, السبت, el sabt`,
};

/** Introduces a day of the month that has no ordinal suffix: "يوم ٥". */
export const DAY_OF_MONTH_WORD = 'يوم';

/** By the first hour of that half of the day. */
export const MERIDIEMS: Record<number, TermList> = {
  0: `am, a m, in the morning, ص, صباحا, الصبح, الفجر`,
  12: `pm, p m, in the afternoon, in the evening, مساء, المسا, بالليل, العصر, الظهر, الضهر`,
};
