import type { ReactNode } from 'react';

import { Button, LinkButton, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { StoreProduct } from '../../../services/billing';
import { useServices } from '../../../services/services';
import { usePurchases } from '../hooks/usePurchases';
import type { StoreProducts } from '../hooks/useStoreProducts';
import { isInProgress } from '../services/purchaseController';
import { LegalLinks } from './LegalLinks';

interface OfferFooterProps {
  storeProducts: StoreProducts;
  selectedProduct?: StoreProduct;
}

function MainButton({ storeProducts, selectedProduct }: OfferFooterProps): ReactNode {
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

export function OfferFooter(props: OfferFooterProps): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { operation, restorePurchases } = usePurchases();
  return (
    <>
      <MainButton {...props} />
      <Text variant="caption" align="center">
        {t('pro.renewalTerms', { store: t(`pro.stores.${billing.store}`) })}
      </Text>
      <LegalLinks>
        <LinkButton label={t(operation === 'restore' ? 'pro.restoring' : 'pro.restore')} onPress={restorePurchases} />
      </LegalLinks>
    </>
  );
}
