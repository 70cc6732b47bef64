import type { settings as english } from '../en/settings';
import type { ArabicMessages } from '../messageTypes';

export const settings: ArabicMessages<typeof english> = {
  title: 'الإعدادات',
  profile: {
    title: 'ملفك الشخصي',
    name: 'اسمك',
    edit: 'تغيير اسمك',
    language: 'اللغة',
    country: 'البلد',
    countryHint: 'يساعد صافي على معرفة بنوكك ولهجتك.',
  },
  money: {
    title: 'المال',
    monthStart: 'بداية الشهر',
    monthStartHint: 'اختر يوم راتبك. يُعاد تقسيم الأشهر السابقة وفقًا له.',
    sharedMonthStartHint: 'تسري على الجميع في «{{name}}»، ويُعاد تقسيم الأشهر السابقة وفقًا لها.',
    sharedOwner: 'تسري هذه الإعدادات على الجميع في «{{name}}».',
    sharedMember: 'لا يغيّر هذه الإعدادات إلا مالك «{{name}}».',
  },
  currency: {
    title: 'العملة',
    hint: 'تُعرض بها الميزانيات والمجاميع.',
    fixed: 'ثابتة في هذا الدفتر المشترك',
    changeTitle: 'التغيير إلى {{name}}',
    before: 'ميزانية قدرها',
    after: 'تصبح',
    effect: 'تُحوَّل الميزانيات والمجاميع السابقة. وتحتفظ كل محفظة ومعاملة بعملتها ومبلغها.',
    freeWarning: 'بدون برو، لا تُحسب المحافظ ذات العملات الأخرى في صافي ثروتك.',
    change: 'تغيير العملة',
    changed: 'عملة المجاميع الآن: {{name}}',
  },
  timeZone: {
    title: 'المنطقة الزمنية',
    same: 'مطابقة لهذا الهاتف',
    different: 'تختلف عن هذا الهاتف',
    confirmTitle: 'هل تريد اعتماد توقيت هذا الهاتف؟',
    confirmMessage:
      'الساعة الآن {{time}} على هذا الهاتف. ستبدأ الأيام الجديدة بتوقيته، وتحتفظ المعاملات السابقة بتواريخها.',
    confirm: 'تغيير التوقيت',
  },
  capture: {
    title: 'الرسائل البنكية',
    setupHint: 'الإعداد والتأكد من وصول الرسائل',
    rulesHint: 'أسماء المتاجر والفئات وصيغ الرسائل',
  },
  appearance: {
    title: 'المظهر',
    theme: 'السمة',
    themes: { system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
  },
  home: { title: 'الاختصارات', pinnedHint: 'اختر أدوات الشاشة الرئيسية' },
  privacy: {
    title: 'الخصوصية والأمان',
    hideAmounts: 'إخفاء المبالغ',
    hideAmountsHint: 'تظهر نقاط بدل الأرقام',
    privacyHint: 'ما يبقى على هاتفك وما يُرسل',
  },
  data: 'بياناتك',
  account: 'الحساب',
  changePassword: 'تغيير كلمة المرور',
  version: 'صافي {{version}}',
};
