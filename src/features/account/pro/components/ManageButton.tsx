import type { StoreName } from '@safi/core/records';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { Button } from '@/components';
import { useTranslation } from '@/i18n';
import { SUBSCRIPTIONS_URLS } from '@/services/billing';
import { useServices } from '@/services/services';

export function ManageButton({
  store,
  variant,
}: {
  store: StoreName;
  variant: 'primary' | 'tonal' | 'plain';
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <Button
      label={t('pro.manage', { store: t(`pro.stores.${store}`) })}
      icon={ExternalLink}
      variant={variant}
      size={variant === 'plain' ? 'small' : 'large'}
      onPress={() => links.openUrl(SUBSCRIPTIONS_URLS[store])}
    />
  );
}
