import { getGivenName } from './givenName';

test.each([
  [' Mona  Adel', 'Mona'],
  ['عبد الرحمن سعيد', 'عبد الرحمن'],
  ['Abdel Rahman Said', 'Abdel Rahman'],
  ['', ''],
])('the given name of "%s" is "%s"', (displayName, expectedName) => {
  expect(getGivenName(displayName)).toBe(expectedName);
});
