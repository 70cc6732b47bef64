import { comparePersons } from './comparePersons';

test.each([
  ['Mona Adel', 'MUNA ADIL'],
  ['Mona Adel', 'منى عادل'],
  ['Mona Adel', 'ADEL MONA'],
  ['Mohamed Salem', 'MOHAMMED TARIQ SALIM'],
  ['Fahad Al Qahtani', 'فهد سعد القحطاني'],
  ['Abdelrahman Elsayed', 'ABDUL RAHMAN AL SAYED'],
  ['Abdullah Nasser', 'عبدالله ناصر'],
  ['Dina Omar Khalil', 'دينا ع** خ***'],
  ['Dina Omar Khalil', 'Dina O. KHALIL'],
  ['Dina Khalil', 'DINA O KHALIL'],
  ['Dina Omar Khalil', 'Dina Oxxx Kxxxxx'],
  ['دينا عمر خليل', 'DINA O KHALIL'],
  ['Fahad Alqahtani', 'فهد ال******'],
  ['Dina Omar Khalil', 'dinakhalil88@instapay'],
  ['Dina Omar Khalil', 'dina.o.khalil@instapay'],
  ['دينا عمر خليل', 'dina_khalil@instapay'],
])('%s and %s are the same person', (first, second) => {
  expect(comparePersons(first, second)).toBe('same');
});

test.each([
  ['John Smith', 'J SMITH'],
  ['SMITH J', 'John Smith'],
  ['Mona Adel', 'MUNA'],
  ['Dina Omar Khalil', 'D*** O*** K*****'],
  ['Dina Omar Khalil', 'Di** Om** Kh***l'],
  ['Dina Omar Khalil', 'dkhalil@instapay'],
])('%s and %s are compatible', (first, second) => {
  expect(comparePersons(first, second)).toBe('compatible');
});

test.each([
  ['Mona Adel', 'MONA FOUAD'],
  ['Dina Omar Khalil', 'دينا س*** ف***'],
  ['Dina Omar Khalil', 'dinafouad@instapay'],
])('%s and %s share only a first name', (first, second) => {
  expect(comparePersons(first, second)).toBe('namesake');
});

test.each([
  ['another first name', 'Mona Adel', 'SARA ADEL'],
  ["a father's name", 'Karim Adel Fouad', 'ADEL FOUAD'],
  ["a child's name", 'Mona Adel', 'OMAR MONA ADEL'],
  ['another initial', 'John Smith', 'K SMITH'],
  ['another masked name', 'Dina Omar Khalil', 'نادر ع** خ***'],
  ['another handle', 'Dina Omar Khalil', 'karimaziz@instapay'],
  ['a handle with only the initial in common', 'Dina Omar Khalil', 'daliasamir@instapay'],
])('%s is a different person', (_name, first, second) => {
  expect(comparePersons(first, second)).toBe('different');
});
