import { addMonths } from '@safi/core/calendar';
import { FREE_CAPTURE_LIMIT, type QuotaUsage } from '@safi/core/capture';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, LinkButton, ProgressBar, Text } from '@/components';
import { useProFeature } from '@/features/account';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';

/** The free plan's usage in this calendar month. Renders nothing with Pro. */
export function QuotaMeter({ usage, className }: { usage: QuotaUsage; className?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { isUnlocked, openPro } = useProFeature('unlimitedCapture');
  if (isUnlocked) return null;

  const isExhausted = usage.remainingCount === 0;
  const usedCount = FREE_CAPTURE_LIMIT - usage.remainingCount;
  const label = t('inbox.quota.used', { used: usedCount, limit: FREE_CAPTURE_LIMIT });
  const resetDate = addMonths(today, 1, 1);

  return (
    <Card className={className}>
      <View className="-mt-3 flex-row items-center gap-3">
        <Text variant="bodyStrong" className="flex-1 py-2">
          {label}
        </Text>
        <LinkButton label={t('common.actions.seePro')} onPress={openPro} />
      </View>
      <ProgressBar
        ratio={usedCount / FREE_CAPTURE_LIMIT}
        tint={isExhausted ? 'amber' : 'blue'}
        accessibilityLabel={label}
      />
      <Text variant="caption" className="mt-1.5">
        {t(isExhausted ? 'inbox.quota.exhausted' : 'inbox.quota.resets', { date: formatDate(resetDate, 'long') })}
      </Text>
    </Card>
  );
}
