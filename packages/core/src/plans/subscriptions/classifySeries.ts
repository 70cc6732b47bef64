import { createKeySet, splitIntoTokens } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { PAYEE_WORDS } from './payeeWords';
import { hasVaryingAmount, type Series } from './series';

/** A `subscription` can be cancelled; a `bill` cannot. `circle` and `installment` are bills that may end. */
export type RepeatingKind = 'salary' | 'income' | 'subscription' | 'bill' | 'circle' | 'installment';

const BILL_CATEGORY_IDS = ['bills', 'housing', 'education', 'paymentPlans', 'fees'];
/** Regular visits to such shops are a habit, and nothing is due. */
const HABIT_CATEGORY_IDS = ['food', 'groceries', 'fuel', 'transport'];
const MAX_SIMILAR_AMOUNT_RATIO = 1.25;
/** So many payments on schedule are no coincidence, whatever their amounts. */
const CERTAIN_PAYMENT_COUNT = 5;

const getWordsByKind = createLazyGetter(() =>
  (['circle', 'installment', 'bill'] as const).map((kind) => ({ kind, words: createKeySet(PAYEE_WORDS[kind]) })),
);

/** Returns the kind that a word in one of a payee's `names` gives. */
export function findPayeeKind(names: Iterable<string>): keyof typeof PAYEE_WORDS | undefined {
  const nameWords = [...names].flatMap((name) => splitIntoTokens(name.replace(/['’]/g, '')));
  return getWordsByKind().find(({ words }) => nameWords.some((word) => words.has(word)))?.kind;
}

export function classifySeries({ payments }: Series): RepeatingKind {
  const hasCategory = (categoryIds: string[]): boolean =>
    payments.some(({ categoryId }) => categoryIds.includes(categoryId));
  if (payments[0].direction === 'credit') return hasCategory(['salary']) ? 'salary' : 'income';

  const namedKind = findPayeeKind(new Set(payments.flatMap(({ merchant = '', note = '' }) => [merchant, note])));
  if (namedKind && !hasCategory(HABIT_CATEGORY_IDS)) return namedKind;
  const isTransfer = payments.some(({ type, merchant }) => type === 'transfer' || merchant === undefined);
  return isTransfer || hasCategory(BILL_CATEGORY_IDS) ? 'bill' : 'subscription';
}

/** True when the next payment is certain enough to set money aside for it. */
export function isPredictable(series: Series, kind: RepeatingKind): boolean {
  const { payments } = series;
  const [{ categoryId }] = payments;
  // Two equal transfers and a third of another amount are often a coincidence.
  const hasFixedPrice =
    !hasVaryingAmount(series) && (kind === 'subscription' || payments.length > series.cadence.minPaymentCount);
  if (hasFixedPrice || kind === 'salary' || BILL_CATEGORY_IDS.includes(categoryId)) return true;
  if ([...HABIT_CATEGORY_IDS, 'shopping'].includes(categoryId) && kind === 'subscription') return false;
  const amounts = payments.map(({ amountMinor }) => amountMinor);
  return (
    payments.length >= CERTAIN_PAYMENT_COUNT || Math.max(...amounts) <= Math.min(...amounts) * MAX_SIMILAR_AMOUNT_RATIO
  );
}
