import { analyzeAlert } from '../analysis/analyzeAlert';
import { isOneTimeCode } from './isOneTimeCode';

test.each([
  'Use PIN 271828 to pay EGP 50 at Willow with card 4410',
  'A purchase of AED 50 was made at Willow. The OTP for it is 271828',
  'SafePass 2718 for a payment of $50',
  '271828 is your number for the payment of £50 at Willow',
  'Your code: 271-828',
  'Your verification code is QWERTY',
  'أدخل ٢٧١٨ لإتمام شراء بمبلغ 50 ريال',
  'Purchase of SAR 50, card 4410: 271828. Do not share it',
])('recognizes %j', (text) => {
  expect(isOneTimeCode(analyzeAlert(text))).toBe(true);
});

test.each([
  'EGP 50 was debited from card 4410. Never share your OTP. 19000',
  'Card 4410 was used for AED 50. Auth code: 271828',
  'شراء\nبطاقة 4410\nمبلغ 50 ريال\nلدى Station 2208\nلا تشارك رمز التحقق مع أحد',
  '$50 at PIN OAK 5521',
])('does not mistake the receipt %j', (text) => {
  expect(isOneTimeCode(analyzeAlert(text))).toBe(false);
});
