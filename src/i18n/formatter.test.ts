import { createFormatter } from './formatter';

// 00:30 on Friday 8 January in Cairo, while it is still 7 January in UTC.
const NOW = Date.parse('2027-01-07T22:30:00Z');
const settings = { areAmountsHidden: false, timeZone: 'Africa/Cairo', getNow: () => NOW };
const english = createFormatter({ ...settings, language: 'en' });
const arabic = createFormatter({ ...settings, language: 'ar' });

describe('money', () => {
  test.each([
    [109_450, 'EGP', 'EGP\u00a01,094.50'],
    [14_000, 'EGP', 'EGP\u00a0140'],
    [-1_250, 'KWD', 'KWD\u00a0−1.250'],
  ])('formats %i minor units of %s', (amountMinor, currency, expected) => {
    expect(english.formatMoney(amountMinor, currency)).toBe(expected);
  });

  test('isolates the signed digits and puts the label after them in Arabic', () => {
    expect(arabic.formatMoney(-109_450, 'EGP')).toBe('\u2066−1,094.50\u2069\u00a0ج.م');
  });

  test('gives zero no sign', () => {
    expect(english.formatAmount(0, 'EGP', { sign: 'always' })).toBe('0');
  });

  test('masks the digits and the sign when amounts are hidden', () => {
    const formatter = createFormatter({ ...settings, language: 'en', areAmountsHidden: true });

    expect(formatter.formatMoney(-14_000, 'EGP')).toBe('EGP\u00a0••••');
  });
});

describe('dates', () => {
  test.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-06', 'Wednesday 6 January'],
    ['2026-12-31', 'Thursday 31 December 2026'],
  ])('labels %s as %s', (date, expected) => {
    expect(english.formatDay(date)).toBe(expected);
  });

  test('writes an Arabic date with Latin digits', () => {
    expect(arabic.formatDate('2027-01-08', 'full')).toBe('الجمعة 8 يناير');
  });

  test('omits the years of a period that touches this year', () => {
    expect(english.formatDateRange({ startDate: '2026-12-25', endDate: '2027-01-24' })).toBe('25 Dec – 24 Jan');
  });

  test('states the years of a range that is a year long', () => {
    expect(english.formatDateRange({ startDate: '2026-01-08', endDate: '2027-01-08' })).toBe('8 Jan 2026 – 8 Jan 2027');
  });

  test('states the years of a long range that crosses into this year', () => {
    expect(english.formatDateRange({ startDate: '2026-02-02', endDate: '2027-01-15' })).toBe(
      '2 Feb 2026 – 15 Jan 2027',
    );
  });

  test('formats an instant in the given time zone', () => {
    expect(english.formatInstant(NOW)).toBe('today at 00:30');
  });
});

test('formatPercent rounds to maxDecimalCount', () => {
  expect(english.formatPercent(0.0254, 1)).toBe('2.5%');
});

test('formatDetails skips empty parts and isolates the other script', () => {
  expect(english.formatDetails('قهوة', undefined, '', 'Cash')).toBe('\u2068قهوة\u2069 · Cash');
});

test('formatTransfer keeps two Latin names right to left in Arabic', () => {
  expect(arabic.formatTransfer('CIB', 'QNB')).toBe('\u200f\u2068CIB\u2069 ← \u2068QNB\u2069');
});
