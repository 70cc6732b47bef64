import { isSamePerson } from './isSamePerson';

test.each([
  ['Mona Adel', 'MUNA ADIL'],
  ['Mona Adel', 'منى عادل'],
  ['Mohamed Salem', 'MOHAMMED TARIQ SALIM'],
  ['Fahad Al Qahtani', 'فهد سعد القحطاني'],
  ['Abdelrahman Elsayed', 'ABDUL RAHMAN AL SAYED'],
  ['John Smith', 'J SMITH'],
  ['SMITH J', 'John Smith'],
  ['Abdullah Nasser', 'عبدالله ناصر'],
])('%s and %s are one person', (first, second) => {
  expect(isSamePerson(first, second)).toBe(true);
});

test.each([
  ['another first name', 'Mona Adel', 'SARA ADEL'],
  ['another family name', 'Mona Adel', 'MONA FOUAD'],
  ["a father's name", 'Karim Adel Fouad', 'ADEL FOUAD'],
  ['another initial', 'John Smith', 'K SMITH'],
  ['a first name alone', 'Mona Adel', 'MUNA'],
])('%s does not match', (_name, first, second) => {
  expect(isSamePerson(first, second)).toBe(false);
});
