import type { ReactNode } from 'react';

import { LinkButton, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { usePurchases } from '../hooks/usePurchases';
import { LegalLinks } from './LegalLinks';

export function OfferTerms(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { operation, restorePurchases } = usePurchases();
  return (
    <>
      <Text variant="caption" align="center">
        {t('pro.renewalTerms', { store: t(`pro.stores.${billing.store}`) })}
      </Text>
      <LegalLinks>
        <LinkButton label={t(operation === 'restore' ? 'pro.restoring' : 'pro.restore')} onPress={restorePurchases} />
      </LegalLinks>
    </>
  );
}
