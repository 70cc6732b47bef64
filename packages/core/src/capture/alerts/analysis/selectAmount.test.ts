import { analyzeAlert } from './analyzeAlert';

test.each([
  ['an advertisement before it', 'Win EGP 1000 today! EGP 50 was debited'],
  ['a running total', '£50 at Willow\nYou have spent £80 today'],
  ['earned cashback', 'You paid AED 50 at Willow. You earned AED 2 cashback'],
  ['net airtime', 'تم شحن رصيد 35 جنيه وخصم 50 جنيه'],
])('selects the transaction over %s', (_name, text) => {
  expect(analyzeAlert(text).selection).toMatchObject({ amount: { digits: '50' }, alternatives: [] });
});

test('selects a fee when there is no other amount', () => {
  expect(analyzeAlert('An annual fee of AED 50 was charged').selection?.amount).toMatchObject({ role: 'fee' });
});

test('selects nothing in a balance notice', () => {
  expect(analyzeAlert('Your balance is AED 50').selection).toBeUndefined();
});
