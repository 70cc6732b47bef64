import { parseAmountCell } from '../cells/amountCell';
import { findHeaderCurrencies } from '../cells/currencyNames';
import { parseDateCell } from '../cells/dateCell';
import { createContainsMatcher, createEqualsMatcher, normalizeWords } from '../cells/phrases';
import { hasRequiredRoles, type ColumnRole } from '../settings';
import type { Cell } from '../statement';
import { HEADER_RULES } from '../vocabulary/headers';

export interface HeaderMeaning {
  role: ColumnRole;
  rank: number;
}

const MAX_HEADER_LENGTH = 60;
const LEADING_DIGIT = /^[-+($£€]*[\d\u0660-\u0669]/;
const CAMEL_CASE_BOUNDARY = /([a-z])([A-Z])/g;

const HEADER_MATCHERS = HEADER_RULES.map(({ role, rank = 1, contains, equals }) => ({
  meaning: { role, rank },
  containsPhrase: contains ? createContainsMatcher(contains) : undefined,
  equalsPhrase: equals ? createEqualsMatcher(equals) : undefined,
}));

function findMeaning(words: string): HeaderMeaning | undefined {
  return HEADER_MATCHERS.find((matcher) => matcher.containsPhrase?.(words) || matcher.equalsPhrase?.(words))?.meaning;
}

export function parseHeader(cell: Cell): HeaderMeaning | undefined {
  if (typeof cell === 'number' || cell === '' || cell.length > MAX_HEADER_LENGTH) return undefined;
  const words = normalizeWords(cell.replace(CAMEL_CASE_BOUNDARY, '$1 $2'));
  return findMeaning(words) ?? (findHeaderCurrencies(cell) && findMeaning(words.replace(/ \S+$/, '')));
}

export function hasNumericCell(cells: readonly Cell[]): boolean {
  return cells.some((cell) => typeof cell === 'number' || LEADING_DIGIT.test(cell));
}

/** Returns true when the cells name a date column and an amount column. */
export function isHeaderRow(cells: readonly Cell[]): boolean {
  if (hasNumericCell(cells) || cells.some(parseDateCell)) return false;
  return hasRequiredRoles(cells.map((cell) => parseHeader(cell)?.role));
}

export function hasDateAndAmount(cells: readonly Cell[]): boolean {
  const dateIndex = cells.findIndex(parseDateCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell));
}
