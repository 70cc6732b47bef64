import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useTranslation } from '@/i18n';
import type { StoreProduct } from '@/services/billing';
import { usePurchases } from '../hooks/usePurchases';
import type { StoreProducts } from '../hooks/useStoreProducts';
import { isInProgress } from '../services/purchaseController';

interface OfferButtonProps {
  storeProducts: StoreProducts;
  selectedProduct?: StoreProduct;
}

export function OfferButton({ storeProducts, selectedProduct }: OfferButtonProps): ReactNode {
  const { t } = useTranslation();
  const { operation, outcome, buyProduct, submitUnfinishedPurchases } = usePurchases();
  if (isInProgress(outcome)) {
    return <Button label={t('pro.checkAgain')} onPress={submitUnfinishedPurchases} />;
  }
  if (!selectedProduct) {
    const canRetry = storeProducts.status === 'storeUnavailable';
    const label = t(canRetry ? 'common.actions.retry' : 'pro.subscribe');
    return <Button label={label} isDisabled={!canRetry} onPress={storeProducts.reloadProducts} />;
  }
  return (
    <Button
      label={t(`pro.subscribeFor.${selectedProduct.period}`, { price: selectedProduct.displayPrice })}
      isBusy={operation === 'buy'}
      isDisabled={operation === 'restore'}
      onPress={() => buyProduct(selectedProduct.id)}
    />
  );
}
