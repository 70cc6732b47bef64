import { countDaysBetween, getLocalDate, type Instant } from '@safi/core/calendar';
import { groupBy, mapInChunks, type Task } from '@safi/core/primitives';

import { listImportIds, type ParsedCapture } from '../captureFields';
import { NAMED_BOOKING_DAY_COUNT } from '../matching/findRecordedTransaction';
import type { Verdict } from '../matching/match';
import { hasNameConflict } from '../names/compareNames';
import { compareRows } from './compareRows';
import { findMaximumMatching, type Edge } from './findMaximumMatching';

export interface RowMatch {
  row: ParsedCapture;
  /** The stored row that `row` repeats. */
  original: ParsedCapture;
  verdict: Verdict;
}

interface DatedRow {
  capture: ParsedCapture;
  epochDay: number;
  /** Direction, amount and currency. */
  amountKey: string;
}

interface RowPair extends Edge, RowMatch {
  dayOffset: number;
  hasOtherName: boolean;
  isCovered: boolean;
}

/** Bounds the work on a day with hundreds of equal amounts. */
const MAX_RANK_DISTANCE = 8;
const OTHER_NAME_COST = 100;
const MIN_AGREEING_ROW_COUNT = 3;
const DAY_OFFSETS = Array.from(
  { length: 2 * NAMED_BOOKING_DAY_COUNT + 1 },
  (_, index) => index - NAMED_BOOKING_DAY_COUNT,
);

function createDatedRowBuilder(timeZone: string): (capture: ParsedCapture) => DatedRow {
  const epochDays = new Map<Instant, number>();
  return (capture) => {
    const { receivedAt, parsed } = capture;
    const epochDay = epochDays.get(receivedAt) ?? countDaysBetween('1970-01-01', getLocalDate(receivedAt, timeZone));
    epochDays.set(receivedAt, epochDay);
    return { capture, epochDay, amountKey: `${parsed.direction} ${parsed.amountMinor} ${parsed.currency}` };
  };
}

/** Returns the days that a file of `rows` lists completely: all but its first and its last. */
function collectCoveredDays(rows: readonly DatedRow[]): Set<number> {
  const periods = new Map<string, [startDay: number, endDay: number]>();
  for (const { capture, epochDay } of rows) {
    for (const importId of listImportIds(capture)) {
      const [startDay, endDay] = periods.get(importId) ?? [epochDay, epochDay];
      periods.set(importId, [Math.min(startDay, epochDay), Math.max(endDay, epochDay)]);
    }
  }
  const days = new Set<number>();
  for (const [startDay, endDay] of periods.values()) for (let day = startDay + 1; day < endDay; day += 1) days.add(day);
  return days;
}

function createPair(dated: DatedRow, stored: DatedRow, isCovered: boolean): RowPair {
  const [row, original] = [dated.capture, stored.capture];
  const dayOffset = dated.epochDay - stored.epochDay;
  const hasOtherName =
    row.rawText !== original.rawText && hasNameConflict(row.parsed.merchant, original.parsed.merchant);
  const edge = {
    rowId: row.id,
    targetId: original.id,
    cost: Math.abs(dayOffset) + (hasOtherName ? OTHER_NAME_COST : 0),
  };
  return { ...edge, row, original, verdict: 'same', dayOffset, hasOtherName, isCovered };
}

/** Each stored row accounts for one row with its key, so equal rows within one file all stay. */
function pairByKey(rows: DatedRow[], storedRows: DatedRow[], getKey: (row: DatedRow) => string): RowPair[] {
  const storedByKey = groupBy(storedRows, getKey);
  return rows.flatMap((row) => {
    const stored = storedByKey.get(getKey(row))?.pop();
    return stored ? createPair(row, stored, true) : [];
  });
}

function collectPairedIds(pairs: readonly RowPair[]): Set<string> {
  return new Set(pairs.flatMap(({ rowId, targetId }) => [rowId, targetId]));
}

function listUnpairedRows(rows: DatedRow[], pairs: readonly RowPair[]): DatedRow[] {
  const pairedIds = collectPairedIds(pairs);
  return rows.filter(({ capture }) => !pairedIds.has(capture.id));
}

function pairEqualRows(rows: DatedRow[], storedRows: DatedRow[]): RowPair[] {
  const pairs = pairByKey(rows, storedRows, ({ capture }) => capture.id);
  const getContentKey = ({ epochDay, amountKey, capture }: DatedRow): string =>
    `${epochDay} ${amountKey} ${capture.rawText}`;
  return pairs.concat(pairByKey(listUnpairedRows(rows, pairs), listUnpairedRows(storedRows, pairs), getContentKey));
}

function getDayKey({ epochDay, amountKey }: DatedRow, dayOffset = 0): string {
  return `${epochDay + dayOffset} ${amountKey}`;
}

/** Returns a test of whether `rows` have a row's amount on a second date near its own. */
function createFrequencyTest(rows: readonly DatedRow[]): (captureId: string) => boolean {
  const rowsById = new Map(rows.map((row) => [row.capture.id, row]));
  const dayKeys = new Set(rows.map((row) => getDayKey(row)));
  return (captureId) => {
    const row = rowsById.get(captureId);
    return row !== undefined && DAY_OFFSETS.some((offset) => offset !== 0 && dayKeys.has(getDayKey(row, offset)));
  };
}

/** Lists the pairs with an equal amount on near dates. */
function listNearPairs(
  rows: DatedRow[],
  storedRows: DatedRow[],
  isCovered: (row: DatedRow, stored: DatedRow) => boolean,
): RowPair[] {
  const originals = storedRows.filter(({ capture }) => capture.state !== 'merged');
  const storedAmountKeys = new Set(originals.map(({ amountKey }) => amountKey));
  const storedByDay = groupBy(originals, getDayKey);
  const candidateRows = rows.filter(({ amountKey }) => storedAmountKeys.has(amountKey));
  const listRowPairs = (row: DatedRow, rank: number): RowPair[] =>
    DAY_OFFSETS.flatMap((offset) => {
      const group = storedByDay.get(getDayKey(row, offset)) ?? [];
      return group.slice(Math.max(0, Math.min(rank, group.length) - MAX_RANK_DISTANCE), rank + MAX_RANK_DISTANCE);
    }).map((stored) => createPair(row, stored, isCovered(row, stored)));
  return [...groupBy(candidateRows, getDayKey).values()].flatMap((group) => group.flatMap(listRowPairs));
}

/** Returns `matching` with a largest subset of the `pairs` whose rows it leaves free. */
function extendMatching(matching: RowPair[], pairs: readonly RowPair[]): RowPair[] {
  if (pairs.length === 0) return matching;
  const pairedIds = collectPairedIds(matching);
  return matching.concat(
    findMaximumMatching(pairs.filter(({ rowId, targetId }) => !pairedIds.has(rowId) && !pairedIds.has(targetId))),
  );
}

/** True when most amounts have another date in the other file, as with purchase dates and posting dates. */
function hasOtherDateBasis(matching: readonly RowPair[]): boolean {
  const countAmounts = (pairs: RowPair[]): number => new Set(pairs.map(({ row }) => row.parsed.amountMinor)).size;
  const shiftedCount = countAmounts(matching.filter(({ dayOffset }) => dayOffset !== 0));
  return shiftedCount > countAmounts(matching.filter(({ dayOffset }) => dayOffset === 0));
}

/** Pairs the rows of one file with the stored rows of the same wallet that they repeat, one to one. */
export function* matchFiles(
  captures: readonly ParsedCapture[],
  storedCaptures: readonly ParsedCapture[],
  timeZone: string,
): Task<RowMatch[]> {
  if (storedCaptures.length === 0) return [];
  const buildDatedRow = createDatedRowBuilder(timeZone);
  const storedRows = yield* mapInChunks(storedCaptures, buildDatedRow, [0.5, 0.55]);
  const rows = yield* mapInChunks(captures, buildDatedRow, [0.55, 0.6]);
  const [coveredDays, storedCoveredDays] = [collectCoveredDays(rows), collectCoveredDays(storedRows)];
  const isCovered = (row: DatedRow, stored: DatedRow): boolean =>
    storedCoveredDays.has(row.epochDay) || coveredDays.has(stored.epochDay);

  const equalPairs = pairEqualRows(rows, storedRows);
  const openRows = listUnpairedRows(rows, equalPairs);
  const nearPairs = listNearPairs(openRows, listUnpairedRows(storedRows, equalPairs), isCovered);
  const agreeingPairs = extendMatching(
    equalPairs,
    nearPairs.filter((pair) => pair.dayOffset === 0 || pair.isCovered),
  );
  const unlistedRows = listUnpairedRows(openRows, agreeingPairs).filter((row) => storedCoveredDays.has(row.epochDay));
  const doFilesAgree = agreeingPairs.length >= MIN_AGREEING_ROW_COUNT && agreeingPairs.length > unlistedRows.length;
  const [isFrequentRow, isFrequentStoredRow] = [createFrequencyTest(rows), createFrequencyTest(storedRows)];
  const comparePair = (pair: RowPair): Verdict => {
    const isFrequent = isFrequentRow(pair.rowId) || isFrequentStoredRow(pair.targetId);
    return compareRows({ ...pair, isSameDate: pair.dayOffset === 0, isFrequent, doFilesAgree });
  };
  const selectPairs = (pairs: RowPair[], verdict: Verdict): RowPair[] =>
    pairs.filter((pair) => comparePair(pair) === verdict).map((pair) => ({ ...pair, verdict }));

  const samePairs = selectPairs(nearPairs, 'same');
  const sameDatePairs = samePairs.filter(({ dayOffset }) => dayOffset === 0);
  let matching = extendMatching(extendMatching(equalPairs, sameDatePairs), samePairs);
  if (hasOtherDateBasis(matching)) {
    // An equal date is then a coincidence, as in a run of daily fares, and must not block a row's real partner.
    const dayOffsets = new Set(matching.map(({ dayOffset }) => dayOffset));
    const allPairs = selectPairs(listNearPairs(rows, storedRows, isCovered), 'same');
    matching = findMaximumMatching(allPairs.filter(({ dayOffset }) => dayOffsets.has(dayOffset)));
  }
  return extendMatching(matching, selectPairs(nearPairs, 'ask'));
}
