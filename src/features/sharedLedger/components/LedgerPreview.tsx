import type { Ledger } from '@safi/core/records';
import { getLocalizedCurrencyName } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { MemberAvatarStack, type LedgerMembers } from './MemberAvatar';

/** A `LedgerCard` without figures, short enough for a sheet above the keyboard. */
export function LedgerPreview({ ledger }: { ledger: LedgerMembers & Pick<Ledger, 'name' | 'currency'> }): ReactNode {
  const { language } = useTranslation();
  return (
    <GradientCard tint="purple" className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="heading" color="onPrimary" numberOfLines={2}>
          {ledger.name}
        </Text>
        <Text variant="caption" color="onPrimary">
          {getLocalizedCurrencyName(ledger.currency, language)}
        </Text>
      </View>
      <MemberAvatarStack ledger={ledger} />
    </GradientCard>
  );
}
