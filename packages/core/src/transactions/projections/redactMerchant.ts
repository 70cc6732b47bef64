const DIGITS = /\p{Nd}/gu;
const MASKED_DIGIT = /(?:[*•#]|xx|\.\.)\s*\p{Nd}/iu;
const NUMBER_WITH_MASK = /(?:[*•#]|x{2,})*\p{Nd}[\p{Nd}*•#]*/giu;
/** An IBAN and a masked card number hold no word this long. */
const NAME_WORD = /\p{L}{3}/u;
const IBAN_START = /[A-Z]{2}\d{2}[A-Z\d]{11}/i;
const LETTER_OR_AMPERSAND = /[\p{L}&]/u;
/** Fewer digits belong to a name such as "Forever 21". */
const MIN_IDENTIFIER_DIGIT_COUNT = 3;

function redactWord(word: string): string {
  if (IBAN_START.test(word)) return '';
  const letters = word.replace(NUMBER_WITH_MASK, '');
  return (letters === word ? LETTER_OR_AMPERSAND : NAME_WORD).test(letters) ? letters : '';
}

/** Removes account, card and phone numbers and payment handles. Returns undefined when no name is left. */
export function redactMerchant(merchant = ''): string | undefined {
  const words = merchant.split(/\s+/).filter((word) => !word.includes('@'));
  const digitCount = merchant.match(DIGITS)?.length ?? 0;
  const hasIdentifier = digitCount >= MIN_IDENTIFIER_DIGIT_COUNT || MASKED_DIGIT.test(merchant);
  return (hasIdentifier ? words.map(redactWord) : words).filter(Boolean).join(' ') || undefined;
}
