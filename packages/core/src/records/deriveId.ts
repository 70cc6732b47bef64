import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const ID_BYTE_COUNT = 12;
const DERIVED_ID = new RegExp(`^[0-9a-f]{${ID_BYTE_COUNT * 2}}$`);

/** Returns an id that every device derives alike from `parts`, so that the record exists once. */
export function deriveId(...parts: readonly (string | number)[]): string {
  return bytesToHex(sha256(JSON.stringify(parts)).subarray(0, ID_BYTE_COUNT));
}

/** False for the random id of a record that the user made by hand. */
export function isDerivedId(id: string): boolean {
  return DERIVED_ID.test(id);
}
