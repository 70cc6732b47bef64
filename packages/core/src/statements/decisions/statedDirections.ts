import { groupBy } from '../../lists';
import type { Direction } from '../../records';
import { parseDirectionType } from '../cells/labels';
import type { Entry } from '../rows/entry';

/** An entry that maps to undefined has contradicting evidence. */
export type DirectionByEntry = Map<Entry, Direction | undefined>;

export function isNegativeEntry({ writtenMinor }: Entry): boolean {
  return writtenMinor < 0;
}

/** Returns the direction that the row itself states: by its column, a mark beside the amount, or a direction cell. */
export function getRowLabel({ fields }: Entry): Direction | undefined {
  if (!fields) return undefined;
  return (
    fields.amount.mark ??
    fields.columnDirection ??
    (fields.directionText ? parseDirectionType(fields.directionText) : undefined)
  );
}

function getSectionLabel({ row: { section } }: Entry): Direction | undefined {
  return section === 'debit' || section === 'credit' ? section : undefined;
}

/** Some banks write every debit or every credit as negative. Only an amount of the less usual sign is a reversal. */
export function readStatedDirections(entries: readonly Entry[]): DirectionByEntry {
  const directions: DirectionByEntry = new Map();
  for (const [label, group] of groupBy(entries, (entry) => getRowLabel(entry) ?? getSectionLabel(entry))) {
    if (!label) continue;
    const negativeShare = group.filter(isNegativeEntry).length / group.length;
    const oppositeLabel = label === 'debit' ? 'credit' : 'debit';
    for (const entry of group) {
      const direction = isNegativeEntry(entry) === negativeShare > 0.5 ? label : oppositeLabel;
      directions.set(entry, negativeShare === 0.5 && !entry.fields?.columnDirection ? undefined : direction);
    }
  }
  return directions;
}

function readBalanceChanges(entries: readonly Entry[]): DirectionByEntry {
  const directions: DirectionByEntry = new Map();
  entries.forEach((entry, index) => {
    const previousMinor = entries[index - 1]?.balanceMinor;
    if (previousMinor === undefined || entry.balanceMinor === undefined || entry.writtenMinor === 0) return;
    const changeMinor = entry.balanceMinor - previousMinor;
    if (Math.abs(changeMinor) === entry.writtenMinor) directions.set(entry, changeMinor < 0 ? 'debit' : 'credit');
  });
  return directions;
}

/** Reads the direction of unsigned amounts from the change of the running balance, oldest or newest first. */
export function readBalanceDirections(entries: readonly Entry[]): DirectionByEntry {
  const oldestFirst = readBalanceChanges(entries);
  const newestFirst = readBalanceChanges(entries.toReversed());
  if (oldestFirst.size === newestFirst.size) return new Map();
  return oldestFirst.size > newestFirst.size ? oldestFirst : newestFirst;
}
