import { MONTH_NAMES, normalizeText } from '@safi/core/language';

import { ABBREVIATIONS } from '../vocabulary/abbreviations';
import { AFTERNOON_MARK, MORNING_MARK, ORDINAL_SUFFIX } from '../vocabulary/functionWords';
import type { AlertToken, TokenKind } from './token';

interface TokenRule {
  kind: TokenKind;
  pattern: RegExp;
}

// Every repetition that can fail is bounded, which keeps the scan linear in the length of the text.
const LATIN = 'a-zß-ɏ';
const ARABIC = 'ء-ي';
const WORD_END = `(?![${LATIN}${ARABIC}])`;
const NUMBER_END = '(?![\\d:]|[.,]\\d)';

const MONTH = `(?:${MONTH_NAMES.join('|')})${WORD_END}`;
const DAY = `\\d{1,2}(?:${ORDINAL_SUFFIX.source})?`;
const YEAR_FIRST_DATE = '20\\d\\d[-/.\\\\]\\d{1,2}[-/.\\\\ ]\\d{1,2}';
const YEAR_LAST_DATE = '\\d{1,2}(?:[-/\\\\]\\d{1,2}[-/\\\\]|\\.\\d{1,2}\\.)(?:20\\d\\d|\\d{1,2}(?!\\d))';
const YEARLESS_DATE = `\\d{1,2}[-/]\\d{1,2}${NUMBER_END}`;
const DAY_AND_MONTH_NAME = `${DAY}[-/ ]?${MONTH}(?:,?[-/ ]?(?:20)?\\d\\d${NUMBER_END})?`;
const MONTH_NAME_AND_DAY = `${MONTH}\\.?[- ]${DAY}(?:,? ?20\\d\\d)?${NUMBER_END}`;
const TIME = `[0-2]?\\d[:h][0-5]\\d(?:[:m][0-5]\\ds?)?(?!\\d)(?: ?(?:${MORNING_MARK.source}|${AFTERNOON_MARK.source})${WORD_END})?`;
const WHOLE_HOUR = `1?\\d[ap]m${WORD_END}`;

const MASK_CHARACTER = '[x*•●·]';
const HIDDEN_PREFIX_MASK = `(?:${MASK_CHARACTER}{2,16}[- ]?){0,4}(?:${MASK_CHARACTER}|\\+{2,8}|\\.{2,8})?`;
const MASK_TAIL = `(?:-?(?:${MASK_CHARACTER}{1,16}|#{2,16})(?:-?\\d{1,12})?){1,4}`;
const MASK_WITH_HIDDEN_START = `(?=\\D)${HIDDEN_PREFIX_MASK}\\d{2,12}(?!\\d|[.,]\\d)(?:${MASK_TAIL})?`;
const MASK_WITH_VISIBLE_START = `\\d{1,12}(?:-\\d{1,8}){0,2}${MASK_TAIL}`;
const SPACED_MASK = '\\d{1,6} #{3,16} \\d{2,8}';
const NEW_ZEALAND_ACCOUNT = '\\d\\d-\\d{4}-\\d{7}-\\d{2,3}';
const IBAN = '[a-z]{2}\\d\\d[a-z\\d*]{12,28}\\d\\d';

const NUMBER = "\\d+(?:[.,']\\d+)*";
const SEPARATE_NUMBER = '(?:\\d{1,9}(?:,\\d{3}){0,3}\\.\\d{1,3}|\\d{3,20})(?=[ \\n](?!##)|$)';
/** A word that starts with "x" can be a mask. */
const PLAIN_WORD = '[a-w][a-z]{0,20}';
const CODE = '(?:[a-z]{1,12}\\d{1,20}[a-z]{1,12}\\d|\\d{1,20}[a-z]{1,2}\\d)[a-z\\d]*';
const USSD_CODE = '\\*\\d[\\d*]{0,20}#';
const URL = 'https?://[!-~]+';

function createRule(kind: TokenKind, ...alternatives: string[]): TokenRule {
  return { kind, pattern: new RegExp(alternatives.join('|'), 'y') };
}

// Most numbers and words match the first rule of their list, and so skip the others.
const DIGIT_RULES = [
  createRule('number', SEPARATE_NUMBER),
  createRule('date', YEAR_FIRST_DATE, YEAR_LAST_DATE, YEARLESS_DATE, DAY_AND_MONTH_NAME),
  createRule('time', TIME, WHOLE_HOUR),
  createRule('mask', MASK_WITH_VISIBLE_START, SPACED_MASK, NEW_ZEALAND_ACCOUNT),
  createRule('code', CODE),
  createRule('number', NUMBER),
];
const LATIN_RULES = [
  createRule('word', `${PLAIN_WORD}(?=[ \\n]\\D|[:,] )`),
  createRule('date', MONTH_NAME_AND_DAY),
  createRule('word', `${PLAIN_WORD}(?=[ \\n.]|$)`),
  createRule('url', URL),
  createRule('mask', IBAN, `(?=x)${MASK_WITH_HIDDEN_START}`),
  createRule('code', CODE),
  createRule('word', '[acsr]\\$', '[a-w]{1,8}(?=x{2,16}\\d)', `[${LATIN}]+`),
];
const ARABIC_RULES = [createRule('word', `[${ARABIC}]+`)];
const BREAK_RULES = [createRule('break', '[^]')];
const SYMBOL_RULES = [createRule('symbol', '[\\ud800-\\udfff]+', '[^]')];
const MASK_SYMBOL_RULES = [
  createRule('url', USSD_CODE),
  createRule('mask', MASK_WITH_HIDDEN_START),
  createRule('symbol', '\\.{2,}', '\\*+', '[^]'),
];
const FRACTION_RULES = [createRule('number', '\\.\\d{1,3}(?![\\dx*/:-]|[.,]\\d)'), ...MASK_SYMBOL_RULES];
const UPPERCASE_LETTER = /[A-ZÀ-Þ]/;
const LOWERCASE_LETTER = /[a-zß-ÿ]/;
const NO_TAGS: AlertToken['tags'] = [];

/** ".87" is a number after a space, a colon or a currency code, but not in "no.87" or "Bal.87". */
function canStartFraction(previous: AlertToken | undefined, isAttached: boolean): boolean {
  if (!previous || !isAttached || previous.kind === 'symbol') return true;
  return previous.letterCase === 'upper' && previous.text.length === 3 && !ABBREVIATIONS.has(previous.text);
}

function selectRules(character: string): TokenRule[] {
  if (character >= 'ء' && character <= 'ي') return ARABIC_RULES;
  if ((character >= 'a' && character <= 'z') || (character >= 'ß' && character <= 'ɏ')) return LATIN_RULES;
  if (character >= '0' && character <= '9') return DIGIT_RULES;
  if ('\n!?|'.includes(character)) return BREAK_RULES;
  return '*•●·+.'.includes(character) ? MASK_SYMBOL_RULES : SYMBOL_RULES;
}

/** Covers the characters up to the last Arabic letter. */
const RULES_BY_CHARACTER_CODE = Array.from({ length: 'ي'.charCodeAt(0) + 1 }, (_value, code) =>
  selectRules(String.fromCharCode(code)),
);

/** Returns the first rule that matches at `index`. The `lastIndex` of its pattern is the end of the match. */
function matchRule(rules: readonly TokenRule[], text: string, index: number): TokenRule {
  for (let ruleIndex = 0; ; ruleIndex++) {
    // The last rule of each list matches any character that selects the list.
    const rule = rules[ruleIndex] as TokenRule;
    rule.pattern.lastIndex = index;
    if (rule.pattern.test(text)) return rule;
  }
}

function getLetterCase(sourceWord: string, normalizedWord: string): AlertToken['letterCase'] {
  if (sourceWord === normalizedWord || !UPPERCASE_LETTER.test(sourceWord)) return 'lower';
  return LOWERCASE_LETTER.test(sourceWord) ? 'title' : 'upper';
}

/** A full stop ends a sentence unless it follows an abbreviation or joins two words, as in "amazon.com". */
function isSentenceEnd(previous: AlertToken | undefined, nextCharacter: string): boolean {
  if (previous?.kind !== 'word') return true;
  if (previous.text.length === 1 || ABBREVIATIONS.has(previous.text)) return false;
  return previous.letterCase === 'none' || !/[a-z\d,]/.test(nextCharacter);
}

/** Splits `source` into untagged tokens. A change of script ends a token, so "رقم3412" is two. */
export function tokenizeAlert(source: string): AlertToken[] {
  const { text, getSourceSpan } = normalizeText(source);
  const tokens: AlertToken[] = [];
  let previous: AlertToken | undefined;
  let isAttached = false;
  let index = 0;
  while (index < text.length) {
    const character = text.charAt(index);
    if (character === ' ') {
      isAttached = false;
      index++;
      continue;
    }
    const rules =
      character === '.' && canStartFraction(previous, isAttached)
        ? FRACTION_RULES
        : (RULES_BY_CHARACTER_CODE[text.charCodeAt(index)] ?? selectRules(character));
    const rule = matchRule(rules, text, index);
    const endIndex = rule.pattern.lastIndex;
    const { start, end } = getSourceSpan(index, endIndex);
    const tokenText = text.slice(index, endIndex);
    const kind = tokenText === '.' && isSentenceEnd(previous, text.charAt(endIndex)) ? 'break' : rule.kind;
    const isLatinWord = rules === LATIN_RULES && kind === 'word';
    const letterCase = isLatinWord ? getLetterCase(source.slice(start, end), tokenText) : 'none';
    previous = { kind, text: tokenText, start, end, isAttached, letterCase, tags: NO_TAGS, currencies: undefined };
    tokens.push(previous);
    isAttached = character !== '\n';
    index = endIndex;
  }
  return tokens;
}
