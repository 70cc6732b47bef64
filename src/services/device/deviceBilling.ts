import { billingPeriodSchema } from '@safi/core/records';
import { requireNativeModule, type NativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Billing, StoreProduct } from '../billing';

/** The module in modules/store-billing. */
interface StoreBillingModule
  extends
    InstanceType<typeof NativeModule<{ onPurchasesUpdated: () => void }>>,
    Pick<Billing, 'purchaseProduct' | 'replacePurchase' | 'getPurchases' | 'restorePurchases' | 'finishPurchase'> {
  getProducts: (productIds: string[]) => Promise<Omit<StoreProduct, 'period'>[]>;
}

const settingsSchema = z
  .object({
    productIds: z
      .object({ monthly: z.string().default('safi_pro_monthly'), yearly: z.string().default('safi_pro_yearly') })
      .prefault({}),
    termsUrl: z.string().optional(),
    privacyUrl: z.string().optional(),
  })
  .prefault({});

export function createDeviceBilling(): Billing {
  const nativeModule = requireNativeModule<StoreBillingModule>('StoreBilling');
  const { productIds, termsUrl, privacyUrl } = settingsSchema.parse(Constants.expoConfig?.extra?.billing);

  return {
    store: Platform.OS === 'ios' ? 'appStore' : 'playStore',
    termsUrl,
    privacyUrl,
    async getProducts() {
      const products = await nativeModule.getProducts(Object.values(productIds));
      return billingPeriodSchema.options.flatMap((period) =>
        products.filter(({ id }) => id === productIds[period]).map((product) => ({ ...product, period })),
      );
    },
    purchaseProduct: nativeModule.purchaseProduct,
    replacePurchase: nativeModule.replacePurchase,
    getPurchases: nativeModule.getPurchases,
    restorePurchases: nativeModule.restorePurchases,
    finishPurchase: nativeModule.finishPurchase,
    subscribeToUpdates: (listener) => {
      const subscription = nativeModule.addListener('onPurchasesUpdated', () => listener());
      return () => subscription.remove();
    },
  };
}
