import { INVITE_LIFETIME_DAY_COUNT } from '@safi/core/account';
import type { Language } from '@safi/core/records';

interface InviteMailMessages {
  appName: string;
  formatHeading: (ownerName: string, ledgerName: string) => string;
  introduction: string;
  instruction: string;
  action: string;
  footnote: string;
}

export const INVITE_MAIL_MESSAGES: Record<Language, InviteMailMessages> = {
  en: {
    appName: 'Safi',
    formatHeading: (ownerName, ledgerName) => `${ownerName} invited you to “${ledgerName}” on Safi`,
    introduction:
      'Keep track of what you spend together. Joining is free, and your own wallets and bank texts stay private.',
    instruction: 'In Safi, open Settings, then Shared ledgers, and join with this code:',
    action: 'Open in Safi',
    footnote: `The code works once, for ${INVITE_LIFETIME_DAY_COUNT} days. If you weren’t expecting it, ignore this email.`,
  },
  ar: {
    appName: 'صافي',
    formatHeading: (ownerName, ledgerName) => `دعوة من ${ownerName} للانضمام إلى «${ledgerName}» في صافي`,
    introduction: 'تابعوا مصروفاتكم المشتركة معًا. الانضمام مجاني، وتبقى محافظك ورسائل بنكك خاصة بك.',
    instruction: 'في صافي، افتح الإعدادات ثم الدفاتر المشتركة، وانضم بهذا الرمز:',
    action: 'افتح في صافي',
    footnote: `يُستخدم الرمز مرة واحدة خلال ${INVITE_LIFETIME_DAY_COUNT} أيام. إن لم تكن تتوقع هذه الدعوة فتجاهلها.`,
  },
};
