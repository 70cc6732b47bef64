import { splitBySpans } from './splitBySpans';

test('marks the text inside each span', () => {
  expect(
    splitBySpans('Paid 45 at UBER', [
      { start: 11, end: 15 },
      { start: 5, end: 7 },
    ]),
  ).toEqual([
    { text: 'Paid ', isInSpan: false },
    { text: '45', isInSpan: true },
    { text: ' at ', isInSpan: false },
    { text: 'UBER', isInSpan: true },
  ]);
});
