import { normalizeText } from './normalizeText';

test.each([
  ['digits and separators', '١٬٢٥٠٫٥ ۴۲', '1,250.5 42'],
  ['Arabic spelling', 'إضافة إلى بـطاقة', 'اضافه الي بطاقه'],
  ['case and accents', 'Compte DÉBITÉ', 'compte debite'],
  ['spaces', 'EGP\u00a0 \t50', 'egp 50'],
  ['line ends', 'a \r\n\r\nb', 'a\nb'],
  ['bidi marks', '\u200e5\u061c0\u200f', '50'],
])('normalizes %s', (_name, source, expected) => {
  expect(normalizeText(source).text).toBe(expected);
});

test.each(['\u200e\u200eEGP    50 paid', '﷼ 50 paid'])('maps a range back to its position in %j', (source) => {
  const { text, getSourceSpan } = normalizeText(source);

  const { start, end } = getSourceSpan(text.indexOf('50'), text.indexOf('50') + 2);

  expect(source.slice(start, end)).toBe('50');
});
