import { ApiError } from '@safi/core/api';

import { reportError } from '@/diagnostics';
import type { Billing, StorePurchase } from '@/services/billing';
import type { ServerFunctions } from '@/services/serverFunctions';

/** In order of precedence: the first that applies to any purchase describes them all. */
const SUBMISSION_OUTCOMES = ['succeeded', 'unverified', 'otherAccount', 'pending', 'invalid', 'noPurchase'] as const;
export type SubmissionOutcome = (typeof SUBMISSION_OUTCOMES)[number];

export interface PurchaseServices {
  billing: Billing;
  serverFunctions: ServerFunctions;
}

async function submitPurchase(
  { billing, serverFunctions }: PurchaseServices,
  { id, proof, state }: StorePurchase,
): Promise<SubmissionOutcome> {
  if (state === 'pending') return 'pending';
  try {
    const { isActive } = await serverFunctions.callFunction('verifyPurchase', { store: billing.store, proof });
    // The store is the retry queue: it reports a purchase as unfinished until the server has recorded it.
    if (state === 'unfinished') await billing.finishPurchase(id);
    return isActive ? 'succeeded' : 'noPurchase';
  } catch (error) {
    reportError('verifyPurchase', error);
    const code = error instanceof ApiError ? error.code : undefined;
    if (code === 'purchaseOwnedByOtherAccount') return 'otherAccount';
    return code === 'invalidPurchase' ? 'invalid' : 'unverified';
  }
}

/** Sends each of `purchases` to the server for verification. Never rejects. */
export async function submitPurchases(
  services: PurchaseServices,
  purchases: readonly StorePurchase[],
): Promise<SubmissionOutcome> {
  const outcomes: SubmissionOutcome[] = [];
  for (const purchase of purchases) outcomes.push(await submitPurchase(services, purchase));
  return SUBMISSION_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'noPurchase';
}
