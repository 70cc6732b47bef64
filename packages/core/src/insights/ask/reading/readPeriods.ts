import { findFirstTransactionDate } from '@safi/core/budgets';
import { addDays, addMonths, getDayOfMonth } from '@safi/core/calendar';
import { getPayPeriod } from '@safi/core/ledger';

import type { TimeUnit } from '../query';
import {
  addUnits,
  createPeriod,
  getMonthPeriod,
  getRecentPeriod,
  getUnitPeriod,
  getWeekendPeriod,
  YEAR_MONTH_COUNT,
  type QuestionContext,
} from './periodRanges';
import type { Period, Term } from './term';

const MAX_UNIT_COUNT = 366;
const WEEKEND_DAY_COUNT = 2;
/** An earlier year, such as 2000, is more likely an amount. */
const MAX_YEAR_AGE = 15;

/** What the terms of one pattern state. */
interface PatternValues extends QuestionContext {
  unit: TimeUnit;
  /** The stated number, 2 for a dual, else 1. It is 0 for a number that is not whole. */
  count: number;
  month: number;
  date: string;
  periods: Period[];
}

/** Each sequence lists term kinds, separated by spaces. */
type Pattern = [sequences: string[], resolve: (values: PatternValues) => Period | undefined];

function isYear({ count, today }: PatternValues): boolean {
  const age = Number(today.slice(0, 4)) - count;
  return age >= 0 && age <= MAX_YEAR_AGE;
}

function isUnitCount({ count }: PatternValues): boolean {
  return count >= 1 && count <= MAX_UNIT_COUNT;
}

function createSpan(startDate?: string, endDate?: string): Period | undefined {
  return startDate && endDate && startDate <= endDate ? { range: { startDate, endDate } } : undefined;
}

/** "from 1 to 10 January". */
function resolveDaySpan({ count, periods: [end] }: PatternValues): Period | undefined {
  if (end?.length?.unit !== 'day' || count < 1 || count > getDayOfMonth(end.range.endDate)) return undefined;
  return createSpan(addMonths(end.range.endDate, 0, count), end.range.endDate);
}

/** "شهر 12". */
function resolveMonthNumber({ unit, count, today }: PatternValues): Period | undefined {
  return unit === 'month' && count >= 1 && count <= YEAR_MONTH_COUNT ? getMonthPeriod(today, count) : undefined;
}

/** "2 months ago". With weeks or years, the phrase may mean one day. */
function resolveMonthsAgo(values: PatternValues): Period | undefined {
  return values.unit === 'month' && isUnitCount(values) ? getUnitPeriod(values, 'month', -values.count) : undefined;
}

/** "March last year". */
function resolveMonthOfYear({ periods: [month, year] }: PatternValues): Period | undefined {
  if (month?.length?.unit !== 'month' || year?.length?.unit !== 'year') return undefined;
  const { startDate } = month.range;
  const isCalendarMonth = month.length.count === 1 && getDayOfMonth(startDate) === 1;
  return isCalendarMonth ? getMonthPeriod(year.range.endDate, Number(startDate.slice(5, 7))) : undefined;
}

/** Of the patterns that start at one term, the first applies. */
const SIMPLE_PATTERNS: readonly Pattern[] = [
  [
    [
      'past number unit',
      'recent number unit',
      'number unit past',
      'unit number past',
      'unit number recent',
      'number unit recent',
      'recent dual',
      'past dual',
      'dual past',
      'dual recent',
      'recent unit',
      'unit recent',
      'rate recent',
    ],
    (values) => (isUnitCount(values) ? getRecentPeriod(values, values.unit, values.count) : undefined),
  ],
  [
    ['next number unit', 'number unit next', 'dual next'],
    (values) =>
      isUnitCount(values) ? createSpan(values.today, addUnits(values.today, values.unit, values.count)) : undefined,
  ],
  [['number unit ago', 'ago number unit', 'ago dual'], resolveMonthsAgo],
  [['this unit', 'unit this', 'rate this', 'current'], (values) => getUnitPeriod(values, values.unit)],
  [['past unit', 'unit past', 'rate past'], (values) => getUnitPeriod(values, values.unit, -1)],
  [['next unit', 'unit next', 'rate next'], (values) => getUnitPeriod(values, values.unit, 1)],
  [
    ['unit month number', 'month number'],
    (values) => (isYear(values) ? getMonthPeriod(values.today, values.month, values.count) : undefined),
  ],
  [['past month', 'unit month past', 'month past'], ({ today, month }) => getMonthPeriod(addMonths(today, -1), month)],
  [['unit month', 'this month', 'month'], ({ today, month }) => getMonthPeriod(today, month)],
  [
    ['past weekend', 'recent weekend', 'weekend past'],
    ({ data, today }) => getWeekendPeriod(data, addDays(today, -WEEKEND_DAY_COUNT)),
  ],
  [['this weekend', 'weekend this', 'weekend'], ({ data, today }) => getWeekendPeriod(data, today)],
  [['tomorrow'], (values) => getUnitPeriod(values, 'day', 1)],
  [['sincePayday'], ({ data, today }) => ({ range: getPayPeriod(data, today) })],
  [['lately'], (values) => getRecentPeriod(values, 'month', 1)],
  [['allTime'], ({ data, today }) => createSpan(findFirstTransactionDate(data) ?? today, today)],
  [['unit number'], resolveMonthNumber],
  [['unit date', 'date'], ({ date, unit }) => (unit === 'day' ? createPeriod(date, 'day') : undefined)],
];

const YEAR_PATTERNS: readonly Pattern[] = [
  [['unit number', 'number'], (values) => (isYear(values) ? createPeriod(`${values.count}-01-01`, 'year') : undefined)],
];

const SPAN_PATTERNS: readonly Pattern[] = [
  [['period period'], resolveMonthOfYear],
  [
    ['since number until period', 'since number period', 'from number until period', 'from number period'],
    resolveDaySpan,
  ],
  [
    ['since period until period', 'since period period', 'from period period', 'period until period'],
    ({ periods: [start, end] }) => createSpan(start?.range.startDate, end?.range.endDate),
  ],
  [['since period'], ({ periods: [start], today }) => createSpan(start?.range.startDate, today)],
];

function readValues(context: QuestionContext, terms: readonly Term[]): PatternValues {
  const number = terms.find(({ kind }) => kind === 'number');
  const impliedCount = terms.some(({ kind }) => kind === 'dual') ? 2 : 1;
  return {
    ...context,
    unit: terms.find(({ unit }) => unit)?.unit ?? 'day',
    count: number ? (number.value ?? 0) : impliedCount,
    month: terms.find(({ kind }) => kind === 'month')?.value ?? 1,
    date: terms.find(({ date }) => date)?.date ?? context.today,
    periods: terms.flatMap(({ period }) => period ?? []),
  };
}

/** An English modifier precedes its unit, so the "last" of "per day last month" does not belong to "per day". */
function endsWithLeadingModifier(terms: readonly Term[]): boolean {
  const { kind = '', text = '' } = terms.at(-1) ?? {};
  return ['this', 'past', 'recent', 'next'].includes(kind) && /[a-z]/i.test(text);
}

function applyPatterns(context: QuestionContext, terms: readonly Term[], patterns: readonly Pattern[]): Term[] {
  const [firstTerm, ...otherTerms] = terms;
  if (!firstTerm) return [];
  for (const [sequences, resolve] of patterns) {
    for (const sequence of sequences) {
      const parts = terms.slice(0, sequence.split(' ').length);
      if (parts.map(({ kind }) => kind).join(' ') !== sequence || endsWithLeadingModifier(parts)) continue;
      const period = resolve(readValues(context, parts));
      if (!period) continue;
      const text = parts.map((part) => part.text).join(' ');
      return [{ kind: 'period', period, text }, ...applyPatterns(context, terms.slice(parts.length), patterns)];
    }
  }
  return [firstTerm, ...applyPatterns(context, otherTerms, patterns)];
}

/** A "last" that ends a comparison takes the earlier unit: "this month against last". */
function addElidedUnit(terms: readonly Term[]): readonly Term[] {
  const unitTerm = terms.find(({ kind }) => kind === 'unit');
  const isElided = terms.at(-1)?.kind === 'past' && terms.at(-2)?.cue === 'compare';
  return isElided && unitTerm ? [...terms, unitTerm] : terms;
}

/** A definite unit that ends an Arabic question is the current one: "مصروفات الشهر". */
function readTrailingUnit(context: QuestionContext, terms: readonly Term[]): Term[] {
  return terms.map((term, index) => {
    const { kind, unit, text } = term;
    const isTrailing = index === terms.length - 1 && terms[index - 1]?.cue !== undefined;
    return isTrailing && kind === 'unit' && unit && text.startsWith('ال')
      ? { kind: 'period', period: getUnitPeriod(context, unit), text }
      : term;
  });
}

/** Replaces each run of terms that names a stretch of time with one `period` term. `terms` must have no filler. */
export function readPeriods(context: QuestionContext, terms: readonly Term[]): Term[] {
  // The number in "can I afford 2000" is a price, and "compare May to June" has two periods.
  const isAboutPurchase = terms.some(({ cue }) => cue === 'can');
  const isComparison = terms.some(({ cue }) => cue === 'compare' || cue === 'moreOrMost');
  const simpleTerms = applyPatterns(
    context,
    addElidedUnit(terms),
    isAboutPurchase ? SIMPLE_PATTERNS : [...SIMPLE_PATTERNS, ...YEAR_PATTERNS],
  );
  const periodCount = simpleTerms.filter(({ period }) => period).length;
  return isComparison && periodCount > 1
    ? simpleTerms
    : readTrailingUnit(context, applyPatterns(context, simpleTerms, SPAN_PATTERNS));
}
