import { isPrintedAmount } from '../../cells/amountCell';
import type { ColumnRole } from '../../settings';
import { parseHeader } from '../../table/rowKinds';
import { getOverlap, splitBefore, type Line, type Phrase } from './buildLines';

const ARABIC_LETTER = /[\u0621-\u064a]/;
/** "Debit or credit" and "Paid in / Paid out" name one column. */
const ALTERNATIVE = /\/| or | أو /i;
const OPENING_LETTER = /^\p{L}/u;
const MONEY_ROLES: readonly (ColumnRole | undefined)[] = ['amount', 'debit', 'credit', 'balance'];

const PREFIX = '[-+(]?[$£€]?';
const SUFFIX = '(?:\\)| ?(?:CR|DR|OD)|[-+](?= |$))?';
/** Both amounts have one number format. Without a space between them, only two decimals tell where the first ends. */
const TOUCHING_AMOUNTS = ['\\d[\\d,]*\\.', '\\d[\\d.]*,'].flatMap((whole) => {
  const buildAmount = (decimalCount: number): string => `${PREFIX}${whole}\\d{${decimalCount}}${SUFFIX}`;
  return [`(${buildAmount(2)}) ?((?:${buildAmount(2)} ?){1,2})`, `(${buildAmount(3)}) (${buildAmount(3)})`].map(
    (pattern) => new RegExp(`^${pattern}$`, 'i'),
  );
});

/** Divides the extent of `phrase` in proportion to the lengths of its two parts, which are in reading order. */
function dividePhrase({ text, left, right }: Phrase, firstText: string, secondText: string): Phrase[] {
  const [leftText, rightText] = ARABIC_LETTER.test(text) ? [secondText, firstText] : [firstText, secondText];
  const characterWidth = (right - left) / text.length;
  return [
    { text: leftText, left, right: left + leftText.length * characterWidth },
    { text: rightText, left: right - rightText.length * characterWidth, right },
  ];
}

function splitAmounts(phrase: Phrase): Phrase[] {
  const [, firstText, secondText] = TOUCHING_AMOUNTS.map((pattern) => pattern.exec(phrase.text)).find(Boolean) ?? [];
  return firstText && secondText ? dividePhrase(phrase, firstText, secondText).flatMap(splitAmounts) : [phrase];
}

/** Separates an amount from a balance that is printed so close that both form one phrase. */
export function splitTouchingAmounts(line: Line): Line {
  return { ...line, phrases: line.phrases.flatMap(splitAmounts) };
}

function countAmountColumns(header: Phrase, lines: readonly Line[]): number {
  const amounts = lines
    .flatMap(({ phrases }) =>
      phrases.filter((phrase) => getOverlap(phrase, header) > 0 && isPrintedAmount(phrase.text)),
    )
    .sort((first, second) => first.left - second.left);
  return splitBefore(amounts, (amount, column) => column.every(({ right }) => right <= amount.left)).length;
}

/** Lists the ways to read `text` as the headers of two different money columns, the most even division first. */
function listHeaderPairs(text: string): [string, string][] {
  const words = text.split(' ');
  const getLengthDifference = ([first, second]: [string, string]): number => Math.abs(first.length - second.length);
  return words
    .map((_, index): [string, string] => [words.slice(0, index).join(' '), words.slice(index).join(' ')])
    .filter((pair) => {
      const [firstRole, secondRole] = pair.map((part) => parseHeader(part)?.role);
      const areMoneyRoles = MONEY_ROLES.includes(firstRole) && MONEY_ROLES.includes(secondRole);
      return areMoneyRoles && firstRole !== secondRole && OPENING_LETTER.test(pair[1]);
    })
    .sort((first, second) => getLengthDifference(first) - getLengthDifference(second));
}

/** Separates headers such as "Paid in" and "Withdrawn" that are printed so close that both form one phrase. */
export function splitTouchingHeaders(headers: readonly Phrase[], lines: readonly Line[]): Phrase[] {
  return headers.flatMap((header) => {
    const [pair] = listHeaderPairs(header.text);
    if (!pair) return [header];
    const roles = [header.text, ...pair].map((text) => parseHeader(text)?.role);
    const namesBothDirections = roles[0] === 'debit' && roles.includes('credit') && !ALTERNATIVE.test(header.text);
    if (!namesBothDirections && countAmountColumns(header, lines) < 2) return [header];
    return splitTouchingHeaders(dividePhrase(header, ...pair), lines);
  });
}
