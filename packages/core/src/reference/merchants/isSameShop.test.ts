import { isSameShop } from './isSameShop';

test.each([
  ['another spelling', 'Gzaret El Madina', 'GEZARAT AL MADEENA'],
  ['a joined article', 'El Fares Market', 'ALFARES SUPERMARKET'],
  ['two branches', 'Nour Market Faisal', 'Nour Market Haram'],
  ['a name with and without its trade', 'Awlad Abdo', 'AWLAD ABDOU MARKET'],
  ['a name that the bank cut off', 'Golden Falcon Trad', 'Golden Falcon Trading'],
])('is true for %s', (_description, name, otherName) => {
  expect(isSameShop(name, otherName)).toBe(true);
});

test.each([
  ['two trades', 'Nour Market', 'Nour Pharmacy'],
  ['two owners', 'Cafe Ali', 'Cafe Alia'],
  ['a single shared word', 'Nour', 'Nour Market'],
  ['shared given names', 'Mohamed Ali', 'Mohamed Ali Zahran'],
  ['trade words alone', 'Supermarket', 'Mini Market'],
])('is false for %s', (_description, name, otherName) => {
  expect(isSameShop(name, otherName)).toBe(false);
});
