import { createOptionSearch } from './pickerOptions';

const searchOptions = createOptionSearch([
  { value: 'rajhi', label: 'Al Rajhi Bank', description: 'Saudi Arabia' },
  { value: 'nbe', label: 'National Bank of Egypt', keywords: 'البنك الأهلي المصري' },
]);

test.each([
  [' ', ['rajhi', 'nbe']],
  ['egypt BANK', ['nbe']],
  ['alrajhi', ['rajhi']],
  ['saudi', ['rajhi']],
  ['الاهلى', ['nbe']],
  ['(', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(searchOptions(query).map((option) => option.value)).toEqual(expected);
});
