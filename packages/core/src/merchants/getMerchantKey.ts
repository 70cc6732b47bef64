import { memoizeByText } from '../lazy';
import { MAX_NAME_LENGTH } from '../records';
import { stripDescriptor } from './stripDescriptor';
import { getTermKey } from './termList';

/**
 * Returns the key that every spelling, terminal and city of one merchant shares. "Uber" and "Uber Eats" differ.
 * Returns '' when `name` has no letter or digit.
 */
export const getMerchantKey = memoizeByText((name): string =>
  getTermKey(stripDescriptor(name).join(' ')).slice(0, MAX_NAME_LENGTH),
);
