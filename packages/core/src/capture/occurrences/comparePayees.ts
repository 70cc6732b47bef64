import { omitGenericBillWords } from '@safi/core/plans';
import type { Draft, Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { getRuleKey } from '../learning/merchantRules';
import { hasNameConflict, listNameWords } from '../names/compareNames';
import { comparePersons } from '../names/comparePersons';

/**
 * - `similar`: two full names share only their first name.
 * - `unknown`: one is a name and the other a phone or account number.
 */
export type PayeeComparison = 'same' | 'similar' | 'other' | 'unknown';

export function isTypedEntry({ source }: Draft<Transaction>): boolean {
  return source === 'manual' || source === 'voice';
}

/** Returns the counterparty as the bank stated it, which a rename does not change, or else as the user typed it. */
export function findPayee(batch: Batch, { captureId, merchant }: Draft<Transaction>): string | undefined {
  return captureId === undefined ? merchant : batch.captures.findById(captureId)?.parsed?.merchant;
}

/** A phone number has no merchant key. */
export function getPayeeKey(payee: string): string {
  return getRuleKey(payee) || payee;
}

/** `isPerson` selects the comparison of personal names, which works across scripts and needs more than a first name. */
export function comparePayees(payee: string, knownPayee: string, isPerson: boolean): PayeeComparison {
  if (payee === knownPayee) return 'same';
  const numberCount = [payee, knownPayee].filter((name) => listNameWords(name).length === 0).length;
  if (numberCount === 1) return 'unknown';
  const relation = isPerson ? comparePersons(payee, knownPayee) : 'different';
  if (relation !== 'different') return relation === 'namesake' ? 'similar' : 'same';
  return hasNameConflict(omitGenericBillWords(payee), omitGenericBillWords(knownPayee)) ? 'other' : 'same';
}
