import { sha256 } from '@noble/hashes/sha2';
import { normalizeDigits } from '@safi/core/language';

export const INVITE_LIFETIME_DAY_COUNT = 7;

/** Crockford's base 32, which omits the letters that resemble digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 12;
const MAX_INPUT_LENGTH = 2000;
const LINKED_CODE_PATTERN = /CODE=(\w{12})\b/;
const GROUPED_CODE_PATTERN = /\b(\w{4}-\w{4}-\w{4})\b/;

export const INVITE_CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);

/** Returns a code with 60 bits of the random `secret`. */
export function deriveInviteCode(secret: string): string {
  return Array.from(sha256(secret).subarray(0, CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

export function formatInviteCode(code: string): string {
  return [code.slice(0, 4), code.slice(4, 8), code.slice(8)].join('-');
}

export function createInviteUrl(code: string): string {
  return `safi://join?code=${code}`;
}

/** `input` is a typed code, an invite link or a whole pasted invite. Returns undefined when it holds no code. */
export function parseInviteCode(input: string): string | undefined {
  if (input.length > MAX_INPUT_LENGTH) return undefined;
  const text = normalizeDigits(input).toUpperCase();
  const candidate = (LINKED_CODE_PATTERN.exec(text) ?? GROUPED_CODE_PATTERN.exec(text))?.[1] ?? text;
  const code = candidate.replace(/\W/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return INVITE_CODE_PATTERN.test(code) ? code : undefined;
}
