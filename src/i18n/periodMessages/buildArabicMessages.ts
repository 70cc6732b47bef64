import type * as arabicMessages from '../ar';
import type { MessageOverrides } from '../messageTypes';

/** Whole phrases, because the two nouns differ in gender. */
const WORDS = {
  week: {
    noun: 'الأسبوع',
    current: 'هذا الأسبوع',
    last: 'الأسبوع الماضي',
    previous: 'الأسبوع السابق',
    next: 'الأسبوع التالي',
    target: 'الميزانية الأسبوعية',
    newTarget: 'ميزانية أسبوعية',
    limit: 'الحد الأسبوعي',
  },
  period: {
    noun: 'الفترة',
    current: 'هذه الفترة',
    last: 'الفترة الماضية',
    previous: 'الفترة السابقة',
    next: 'الفترة التالية',
    target: 'ميزانية فترة الراتب',
    newTarget: 'ميزانية لفترة الراتب',
    limit: 'الحد لكل فترة راتب',
  },
};

/** Returns the messages that call a pay period a month, reworded for a shorter one. */
export function buildArabicMessages(unit: keyof typeof WORDS): MessageOverrides<typeof arabicMessages> {
  const { noun, current, last, previous, next, target, newTarget, limit } = WORDS[unit];
  const titles = { thisMonth: current, lastMonth: last };
  const setTarget = `حدّد ${newTarget}`;
  return {
    ask: {
      reading: { measures: { affordability: `هل تسمح ميزانية ${noun}` }, untilMonthEnd: `حتى نهاية ${current}` },
      verdicts: { unaffordable: `ليس في ${current}` },
      outcomes: {
        noLimit: 'ليس لهذه الفئة حد في تلك الفترة.',
        noTarget: `أحتاج إلى ${newTarget} لأجيب عن ذلك.`,
        affordableThisMonth: `المبلغ أكبر من المتاح اليوم لكن ميزانية ${noun} تتّسع له. سيبقى لك بعده {{amount}} يوميًا.`,
        exceedsLimit: `${target} تسمح به، لكنك ستتجاوز حد هذه الفئة بـ {{amount}}.`,
        unaffordable: `بعد فواتيرك، ستتجاوز ${target} بـ {{amount}}.`,
      },
    },
    budgets: {
      target,
      setTarget,
      period: { choose: `اختر ${noun}`, label: `${noun}: {{range}}`, current },
      breakdown: { spent: `مصروف ${current}` },
      empty: { message: `حدّد ما تريد صرفه في ${noun}، وسيحسب لك صافي نصيب كل يوم بعد خصم الفواتير.` },
      editor: {
        effectivePeriod: `يسري ابتداءً من ${current}.`,
        carryOverHint: `ينتقل الفائض أو التجاوز إلى ${next}.`,
        target: {
          field: `أقصى ما تريد صرفه في ${noun}`,
          hint: `يشمل الإيجار والفواتير. مصروف ${current} حتى الآن: {{amount}}`,
        },
        limit: { field: limit, hint: `مصروف ${current} حتى الآن: {{amount}}` },
      },
    },
    categories: {
      usage: {
        zero: `لا معاملات في ${current}`,
        one: `معاملة واحدة في ${current}`,
        two: `معاملتان في ${current}`,
        few: `{{count}} معاملات في ${current}`,
        many: `{{count}} معاملة في ${current}`,
        other: `{{count}} معاملة في ${current}`,
      },
    },
    home: {
      hero: {
        nothingLeft: `استنفدت المصروفات والفواتير ميزانية ${current}.`,
        overTarget: `تجاوزت ميزانية ${current} بمقدار {{amount}}.`,
      },
      breakdown: { editTarget: `تغيير ${target}` },
      bills: {
        paidOfTotal: `دفعت {{paid}} من {{total}} في ${current}`,
        currentPeriod: current,
        nextPeriod: 'بعد الراتب',
      },
    },
    insights: {
      periods: titles,
      headline: {
        periods: { thisMonth: `حتى الآن في ${current}`, lastMonth: `في ${last}` },
        earlier: { thisMonth: `حتى اليوم نفسه من ${last}`, lastMonth: `في ${previous}` },
        previousMonth: previous,
      },
      coach: {
        steps: {
          missingTarget: { title: setTarget },
          overTarget: { title: `اكتفِ بالضروريات في ${current}`, message: `تجاوزت ${target} بـ {{amount}}.` },
          overLimit: { message: `تجاوزت حدّها في ${current} بـ {{amount}}.` },
          nearLimit: { message: `بقي من حدّها {{amount}}، ومن ${noun} {{days}}.` },
          missingLimit: { message: `تأخذ نحو {{amount}} في ${noun} وليس لها حد بعد.` },
          surplus: {
            title: `ادّخر فائض ${last}`,
            message: `بقي معك {{amount}} من ${last}. انقل بعضه إلى مدخراتك قبل أن يُنفق.`,
          },
        },
      },
    },
    moneySetup: { target: { title: target } },
    onboarding: {
      monthStart: {
        priorSpending: `كم أنفقت في ${current} حتى الآن؟`,
        priorSpendingHint: `يكفي رقم تقريبي ليصحّ المتاح للصرف في ${current}.`,
      },
    },
    reminders: {
      brief: { noTarget: `${setTarget} لتعرف المتاح للصرف.` },
      budget: {
        warningBody: `صرفت {{spent}} من {{limit}}، وبقي {{difference}} ل${current}.`,
        hiddenBody: `افتح صافي لتطّلع على ميزانية ${current}.`,
      },
    },
    household: { spent: `ما أنفقتموه معًا في ${current}` },
    sharedLedger: { detail: titles },
    transactions: { filters: { presets: titles } },
    trips: { excluded: 'خارج ميزانيتك', form: { exclude: 'استبعدها من ميزانيتي' } },
    widgets: {
      messages: { noTarget: setTarget },
      spentInPeriod: `${current} {{amount}}`,
      monthlyTarget: target,
      answers: { noTarget: `${setTarget} في صافي لتعرف المتاح للإنفاق.` },
    },
  };
}
