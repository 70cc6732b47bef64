import type { linking as english } from '../en/linking';
import type { ArabicMessages } from '../messageTypes';

export const linking: ArabicMessages<typeof english> = {
  action: 'ربط بسجل آخر',
  actionHint: 'الدفعة نفسها أو تحويل أو استرداد أو فاتورة',
  title: 'ربط',
  search: 'ابحث في كل التواريخ',
  kinds: { samePayment: 'الدفعة نفسها', transfer: 'تحويل', refund: 'استرداد', payment: 'فاتورة أو دين' },
  hints: {
    samePayment: 'اختر نسختها الأخرى لتُحسب مرة واحدة، بمبلغ البنك إن وُجد.',
    transfer: 'اختر طرفها في المحفظة الأخرى، فلا تُحسبان مصروفًا ودخلًا.',
    refund: 'اربط عملية الشراء بالمبلغ الذي عاد إليك.',
    payment: 'اختر ما سدّدته هذه المعاملة لتُحسب مرة واحدة.',
  },
  linked: { samePayment: 'تُحسب الآن مرة واحدة', transfer: 'صارتا تحويلًا واحدًا', refund: 'تم ربط الاسترداد' },
  debts: { owedToMe: 'دين لك', iOwe: 'دين عليك' },
  emptyTitle: 'لا شيء لربطه',
  emptyMessage: 'لا يوجد سجل يناسب هذا النوع. جرّب نوعًا آخر من الأعلى.',
  noResults: 'جرّب اسمًا أو مبلغًا آخر.',
  joinedEntry: 'معاملة مرتبطة',
  separated: 'عادت كل منهما تُحسب وحدها',
  keptSeparate: 'تبقى منفصلة عن {{name}}',
  questions: {
    occurrence: 'أدخلت {{amount}}، والدفعة المستحقة في {{date}} قدرها {{dueAmount}}.',
    repeatTitle: 'هل وصلتك رسالة البنك بها؟',
    same: 'نعم، احسبها مرة واحدة',
    separate: 'لا، هذه معاملة أخرى',
  },
  answers: {
    title: 'إجابات محفوظة',
    unnamed: 'الرسائل المشابهة',
    same: 'نعم',
    separate: 'لا',
    kinds: {
      ownName: 'اسمك في التحويلات',
      duplicate: 'دفعة واحدة برسالتين',
      transfer: 'تحويل بين محافظك',
      repaymentSource: 'سداد البطاقة من محفظة',
      dueNotice: 'فاتورة من جهة تمويل',
      direction: 'وارد أو صادر',
      wallet: 'المحفظة',
      scheduled: 'دفعة مجدولة',
      loan: 'ضمن دين',
      member: 'عضو في دفتر مشترك',
      sharedBill: 'فاتورة مشتركة',
    },
  },
};
