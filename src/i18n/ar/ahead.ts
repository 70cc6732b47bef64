import type { ahead as english } from '../en/ahead';
import type { ArabicMessages } from '../messageTypes';

export const ahead: ArabicMessages<typeof english> = {
  title: 'التوقعات',
  tool: 'التوقعات',
  horizon: { title: 'إلى متى؟', payday: 'حتى الراتب', month: '30 يومًا', quarter: '90 يومًا' },
  headline: {
    beforePayday: 'سيبقى معك نحو {{amount}} قبل الراتب بيوم.',
    billsOnly: 'يبقى بعد فواتيرك نحو {{amount}} حتى موعد الراتب.',
    shortfall: 'سينقصك نحو {{amount}} قبل موعد الراتب.',
  },
  basis: {
    usual: 'الحسابات والنقد، بعد الفواتير وإنفاقك المعتاد {{amount}} يوميًا.',
    billsOnly: 'الحسابات والنقد، بعد الفواتير.',
    cards: 'أما إنفاقك ببطاقات الائتمان، {{amount}} يوميًا، فيُخصم عند سداد فواتيرها.',
  },
  chart: {
    lowest: 'الأدنى',
    summary: 'من {{opening}} اليوم إلى {{closing}} في {{endDate}}. أدنى رصيد في {{lowestDate}} وهو {{lowest}}.',
  },
  sections: { week: 'هذا الأسبوع', later: 'لاحقًا' },
  event: {
    left: 'يبقى {{amount}}',
    short: 'ينقص {{amount}}',
    varies: 'مبلغ متغيّر',
    estimate: 'تقديري',
    late: 'منتظَر منذ {{date}}',
  },
  noEvents: {
    title: 'لا دفعات مجدولة في هذه المدة',
    message: 'أضف راتبك وفواتيرك لترى ما يبقى معك بعد كلٍّ منها.',
  },
  noIncome: {
    title: 'راتبك غير محسوب بعد',
    message: 'إلى أن تسجّل موعده، سيبدو رصيدك بعد يوم الراتب أقل من حقيقته.',
    action: 'سجّل موعد راتبك',
  },
  shortHistory: {
    title: 'ما زال الوقت مبكرًا لمعرفة إنفاقك المعتاد',
    message: 'يحتاج صافي إلى أسبوعين من إنفاقك. حتى ذلك الحين يظهر هنا دخلك وفواتيرك فقط.',
  },
  unknown: {
    message: 'لا تُحسب هذه المحافظ ولا فواتيرها وإنفاقها حتى يعرف صافي رصيدها: {{names}}',
    action: 'أضف الرصيد',
  },
  noBalance: {
    title: 'اعرف ما سيبقى معك',
    message: 'أخبر صافي برصيد حسابك ليعرض لك كل يوم حتى موعد الراتب.',
    unknownMessage: 'يحتاج صافي إلى رصيد يبدأ منه: {{names}}',
    sharedMessage: 'أرصدة الأعضاء خاصة بهم، فلا رصيد هنا نبدأ منه. انتقل إلى دفترك الشخصي لترى توقعاتك.',
    addWallet: 'إضافة محفظة',
  },
  rateMissing: 'لن تُحسب المبالغ بعملة أخرى حتى تضيف سعر صرفها.',
  addRate: 'أضف سعر الصرف',
  shortfall: {
    title: 'قد ينفد رصيدك في {{date}}',
    message: 'بعد الفواتير وإنفاقك المعتاد، ستحتاج إلى نحو {{amount}} إضافية حتى موعد الراتب.',
    advice: 'يساعدك تقليل الإنفاق أو تأجيل فاتورة قبل ذلك اليوم.',
    action: 'عرض التوقعات',
    brief: 'قد ينفد رصيدك في {{date}}، قبل موعد الراتب.',
  },
  pro: { title: 'اعرف وضعك لتسعين يومًا', subtitle: 'مع صافي برو' },
};
