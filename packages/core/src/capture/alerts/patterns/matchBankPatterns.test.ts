import { parseAlert } from '../parseAlert';
import type { BankPattern } from './bankPattern';
import { BUNDLED_BANK_PATTERNS } from './bundledBankPatterns';
import { matchBankPatterns } from './matchBankPatterns';
import { mergeBankPatterns } from './mergeBankPatterns';

const pattern: BankPattern = {
  id: 'example',
  country: 'EG',
  senderIds: ['Example Bank'],
  regex: String.raw`^pur/(\d{4})/([\d.,]+)/(.+)$`,
  fieldsMap: { direction: 'debit', type: 'expense', last4: 1, amount: 2, merchant: 3 },
  version: 2,
};
const alert = { text: 'PUR/4410/٧٥.50/Willow Cafe', sender: 'EXAMPLE-BANK', channel: 'sms', receivedAt: 0 } as const;

test('reads the fields that a server pattern maps', () => {
  expect(parseAlert(alert, { country: 'SA', bankPatterns: [pattern] })).toMatchObject({
    parsed: { direction: 'debit', amountMinor: 7550, currency: 'EGP', last4: '4410', merchant: 'Willow Cafe' },
  });
});

test('reads the currency from a group', () => {
  const currencyPattern = { ...pattern, fieldsMap: { ...pattern.fieldsMap, currency: 3 } };

  expect(matchBankPatterns({ ...alert, text: 'PUR/4410/75/KD' }, [currencyPattern])?.values.currency).toBe('KWD');
});

test("ignores another sender's pattern", () => {
  expect(matchBankPatterns({ ...alert, sender: 'Other' }, [pattern])).toBeUndefined();
});

test('never keeps a one-time code', () => {
  const codeAlert = { ...alert, text: `${alert.text}. OTP 271828` };

  expect(parseAlert(codeAlert, { country: 'EG', bankPatterns: [pattern] })).toMatchObject({ reason: 'otp' });
});

test.each([
  ['a syntax error', '(('],
  ['a missing group', 'pur'],
  ['an amount that is not a number', '(p)(u)(r)'],
  ['an oversized program', '(.{0,900})(\\d)(.{0,900})'],
])('ignores a pattern with %s', (_name, regex) => {
  expect(matchBankPatterns(alert, [{ ...pattern, regex }])).toBeUndefined();
});

test('finishes a pattern that would backtrack exponentially', () => {
  expect(
    matchBankPatterns({ ...alert, text: `${'a'.repeat(900)}!` }, [{ ...pattern, regex: '^(a+)+$' }]),
  ).toBeUndefined();
});

test.each([
  ['a newer server version', { ...pattern, version: 3 }, 3],
  ['an older server version', { ...pattern, version: 1 }, 2],
  ['a newer version with a syntax error', { ...pattern, version: 3, regex: '((' }, 2],
  ['a malformed document', { id: pattern.id, version: 3 }, 2],
])('merges %s', (_name, serverPattern, version) => {
  expect(mergeBankPatterns([pattern], [serverPattern])).toMatchObject([{ version }]);
});

test('compiles every bundled pattern', () => {
  expect(mergeBankPatterns(BUNDLED_BANK_PATTERNS, [])).toHaveLength(BUNDLED_BANK_PATTERNS.length);
});
