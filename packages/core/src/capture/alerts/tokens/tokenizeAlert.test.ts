import { tokenizeAlert } from './tokenizeAlert';

describe.each([
  ['number', ['1,250.75', '1.250,75', '.45']],
  ['mask', ['**4410', '4410*', '210*330', 'xxxx-xxxx-4410', '+++4410', '...4410', '101-XXX22XXX-01']],
  ['date', ['03/12/26', '2026-12-03', '2026-12 03', '03DEC26', 'Dec. 3, 2026', '12-03', '3 ديسمبر 2026']],
  ['time', ['09:15', '9:15:30 PM', '09h15']],
  ['code', ['FT26344K9XZ1']],
  ['url', ['https://example.com/a?b=1', '*9*12#']],
])('%s', (kind, texts) => {
  test.each(texts)('reads %s as one token', (text) => {
    expect(tokenizeAlert(text)).toMatchObject([{ kind, start: 0, end: text.length }]);
  });
});

test('splits tokens that have no space between them', () => {
  expect(tokenizeAlert('مبلغ75.00SAR عندNOON').map(({ text }) => text)).toEqual([
    'مبلغ',
    '75.00',
    'sar',
    'عند',
    'noon',
  ]);
});

test.each([
  ['Paid. Thanks', true],
  ['Avl. bal', false],
  ['noon.com', false],
])('decides whether the full stop in %j ends a sentence', (text, expected) => {
  expect(tokenizeAlert(text).some(({ kind }) => kind === 'break')).toBe(expected);
});
