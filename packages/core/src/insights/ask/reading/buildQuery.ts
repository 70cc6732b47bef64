import { getPayPeriod } from '@safi/core/ledger';
import { getCategory } from '@safi/core/reference';

import type { Measure, Query, TimeUnit } from '../query';
import type { Cue } from '../vocabulary/cues';
import type { MeasureRule } from '../vocabulary/measureRule';
import { COMPARISON_CUES, MEASURE_RULES } from '../vocabulary/measures';
import { getRecentPeriod, type QuestionContext } from './periodRanges';
import { findComparedRanges, fitsTense, getAverageRange } from './selectRanges';
import type { Period, Term, TermKind } from './term';

const MAX_ROW_COUNT = 20;
const FREQUENCY_MONTH_COUNT = 3;
const AVERAGE_MEASURES: readonly Measure[] = ['averageSpending', 'averageIncome'];
/** The only rates at which these measures are known. */
const UNITS_BY_MEASURE: Partial<Record<Measure, TimeUnit[]>> = {
  safeToSpend: ['day'],
  weekAllowance: ['week'],
  budget: ['month'],
  monthlyInstallments: ['month'],
  topDay: ['day'],
  subscriptions: ['month', 'year'],
};

interface QuestionParts {
  cues: Cue[];
  periods: Period[];
  parameters: Term[];
}

function findParameter({ parameters }: QuestionParts, ...kinds: TermKind[]): Term | undefined {
  return parameters.find(({ kind }) => kinds.includes(kind));
}

function groupParts({ data }: QuestionContext, terms: readonly Term[]): QuestionParts {
  const resolvedMakeCue = terms.some(({ cue }) => cue === 'item') ? 'spent' : 'income';
  const cues = terms.flatMap(({ cue }) => (cue === 'make' ? resolvedMakeCue : (cue ?? [])));
  const hasIncomeCategory = terms.some(
    ({ kind, id = '' }) => kind === 'category' && getCategory(data, id).kind === 'income',
  );
  return {
    cues: hasIncomeCategory ? [...cues, 'income'] : cues,
    periods: terms.flatMap(({ period }) => period ?? []),
    parameters: terms.filter(({ kind }) => kind !== 'cue' && kind !== 'period'),
  };
}

/** True for "what's the difference", which names nothing to compare. */
function isEmptyComparison({ cues, periods, parameters }: QuestionParts): boolean {
  return periods.length === 0 && parameters.length === 0 && cues.every((cue) => COMPARISON_CUES.includes(cue));
}

/** True for "food and Uber", which asks for a sum where a filter would give the intersection. */
function hasMixedList({ parameters }: QuestionParts): boolean {
  return parameters.slice(1).some(({ followsConjunction }) => followsConjunction);
}

function matchesRule(context: QuestionContext, parts: QuestionParts, rule: MeasureRule): boolean {
  const { cues, periods, parameters } = parts;
  const allowedCues = [...rule.cueSets.flat(), ...rule.optionalCues];
  const unit = findParameter(parts, 'rate', 'unit')?.unit;
  return (
    rule.cueSets.some((cueSet) => cueSet.every((cue) => cues.includes(cue))) &&
    cues.every((cue) => allowedCues.includes(cue)) &&
    parameters.every((parameter) => rule.parameters.some((kind) => findParameter(parts, kind) === parameter)) &&
    (!rule.requiredParameter || findParameter(parts, rule.requiredParameter) !== undefined) &&
    (!unit || (UNITS_BY_MEASURE[rule.measure]?.includes(unit) ?? true)) &&
    periods.every(({ range }) => fitsTense(context, range, rule.tense))
  );
}

function findTimeFields(
  context: QuestionContext,
  parts: QuestionParts,
  { measure, tense }: MeasureRule,
): Partial<Query> | undefined {
  const { cues, periods } = parts;
  const isComparison = cues.some((cue) => COMPARISON_CUES.includes(cue));
  if (isComparison && (measure === 'spending' || measure === 'income')) return findComparedRanges(context, periods);
  if (periods.length > 1 || (isComparison && cues.includes('net'))) return undefined;

  const range = periods[0]?.range;
  const unit = findParameter(parts, 'rate')?.unit;
  if (AVERAGE_MEASURES.includes(measure)) {
    const defaultRange =
      unit === 'year'
        ? getRecentPeriod(context, unit, 1).range
        : getAverageRange(context, findParameter(parts, 'merchant')?.merchants);
    return { range: range ?? defaultRange, unit: unit ?? 'month' };
  }
  if (cues.includes('frequency'))
    return { range: range ?? getRecentPeriod(context, 'month', FREQUENCY_MONTH_COUNT).range };
  const needsRange = tense === 'past' || tense === 'month';
  return { range: range ?? (needsRange ? getPayPeriod(context.data, context.today) : undefined), unit };
}

function findNumberFields(number: Term | undefined, measure: Measure): Partial<Query> | undefined {
  if (!number) return {};
  const { amountMinor, value } = number;
  if (measure === 'affordability') return amountMinor ? { amountMinor } : undefined;
  return value && value <= MAX_ROW_COUNT ? { rowCount: value } : undefined;
}

/** Returns undefined unless one measure accounts for every term. */
export function buildQuery(context: QuestionContext, terms: readonly Term[]): Query | undefined {
  const parts = groupParts(context, terms);
  const rule = MEASURE_RULES.find((candidate) => matchesRule(context, parts, candidate));
  if (!rule || isEmptyComparison(parts) || hasMixedList(parts)) return undefined;
  const timeFields = findTimeFields(context, parts, rule);
  const numberFields = findNumberFields(findParameter(parts, 'number'), rule.measure);
  if (!timeFields || !numberFields) return undefined;
  return {
    measure: rule.measure,
    categoryId: findParameter(parts, 'category', 'exclusion', 'unusedName')?.id,
    unusedName: findParameter(parts, 'unusedName')?.text,
    categoryIds: findParameter(parts, 'categoryList')?.categoryIds,
    merchants: findParameter(parts, 'merchant', 'merchantList', 'exclusion')?.merchants,
    planName: findParameter(parts, 'person', 'goal', 'installmentPlan')?.planName,
    recordIds: findParameter(parts, 'walletList', 'holding', 'trip')?.recordIds,
    walletId: findParameter(parts, 'wallet')?.id,
    member: findParameter(parts, 'member')?.member,
    ...timeFields,
    ...numberFields,
  };
}
