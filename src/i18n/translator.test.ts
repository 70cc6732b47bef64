import { createTranslator, resolveMessage } from './translator';

test.each([
  [0, '0 يوم'],
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '3 أيام'],
  [10, '10 أيام'],
  [11, '11 يومًا'],
  [99, '99 يومًا'],
  [100, '100 يوم'],
  [102, '102 يوم'],
  [103, '103 أيام'],
  [111, '111 يومًا'],
])('selects the Arabic plural form for a count of %i', (count, expected) => {
  expect(createTranslator('ar')('common.dates.dayCount', { count })).toBe(expected);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('selects the English plural form for a count of %i', (count, expected) => {
  expect(createTranslator('en')('common.dates.dayCount', { count })).toBe(expected);
});

test('isolates a Latin parameter in an Arabic message', () => {
  expect(createTranslator('ar')('common.fields.clearField', { label: 'CIB' })).toBe('مسح \u2068CIB\u2069');
});

test('inserts a parameter with replacement patterns as plain text', () => {
  expect(createTranslator('en')('common.fields.clearField', { label: '$& $1' })).toBe('Clear $& $1');
});

test('inserts a parameter that looks like a placeholder as plain text', () => {
  expect(createTranslator('en')('common.dates.dayAtTime', { day: '{{time}}', time: '09:12' })).toBe(
    '{{time}} at 09:12',
  );
});

test('groups the thousands of a count', () => {
  expect(createTranslator('en')('common.dates.dayCount', { count: 50_000 })).toBe('50,000 days');
});

test('resolveMessage translates a key', () => {
  expect(resolveMessage('common.errors.amount.empty', 'ar')).toBe('أدخل المبلغ.');
});

test('resolveMessage returns other text unchanged', () => {
  expect(resolveMessage('That name is taken.', 'en')).toBe('That name is taken.');
});

test('rewords a message that names the pay period', () => {
  expect(createTranslator('ar', 'week')('categories.usage', { count: 2 })).toBe('معاملتان في هذا الأسبوع');
});

test('keeps the language and plural rule of a message that is not reworded', () => {
  expect(createTranslator('ar', 'period')('home.hero.daysToPayday', { count: 2 })).toBe('يومان حتى الراتب');
});
