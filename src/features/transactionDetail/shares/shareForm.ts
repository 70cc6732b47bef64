import { MAX_NAME_LENGTH, type Transaction } from '@safi/core/records';
import { formatDecimal } from '@safi/core/money';
import { getEqualShare, getOwnShare, isSameName, type PersonAmount, type PersonShare } from '@safi/core/transactions';
import { z } from 'zod';

import { createAmountSchema, toErrorMessage } from '@/components';
import { parsePreviewAmount } from '@/shared';

export const SHARE_MODES = ['equal', 'amounts'] as const;

export interface ShareFormValues {
  mode: (typeof SHARE_MODES)[number];
  people: { name: string; amount: string }[];
}

/** `removedName` names a person whose debt was deleted. */
export function toShareFormValues(
  { amountMinor, currency }: Transaction,
  shares: readonly PersonShare[],
  removedName: string,
): ShareFormValues {
  const equalMinor = getEqualShare(amountMinor, shares.length);
  return {
    mode: shares.every((share) => share.amountMinor === equalMinor) ? 'equal' : 'amounts',
    people: shares.map((share) => ({
      name: share.debt?.name ?? removedName,
      amount: formatDecimal(share.amountMinor, currency),
    })),
  };
}

/** An amount that is not valid yet counts as 0. */
export function listPersonAmounts(
  { amountMinor, currency }: Transaction,
  { mode, people }: ShareFormValues,
): PersonAmount[] {
  return people.map(({ name, amount }) => ({
    name,
    amountMinor: mode === 'equal' ? getEqualShare(amountMinor, people.length) : parsePreviewAmount(amount, currency),
  }));
}

export function createShareSchema(
  purchase: Transaction,
  values: ShareFormValues,
): z.ZodType<PersonAmount[], ShareFormValues> {
  const people = listPersonAmounts(purchase, values);
  const amount = values.mode === 'equal' ? z.string() : createAmountSchema(purchase.currency);
  return z
    .object({ mode: z.enum(SHARE_MODES), people: z.array(z.object({ name: z.string(), amount })) })
    .refine(() => getOwnShare(purchase.amountMinor, people) >= 0, {
      path: ['people', people.length - 1, 'amount'],
      message: toErrorMessage('shares.errors.overTotal'),
    })
    .transform(() => people.filter(({ amountMinor }) => amountMinor > 0));
}

export function createPersonSchema(takenNames: readonly string[]): z.ZodType<{ name: string }, { name: string }> {
  const isFree = (name: string): boolean => !takenNames.some((takenName) => isSameName(takenName, name));
  return z.object({
    name: z.string().trim().min(1).max(MAX_NAME_LENGTH).refine(isFree, toErrorMessage('shares.errors.repeatedName')),
  });
}
