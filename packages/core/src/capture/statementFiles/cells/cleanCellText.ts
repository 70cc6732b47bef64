const NEEDS_CLEANING = /[^ -~]| {2}|^['=]/;
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\0-\x08\x0e-\x1f]/g;
// Both forms keep a spreadsheet from evaluating or converting a text.
const FORMULA_GUARD = /^'(?=[=+\-@\d]|[A-Z][^']*$)/;
const TEXT_FORMULA = /^="(.*)"$/;

export function cleanCellText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text.trim();
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(FORMULA_GUARD, '')
    .replace(TEXT_FORMULA, '$1');
}
