import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, ItemRow, showToast, useIsOnline } from '@/components';
import { useTranslation } from '@/i18n';
import { useSyncNow } from '@/sync';
import { useClaimDevice, useIsDeviceReplaced } from '../hooks/useDeviceClaim';
import { useProFeature } from '../pro/hooks/useProFeature';

/** Renders nothing unless another phone has taken over a free account. */
export function ReplacedDeviceCard(): ReactNode {
  const { t } = useTranslation();
  const { openPro } = useProFeature('multiDeviceSync');
  const isOnline = useIsOnline();
  const isReplaced = useIsDeviceReplaced();
  const claimDevice = useClaimDevice();
  const syncNow = useSyncNow();
  if (!isReplaced) return null;

  async function activateDevice(): Promise<void> {
    if (!isOnline) return showToast({ message: t('common.states.needsConnectionMessage'), kind: 'error' });
    await claimDevice();
    await syncNow();
    showToast({ message: t('account.replaced.done') });
  }

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={Smartphone}
        tint="amber"
        title={t('account.replaced.title')}
        subtitle={t('account.replaced.message')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button size="small" className="grow" label={t('account.replaced.activate')} onPress={activateDevice} />
        <Button size="small" className="grow" variant="tonal" label={t('account.replaced.seePro')} onPress={openPro} />
      </View>
    </Card>
  );
}
