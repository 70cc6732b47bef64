import { getCountry } from '../countries/countries';
import { getInstitution, listInstitutions } from './directory';

test('lists over 1,000 institutions', () => {
  expect(listInstitutions().length).toBeGreaterThan(1000);
});

test('has no duplicate id', () => {
  expect(listInstitutions().filter((institution) => getInstitution(institution.id) !== institution)).toEqual([]);
});

test('starts every id with the code of a known country', () => {
  const invalidInstitutions = listInstitutions().filter(
    ({ id, country }) => !getCountry(country) || !id.startsWith(`${country.toLowerCase()}-`),
  );

  expect(invalidInstitutions).toEqual([]);
});

test('takes the country and kind from the data file', () => {
  expect(getInstitution('eg-cib')).toMatchObject({ shortName: 'CIB', country: 'EG', kind: 'bank' });
});

test('defaults the short name to the name', () => {
  expect(getInstitution('gb-monzo')?.shortName).toBe('Monzo');
});
