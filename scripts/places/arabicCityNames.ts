/** Model-labelled names, by country and GeoNames name, for cities whose Arabic name is missing or misspelled there. */
export const ARABIC_CITY_NAMES: Record<string, Record<string, string>> = {
  DZ: { Boumerdas: 'بومرداس', Setif: 'سطيف' },
  EG: {
    'Al Hawamidiyah': 'الحوامدية',
    'Al Khusus': 'الخصوص',
    'Madinat an Nasr': 'مدينة نصر',
    'Madinat Sittah Uktubar': 'السادس من أكتوبر',
  },
  GB: { London: 'لندن' },
  IQ: { Erbil: 'أربيل', Karbala: 'كربلاء' },
  JO: { Russeifa: 'الرصيفة' },
  LB: { 'Nabatiye et Tahta': 'النبطية', "Ra's Bayrut": 'رأس بيروت', Tyre: 'صور' },
  LY: { Ajdabiya: 'أجدابيا', Tarhuna: 'ترهونة' },
  OM: { "'Ibri": 'عبري', Saham: 'صحم', Seeb: 'السيب' },
  SA: { 'Hafar Al-Batin': 'حفر الباطن', Mecca: 'مكة المكرمة', Medina: 'المدينة المنورة', Sultanah: 'سلطانة' },
  SD: { 'El Obeid': 'الأبيض', Kassala: 'كسلا', Khartoum: 'الخرطوم' },
};
