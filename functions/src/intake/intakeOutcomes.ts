import type { IntakeResponse } from '@safi/core/api';
import type { Language } from '@safi/core/records';

/** A banner can appear on a locked phone, so no message repeats any part of the text. */
const INTAKE_OUTCOMES = {
  captured: { status: 200, en: 'Safi caught a bank text.', ar: 'التقط صافي رسالة من البنك.' },
  unreadable: {
    status: 200,
    en: 'Safi saved a text it couldn’t read. Open the app to review it.',
    ar: 'حفظ صافي رسالة لم يتمكن من قراءتها. افتح التطبيق لمراجعتها.',
  },
  informational: { status: 200, en: 'Safi noted a balance or a due date.', ar: 'سجّل صافي رصيدًا أو موعد سداد.' },
  redelivered: { status: 200, en: 'Safi already has this text.', ar: 'هذه الرسالة موجودة في صافي بالفعل.' },
  ignored: { status: 200, en: 'Not a transaction. Nothing was saved.', ar: 'ليست معاملة مالية. لم يُحفظ شيء.' },
  senderIgnored: { status: 200, en: 'Not from a bank. Nothing was saved.', ar: 'ليست من بنك. لم يُحفظ شيء.' },
  tested: { status: 200, en: 'Your test reached Safi.', ar: 'وصلت رسالتك التجريبية إلى صافي.' },
  revoked: { status: 200, en: 'This key no longer works.', ar: 'لم يعد هذا المفتاح يعمل.' },
  invalidBody: {
    status: 400,
    en: 'Safi couldn’t read this request. Check the automation’s fields.',
    ar: 'تعذّر على صافي قراءة هذا الطلب. راجع حقول الأتمتة.',
  },
  invalidToken: {
    status: 401,
    en: 'This key isn’t valid. Get a new one from Capture Setup in Safi.',
    ar: 'هذا المفتاح غير صالح. أنشئ مفتاحًا جديدًا من إعداد الالتقاط في صافي.',
  },
  invalidMethod: {
    status: 405,
    en: 'Set the automation’s method to POST.',
    ar: 'اضبط طريقة الطلب في الأتمتة على POST.',
  },
  textTooLong: { status: 413, en: 'This text is too long for Safi.', ar: 'هذه الرسالة أطول مما يقبله صافي.' },
  rateLimited: {
    status: 429,
    en: 'Too many texts this hour. Share this one with Safi instead.',
    ar: 'وصلت رسائل كثيرة خلال هذه الساعة. شارك هذه الرسالة مع صافي.',
  },
  serverError: {
    status: 500,
    en: 'Safi couldn’t save this text. Share it with the app instead.',
    ar: 'تعذّر على صافي حفظ هذه الرسالة. شاركها مع التطبيق.',
  },
} satisfies Record<string, { status: number } & Record<Language, string>>;

export type IntakeOutcome = keyof typeof INTAKE_OUTCOMES;

export function buildIntakeResponse(outcome: IntakeOutcome, language: Language = 'en'): IntakeResponse {
  const { status, [language]: message } = INTAKE_OUTCOMES[outcome];
  return { status, message };
}
