import type { questions as english } from '../en/questions';
import type { ArabicMessages } from '../messageTypes';

export const questions: ArabicMessages<typeof english> = {
  duplicate: { prompt: 'هل هذه العملية نفسها؟', confirm: 'العملية نفسها', reject: 'أضفها أيضًا' },
  recorded: { prompt: 'هل أضفتها من قبل؟', confirm: 'نعم، احسبها مرة', reject: 'لا، أضفها أيضًا' },
  counterpart: { prompt: 'هل نقلت هذا المبلغ بين محافظك؟', confirm: 'نعم، بين محافظي', reject: 'لا، شخص آخر' },
  refund: { prompt: 'هل هي استرداد لهذا الشراء؟', confirm: 'نعم، استرداد', reject: 'شيء آخر' },
  scheduled: {
    prompts: {
      rule: 'هل هذه دفعة «{{name}}» البالغة {{amount}}؟',
      installment: 'هل هذا قسط «{{name}}» البالغ {{amount}}؟',
      circle: 'هل هذا سهمك في «{{name}}» البالغ {{amount}}؟',
      circlePayout: 'هل هذا ما قبضته من «{{name}}» وقدره {{amount}}؟',
      goal: 'هل هذا ما ادّخرته لهدف «{{name}}» وقدره {{amount}}؟',
      debt: 'هل هذا هو القرض أو السداد البالغ {{amount}} مع {{name}}؟',
    },
    entered: 'سجّلته بتاريخ: {{day}}',
    due: 'موعدها: {{day}}',
    confirm: 'نعم، هي',
    reject: 'شيء آخر',
  },
  loanRepayment: {
    prompts: { credit: 'هل هذا سداد دَين من {{name}}؟', debit: 'هل هذا سداد دَينك إلى {{name}}؟' },
    owed: 'المتبقي من الدَّين: {{amount}}',
    confirm: 'نعم، سداد',
    reject: 'شيء آخر',
  },
  repayment: {
    credit: { prompt: 'من أي حساب سدّدت هذه البطاقة؟', untracked: 'حساب ليس في صافي' },
    debit: { prompt: 'أي بطاقة سدّدت بهذا المبلغ؟', untracked: 'بطاقة ليست في صافي' },
    detail: 'سيتذكر صافي إجابتك في المرات القادمة.',
  },
  ownName: {
    prompt: 'هل أنت {{name}}؟',
    detail: 'التحويل بين حساباتك لا يُحسب مصروفًا ولا دخلًا.',
    confirm: 'نعم، أنا',
    reject: 'شخص آخر',
  },
  billedAmount: { prompt: 'كم كان المبلغ بعملتك؟', enter: 'أدخل المبلغ', skip: 'أضفها بلا سعر صرف' },
  applePay: {
    prompt: 'هل تمّت هذه الدفعة؟',
    detail: 'يبلّغ Apple Pay عن المدفوعات المرفوضة أيضًا.',
    add: 'نعم، أضفها',
    discard: 'لا، رُفضت',
  },
  release: {
    prompt: 'هل حسبت هذا الحجز ضمن مصروفاتك؟',
    detail: 'فكّ البنك حجز مبلغ لا يجده صافي.',
    discard: 'لا، تجاهلها',
    add: 'نعم، أضف استردادًا',
  },
  debitCard: 'هل {{digits}} بطاقة الخصم لحساب «{{name}}»؟',
  direction: { prompt: 'هل خرج هذا المبلغ أم دخل؟', debit: 'مبلغ خارج', credit: 'مبلغ وارد' },
  reading: { prompt: 'هل قرأها صافي قراءة صحيحة؟', confirm: 'نعم، أضفها', reject: 'لا، سأصححها' },
  moreAnswers: 'خيارات أخرى',
  like: {
    answerAll: {
      zero: 'لا رسائل أخرى مثلها',
      one: 'الإجابة نفسها لرسالة أخرى',
      two: 'الإجابة نفسها لرسالتين أخريين',
      few: 'الإجابة نفسها لـ{{count}} رسائل أخرى',
      many: 'الإجابة نفسها لـ{{count}} رسالة أخرى',
      other: 'الإجابة نفسها لـ{{count}} رسالة أخرى',
    },
    covered: {
      zero: 'لا رسائل أخرى مثلها',
      one: 'رسالة أخرى مثلها',
      two: 'رسالتان أخريان مثلها',
      few: '{{count}} رسائل أخرى مثلها',
      many: '{{count}} رسالة أخرى مثلها',
      other: '{{count}} رسالة أخرى مثلها',
    },
    show: 'عرض',
    hide: 'إخفاء',
  },
};
