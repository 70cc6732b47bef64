import { addDays, type LocalDate } from '@safi/core/calendar';

import type { DayMonthOrder } from '../alert';
import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { listDateCandidates, selectDates } from '../fields/dateCandidates';
import { findTag, hasTag, type AlertToken } from '../tokens/token';

const MAX_LABEL_DISTANCE = 4;
const MAX_OVERDUE_DAY_COUNT = 366;
const MAX_NOTICE_DAY_COUNT = 62;

/** Returns the index of the first date whose nearest label is `label`, or -1. */
export function findLabelledDateIndex(
  tokens: readonly AlertToken[],
  label: 'deadline' | 'statement' | undefined,
): number {
  const findNearestLabel = (index: number): typeof label =>
    tokens
      .slice(Math.max(0, index - MAX_LABEL_DISTANCE), index)
      .map((token) => findTag(token, ['deadline', 'statement']))
      .findLast(Boolean);
  return tokens.findIndex(({ kind }, index) => kind === 'date' && findNearestLabel(index) === label);
}

/** Reads "today", "tomorrow" and "in 3 days". */
function findDayOffset(tokens: readonly AlertToken[]): number | undefined {
  if (tokens.some((token) => hasTag(token, 'tomorrow'))) return 1;
  const dayCount = tokens.find((token, index) => /^\d\d?$/.test(token.text) && hasTag(tokens[index + 1], 'days'));
  if (dayCount) return Number(dayCount.text);
  return tokens.some((token) => hasTag(token, 'dueToday')) ? 0 : undefined;
}

interface DueDateOptions {
  today: LocalDate;
  dateOrder: DayMonthOrder;
  /** A statement also has its own date, so only a date with a label such as "due" counts. */
  isLabelRequired: boolean;
}

export function findDueDate(
  { tokens }: AlertAnalysis,
  { today, dateOrder, isLabelRequired }: DueDateOptions,
): LocalDate | undefined {
  const dateToken =
    tokens[findLabelledDateIndex(tokens, 'deadline')] ??
    (isLabelRequired ? undefined : tokens[findLabelledDateIndex(tokens, undefined)]);
  if (!dateToken) {
    const dayOffset = findDayOffset(tokens);
    return dayOffset === undefined ? undefined : addDays(today, dayOffset);
  }
  const year = Number(today.slice(0, 4));
  const candidates = listDateCandidates(dateToken.text, [year - 1, year, year + 1]).filter(
    ({ date }) => date >= addDays(today, -MAX_OVERDUE_DAY_COUNT) && date <= addDays(today, MAX_NOTICE_DAY_COUNT),
  );
  return selectDates(candidates, dateOrder).at(-1);
}
