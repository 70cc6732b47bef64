import { searchCities } from './searchCities';

test.each([
  ['alex', 'Alexandria'],
  ['اسكندريه', 'Alexandria'],
  ['الق', 'Cairo'],
  ['El Mansoura', 'Al Mansurah'],
  ['دبي', 'Dubai'],
  ['makkah', 'Mecca'],
  ['New York', 'New York City'],
])('"%s" finds %s first', (query, name) => {
  expect(searchCities(query, 'EG')[0]?.name).toBe(name);
});

test("an empty query lists the largest cities of the user's country", () => {
  expect(searchCities('', 'EG')[0]).toEqual({
    name: 'Cairo',
    nameAr: 'القاهرة',
    country: 'EG',
    latitude: 30.063,
    longitude: 31.25,
  });
});

test("the user's country wins between cities of one name", () => {
  expect(searchCities('Tripoli', 'LB')[0]?.country).toBe('LB');
});

test('an unknown name finds nothing', () => {
  expect(searchCities('zzzz', 'EG')).toEqual([]);
});
