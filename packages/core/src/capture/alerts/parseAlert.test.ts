import { MAX_ALERT_LENGTH } from '@safi/core/records';

import { parseAlert } from './parseAlert';

const RECEIVED_AT = Date.parse('2026-12-05T18:00:00Z');

function parseText(text: string, sender = '', country = 'AE') {
  return parseAlert({ text, sender, channel: 'sms', receivedAt: RECEIVED_AT }, { country });
}

function parseTransaction(text: string, sender?: string) {
  const result = parseText(text, sender);
  if (!result.isTransaction) throw new Error(`Expected a transaction, got reason "${result.reason}"`);
  return result;
}

describe('fields', () => {
  const text =
    'Credit card **4410 was charged USD 10.00 (AED 36.70) at Willow Books on 05/12/26 14:00. Fee AED 1.10. Available limit AED 900. Ref AB12345';

  test('reads every field', () => {
    expect(parseTransaction(text).parsed).toMatchObject({
      direction: 'debit',
      type: 'expense',
      amountMinor: 1000,
      currency: 'USD',
      billed: { amountMinor: 3670, currency: 'AED' },
      fee: { amountMinor: 110, currency: 'AED' },
      availableLimit: { amountMinor: 90_000, currency: 'AED' },
      last4: '4410',
      isCreditCard: true,
      merchant: 'Willow Books',
      reference: 'AB12345',
      occurredAt: Date.parse('2026-12-05T14:00:00+04:00'),
    });
  });

  test('locates every field in the original text', () => {
    const entries = parseTransaction(text).parsed.spans.map(({ field, start, end }) => [field, text.slice(start, end)]);

    expect(Object.fromEntries(entries)).toEqual({
      amount: 'USD 10.00',
      billed: 'AED 36.70',
      fee: 'AED 1.10',
      availableLimit: 'AED 900',
      last4: '**4410',
      merchant: 'Willow Books',
      reference: 'AB12345',
      time: '05/12/26 14:00',
    });
  });

  test('omits absent fields', () => {
    expect(Object.values(parseTransaction('Paid AED 5').parsed)).not.toContain(undefined);
  });

  test('adds a fee and its tax', () => {
    expect(parseTransaction('Sent AED 50. Fee AED 1.00, VAT AED 0.05').parsed.fee?.amountMinor).toBe(105);
  });

  test('ignores a fee in an advertisement', () => {
    expect(parseTransaction('AED 50 was withdrawn. Enjoy transfers for a fee of AED 5').parsed.fee).toBeUndefined();
  });

  test("tells the user's account from the other party's", () => {
    expect(parseTransaction('Incoming transfer AED 50 from account 5520 to account 4410').parsed).toMatchObject({
      last4: '4410',
      counterpartLast4: '5520',
    });
  });

  test("takes a missing currency from the bank's country before the user's", () => {
    expect(parseTransaction('شراء بمبلغ 50', 'AlRajhiBank').parsed.currency).toBe('SAR');
  });

  test('takes no missing currency from an advertisement', () => {
    const { parsed } = parseTransaction('Account 4410 was charged the amount of 50. Win up to USD 900');

    expect(parsed.currency).toBe('AED');
  });

  test.each([
    ['AED 50 was spent at FREE ZONE CAFE on 05/12', 'Free Zone Cafe'],
    ['Paid AED 50 at Sea View Hotel with card 4410', 'Sea View Hotel'],
    ['Willow Books\nYou spent AED 50', 'Willow Books'],
    ['تم استلام 50 درهم من 0501234567 المسجل باسم منى علي', 'منى علي'],
  ])('finds the counterparty in %j', (alertText, merchant) => {
    expect(parseTransaction(alertText).parsed.merchant).toBe(merchant);
  });
});

describe('confidence', () => {
  test('reaches the auto-post level for an unambiguous text with no sender', () => {
    expect(parseTransaction('Card 4410 was charged AED 50 at Willow').confidence).toBeGreaterThanOrEqual(0.85);
  });

  test.each([
    ['two amounts', 'Card 4410 was charged AED 50 and AED 70 at Willow'],
    ['an ambiguous currency', 'Card 4410 was charged 50 dinars at Willow'],
    ['an ambiguous separator', 'Card 4410 was charged KWD 1,500 at Willow'],
    ['an unknown currency', 'Card 4410 was charged the amount of 50 zorkmids at Willow'],
    ['a multiplier', 'Card 4410 was charged AED 5K at Willow'],
    ['an unclear direction', 'Transfer of AED 50, account 4410'],
    ['a reason that may be a decline', 'Purchase\nCard: 4410\nAmount: AED 50\nAt: Willow\nReason: dormant'],
    ['unfamiliar wording', 'Purchase of AED 50 at Willow on card 4410 fell outside agreed usage rules'],
    ['an unknown word and neither a verb nor a record field', 'Your draft payment of AED 50 to Dalia'],
    ['an unknown verb after a known one', 'A purchase of AED 50 made at Willow with card 4410 has been queried'],
    ['an unknown Arabic verb', 'تم تعليق حوالة بمبلغ 50 درهم من حسابك 4410'],
    ['an unknown status', 'Transfer\nAmount: AED 50\nFrom: 4410\nTo: Dalia\nStatus: Queued'],
    ['a field that may be a code', 'Purchase\nCard: 4410\nAmount: AED 50\nAt: Willow\nSesame: 271828'],
    ['"payee", which is not the French "payée"', 'Draft payee Dalia, AED 50, account 4410, beyond usual pattern'],
    ['a payment link', 'You received a payment link for AED 50 from Dalia'],
    ['a later denial', 'Card 4410, AED 1.00 at Willow. Nothing was taken'],
    ['a pending transfer', 'Transfer of AED 50 from account 4410 to Dalia is pending'],
    ['wording for both directions', 'Withdrawal of AED 50 was credited to your account 4410'],
    ['a refund word in the name', 'Card 4410 was charged AED 50 at WILLOW TAX REFUND on 05/12'],
    ['a credit word in a payment', 'Credit Karma Payment of AED 50 from account 4410'],
    ["nothing that marks a bank's text", 'Sent you AED 50'],
  ])('stays below it with %s', (_name, text) => {
    expect(parseTransaction(text).confidence).toBeLessThan(0.85);
  });

  test("stays below it for a bank's wording from a personal number", () => {
    expect(parseTransaction('AED 50 was credited to your account 4410', '+971501234567').confidence).toBeLessThan(0.85);
  });
});

describe('bad input', () => {
  test.each(['', ' \n', '\u0000', '\ud83d', 'constructor __proto__'])('rejects %j', (text) => {
    expect(parseText(text)).toEqual({ isTransaction: false, reason: 'notice' });
  });

  test.each(['7', '7,', '7 ', 'x', '*', '.', '\u200e', 'ب'])('rejects a full-length run of %j', (unit) => {
    expect(parseText(unit.repeat(MAX_ALERT_LENGTH / unit.length)).isTransaction).toBe(false);
  });

  test.each(['0.00', '1.2345', '9'.repeat(30)])('keeps a purchase of AED %s as unparseable', (amount) => {
    expect(parseText(`Paid AED ${amount} at Willow`)).toMatchObject({ reason: 'unparseable' });
  });

  test('refuses a text over the length limit', () => {
    expect(parseText('Paid AED 5 at Willow'.padEnd(MAX_ALERT_LENGTH + 1))).toMatchObject({ reason: 'unparseable' });
  });

  test('reads a stated currency when the country is unknown', () => {
    expect(parseText('Paid AED 5 at Willow on 05/12', '', 'ZZ')).toMatchObject({ parsed: { currency: 'AED' } });
  });
});
