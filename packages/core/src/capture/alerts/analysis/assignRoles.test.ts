import { analyzeAlert } from './analyzeAlert';

test.each([
  ['Paid EGP 50. The available balance of your account is EGP 90', 'balance'],
  ['Paid $50. Account 4410 has a $90 bal', 'balance'],
  ['Paid AED 50. Avl. Cr.limit AED 90', 'limit'],
  ['تم تحويل 50 جنيه رسوم التحويل 1 جنيه', 'fee'],
  ['£50 deposited, we charged a £1 fee', 'fee'],
  ['Paid USD 50, equivalent to SAR 190', 'billed'],
  ['Paid USD 50. Your monthly limit is equivalent to SAR 900', 'incidental'],
  ['تم خصم USD 50 والمتبقي من حد الاستخدام الدولي بما يعادل 900 جم', 'incidental'],
  ['Paid AED 50. Outstanding balance AED 90', 'due'],
  ['Your $50 purchase was more than the $10 in your settings', 'threshold'],
  ['Paid SAR 50 including VAT SAR 6.52', 'incidental'],
])('gives the second amount of %j the role %s', (text, role) => {
  expect(analyzeAlert(text).amounts).toMatchObject([{ role: 'transaction' }, { role }]);
});

test.each(['Charge over your limit: $50', 'تم خصم من رصيدك 50 جنيه'])('ignores the apparent label in %j', (text) => {
  expect(analyzeAlert(text).amounts).toMatchObject([{ role: 'transaction' }]);
});
