import { buildTestData, TEST_NOW } from '@safi/core/testing';

import { isBankText } from './isBankText';

const data = buildTestData();

test.each([
  'Your card ending 2046 was charged EGP 412.50 at SPINNEYS',
  'Purchase of AED 61.00 with Debit Card ending 2046 at ZOOM. Avl Balance is AED 903.10',
  'تم خصم 230 جنيه من بطاقة الخصم المباشر رقم 2046 عند SEOUDI',
  'شراء\nبطاقة: 2046\nمبلغ: 58 ر.س\nلدى: PANDA',
  'Your OTP for the purchase of EGP 300 is 771204. Do not share it.',
  'Your card ending 2046 was declined for EGP 90.00 at CILANTRO',
])('%j is a bank text', (text) => {
  expect(isBankText(data, text, TEST_NOW)).toBe(true);
});

test.each([
  'paid EGP 48 at Cilantro with card ending 2046 yesterday',
  'I spent 300 EGP at Spinneys with my credit card',
  'coffee: 45\ntaxi: 80\ngroceries: 300 EGP',
  'paid 200 EGP for a thank you gift for Mona',
  'دفعت ٢٥٠ جنيه في كارفور بالفيزا امبارح',
  'transferred 500 EGP from my bank account to savings',
])('%j is a typed entry', (text) => {
  expect(isBankText(data, text, TEST_NOW)).toBe(false);
});
