import { chooseTitleVariant } from './chooseTitleVariant';

test.each([
  ['Transactions', 230, 'title'],
  ['Transactions', 140, 'heading'],
  ['Entertainment', 126, 'bodyStrong'],
  ['Good morning, Mona', 137, 'bodyStrong'],
  ['Subscriptions and recurring', 300, 'heading'],
  ['Subscriptions and recurring', 140, 'bodyStrong'],
])('"%s" in %i pt takes the %s variant', (title, width, expected) => {
  expect(chooseTitleVariant(title, { width, hasOverline: false })).toBe(expected);
});

test('a title under an overline is never large', () => {
  expect(chooseTitleVariant('Mona', { width: 300, hasOverline: true })).toBe('heading');
});
