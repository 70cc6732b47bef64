import { ABBREVIATIONS } from '../vocabulary/abbreviations';
import { MONTH_NAMES } from '../vocabulary/months';
import { normalizeAlertText } from './normalizeAlertText';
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
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR_FIRST_DATE = '20\\d\\d[-/.\\\\]\\d{1,2}[-/.\\\\ ]\\d{1,2}';
const YEAR_LAST_DATE = '\\d{1,2}(?:[-/\\\\]\\d{1,2}[-/\\\\]|\\.\\d{1,2}\\.)(?:20\\d\\d|\\d{1,2}(?!\\d))';
const YEARLESS_DATE = `\\d{1,2}[-/]\\d{1,2}${NUMBER_END}`;
const DAY_AND_MONTH_NAME = `${DAY}[-/ ]?${MONTH}(?:,?[-/ ]?(?:20)?\\d\\d${NUMBER_END})?`;
const MONTH_NAME_AND_DAY = `${MONTH}\\.?[- ]${DAY}(?:,? ?20\\d\\d)?${NUMBER_END}`;
const TIME = `[0-2]?\\d[:h][0-5]\\d(?:[:m][0-5]\\ds?)?(?!\\d)(?: ?(?:am|pm|ص|م|صباحا|مساء)${WORD_END})?`;
const WHOLE_HOUR = `1?\\d[ap]m${WORD_END}`;

const MASK_CHARACTER = '[x*•●·]';
const HIDDEN_PREFIX_MASK = `(?:${MASK_CHARACTER}{2,16}[- ]?){0,4}(?:${MASK_CHARACTER}|\\+{2,8}|\\.{2,8})?`;
const MASK_TAIL = `(?:-?${MASK_CHARACTER}{1,16}(?:-?\\d{1,12})?){1,4}`;
const MASK_WITH_HIDDEN_START = `(?=\\D)${HIDDEN_PREFIX_MASK}\\d{2,12}(?!\\d|[.,]\\d)(?:${MASK_TAIL})?`;
const MASK_WITH_VISIBLE_START = `\\d{1,12}(?:-\\d{1,8}){0,2}${MASK_TAIL}`;
const NEW_ZEALAND_ACCOUNT = '\\d\\d-\\d{4}-\\d{7}-\\d{2,3}';
const IBAN = '[a-z]{2}\\d\\d[a-z\\d*]{12,28}\\d\\d';

const NUMBER = "\\d+(?:[.,']\\d+)*";
const CODE = '(?:[a-z]{1,12}\\d{1,20}[a-z]{1,12}\\d|\\d{1,20}[a-z]{1,2}\\d)[a-z\\d]*';
const USSD_CODE = '\\*\\d[\\d*]{0,20}#';
const URL = 'https?://[!-~]+';

function createRule(kind: TokenKind, ...alternatives: string[]): TokenRule {
  return { kind, pattern: new RegExp(alternatives.join('|'), 'y') };
}

const DIGIT_RULES = [
  createRule('date', YEAR_FIRST_DATE, YEAR_LAST_DATE, YEARLESS_DATE, DAY_AND_MONTH_NAME),
  createRule('time', TIME, WHOLE_HOUR),
  createRule('mask', MASK_WITH_VISIBLE_START, NEW_ZEALAND_ACCOUNT),
  createRule('code', CODE),
  createRule('number', NUMBER),
];
const LATIN_RULES = [
  // Most words match this rule and so skip the others.
  createRule('word', '[a-w][a-z]{0,20}(?=[ \\n]\\D)'),
  createRule('url', URL),
  createRule('date', MONTH_NAME_AND_DAY),
  createRule('mask', IBAN, `(?=x)${MASK_WITH_HIDDEN_START}`),
  createRule('code', CODE),
  createRule('word', '[acsr]\\$', '[a-w]{1,8}(?=x{2,16}\\d)', `[${LATIN}]+`),
];
const ARABIC_RULES = [createRule('word', `[${ARABIC}]+`)];
const PUNCTUATION_RULES = [
  createRule('url', USSD_CODE),
  createRule('mask', MASK_WITH_HIDDEN_START),
  createRule('symbol', '\\.{2,}', '\\*+', '[\\ud800-\\udfff]+'),
  createRule('break', '[\\n!?|]'),
  createRule('symbol', '[^]'),
];
const FRACTION_RULES = [createRule('number', '\\.\\d{1,3}(?![\\dx*/:-]|[.,]\\d)'), ...PUNCTUATION_RULES];
const NO_TAGS: AlertToken['tags'] = [];

/** ".87" is a number after a space, a colon or a currency code, but not in "no.87" or "Bal.87". */
function canStartFraction(previous: AlertToken | undefined, isAttached: boolean): boolean {
  if (!previous || !isAttached || previous.kind === 'symbol') return true;
  return previous.letterCase === 'upper' && previous.text.length === 3 && !ABBREVIATIONS.has(previous.text);
}

function selectRules(character: string, previous: AlertToken | undefined, isAttached: boolean): TokenRule[] {
  if (character >= 'ء' && character <= 'ي') return ARABIC_RULES;
  if ((character >= 'a' && character <= 'z') || (character >= 'ß' && character <= 'ɏ')) return LATIN_RULES;
  if (character >= '0' && character <= '9') return DIGIT_RULES;
  return character === '.' && canStartFraction(previous, isAttached) ? FRACTION_RULES : PUNCTUATION_RULES;
}

function getLetterCase(sourceWord: string): AlertToken['letterCase'] {
  if (!/[A-ZÀ-Þ]/.test(sourceWord)) return 'lower';
  return /[a-zß-ÿ]/.test(sourceWord) ? 'title' : 'upper';
}

/** A full stop ends a sentence unless it follows an abbreviation or joins two words, as in "amazon.com". */
function isSentenceEnd(previous: AlertToken | undefined, nextCharacter: string): boolean {
  if (previous?.kind !== 'word') return true;
  if (previous.text.length === 1 || ABBREVIATIONS.has(previous.text)) return false;
  return previous.letterCase === 'none' || !/[a-z\d,]/.test(nextCharacter);
}

/** Splits `source` into untagged tokens. A change of script ends a token, so "رقم3412" is two. */
export function tokenizeAlert(source: string): AlertToken[] {
  const { text, getSourceSpan } = normalizeAlertText(source);
  const tokens: AlertToken[] = [];
  let previous: AlertToken | undefined;
  let index = 0;
  while (index < text.length) {
    if (text[index] === ' ') {
      index++;
      continue;
    }
    const isAttached = index > 0 && text[index - 1] !== ' ' && text[index - 1] !== '\n';
    const rules = selectRules(text.charAt(index), previous, isAttached);
    for (const rule of rules) {
      const { pattern } = rule;
      pattern.lastIndex = index;
      if (!pattern.test(text)) continue;
      const { start, end } = getSourceSpan(index, pattern.lastIndex);
      const tokenText = text.slice(index, pattern.lastIndex);
      index = pattern.lastIndex;
      const kind = tokenText === '.' && isSentenceEnd(previous, text.charAt(index)) ? 'break' : rule.kind;
      const letterCase = rules === LATIN_RULES && kind === 'word' ? getLetterCase(source.slice(start, end)) : 'none';
      previous = { kind, text: tokenText, start, end, isAttached, letterCase, tags: NO_TAGS, currencies: undefined };
      tokens.push(previous);
      break;
    }
  }
  return tokens;
}
