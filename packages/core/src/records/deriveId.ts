import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const ID_BYTE_COUNT = 12;

/** Returns an id that every device derives alike from `parts`, so that the record exists once. */
export function deriveId(...parts: readonly (string | number)[]): string {
  return bytesToHex(sha256(JSON.stringify(parts)).subarray(0, ID_BYTE_COUNT));
}
