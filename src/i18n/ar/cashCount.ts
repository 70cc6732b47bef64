import type { cashCount as english } from '../en/cashCount';
import type { ArabicMessages } from '../messageTypes';

export const cashCount: ArabicMessages<typeof english> = {
  title: 'كم كان قد بقي معك؟',
  prompt: 'سحبت {{amount}}. أخبر صافي بما كان معك من نقد قبلها ليحسب الباقي إنفاقًا.',
  action: 'أدخل المبلغ',
  expected: 'حسب ما سجّلته كان معك {{amount}} قبل هذا السحب',
  before: 'النقد المتبقي قبل سحب {{amount}}',
  hint: 'يُحسب الفرق إنفاقًا نقديًا.',
  missing: 'سيُحسب {{amount}} إنفاقًا نقديًا.',
  surplus: 'هذا يزيد {{amount}} على ما سجّلته، ولن يُحسب دخلًا.',
  correctOnly: 'لم أنفقه: صحّح الرصيد فقط',
  note: 'إنفاق نقدي',
  done: 'أُضيف {{amount}} إلى الإنفاق النقدي',
};
