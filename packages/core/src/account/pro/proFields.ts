import type { Transaction } from '@safi/core/records';

/** Adding one of these to a transaction needs Pro. rules/pro.rules repeats the list. */
const PRO_FIELDS = ['receiptPath', 'tripId'] as const;
type ProField = (typeof PRO_FIELDS)[number];

export function listAddedProFields(transaction: Transaction, existing: Transaction | undefined): ProField[] {
  return PRO_FIELDS.filter((field) => transaction[field] !== undefined && existing?.[field] === undefined);
}

/** Moves the fields that need Pro to `deferredProFields`. Returns `transaction` itself when it adds none. */
export function deferProFields(transaction: Transaction, existing: Transaction | undefined): Transaction {
  return listAddedProFields(transaction, existing).reduce(
    (result, field) => ({
      ...result,
      [field]: undefined,
      deferredProFields: { ...result.deferredProFields, [field]: result[field] },
    }),
    transaction,
  );
}

/** A value that the user has set since wins over a deferred one. */
export function applyDeferredProFields({ deferredProFields, ...transaction }: Transaction): Transaction {
  return {
    ...transaction,
    receiptPath: transaction.receiptPath ?? deferredProFields?.receiptPath,
    tripId: transaction.tripId ?? deferredProFields?.tripId,
  };
}

/** A deferred receipt stays readable. */
export function findReceiptPath({ receiptPath, deferredProFields }: Transaction): string | undefined {
  return receiptPath ?? deferredProFields?.receiptPath;
}

/** Replaces or removes the receipt, a deferred one too. */
export function setReceiptPath(transaction: Transaction, receiptPath: string | undefined): Transaction {
  const tripId = transaction.deferredProFields?.tripId;
  return { ...transaction, receiptPath, deferredProFields: tripId === undefined ? undefined : { tripId } };
}
