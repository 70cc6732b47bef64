import { getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { splitBySpans } from './splitBySpans';

test('neither drops nor repeats text for arbitrary spans', () => {
  const index = fc.integer({ min: -5, max: 20 });

  fc.assert(
    fc.property(fc.string(), fc.array(fc.record({ start: index, end: index })), (text, spans) => {
      const segments = splitBySpans(text, spans);

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    getPropertyParameters(),
  );
});
