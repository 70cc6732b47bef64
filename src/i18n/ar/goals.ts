import type { goals as english } from '../en/goals';
import type { ArabicMessages } from '../messageTypes';

export const goals: ArabicMessages<typeof english> = {
  title: 'الأهداف',
  add: 'هدف جديد',
  edit: 'تعديل الهدف',
  emptyTitle: 'ادّخر لشيء يستحق',
  emptyMessage: 'حدّد مبلغًا وموعدًا، واعرف كم تدّخر كل شهر.',
  deleteMessage: 'تبقى تحويلاته ضمن معاملاتك، ولا تتغير أرصدتك.',
  reached: 'تحقّق',
  contribute: 'إضافة مبلغ',
  withdraw: 'سحب مبلغ',
  movements: { increase: 'ادخار', decrease: 'سحب' },
  card: { remaining: 'بقي {{amount}}', monthly: 'ادّخر {{amount}} شهريًا لتبلغه في {{month}}' },
  detail: {
    saved: 'المدَّخر حتى الآن',
    remaining: 'المتبقي',
    monthly: 'كل شهر',
    until: 'حتى {{date}}',
    noDate: 'غير محدد',
    overdue: 'عدّل الهدف واختر موعدًا جديدًا لترى المبلغ الشهري المطلوب.',
    reachedTitle: 'حققت هذا الهدف',
    reached: 'اسحب المبلغ من هنا متى أردت استخدامه.',
  },
  wallet: {
    label: 'التحويل من',
    destination: 'التحويل إلى',
    emptyHint: 'بلا محفظة يبقى المال في مكانه، ويتغير الهدف فقط.',
    selectedHint: 'يضيف تحويلًا بين محافظك، ولا يُحتسب إنفاقًا.',
  },
  form: {
    name: 'ما الذي تدّخر له؟',
    namePlaceholder: 'رحلة الصيف',
    target: 'المبلغ المستهدف',
    opening: 'المدَّخر مسبقًا',
    dueDate: 'الموعد المستهدف',
    previewHint: 'أدخل المبلغ والموعد لتعرف كم تدّخر كل شهر.',
    dueDateHint: 'اختر موعدًا قادمًا لتعرف كم تدّخر كل شهر.',
    summary: 'بقي {{amount}} حتى {{date}}.',
    appearance: 'الأيقونة واللون',
  },
};
