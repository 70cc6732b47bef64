import { getTermKey } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';
import { MAX_NAME_LENGTH } from '@safi/core/records';

import { stripDescriptor } from './stripDescriptor';

/**
 * Returns the key that every spelling, terminal and city of one merchant shares. "Uber" and "Uber Eats" differ.
 * Returns '' when `name` has no letter or digit.
 */
export const getMerchantKey = memoizeByText((name): string =>
  getTermKey(stripDescriptor(name).join(' ')).slice(0, MAX_NAME_LENGTH),
);
