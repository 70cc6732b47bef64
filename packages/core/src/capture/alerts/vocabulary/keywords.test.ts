import { listFinancialKeywords, listOneTimeCodeKeywords } from './keywords';

test.each(['see you at the station at six', 'وصلت البيت'])('finds no financial keyword in %j', (text) => {
  expect(listFinancialKeywords().filter((keyword) => text.includes(keyword))).toEqual([]);
});

test('lists the names of a one-time code in each language', () => {
  expect(listOneTimeCodeKeywords()).toEqual(expect.arrayContaining(['otp', 'رمز التحقق', 'code de verification']));
});
