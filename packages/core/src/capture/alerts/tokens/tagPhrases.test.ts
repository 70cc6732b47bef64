import { tagPhrases } from './tagPhrases';
import { tokenizeAlert } from './tokenizeAlert';

const tagText = (text: string) => tagPhrases(tokenizeAlert(text));

test('prefers the longest phrase', () => {
  expect(tagText('credit card')).toMatchObject([{ tags: ['card', 'creditCard'], start: 0, end: 11 }]);
});

test('reads the clitics of an Arabic noun', () => {
  expect(tagText('لبطاقتكم')).toMatchObject([{ tags: ['card', 'to', 'own'] }]);
});

test('reads two Arabic words that lack a space', () => {
  expect(tagText('الرصيدالحالي')[0]?.tags).toContain('balance');
});

test.each([
  ['ج.م', 'EGP'],
  ['L.E', 'EGP'],
  ['ريال قطري', 'QAR'],
  ['US$', 'USD'],
  ['ZAR', 'ZAR'],
])('reads %s as %s', (text, currency) => {
  expect(tagText(text)).toMatchObject([{ currencies: [currency] }]);
});

test('does not read a lower-case word as an ISO code', () => {
  expect(tagText('try')[0]?.currencies).toBeUndefined();
});
