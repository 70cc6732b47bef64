import fc from 'fast-check';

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

test('neither drops nor repeats text for arbitrary spans', () => {
  const index = fc.integer({ min: -5, max: 20 });

  fc.assert(
    fc.property(fc.string(), fc.array(fc.record({ start: index, end: index })), (text, spans) => {
      const segments = splitBySpans(text, spans);

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
  );
});
