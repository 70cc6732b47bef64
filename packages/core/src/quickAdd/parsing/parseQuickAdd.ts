import type { LocalDate } from '@safi/core/calendar';
import {
  isLinkingWord,
  isVerb,
  readCurrencies,
  readDates,
  readNumbers,
  splitWords,
  tagWords,
  type TextSpan,
  type Token,
} from '@safi/core/language';
import { listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, Debt } from '@safi/core/records';
import { createLexicon } from '@safi/core/wallets';

import { joinDigitGroups } from './joinDigitGroups';
import { readAbbreviatedWith } from './readAbbreviatedWith';
import { readDescription } from './readDescription';
import { readKind, type KindReading } from './readKind';
import { readLastDigits } from './readLastDigits';
import { readLoan, type LoanReading } from './readLoan';
import { readModelCodes } from './readModelCodes';
import { readSeparatedPayBack } from './readSeparatedPayBack';
import { readTotal, type ItemAmount } from './readTotal';
import { readTransportLabels } from './readTransportLabels';
import { removeListMarkers } from './removeListMarkers';
import { joinFragments, splitClauses } from './splitClauses';
import { splitItems, type ItemTokens } from './splitItems';

export const MAX_QUICK_ADD_LENGTH = 1000;

/** What the text states about one entry. */
export interface QuickAddItem extends KindReading {
  span: TextSpan;
  description: string;
  amount?: ItemAmount;
  /** Its span lies in an earlier item when that item opens with the date. */
  date?: { value: LocalDate; span: TextSpan };
  /** `HH:mm`. */
  time?: string;
  loan?: LoanReading;
}

/** A date that opens an item also holds for the items after it: "yesterday coffee 45, taxi 80". */
function findOpeningDate({ tokens }: ItemTokens): Token | undefined {
  const firstToken = tokens.find((token) => !isLinkingWord(token) && !isVerb(token));
  return firstToken?.role === 'date' ? firstToken : undefined;
}

function readItem(
  text: string,
  item: ItemTokens,
  openingDate: Token | undefined,
  debts: readonly Debt[],
): QuickAddItem {
  const { tokens } = item;
  const date = tokens.find(({ role }) => role === 'date') ?? openingDate;
  const loan = readLoan(text, item, debts);
  return {
    span: { start: tokens[0]?.start ?? 0, end: tokens.at(-1)?.end ?? 0 },
    description: readDescription(text, item),
    amount: readTotal(item),
    date: date && { value: date.text, span: { start: date.start, end: date.end } },
    time: tokens.find(({ role }) => role === 'time')?.text,
    loan,
    ...readKind(item, loan),
  };
}

/** Reads typed or dictated `text` as items. Throws a `RangeError` above `MAX_QUICK_ADD_LENGTH`. */
export function parseQuickAdd(
  data: Pick<AccountData, 'wallets' | 'ledger' | 'profile' | 'debts'>,
  text: string,
  today: LocalDate,
): QuickAddItem[] {
  if (text.length > MAX_QUICK_ADD_LENGTH) throw new RangeError(`text.length must be at most ${MAX_QUICK_ADD_LENGTH}`);
  const { currency } = data.ledger;
  const words = tagWords(removeListMarkers(text, splitWords(text)), createLexicon(data.wallets, currency));
  const groupedWords = joinDigitGroups(text, readTransportLabels(readModelCodes(text, words)));
  const tokens = readSeparatedPayBack(readCurrencies(readNumbers(groupedWords, currency)));
  const clauses = splitClauses(readAbbreviatedWith(text, tokens))
    .map((clause) => readDates(clause, { today, isMonthFirst: data.profile.country === 'US' }))
    .map((clause) => readLastDigits(clause, listPaymentWallets(data)));

  let openingDate: Token | undefined;
  return joinFragments(clauses)
    .flatMap(splitItems)
    .map((item) => {
      openingDate = findOpeningDate(item) ?? openingDate;
      return readItem(text, item, openingDate, data.debts);
    });
}
