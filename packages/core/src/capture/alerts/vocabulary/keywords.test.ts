import { listFinancialKeywords } from './keywords';

test.each(['see you at the station at six', 'وصلت البيت'])('finds no financial keyword in %j', (text) => {
  expect(listFinancialKeywords().filter((keyword) => text.includes(keyword))).toEqual([]);
});
