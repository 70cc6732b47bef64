import { MAX_NAME_LENGTH } from '@safi/core/records';
import { getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { cleanMerchantName } from './cleanMerchantName';

test('returns a name that fits a record for any string', () => {
  const descriptors = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

  fc.assert(
    fc.property(descriptors, (descriptor) => cleanMerchantName(descriptor).length <= MAX_NAME_LENGTH),
    getPropertyParameters(),
  );
});
