import { ApiError } from '@safi/core/api';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createErrorReporter, reportError } from '@/diagnostics';
import type { PurchaseResult, StorePurchase } from '@/services/billing';
import { submitPurchases, type PurchaseServices, type SubmissionOutcome } from './submitPurchases';

export type PurchaseOutcome =
  SubmissionOutcome | 'cancelled' | 'failed' | 'restoreFailed' | 'offline' | 'signInExpired' | 'storeUnavailable';

export interface PurchaseState {
  /** The operation that the user is waiting for. */
  operation?: 'buy' | 'switch' | 'restore';
  outcome?: PurchaseOutcome;
}

/** No method rejects: each reports through `state`. */
export interface PurchaseController {
  state: StoreApi<PurchaseState>;
  buyProduct: (productId: string) => Promise<void>;
  /** Replaces the current subscription with `productId`. */
  switchProduct: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Sends the purchases that are paid but not granted yet. It opens no store dialog. */
  submitUnfinishedPurchases: () => Promise<void>;
  /** Keeps an outcome that describes a purchase in progress. */
  dismissOutcome: () => void;
}

export function isInProgress(outcome: PurchaseOutcome | undefined): boolean {
  return outcome === 'unverified' || outcome === 'pending';
}

function handlePurchaseError(error: unknown): PurchaseOutcome {
  reportError('buyProduct', error);
  const code = error instanceof ApiError ? error.code : undefined;
  if (code === 'network') return 'offline';
  if (code === 'unauthenticated') return 'signInExpired';
  return code === 'billingUnavailable' ? 'storeUnavailable' : 'failed';
}

/** `pullEntitlement` fetches the entitlement that the server has just written, and must not reject. */
export function createPurchaseController(
  services: PurchaseServices,
  pullEntitlement: () => Promise<void>,
): PurchaseController {
  const { billing, serverFunctions } = services;
  const state = createStore<PurchaseState>(() => ({}));
  // The store's dialog sends the app to the background and back, which must not submit the same purchase in parallel.
  const mutex = new Mutex();

  async function submitAndPull(purchases: readonly StorePurchase[]): Promise<SubmissionOutcome> {
    const outcome = await submitPurchases(services, purchases);
    if (outcome === 'succeeded') await pullEntitlement();
    return outcome;
  }

  async function submitResult(result: PurchaseResult): Promise<PurchaseOutcome> {
    return result.outcome === 'purchased' ? submitAndPull([result.purchase]) : result.outcome;
  }

  async function buyProduct(productId: string): Promise<PurchaseOutcome> {
    const [{ accountToken }, existingPurchases] = await Promise.all([
      serverFunctions.callFunction('getAccountToken', { store: billing.store }),
      billing.getPurchases(),
    ]);
    // A store account that already pays for Pro must not be charged a second time.
    const existingOutcome = await submitAndPull(existingPurchases);
    if (existingOutcome !== 'noPurchase' && existingOutcome !== 'invalid') return existingOutcome;

    return submitResult(await billing.purchaseProduct(productId, accountToken));
  }

  async function switchProduct(productId: string): Promise<PurchaseOutcome> {
    if (!billing.replacePurchase) return 'storeUnavailable';
    const { accountToken } = await serverFunctions.callFunction('getAccountToken', { store: billing.store });
    const currentPurchase = (await billing.getPurchases()).find((purchase) => purchase.state !== 'pending');
    if (!currentPurchase) return 'noPurchase';
    // The store account's purchase can belong to another Safi account, which would lose it.
    const currentOutcome = await submitPurchases(services, [currentPurchase]);
    if (currentOutcome === 'unverified') return 'storeUnavailable';
    if (currentOutcome !== 'succeeded') return currentOutcome;

    return submitResult(await billing.replacePurchase(currentPurchase.id, productId, accountToken));
  }

  async function restorePurchases(): Promise<PurchaseOutcome | undefined> {
    return (await billing.restorePurchases()) ? submitAndPull(await billing.getPurchases()) : undefined;
  }

  async function submitUnfinishedPurchases(): Promise<void> {
    // An unreachable store keeps its purchases for the next attempt.
    const purchases = await billing.getPurchases().catch(createErrorReporter('getPurchases'));
    if (!purchases) return;

    // A store notification can complete the purchase in progress, which the store then lists as finished.
    const isWaiting = isInProgress(state.getState().outcome);
    const outcome = await submitAndPull(purchases.filter((purchase) => isWaiting || purchase.state !== 'finished'));
    const needsNotice = outcome !== 'succeeded' && outcome !== 'noPurchase';
    if (isWaiting || isInProgress(outcome)) state.setState({ outcome: needsNotice ? outcome : undefined });
  }

  async function runOperation(
    operation: PurchaseState['operation'],
    getOutcome: () => Promise<PurchaseOutcome | undefined>,
  ): Promise<void> {
    if (state.getState().operation) return;
    state.setState({ operation, outcome: undefined });
    state.setState({ outcome: await mutex.runExclusive(getOutcome), operation: undefined });
  }

  return {
    state,
    buyProduct: (productId) => runOperation('buy', () => buyProduct(productId).catch(handlePurchaseError)),
    switchProduct: (productId) => runOperation('switch', () => switchProduct(productId).catch(handlePurchaseError)),
    restorePurchases: () =>
      runOperation('restore', () => restorePurchases().catch(createErrorReporter('restorePurchases', 'restoreFailed'))),
    submitUnfinishedPurchases: () => mutex.runExclusive(submitUnfinishedPurchases),
    dismissOutcome() {
      if (!isInProgress(state.getState().outcome)) state.setState({ outcome: undefined });
    },
  };
}
