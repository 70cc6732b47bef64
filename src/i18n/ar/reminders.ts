import type { reminders as english } from '../en/reminders';
import type { ArabicMessages } from '../messageTypes';

export const reminders: ArabicMessages<typeof english> = {
  channels: {
    captures: 'رسائل البنك',
    brief: 'موجز الصباح',
    budgets: 'تنبيهات الميزانية',
    reminders: 'التذكيرات',
  },
  brief: {
    title: 'موجزك الصباحي',
    safeToSpend: 'المتاح للصرف اليوم {{amount}}',
    inAppAmount: 'المتاح للصرف اليوم {{amount}}.',
    hiddenAmount: 'افتح صافي لتعرف المتاح للصرف اليوم.',
    noTarget: 'حدّد ميزانية شهرية لتعرف المتاح للصرف.',
    noBills: 'لا فواتير مستحقة خلال 7 أيام.',
    overdueBills: {
      zero: 'لا فواتير متأخرة.',
      one: 'فاتورة واحدة متأخرة.',
      two: 'فاتورتان متأخرتان.',
      few: '{{count}} فواتير متأخرة.',
      many: '{{count}} فاتورة متأخرة.',
      other: '{{count}} فاتورة متأخرة.',
    },
    billToday: 'مستحق اليوم: {{name}}.',
    billsToday: {
      zero: 'لا فواتير مستحقة اليوم.',
      one: 'فاتورة واحدة مستحقة اليوم.',
      two: 'فاتورتان مستحقتان اليوم.',
      few: '{{count}} فواتير مستحقة اليوم.',
      many: '{{count}} فاتورة مستحقة اليوم.',
      other: '{{count}} فاتورة مستحقة اليوم.',
    },
    laterBills: {
      zero: 'لا فواتير مستحقة خلال 7 أيام.',
      one: 'فاتورة واحدة مستحقة خلال 7 أيام.',
      two: 'فاتورتان مستحقتان خلال 7 أيام.',
      few: '{{count}} فواتير مستحقة خلال 7 أيام.',
      many: '{{count}} فاتورة مستحقة خلال 7 أيام.',
      other: '{{count}} فاتورة مستحقة خلال 7 أيام.',
    },
    billTotal: 'المجموع {{amount}}.',
    asOf: 'بحسب بيانات {{date}}.',
    enable: 'أرسله إليّ الساعة {{time}}',
  },
  budget: {
    warningTitle: '{{name}}: اقتربت من الحد',
    overTitle: '{{name}}: تجاوزت الحد',
    warningBody: 'صرفت {{spent}} من {{limit}}، وبقي {{difference}} لهذا الشهر.',
    overBody: 'صرفت {{spent}} من {{limit}}، بزيادة {{difference}}.',
    hiddenBody: 'افتح صافي لتطّلع على ميزانية هذا الشهر.',
  },
  settings: {
    title: 'الإشعارات',
    brief: 'موجز الصباح',
    briefHint: 'المتاح للصرف والفواتير المستحقة',
    time: 'وقت الموجز',
    denied: 'إشعارات صافي متوقفة، لذا يظهر موجزك في الرئيسية ولا تصلك تنبيهات الميزانية.',
    undetermined: 'اسمح بالإشعارات ليصلك الموجز وتنبيهات الميزانية.',
    allow: 'السماح بالإشعارات',
  },
};
