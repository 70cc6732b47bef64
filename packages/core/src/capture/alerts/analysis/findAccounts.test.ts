import { analyzeAlert } from './analyzeAlert';

test.each([
  ['from your account no. 100204410', { side: 'from', isOwn: true }],
  ['لبطاقتك الائتمانية المنتهية بـ 4410', { side: 'to', isOwn: true, isCreditCard: true }],
  ['Visa •••• 4410', { isCard: true }],
  ['من: 4410*', { side: 'from' }],
  ['حساب المستفيد: 100204410', { side: 'to', isOtherParty: true }],
])('reads %j', (text, expected) => {
  expect(analyzeAlert(text).accounts.at(-1)).toMatchObject({ ...expected, last4: { digits: '4410' } });
});

test.each(['call 4410', 'at UBER *4410', 'card AED 4410'])('finds no account digits in %j', (text) => {
  expect(analyzeAlert(text).accounts.filter(({ last4 }) => last4)).toEqual([]);
});
