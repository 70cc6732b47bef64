import type { lock as english } from '../en/lock';
import type { ArabicMessages } from '../messageTypes';

export const lock: ArabicMessages<typeof english> = {
  title: 'صافي مقفل',
  message: 'تبقى بياناتك المالية مخفية حتى تفتح القفل.',
  unlock: 'فتح القفل',
  setting: 'قفل التطبيق',
  externalAmounts: { title: 'المبالغ خارج صافي', hint: 'تظهر في الودجت والإشعارات حتى مع تفعيل القفل' },
  methods: {
    face: 'يُفتح ببصمة الوجه أو رمز الهاتف',
    fingerprint: 'يُفتح ببصمة الإصبع أو رمز الهاتف',
    passcode: 'يُفتح برمز قفل الهاتف',
    none: 'يتطلب قفل شاشة على هذا الهاتف',
  },
  prompts: { unlock: 'فتح قفل صافي', enable: 'تفعيل قفل التطبيق', disable: 'إيقاف قفل التطبيق' },
  errors: {
    failed: 'تعذّر على هاتفك التحقق من هويتك. حاول مرة أخرى.',
    lockedOut: 'محاولات كثيرة. أقفل هاتفك وافتحه برمزه، ثم حاول مرة أخرى.',
    unavailable: 'فعّل قفل الشاشة من إعدادات هاتفك أولًا.',
  },
};
