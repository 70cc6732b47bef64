import { sanitizeFileName } from './fileName';

test('replaces path separators and reserved characters', () => {
  expect(sanitizeFileName('Cairo/Dubai: 2027?.csv')).toBe('Cairo-Dubai- 2027-.csv');
});

test('keeps an Arabic name', () => {
  expect(sanitizeFileName('كشف حساب.pdf')).toBe('كشف حساب.pdf');
});
