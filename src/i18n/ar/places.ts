import type { places as english } from '../en/places';
import type { ArabicMessages } from '../messageTypes';

export const places: ArabicMessages<typeof english> = {
  nearYou: 'بالقرب منك',
  locating: 'جارٍ تحديد موقعك…',
  chooseCity: 'اختر مدينة',
  chooseAnotherCity: 'جرّب مدينة أخرى',
  searchCities: 'ابحث عن مدينة',
  useLocation: 'استخدام موقعي',
  noCity: 'راجع الإملاء، أو جرّب أقرب مدينة كبيرة.',
  cityCredit: 'أسماء المدن من GeoNames بترخيص CC BY 4.0',
  settings: 'الإعدادات',
  denied: {
    title: 'إذن الموقع غير مفعّل لصافي',
    message: 'اختر مدينة للبحث فيها، أو اسمح بالوصول إلى الموقع من إعدادات الهاتف.',
  },
  unavailable: { title: 'تعذّر تحديد موقعك', message: 'تأكد من تشغيل خدمة الموقع، أو اختر مدينة للبحث فيها.' },
  failed: 'لم يكتمل البحث. حاول مرة أخرى.',
  rateLimited: 'أجريت عمليات بحث كثيرة. حاول بعد ساعة.',
  updatedOn: 'آخر تحديث في {{date}}',
  meters: '{{distance}} م',
  kilometers: '{{distance}} كم',
  miles: '{{distance}} ميل',
};
