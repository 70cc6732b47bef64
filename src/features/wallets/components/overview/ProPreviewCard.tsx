import type { NetWorth } from '@safi/core/wallets';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Button, Card, ItemRow, KeyValueRow } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';

/** Shows a free account what its net worth would be with the wallets that only Pro counts. */
export function ProPreviewCard({ netWorth, currency }: { netWorth: NetWorth; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { openPro } = useProFeature('assetWallets');
  const { lockedHoldings, proTotalMinor } = netWorth;

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={Crown}
        tint="amber"
        title={t('wallets.pro.title', { count: lockedHoldings.length })}
        subtitle={t('wallets.pro.message')}
      />
      {lockedHoldings.every(({ missingRate }) => !missingRate) && (
        <View className="rounded-inset bg-background px-3 py-2">
          <KeyValueRow
            label={t('wallets.pro.preview')}
            value={<AmountText amountMinor={proTotalMinor} currency={currency} hasCurrencyLabel />}
          />
        </View>
      )}
      <Button label={t('common.actions.seePro')} variant="tonal" size="small" onPress={openPro} />
    </Card>
  );
}
