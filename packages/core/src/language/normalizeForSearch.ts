import { normalizeDigits } from './normalizeDigits';

const PRINTABLE_ASCII = /^[ -~]*$/;
// After NFKD, the combining marks include accents, Arabic vowel marks and the hamza of أ, إ, ؤ and ئ.
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640]/gu;

/** Returns `text` in a form that ignores case, accents, digit script, bidi marks and Arabic spelling variants. */
export function normalizeForSearch(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .replaceAll('ى', 'ي')
    .replaceAll('ة', 'ه')
    .toLowerCase();
}
