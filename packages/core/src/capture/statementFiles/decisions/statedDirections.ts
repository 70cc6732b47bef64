import { groupBy } from '@safi/core/primitives';
import type { Direction } from '@safi/core/records';

import { parseDirectionMark, parseDirectionType } from '../cells/labels';
import type { Entry } from '../rows/entry';
import { isDirectionSection } from '../statement';

/** An entry that maps to undefined has contradicting evidence. */
export type DirectionByEntry = Map<Entry, Direction | undefined>;

export function isNegativeEntry({ writtenMinor }: Entry): boolean {
  return writtenMinor < 0;
}

function getNegativeShare(entries: readonly Entry[] = []): number {
  return entries.filter(isNegativeEntry).length / entries.length;
}

/** Returns true when every amount is written with a sign, and some with a plus. */
export function hasExplicitSigns(entries: readonly Entry[]): boolean {
  return entries.every(({ fields }) => fields?.amount.sign) && !entries.every(isNegativeEntry);
}

/** Negative "Credit" rows without positive "Debit" rows show that the column names the kind of card. */
function labelByDirectionCells(entries: readonly Entry[]): Map<Direction | undefined, Entry[]> {
  // Explicit signs outrank a type such as "Charge", which a payment app also uses for money that the user requested.
  const parseLabel = hasExplicitSigns(entries) ? parseDirectionMark : parseDirectionType;
  const groups = groupBy(entries, ({ fields }) =>
    fields?.directionText ? parseLabel(fields.directionText) : undefined,
  );
  if (getNegativeShare(groups.get('credit')) > 0.5 && !(getNegativeShare(groups.get('debit')) < 0.5)) groups.clear();
  return groups;
}

/** A heading above every row, or above amounts of both signs, belongs to the account summary and labels nothing. */
function labelBySections(entries: readonly Entry[]): Map<Direction | undefined, Entry[]> {
  const groups = groupBy(entries, ({ row: { section } }) => (isDirectionSection(section) ? section : undefined));
  return new Map([...groups].filter(([, group]) => groups.size > 1 && Number.isInteger(getNegativeShare(group))));
}

/** A mark beside the amount outranks its column, then a direction cell, then a section heading. */
function groupByLabel(entries: readonly Entry[]): Map<Direction | undefined, Entry[]> {
  const labels: DirectionByEntry = new Map();
  for (const [label, group] of [...labelBySections(entries), ...labelByDirectionCells(entries)]) {
    if (label) group.forEach((entry) => labels.set(entry, label));
  }
  return groupBy(entries, (entry) => entry.fields?.amount.mark ?? entry.fields?.columnDirection ?? labels.get(entry));
}

/** Some banks write every debit or every credit as negative. Only an amount of the less usual sign is a reversal. */
export function readStatedDirections(entries: readonly Entry[]): DirectionByEntry {
  const directions: DirectionByEntry = new Map();
  for (const [label, group] of groupByLabel(entries)) {
    const negativeShare = getNegativeShare(group);
    // A credit column that holds every row, most of them negative, is a signed amount column.
    const isSignedColumn =
      label === 'credit' && group.length === entries.length && negativeShare > 0.5 && negativeShare < 1;
    if (!label || isSignedColumn) continue;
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
    if (Math.abs(changeMinor) === Math.abs(entry.writtenMinor))
      directions.set(entry, changeMinor < 0 ? 'debit' : 'credit');
  });
  return directions;
}

/** Reads the direction of unsigned amounts from the running balance, in the order that explains the most rows. */
export function readBalanceDirections(chronologies: readonly (readonly Entry[])[]): DirectionByEntry | undefined {
  const [best, secondLargestGroup] = chronologies
    .map(readBalanceChanges)
    .sort((first, second) => second.size - first.size);
  return best?.size === secondLargestGroup?.size ? undefined : best;
}
