import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { Transaction } from '@safi/core/records';

import type { CategoryAmount } from './spending';

type CategoryFields = Pick<Transaction, 'categoryId' | 'splits'>;

/** Keeps `categoryId` while it is one of `parts`. A single part is stored as a plain category. */
export function toCategoryFields(categoryId: string, parts: CategoryAmount[]): CategoryFields {
  const mainPart = parts.find((part) => part.categoryId === categoryId) ?? parts[0];
  return { categoryId: mainPart?.categoryId ?? categoryId, splits: parts.length > 1 ? parts : undefined };
}

/** Scales the splits to sum to exactly `amountMinor`. A split that rounds to 0 is dropped. */
export function rescaleSplits({ categoryId, splits }: CategoryFields, amountMinor: number): CategoryFields {
  let remainingWeight = sumBy(splits ?? [], (split) => split.amountMinor);
  if (!splits || remainingWeight === amountMinor) return { categoryId, splits };

  const parts: CategoryAmount[] = [];
  let remainingMinor = amountMinor;
  for (const split of splits) {
    const partMinor = scaleAmount(remainingMinor, split.amountMinor, remainingWeight);
    if (partMinor > 0) parts.push({ ...split, amountMinor: partMinor });
    remainingMinor -= partMinor;
    remainingWeight -= split.amountMinor;
  }
  return toCategoryFields(categoryId, parts);
}
