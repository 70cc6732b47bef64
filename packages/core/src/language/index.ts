export { SPELLINGS_BY_CONSONANT } from './consonantSpellings';
export { isPhoneNumber } from './isPhoneNumber';
export { normalizeDigits } from './normalizeDigits';
export { normalizeForSearch } from './normalizeForSearch';
export { normalizeText, type NormalizedText } from './normalizeText';
export { parseAmount, parseDecimal, type AmountError, type DecimalSeparator } from './parseAmount';
export { findLongestPhrase, type PhraseIndex } from './phrases/findLongestPhrase';
export { containsPhrase, createPhraseSet } from './phrases/phraseSet';
export { padTokens, splitIntoTokens } from './splitIntoTokens';
export { createKeySet, getTermKey, parseTermList, type TermList } from './termList';
export type { TextSpan } from './textSpan';
export { createTransliterationPredicate, getPhoneticKey } from './transliteration';
export {
  createCodeEntry,
  getBuiltInMeanings,
  getPhraseKey,
  type Lexicon,
  type LexiconEntry,
} from './typedText/lexicon';
export type { WalletHint } from './typedText/meaning';
export { readCurrencies } from './typedText/readCurrencies';
export { readDates } from './typedText/readDates';
export { formatValue, readNumbers, readValue } from './typedText/readNumbers';
export { splitWords } from './typedText/splitWords';
export { tagWords } from './typedText/tagWords';
export {
  hasRole,
  isDescription,
  isItemBoundary,
  isLinkingWord,
  isModifier,
  isNamePart,
  isNumber,
  isVerb,
  mergeTokens,
  readCount,
  type Role,
  type Token,
  type TokenMatch,
} from './typedText/token';
export {
  CURRENCY_BY_NATIONALITY,
  CURRENCY_BY_UPPERCASE_NAME,
  CURRENCY_NAMES,
  WORD_LIKE_CURRENCY_CODES,
} from './vocabulary/currencies';
export {
  DEBT_NOUNS,
  PASSIVE_PAID_WORD,
  PAY_BACK_PARTICLE,
  PAY_BACK_ROLES,
  RETURNED_OR_REPAID_WORD,
  SOLD_OR_SENT_WORD,
} from './vocabulary/grammar';
export { MONTH_NAMES } from './vocabulary/months';
export { REFUND_WORDS, REVERSAL_WORDS, SALARY_WORDS } from './vocabulary/movements';
