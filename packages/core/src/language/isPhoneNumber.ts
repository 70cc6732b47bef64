// iOS wraps a number in direction marks, and separates its groups with non-breaking spaces and hyphens.
const SEPARATORS = /[\s().\p{Pd}\p{Cf}]/gu;
const FULL_NUMBER = /^\+?\p{Nd}{9,15}$/u;

/** True for a subscriber's number in any format, and false for a short code. */
export function isPhoneNumber(text: string): boolean {
  return FULL_NUMBER.test(text.replace(SEPARATORS, ''));
}
