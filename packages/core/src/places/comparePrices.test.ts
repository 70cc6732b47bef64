import { comparePrices } from './comparePrices';

function buildQuote(amountMinor: number, currency = 'EGP') {
  return { store: 'Shop', amountMinor, currency, observedOn: '2027-01-05', source: 'catalog' as const };
}

test('the saving is the highest price minus the lowest', () => {
  expect(comparePrices([buildQuote(50_00), buildQuote(42_50), buildQuote(47_00)])?.savingMinor).toBe(7_50);
});

test('a price in another currency is listed last and not compared', () => {
  expect(comparePrices([buildQuote(1_00, 'USD'), buildQuote(50_00), buildQuote(40_00)])?.rows).toEqual([
    { quote: buildQuote(40_00), ratio: 0.8 },
    { quote: buildQuote(50_00), ratio: 1 },
    { quote: buildQuote(1_00, 'USD') },
  ]);
});
