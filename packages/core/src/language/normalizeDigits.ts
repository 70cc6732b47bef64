const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const NON_ASCII_NUMBER_CHARACTERS = /[\u0660-\u0669\u06f0-\u06f9\u066b\u066c]/g;

/** Replaces Arabic-Indic and Persian digits and the Arabic separators with ASCII. The length is unchanged. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_NUMBER_CHARACTERS, (character) => {
    if (character === '\u066b') return '.';
    if (character === '\u066c') return ',';
    const code = character.charCodeAt(0);
    return String(code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO));
  });
}
