import type { dateCorrection as english } from '../en/dateCorrection';
import type { ArabicMessages } from '../messageTypes';

export const dateCorrection: ArabicMessages<typeof english> = {
  title: 'تحقّق من تاريخ هاتفك',
  message: 'تاريخ هاتفك {{date}}، لكن صافي استُخدم في تاريخ لاحق. قد تكون أرصدتك غير صحيحة.',
  action: 'التاريخ صحيح',
  confirmTitle: 'هل اليوم {{date}}؟',
  confirmMessage:
    'سيحذف صافي الدفعات المتكررة التي أضافها قبل موعدها، ويضيف كلًّا منها في يومها، ويحسب أرصدتك من التاريخ الصحيح.',
  confirm: 'نعم، صحّحها',
  corrected: 'تم تصحيح الأرصدة',
};
