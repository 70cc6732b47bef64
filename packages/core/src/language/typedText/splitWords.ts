import { normalizeText } from '../normalizeText';
import type { Role, Token } from './token';

/** Arabizi writes Arabic letters with these digits: "3asha", "ta3meya". */
const ARABIZI_DIGIT = '[235-9]';
const CLOCK_TIME = String.raw`\d{1,2}:\d{2}(?!\d)`;
const NUMERIC_DATE = String.raw`\d{4}-\d{2}-\d{2}|\d{1,2}/\d{1,2}(?:/\d{4}|/\d{2})?(?!\d)`;
const DIGIT_GROUP = String.raw`\.\d+|,(?!${ARABIZI_DIGIT}[a-z]{4})\d+| 000(?!\d)`;
const LEADING_POINT = String.raw`(?<![\p{L}\d.])\.`;
const DIGITS = String.raw`(?:${LEADING_POINT})?\d+(?:${DIGIT_GROUP})*`;
const LATIN_WORD = `[a-z]+(?:(?:'|${ARABIZI_DIGIT}|22|33|77)[a-z]+)*`;
const SYMBOL = String.raw`[\p{Sc}+&@=*×%#]|•+`;
const SEPARATOR = String.raw`[,;\n!?]|(?<=[\p{L}]{3}|\d)\.(?= \D)`;
/** Keeps the price of "45/month" apart from its unit. */
const PER_SLASH = String.raw`(?<=\d)/(?=\p{L})`;
const TOKEN = new RegExp(
  String.raw`(${CLOCK_TIME})|(${NUMERIC_DATE})|(${DIGITS})|(${SEPARATOR})|(${PER_SLASH})|${LATIN_WORD}|\p{L}+|${SYMBOL}`,
  'gu',
);
const ROLE_BY_GROUP: readonly Role[] = ['clockTime', 'numericDate', 'digits', 'separator', 'filler'];

/** Splits `source` into words, digits, symbols and separators. Other punctuation is skipped. */
export function splitWords(source: string): Token[] {
  const { text, getSourceSpan } = normalizeText(source);
  return [...text.matchAll(TOKEN)].map((match) => ({
    role: ROLE_BY_GROUP.find((_, index) => match[index + 1] !== undefined) ?? 'word',
    text: match[0].startsWith('•') ? '•' : match[0],
    ...getSourceSpan(match.index, match.index + match[0].length),
  }));
}
