import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';
import type { ShopperName } from './FlagPriceSheet';

export function FlagButton({
  onFlag,
  ...shopperName
}: ShopperName & { onFlag: (name: ShopperName) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Flag}
      variant="plain"
      color="secondary"
      className="-mx-2"
      accessibilityLabel={t('prices.flag.open', { name: shopperName.name })}
      onPress={() => onFlag(shopperName)}
    />
  );
}
