import type { Ledger } from '@safi/core/records';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, Icon, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { MemberAvatarStack, type LedgerMembers } from './MemberAvatar';

interface LedgerCardProps {
  ledger: LedgerMembers & Pick<Ledger, 'name' | 'currency'>;
  spentMinor: number;
  periodLabel: string;
  isActive?: boolean;
  onPress?: () => void;
}

export function LedgerCard({ ledger, spentMinor, periodLabel, isActive, onPress }: LedgerCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  return (
    <GradientCard tint="purple" className="gap-4" onPress={onPress}>
      <View className="flex-row items-center gap-1.5">
        <Text variant="heading" color="onPrimary" className="flex-1">
          {ledger.name}
        </Text>
        {isActive && (
          <>
            <Icon icon={CircleCheck} size={15} color="onPrimary" />
            <Text variant="caption" weight="semibold" color="onPrimary">
              {t('sharedLedger.list.active')}
            </Text>
          </>
        )}
      </View>
      <View>
        <Text variant="caption" color="onPrimary">
          {formatDetails(t('sharedLedger.detail.spent'), periodLabel)}
        </Text>
        <AmountText
          amountMinor={spentMinor}
          currency={ledger.currency}
          size="large"
          color="onPrimary"
          hasCurrencyLabel
        />
      </View>
      <View className="flex-row items-center gap-2">
        <MemberAvatarStack ledger={ledger} />
        <Text variant="caption" color="onPrimary" className="flex-1">
          {t('sharedLedger.memberCount', { count: ledger.memberIds.length })}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="onPrimary" />}
      </View>
    </GradientCard>
  );
}
