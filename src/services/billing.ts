import type { BillingPeriod, StoreName } from '@safi/core/records';

import type { Subscribe } from './subscription';

/** The page on which a store's customer changes or cancels a subscription. */
export const SUBSCRIPTIONS_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

export interface StoreProduct {
  id: string;
  period: BillingPeriod;
  /** Millionths of the storefront's currency unit. */
  priceMicros: number;
  /** Localized by the store, with the currency. */
  displayPrice: string;
  /** A twelfth of the price of a yearly product. */
  displayPricePerMonth?: string;
}

export interface StorePurchase {
  id: string;
  /** What the server verifies: a signed App Store transaction or a Play purchase token. */
  proof: string;
  /** `pending` is not paid yet. The store keeps a paid purchase `unfinished`, across restarts, until the grant. */
  state: 'pending' | 'unfinished' | 'finished';
}

export type PurchaseResult =
  { outcome: 'purchased'; purchase: StorePurchase } | { outcome: 'pending' | 'cancelled' | 'storeUnavailable' };

/** The phone's app store. It takes payments; only the server grants Pro. */
export interface Billing {
  store: StoreName;
  termsUrl?: string;
  privacyUrl?: string;
  /** Omits a product that the store does not sell to this user. */
  getProducts: () => Promise<StoreProduct[]>;
  purchaseProduct: (productId: string, accountToken: string) => Promise<PurchaseResult>;
  /**
   * Changes the product of a subscription. The new price applies from the next renewal.
   * Absent for the App Store, whose own page offers the change.
   */
  replacePurchase?: (purchaseId: string, productId: string, accountToken: string) => Promise<PurchaseResult>;
  /** Returns the current and the unfinished purchases of the store account, without a prompt. */
  getPurchases: () => Promise<StorePurchase[]>;
  /** Refreshes `getPurchases`. It can ask for the store password, and resolves to false when the user cancels. */
  restorePurchases: () => Promise<boolean>;
  finishPurchase: (purchaseId: string) => Promise<void>;
  /** Reports a change outside `purchaseProduct`, such as an approved pending payment or a renewal. */
  subscribeToUpdates: Subscribe<void>;
}
