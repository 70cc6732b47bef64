import type { onboarding as english } from '../en/onboarding';
import type { ArabicMessages } from '../messageTypes';

export const onboarding: ArabicMessages<typeof english> = {
  progress: 'الخطوة {{stepNumber}} من {{stepCount}}',
  profile: {
    title: 'عرّفنا بنفسك',
    message: 'يستغرق الإعداد نحو دقيقة.',
    welcome: 'أهلًا بك في صافي',
    namedWelcome: 'أهلًا يا {{name}}',
    name: 'اسمك',
    language: 'اللغة',
    country: 'البلد',
    currency: 'العملة الرئيسية',
    currencyHint: 'تُحسب مجاميعك وميزانياتك بهذه العملة.',
  },
  start: {
    title: 'دع صافي يُعدّ نفسه',
    message: 'في رسائل بنكك معظم ما يحتاج إليه.',
    accounts: 'حساباتك وبطاقاتك',
    accountsHint: 'بالأرصدة التي ذكرها بنكك',
    salary: 'راتبك وموعده',
    salaryHint: 'ليبدأ شهرك يوم تتسلّمه',
    bills: 'الإيجار والفواتير والاشتراكات',
    billsHint: 'تُحجز قبل أن تنفق',
    target: 'هدف شهري',
    targetHint: 'مما تنفقه فعلًا',
    statement: 'استخدم كشف حساب',
    type: 'سأُدخلها بنفسي',
  },
  monthStart: {
    title: 'متى تتسلّم راتبك؟',
    message: 'تمتد الميزانيات والمتاح للصرف حتى راتبك التالي.',
    hint: 'ليس لراتبك يوم ثابت؟ اترك 1.',
    priorSpending: 'كم أنفقت هذا الشهر حتى الآن؟',
    priorSpendingHint: 'يكفي رقم تقريبي ليصحّ المتاح للصرف هذا الشهر.',
  },
  wallet: {
    title: 'أضف محفظتك الأولى',
    message: 'ابدأ بالحساب الذي تستخدمه أكثر.',
    unnamed: 'محفظتك',
    finish: 'إنهاء الإعداد',
  },
};
