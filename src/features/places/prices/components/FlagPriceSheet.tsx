import type { RequestOf } from '@safi/core/api';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { Button, Notice, Sheet, showToast, Text, useIsOnline } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

/** A shop's or a product's name that another shopper wrote. */
export interface ShopperName {
  name: string;
  reportKey: string;
}

interface FlagPriceSheetProps extends ShopperName, RequestOf<'findPrices'> {
  onFlagged: () => Promise<unknown>;
  onClose: () => void;
}

export function FlagPriceSheet({ name, onFlagged, onClose, ...request }: FlagPriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { serverFunctions } = useServices();
  const isOnline = useIsOnline();

  async function flagPrice(isAbusive: boolean): Promise<void> {
    await serverFunctions.callFunction('flagPrice', { ...request, isAbusive });
    await onFlagged();
    onClose();
    showToast({ message: t(isAbusive ? 'prices.flag.reported' : 'prices.flag.hidden') });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={name}
      footer={
        <>
          <Button
            icon={EyeOff}
            label={t('prices.flag.hide')}
            variant="tonal"
            isDisabled={!isOnline}
            onPress={() => flagPrice(false)}
          />
          <Button
            icon={Flag}
            label={t('prices.flag.report')}
            variant="danger"
            isDisabled={!isOnline}
            onPress={() => flagPrice(true)}
          />
        </>
      }
    >
      <Text variant="callout" color="secondary">
        {t('prices.flag.message')}
      </Text>
      {!isOnline && <Notice tint="amber" message={t('prices.report.errors.network')} />}
    </Sheet>
  );
}
