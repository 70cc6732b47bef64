import type { aiParsing as english } from '../en/aiParsing';
import type { ArabicMessages } from '../messageTypes';

export const aiParsing: ArabicMessages<typeof english> = {
  title: 'قراءة بالذكاء الاصطناعي',
  lockedAction: 'قراءة بالذكاء الاصطناعي (برو)',
  sentText: 'يُرسل هذا النص كما هو',
  recipient: 'يذهب إلى {{providerName}}',
  recipientHint: 'خدمة ذكاء اصطناعي خارجية لها شروط خصوصيتها.',
  nothingElse: 'لا يُرسل معه شيء',
  nothingElseHint: 'لا ملفك الشخصي ولا رسائلك الأخرى ولا دفترك.',
  review: 'أنت تراجع النتيجة',
  reviewHint: 'لا يُضاف شيء قبل موافقتك.',
  send: 'إرسال هذا النص',
  done: 'تمت القراءة. راجع النتيجة قبل إضافتها.',
  errors: {
    busy: 'الخدمة مشغولة الآن. حاول بعد دقيقة.',
    timeout: 'تأخرت الخدمة في الرد. حاول مرة أخرى.',
    invalidReply: 'لم تطابق الإجابة هذه الرسالة فتجاهلها صافي. حاول مجددًا أو أدخلها بنفسك.',
    noTransaction: 'لم يجد الذكاء الاصطناعي معاملة في هذه الرسالة. يمكنك تجاهلها أو إدخالها بنفسك.',
    network: 'يلزم الاتصال بالإنترنت. اتصل ثم حاول مرة أخرى.',
    proRequired: 'تتطلب هذه الميزة صافي برو.',
    rateLimited: 'استنفدت قراءات اليوم. حاول غدًا.',
    unavailable: 'تعذّرت القراءة بالذكاء الاصطناعي. حاول لاحقًا أو أدخلها بنفسك.',
  },
};
