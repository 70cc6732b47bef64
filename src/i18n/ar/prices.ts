import type { prices as english } from '../en/prices';
import type { ArabicMessages } from '../messageTypes';

export const prices: ArabicMessages<typeof english> = {
  title: 'مقارنة الأسعار',
  tool: 'الأسعار',
  hint: 'امسح منتجًا لتعرف أين يُباع بسعر أقل',
  resultsTitle: 'الأسعار القريبة',
  unnamedProduct: 'منتجك',
  lowest: 'أقل سعر',
  onlyPrice: 'السعر الوحيد حتى الآن',
  saving: 'أقل من أعلى سعر بمقدار {{amount}}',
  priceCount: {
    zero: 'لا أسعار',
    one: 'سعر واحد',
    two: 'سعران',
    few: '{{count}} أسعار',
    many: '{{count}} سعرًا',
    other: '{{count}} سعر',
  },
  shareOfHighest: '{{percent}} من أعلى سعر',
  shopperSource: 'متسوّق',
  approximateDistance: 'نحو {{distance}}',
  scan: {
    hint: 'وجّه الكاميرا إلى باركود المنتج',
    torchOn: 'تشغيل الإضاءة',
    torchOff: 'إطفاء الإضاءة',
    deniedTitle: 'إذن الكاميرا غير مفعّل لصافي',
    deniedMessage: 'اكتب الباركود أدناه، أو اسمح باستخدام الكاميرا لمسحه.',
    failedTitle: 'تعذّر تشغيل الكاميرا',
    failedMessage: 'حاول مرة أخرى، أو اكتب الباركود أدناه.',
  },
  barcode: {
    label: 'اكتب الباركود',
    hint: 'الأرقام المطبوعة أسفل الخطوط.',
    submit: 'البحث عن الأسعار',
    errors: {
      length: 'يتكوّن الباركود من 8 أو 12 أو 13 أو 14 رقمًا.',
      checkDigit: 'أحد الأرقام غير صحيح. طابقها مع ما على العبوة.',
    },
  },
  empty: { title: 'لا أسعار هنا بعد', message: 'كن أول من يضيف السعر المعروض على الرف وساعد المتسوّق التالي.' },
  flag: {
    link: 'إبلاغ أو إخفاء',
    open: 'الإبلاغ عن {{name}} أو إخفاؤه',
    message:
      'كتب هذا متسوّق آخر. يمكنك إخفاء كل ما يضيفه، والإبلاغ عنه إن كان مسيئًا أو غير صحيح. لن يعرف أنك من فعل ذلك.',
    hide: 'إخفاء أسعار هذا المتسوّق',
    report: 'إبلاغ وإخفاء',
    hidden: 'لن تظهر لك أسعار هذا المتسوّق بعد الآن',
    reported: 'وصل بلاغك وأخفينا السعر. شكرًا لك.',
  },
  report: {
    title: 'أضف السعر الذي تراه',
    price: 'السعر',
    store: 'المتجر',
    productName: 'اسم المنتج',
    currency: 'العملة',
    submit: 'مشاركة هذا السعر',
    added: 'أُضيف السعر. شكرًا لك!',
    privacy: 'يراه المتسوّقون القريبون لمدة 90 يومًا دون اسمك. يحفظ صافي مكان إضافته بدقة 3 كيلومترات تقريبًا.',
    errors: {
      store: 'أدخل اسم المتجر.',
      contactDetail: 'اكتب الاسم فقط، دون رابط أو بريد أو رقم هاتف.',
      network: 'يلزم الاتصال بالإنترنت. اتصل ثم حاول مرة أخرى.',
      rateLimited: 'أضفت أسعارًا كثيرة اليوم. حاول غدًا.',
    },
  },
};
