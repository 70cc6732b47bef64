import { listInstitutions } from './directory';
import { searchInstitutions } from './searchInstitutions';

test.each([
  ['a short name', 'cib', 'EG', 'eg-cib'],
  ['Arabic without hamza or article', 'بنك اهلى مصري', 'EG', 'eg-nbe'],
  ['a name without its accents', 'credit agricole', 'MA', 'ma-credit-agricole-du-maroc'],
  ['a name without its spaces', 'bankaudi', 'LB', 'lb-bank-audi'],
  ['a name without its punctuation', 'us bank', 'US', 'us-us-bank'],
  ['a foreign institution', 'monzo', 'EG', 'gb-monzo'],
])('finds %s', (_description, query, userCountry, expectedId) => {
  expect(searchInstitutions(query, userCountry)[0]?.id).toBe(expectedId);
});

test("lists the user's country first", () => {
  expect(searchInstitutions('hsbc', 'QA')[0]?.country).toBe('QA');
});

test('returns every institution for an empty query', () => {
  expect(searchInstitutions('  ', 'EG')).toHaveLength(listInstitutions().length);
});

test('returns nothing when one word does not match', () => {
  expect(searchInstitutions('monzo (*', 'GB')).toEqual([]);
});
