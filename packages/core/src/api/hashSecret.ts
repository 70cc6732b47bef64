import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

/** Returns the form in which the server stores a random token. Not for passwords: it has no salt. */
export function hashSecret(secret: string): string {
  return bytesToHex(sha256(secret));
}
