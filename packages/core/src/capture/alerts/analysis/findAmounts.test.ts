import { tagPhrases } from '../tokens/tagPhrases';
import { tokenizeAlert } from '../tokens/tokenizeAlert';
import { findAmounts } from './findAmounts';

const findInText = (text: string) => findAmounts(tagPhrases(tokenizeAlert(text)));

test.each([
  ['card 4410 AED 75', '75'],
  ['card 406 120.50 JOD', '120.50'],
  ['2 300,40 DA', '2300,40'],
  ['بمبلغ 90 اتصل 19000', '90'],
  ['AED 75 at TOP 10 MARKET', '75'],
  ['SAR 75 ref SR48210', '75'],
  ['USD 75 (2.50% fee)', '75'],
])('finds one amount in %j', (text, digits) => {
  expect(findInText(text)).toMatchObject([{ digits }]);
});

test.each([
  ['EGP 75.00- today', '-'],
  ['+£75', '+'],
  ['OMR 75 Cr', '+'],
  ['Tesco - £75', undefined],
  ['AED 75 Dr Smith', undefined],
])('reads the sign of %j', (text, sign) => {
  expect(findInText(text)).toMatchObject([{ sign }]);
});

test('narrows a dollar sign by the code that follows', () => {
  expect(findInText('$12.00 CAD')).toMatchObject([{ currencies: ['CAD'] }]);
});
