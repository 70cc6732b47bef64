import type { ProFeature } from '@safi/core/account';
import { FREE_CAPTURE_LIMIT, getQuotaUsage, listWaitingCaptures } from '@safi/core/capture';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusPill, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { usePlan } from '../hooks/usePlan';

function useQuotaMessage(): string {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const { usedCount, remainingCount } = getQuotaUsage(data, useNow());
  if (remainingCount > 0) return t('pro.quota.used', { used: usedCount, limit: FREE_CAPTURE_LIMIT });

  const exhaustedMessage = t('pro.quota.exhausted', { limit: FREE_CAPTURE_LIMIT });
  const count = listWaitingCaptures(data).length;
  return count === 0 ? exhaustedMessage : `${exhaustedMessage} ${t('pro.quota.waiting', { count })}`;
}

/** Leads with the `feature` that the user tapped. */
export function OfferHeader({ feature }: { feature?: ProFeature }): ReactNode {
  const { t } = useTranslation();
  const { kind, summary } = usePlan();
  const quotaMessage = useQuotaMessage();
  const topic = feature ?? (kind === 'lapsed' ? 'lapsed' : 'general');
  return (
    <View className="gap-1.5">
      <View className="mb-1 flex-row flex-wrap gap-2">
        <StatusPill label={t('common.states.safiPro')} tint="amber" icon={Crown} />
        {kind === 'lapsed' && <StatusPill label={summary} />}
      </View>
      <Text role="heading" variant="display">
        {t(`pro.headlines.${topic}`)}
      </Text>
      <Text variant="callout" color="secondary">
        {topic === 'unlimitedCapture' ? quotaMessage : t(`pro.descriptions.${topic}`)}
      </Text>
    </View>
  );
}
