import type { BillingPeriod } from '@safi/core/records';

import type { Billing, PurchaseResult, StoreProduct, StorePurchase } from '@/services/billing';
import type { DeviceInfo } from '@/services/deviceInfo';
import { createEmitter } from '@/services/subscription';
import { createFakeProof } from './fakeStoreApis';

type PurchaseOutcome = PurchaseResult['outcome'] | 'failed';
type StoreAvailability = 'available' | 'unavailable' | 'unresponsive';

export interface FakeBilling extends Billing {
  /** The purchases of the store account. */
  purchases: StorePurchase[];
  setOutcome: (outcome: PurchaseOutcome) => void;
  setAvailability: (availability: StoreAvailability) => void;
  /** Adds a purchase without an event, as if it was made on another phone or while the app was closed. */
  addPurchase: (state: StorePurchase['state'], accountToken?: string, period?: BillingPeriod) => StorePurchase;
  approvePendingPurchases: () => void;
}

function listProducts(languageCode: string): StoreProduct[] {
  const formatPrice = (price: string): string => (languageCode === 'ar' ? `${price}\u00A0ج.م.` : `EGP\u00A0${price}`);
  return [
    { id: 'monthly', period: 'monthly', priceMicros: 99_000_000, displayPrice: formatPrice('99.00') },
    {
      id: 'yearly',
      period: 'yearly',
      priceMicros: 799_000_000,
      displayPrice: formatPrice('799.00'),
      displayPricePerMonth: formatPrice('66.58'),
    },
  ];
}

/** A store that takes no money. By default every purchase succeeds at once. */
export function createFakeBilling({ platform, getLanguageCode }: DeviceInfo): FakeBilling {
  const updates = createEmitter<void>();
  const purchases: StorePurchase[] = [];
  let outcome: PurchaseOutcome = 'purchased';
  let availability: StoreAvailability = 'available';
  let purchaseCount = 0;

  function recordPurchase(state: StorePurchase['state'], proof: string): StorePurchase {
    const purchase = { id: `purchase${purchaseCount}`, proof, state };
    purchaseCount += 1;
    purchases.push(purchase);
    return purchase;
  }

  function runPurchaseFlow(productId: string, accountToken: string, replaced?: StorePurchase): Promise<PurchaseResult> {
    const proof = createFakeProof(productId === 'monthly' ? 'monthly' : 'yearly', accountToken, replaced?.proof);
    if (outcome === 'failed') return Promise.reject(new Error('the store declined the payment'));
    if (outcome === 'pending') recordPurchase('pending', proof);
    if (outcome !== 'purchased') return Promise.resolve({ outcome });
    if (replaced) purchases.splice(purchases.indexOf(replaced), 1);
    return Promise.resolve({ outcome, purchase: recordPurchase('unfinished', proof) });
  }

  const replacePurchase: Billing['replacePurchase'] = (purchaseId, productId, accountToken) => {
    const replaced = purchases.find(({ id }) => id === purchaseId);
    if (!replaced) return Promise.reject(new Error(`no purchase has the id "${purchaseId}"`));
    return runPurchaseFlow(productId, accountToken, replaced);
  };

  return {
    store: platform === 'ios' ? 'appStore' : 'playStore',
    termsUrl: 'https://safi.example/terms',
    privacyUrl: 'https://safi.example/privacy',
    purchases,
    getProducts() {
      if (availability === 'unresponsive') return new Promise(() => undefined);
      return Promise.resolve(availability === 'available' ? listProducts(getLanguageCode()) : []);
    },
    purchaseProduct: (productId, accountToken) => runPurchaseFlow(productId, accountToken),
    replacePurchase: platform === 'android' ? replacePurchase : undefined,
    getPurchases: () => Promise.resolve(purchases.map((purchase) => ({ ...purchase }))),
    restorePurchases: () => Promise.resolve(true),
    finishPurchase(purchaseId) {
      for (const purchase of purchases) if (purchase.id === purchaseId) purchase.state = 'finished';
      return Promise.resolve();
    },
    subscribeToUpdates: updates.addListener,
    setOutcome: (nextOutcome) => {
      outcome = nextOutcome;
    },
    setAvailability: (nextAvailability) => {
      availability = nextAvailability;
    },
    addPurchase: (state, accountToken, period = 'yearly') =>
      recordPurchase(state, createFakeProof(period, accountToken)),
    approvePendingPurchases() {
      for (const purchase of purchases) if (purchase.state === 'pending') purchase.state = 'unfinished';
      updates.emitEvent();
    },
  };
}
