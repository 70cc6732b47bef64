/** Applied in order. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/^[ae]l(?=.{4})/, ''],
  [/[cs]h/g, 'x'],
  [/[qc]/g, 'k'],
  [/j/g, 'g'],
  [/ee|y/g, 'i'],
  [/o/g, 'u'],
  [/e/g, 'a'],
  [/(.)\1+/g, '$1'],
  [/ai/g, 'i'],
  // The feminine ending, which is written "a", "ah" or, before another noun, "at".
  [/a[ht]$/, 'a'],
];

/** Returns the form that the Latin spellings of an Arabic word share: "kahwa" for "qahwet" and "kahwah". `token` is lowercase. */
export function foldSpelling(token: string): string {
  return REPLACEMENTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), token);
}
