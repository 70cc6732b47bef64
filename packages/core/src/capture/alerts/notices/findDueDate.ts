import { addDays, type LocalDate } from '@safi/core/calendar';

import type { DayMonthOrder } from '../alert';

import { listDateCandidates, selectDates } from '../fields/dateCandidates';
import { isDateToken } from '../fields/resolveTime';
import { findTag, hasTag, type AlertToken } from '../tokens/token';

const MAX_LABEL_DISTANCE = 4;
const MAX_OVERDUE_DAY_COUNT = 366;
const MAX_NOTICE_DAY_COUNT = 62;

function findDateLabel(tokens: readonly AlertToken[], index: number): 'deadline' | 'statement' | undefined {
  return tokens
    .slice(Math.max(0, index - MAX_LABEL_DISTANCE), index)
    .map((token) => findTag(token, ['deadline', 'statement']))
    .findLast(Boolean);
}

/** Returns the index of the first date whose nearest label is `label`, or -1. */
export function findLabelledDateIndex(tokens: readonly AlertToken[], label: 'deadline' | 'statement'): number {
  return tokens.findIndex(({ kind }, index) => kind === 'date' && findDateLabel(tokens, index) === label);
}

/** Reads "today", "tomorrow" and "in 3 days". */
function findDayOffset(tokens: readonly AlertToken[]): number | undefined {
  if (tokens.some((token) => hasTag(token, 'tomorrow'))) return 1;
  const dayCount = tokens.find((token, index) => /^\d\d?$/.test(token.text) && hasTag(tokens[index + 1], 'days'));
  if (dayCount) return Number(dayCount.text);
  return tokens.some((token) => hasTag(token, 'dueToday')) ? 0 : undefined;
}

/** Returns the date after a label such as "due", else the first date after `today`, else a relative day. */
export function findDueDate(
  tokens: readonly AlertToken[],
  today: LocalDate,
  dateOrder: DayMonthOrder,
): LocalDate | undefined {
  const year = Number(today.slice(0, 4));
  function readDate({ text }: AlertToken): LocalDate | undefined {
    const range = { start: addDays(today, -MAX_OVERDUE_DAY_COUNT), end: addDays(today, MAX_NOTICE_DAY_COUNT) };
    const candidates = listDateCandidates(text, [year - 1, year, year + 1]);
    return selectDates(
      candidates.filter(({ date }) => date >= range.start && date <= range.end),
      dateOrder,
    ).at(-1);
  }

  const labelledToken = tokens[findLabelledDateIndex(tokens, 'deadline')];
  if (labelledToken) return readDate(labelledToken);
  const futureDate = tokens
    .filter(isDateToken)
    .map(readDate)
    .find((date) => date !== undefined && date > today);
  const dayOffset = findDayOffset(tokens);
  return futureDate ?? (dayOffset === undefined ? undefined : addDays(today, dayOffset));
}
