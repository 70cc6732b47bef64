import { normalizeForSearch } from './normalizeForSearch';
import type { TextSpan } from './textSpan';

export interface NormalizedText {
  /** Lower case, with ASCII digits, one Arabic spelling, single spaces, and no accents or invisible marks. */
  text: string;
  /** Maps a non-empty range of `text` to the original text. */
  getSourceSpan: (start: number, end: number) => TextSpan;
}

const INVISIBLE_MARKS = '\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069';
const PLAIN_ARABIC_LETTERS = '\\u0621\\u0627\\u0628\\u062a-\\u063a\\u0641-\\u0648\\u064a';
const SURROGATES = '\\ud800-\\udfff';
const BLANK_RUN = `[\\s${INVISIBLE_MARKS}]{2,}`;
const UNUSUAL_CHARACTER = `[^ -~\\n${PLAIN_ARABIC_LETTERS}${SURROGATES}]`;
const REPLACED_TEXT = new RegExp(`${BLANK_RUN}|${UNUSUAL_CHARACTER}|^\\s|\\s$`, 'g');

/** Starts with the replacements that `normalizeForSearch` lacks, and caches the others. */
const replacementByCharacter = new Map(
  Object.entries({
    '،': ',',
    '؛': ';',
    '؟': '?',
    '’': "'",
    '‘': "'",
    '−': '-',
    '–': '-',
    '—': '-',
    ی: 'ي',
    ک: 'ك',
    '﷼': 'ريال',
    '\ufeff': '',
  }),
);

function replaceBlanks(blanks: string): string {
  if (/[\n\r\u2028\u2029]/.test(blanks)) return '\n';
  return /\s/.test(blanks) ? ' ' : '';
}

function replaceCharacter(character: string): string {
  let replacement = replacementByCharacter.get(character);
  if (replacement === undefined) {
    replacement = replaceBlanks(character) || normalizeForSearch(character);
    replacementByCharacter.set(character, replacement);
  }
  return replacement;
}

export function normalizeText(source: string): NormalizedText {
  // Holds an entry per character up to the last change of length; `shift` maps the characters after it.
  const sourceIndexes: number[] = [];
  let shift = 0;
  let text = '';
  let copiedLength = 0;
  for (let result = REPLACED_TEXT.exec(source); result; result = REPLACED_TEXT.exec(source)) {
    const { 0: match, index: sourceIndex } = result;
    const isAtEdge = sourceIndex === 0 || sourceIndex + match.length === source.length;
    const untrimmed = match.length > 1 ? replaceBlanks(match) : replaceCharacter(match);
    const replacement = isAtEdge ? untrimmed.trim() : untrimmed;
    if (replacement.length !== match.length) {
      while (sourceIndexes.length + shift < sourceIndex) sourceIndexes.push(sourceIndexes.length + shift);
      for (let count = 0; count < replacement.length; count++) sourceIndexes.push(sourceIndex);
      shift += match.length - replacement.length;
    }
    text += source.slice(copiedLength, sourceIndex) + replacement;
    copiedLength = sourceIndex + match.length;
  }
  return {
    text: (text + source.slice(copiedLength)).toLowerCase(),
    getSourceSpan: (start, end) => ({
      start: sourceIndexes[start] ?? start + shift,
      end: (sourceIndexes[end - 1] ?? end - 1 + shift) + 1,
    }),
  };
}
