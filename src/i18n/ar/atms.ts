import type { atms as english } from '../en/atms';
import type { ArabicMessages } from '../messageTypes';

export const atms: ArabicMessages<typeof english> = {
  title: 'أجهزة الصراف القريبة',
  tool: 'الصراف الآلي',
  hint: 'اعثر على أقرب جهاز وعلى أجهزة بنكك',
  nearest: 'الأقرب إليك',
  nearestToCenter: 'الأقرب إلى وسط المدينة',
  approximate: 'تُحسب المسافات من موقعك التقريبي، وقد تختلف بنحو كيلومترين.',
  unnamed: 'صراف آلي',
  ownBank: 'بنكك',
  ownBankOnly: 'أجهزة بنكي فقط',
  alwaysOpen: '24 ساعة',
  acceptsDeposits: 'يقبل الإيداع',
  directions: 'الاتجاهات إلى {{name}}، على بعد {{distance}}',
  noMapsApp: 'ثبّت تطبيق خرائط لعرض الاتجاهات.',
  empty: {
    title: 'لا أجهزة صراف مسجّلة هنا بعد',
    message: 'لا يعرف صافي أي جهاز في نطاق {{distance}}. قد توجد أجهزة لم تُضف إلى الخريطة.',
  },
};
