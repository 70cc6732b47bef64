import { buildTestData, getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { parseQuickAdd } from './parseQuickAdd';

/** A Friday. */
const TODAY = '2027-01-15';
const data = buildTestData();

function parseItems(text: string) {
  return parseQuickAdd(data, text, TODAY);
}

test('the items of any text are in order and do not overlap', () => {
  const words = 'tea,2,45,1.5,k,x,+,and,و,وشاي,بمية,نص,إلا,دينار,$,at,each,yesterday,cash,point,five,،,paid'.split(',');
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { maxLength: 12 }), (parts) => {
      const offsets = parseItems(parts.join(' ')).flatMap(({ span }) => [span.start, span.end]);

      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    }),
    getPropertyParameters(3000),
  );
});
