import { splitIntoTokens } from '@safi/core/language';
import type { Debt } from '@safi/core/records';

/** The attached preposition of "رجعت لعمر". */
export const RECIPIENT_PREFIX = /^ل+/;

export function getPersonKey(name: string): string {
  return splitIntoTokens(name).join(' ').replace(RECIPIENT_PREFIX, '');
}

/** Returns the debts of the person `name` in `direction`, newest first. */
export function listPersonDebts(debts: readonly Debt[], name: string, direction: Debt['direction']): Debt[] {
  return debts
    .filter((debt) => debt.direction === direction && getPersonKey(debt.name) === getPersonKey(name))
    .sort((first, second) => second.createdAt - first.createdAt);
}
