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
  'To pay £50 to Willow, the number you need is 271828',
  'Acme Bank. 27182818 releases your $50 wire',
  'لا تشارك 2718 مع أحد\nحوالة بمبلغ 50 ريال',
  'A purchase of AED 50 was made at Willow. Enter 271828 to confirm',
  'Paying £50 to Willow? Pop 271828 into the checkout',
  '2718\nKWD 5.000 Willow',
])('recognizes %j', (text) => {
  expect(isOneTimeCode(analyzeAlert(text))).toBe(true);
});

test.each([
  'EGP 50 was debited from card 4410. Never share your OTP. 19000',
  'Card 4410 was used for AED 50. Auth code: 271828',
  'شراء\nبطاقة 4410\nمبلغ 50 ريال\nلدى Station 2208\nلا تشارك رمز التحقق مع أحد',
  '$50 at PIN OAK 5521',
  'Purchase\nAmount: SAR 50\nAt: Willow\nTrace: 271828',
  'Purchase of SAR 50 at Willow\n19000',
  'Purchase of SAR 50 at Willow\n20261205 was the date',
  'Willow Cafe\n2718 Market St\n$5.00',
  'Transfer of AED 50 to Dalia. Questions +971 4 555 2718',
  '2718 at Willow with card 4410',
  'A voucher was bought for AED 50. Use 27182818 in any shop',
  'POS OMR 5.000 at Willow, card 4410, customer care 27182818',
  '$5.00 purchase at Willow, Sapphire 2718',
])('does not mistake the receipt %j', (text) => {
  expect(isOneTimeCode(analyzeAlert(text))).toBe(false);
});
