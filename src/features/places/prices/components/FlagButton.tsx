import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components';
import { useTranslation } from '@/i18n';
import type { ShopperName } from './FlagPriceSheet';

export function FlagButton({
  onFlag,
  ...shopperName
}: ShopperName & { onFlag: (name: ShopperName) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkButton
      icon={Flag}
      color="secondary"
      className="-my-1.5 self-start"
      label={t('prices.flag.link')}
      accessibilityLabel={t('prices.flag.open', { name: shopperName.name })}
      onPress={() => onFlag(shopperName)}
    />
  );
}
