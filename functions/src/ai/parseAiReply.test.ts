import { parseAiReply } from './parseAiReply';

const TEXT = 'Mvt out 1,275.50 ctp CORNER SHOP crd 2046';
const REPLY = {
  isTransaction: true,
  type: 'expense',
  direction: 'debit',
  amount: '1,275.50',
  currency: null,
  merchant: 'CORNER SHOP',
  last4: '2046',
};
const AMOUNT_SPAN = { start: 8, end: 16 };

function parseReply(fields: object, text = TEXT) {
  return parseAiReply(JSON.stringify({ ...REPLY, ...fields }), text);
}

test('locates the amount and the merchant in the text', () => {
  expect(parseReply({})).toEqual({
    type: 'expense',
    direction: 'debit',
    amountSpan: AMOUNT_SPAN,
    merchantSpan: { start: 21, end: 32 },
    last4: '2046',
  });
});

test('accepts a reply inside a code fence', () => {
  expect(parseAiReply(`\`\`\`json\n${JSON.stringify(REPLY)}\n\`\`\``, TEXT).amountSpan).toEqual(AMOUNT_SPAN);
});

test('accepts the amount as a number for a text in Arabic-Indic digits', () => {
  expect(parseReply({ amount: 75.5 }, 'حركة ٧٥٫٥٠').amountSpan).toEqual({ start: 5, end: 10 });
});

test('drops a merchant and a card number that are not in the text', () => {
  expect(parseReply({ merchant: 'Amazon', last4: '9999' })).toMatchObject({
    merchantSpan: undefined,
    last4: undefined,
  });
});

test.each([
  ['an amount that is not in the text', { amount: '1,300' }],
  ['an amount that is only part of a number', { amount: '275.50' }],
  ['an unknown currency', { currency: 'ABC' }],
  ['an unknown type', { type: 'adjustment' }],
  ['an expense that is a credit', { direction: 'credit' }],
])('refuses %s', (_, fields) => {
  expect(() => parseReply(fields)).toThrow(expect.objectContaining({ code: 'aiInvalidReply' }));
});

test('refuses a reply that is not JSON', () => {
  expect(() => parseAiReply('Sorry, I cannot help.', TEXT)).toThrow(
    expect.objectContaining({ code: 'aiInvalidReply' }),
  );
});

test('reports a text that holds no transaction', () => {
  expect(() => parseReply({ isTransaction: false })).toThrow(expect.objectContaining({ code: 'aiNoTransaction' }));
});
