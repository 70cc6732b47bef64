/** Normalized words that matter only at one position in a sentence, and so have no tag. */
export const FUNCTION_WORDS = {
  bill: 'فاتوره',
  /** The name علي and the preposition على have the same normalized form. */
  aliOrOn: 'علي',
  endingPrefix: 'end',
  /** French "à" is normalized to the English article. */
  frenchTo: 'a',
  has: 'has',
  to: 'to',
  toPrefix: 'ل',
  toThePrefix: 'لل',
  inNameOf: 'باسم',
  /** The auxiliary that is often written without a space after it. */
  wasDone: 'تم',
} as const;

export const ARABIC_PREFIXES = ['', 'ال', 'و', 'ب', 'ل', 'لل', 'بال', 'وال', 'وب', 'ول', 'ولل'];
export const ARABIC_TO_PREFIX = /^و?ل/;
export const ARABIC_OWN_SUFFIXES = ['ك', 'كم'];
export const ARABIC_SUFFIXES = ['', ...ARABIC_OWN_SUFFIXES, 'ها', 'ه'];
/** ل before a verbal noun, a pronoun or a measure introduces no payee: لتجديد, لديك, لمدة. */
export const ARABIC_PURPOSE_WORD = /^ل([تايهدذ]|مده$|غرض$|عدد$|حظي)/;
export const ARABIC_NATIONALITY = /يه?$/;

/** The marks beside a ledger amount. `dr` is also a title. */
export const SIGN_BY_LEDGER_MARK: ReadonlyMap<string, '+' | '-'> = new Map([
  ['cr', '+'],
  ['dr', '-'],
]);
/** What can stand between "to" and a name. */
export const PARTY_LABELS: ReadonlySet<string> = new Set(['customer', 'name']);
/** After one of these, "from" names the sender of the text and not of the money. */
export const MESSAGE_NOUNS: ReadonlySet<string> = new Set(['alert', 'message', 'notification']);
export const NAME_PARTICLES: ReadonlySet<string> = new Set('and of the for de du la el al bin n'.split(' '));

export const ADVERB = /(ly|ment)$/;
export const MULTIPLIER = /^(k|m|bn|thousand|million|الف|الاف|مليون)$/;
export const MORNING_MARK = /am|صباحا|ص/;
export const AFTERNOON_MARK = /pm|مساء|م/;
export const ORDINAL_SUFFIX = /st|nd|rd|th/;
/** Matches a bank's own name for a one-time code: "Netcode", "SecurePIN". */
export const COMPOUND_CODE_WORD = /^(?!post|bar|promo|zip)[a-z]{1,10}(code|pin|otp|pass)$/;
/** Matches a sender that is no person's name. */
export const INSTITUTION_WORD = /bank|banq|pay|cash|wallet|بنك|مصرف|محفظ/i;
export const INTERNATIONAL_BANKS = /^(Revolut|Wise|N26|bunq)\b/;
