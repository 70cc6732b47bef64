import { fitMoneyFontSizes } from './moneySizes';

const SHORT_AMOUNT = { whole: '45', fraction: '.00', label: '' };
const LONG_AMOUNT = { whole: '1,234,567,890', fraction: '.50', label: 'EGP' };
const SMALL_PHONE = { windowWidth: 320, isStacked: false };

test('lets a short amount grow to 200%', () => {
  expect(fitMoneyFontSizes(SHORT_AMOUNT, 'body', SMALL_PHONE).maxFontScale).toBeGreaterThan(2);
});

test('reduces a long amount and stops it from growing', () => {
  const { whole, maxFontScale } = fitMoneyFontSizes(LONG_AMOUNT, 'body', SMALL_PHONE);

  expect(whole).toBeLessThan(15);
  expect(maxFontScale).toBe(1);
});

test('lets a long amount grow once its row is stacked', () => {
  expect(fitMoneyFontSizes(LONG_AMOUNT, 'body', { ...SMALL_PHONE, isStacked: true }).maxFontScale).toBeGreaterThan(1);
});
