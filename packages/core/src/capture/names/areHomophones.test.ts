import { normalizeForSearch } from '@safi/core/language';

import { areHomophones } from './areHomophones';

test.each([
  ['mohamed', 'muhammad'],
  ['mohamed', 'محمد'],
  ['mahmoud', 'mahmood'],
  ['mahmoud', 'محمود'],
  ['ahmed', 'أحمد'],
  ['youssef', 'yousif'],
  ['youssef', 'يوسف'],
  ['moustafa', 'مصطفى'],
  ['hussein', 'hussain'],
  ['hussein', 'حسين'],
  ['sarah', 'سارة'],
  ['saleh', 'صالح'],
  ['fathy', 'فتحي'],
  ['ibrahim', 'إبراهيم'],
  ['khaled', 'خالد'],
  ['omar', 'عمر'],
  ['fatma', 'فاطمة'],
  ['ismail', 'إسماعيل'],
  ['yasmine', 'ياسمين'],
  ['amr', 'عمرو'],
  ['alaa', 'علاء'],
  ['walid', 'وليد'],
  ['ali', 'علي'],
])('%s and %s are homophones', (first, second) => {
  expect(areHomophones(first, normalizeForSearch(second))).toBe(true);
});

test.each([
  ['mohamed', 'mahmoud'],
  ['mohamed', 'محمود'],
  ['mahmoud', 'محمد'],
  ['محمد', 'محمود'],
  ['hassan', 'hussein'],
  ['hussein', 'حسن'],
  ['ahmed', 'emad'],
  ['omar', 'amr'],
  ['mona', 'menna'],
  ['samir', 'samira'],
  ['samira', 'سمير'],
  ['john', 'jane'],
])('%s and %s are not homophones', (first, second) => {
  expect(areHomophones(first, normalizeForSearch(second))).toBe(false);
});
