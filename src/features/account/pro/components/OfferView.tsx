import type { ProFeature } from '@safi/core/account';
import type { BillingPeriod } from '@safi/core/records';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen, useIsStacked } from '@/components';
import { useServices } from '@/services/services';
import { usePlan } from '../hooks/usePlan';
import { usePurchases } from '../hooks/usePurchases';
import { useStoreProducts } from '../hooks/useStoreProducts';
import { isInProgress } from '../services/purchaseController';
import { BenefitList } from './BenefitList';
import { ManageButton } from './ManageButton';
import { MissingPrices } from './MissingPrices';
import { OfferButton } from './OfferButton';
import { OfferHeader } from './OfferHeader';
import { OfferTerms } from './OfferTerms';
import { OutcomeCard } from './OutcomeCard';
import { ProductOptions } from './ProductOptions';

/** In a shorter window, and with large text, the benefits would push the prices out of view, so they follow them. */
const MIN_TALL_WINDOW_HEIGHT = 800;

export function OfferView({ feature }: { feature?: ProFeature }): ReactNode {
  const { billing } = useServices();
  const { kind } = usePlan();
  const { operation, outcome } = usePurchases();
  const storeProducts = useStoreProducts();
  const [preferredPeriod, setPreferredPeriod] = useState<BillingPeriod>('yearly');
  const { status, products } = storeProducts;
  const selectedProduct = products.find(({ period }) => period === preferredPeriod) ?? products[0];
  const canBuy = !isInProgress(outcome);
  // With large text, terms in the footer would cover half of the screen.
  const hasLargeText = useIsStacked();
  const areBenefitsFirst = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT && !hasLargeText;
  // The screen has room for two of the outcome, the benefits and the prices.
  const benefits = (!outcome || !canBuy) && <BenefitList leadingFeature={feature} />;

  return (
    <Screen
      // Resets the scroll offset, which could hide a new outcome.
      key={outcome}
      backButton="close"
      hasOfflineBanner={false}
      footer={
        <>
          <OfferButton storeProducts={storeProducts} selectedProduct={selectedProduct} />
          {!hasLargeText && <OfferTerms />}
        </>
      }
    >
      <OfferHeader feature={feature} />
      {outcome && outcome !== 'succeeded' && <OutcomeCard outcome={outcome} />}
      {areBenefitsFirst && benefits}
      {canBuy && status !== 'ready' && <MissingPrices status={status} />}
      {canBuy && selectedProduct && (
        <ProductOptions
          products={products}
          selectedPeriod={selectedProduct.period}
          isDisabled={operation !== undefined}
          onSelect={setPreferredPeriod}
        />
      )}
      {!areBenefitsFirst && benefits}
      {/* A subscription that is paused or on hold resumes in the store. */}
      {kind === 'lapsed' && <ManageButton store={billing.store} variant="plain" />}
      {hasLargeText && <OfferTerms />}
    </Screen>
  );
}
