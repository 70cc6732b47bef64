import { MAX_NAME_LENGTH } from '../records';
import { stripDescriptor } from './stripDescriptor';
import { getTermKey } from './termList';

const MAX_CACHED_KEY_COUNT = 5000;

// A scan of the history asks for the keys of the same few names many times.
const keyByName = new Map<string, string>();

/**
 * Returns the key that every spelling, terminal and city of one merchant shares. "Uber" and "Uber Eats" differ.
 * Returns '' when `name` has no letter or digit.
 */
export function getMerchantKey(name: string): string {
  let key = keyByName.get(name);
  if (key === undefined) {
    key = getTermKey(stripDescriptor(name).join(' ')).slice(0, MAX_NAME_LENGTH);
    if (keyByName.size >= MAX_CACHED_KEY_COUNT) keyByName.clear();
    keyByName.set(name, key);
  }
  return key;
}
