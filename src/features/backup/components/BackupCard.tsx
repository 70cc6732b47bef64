import { countBackupContents } from '@safi/core/backup';
import type { Instant } from '@safi/core/calendar';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, Icon, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData, useRecordStore } from '@/storage';

export function BackupCard({ lastCreatedAt }: { lastCreatedAt: Instant | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatInstant } = useFormatter();
  const store = useRecordStore();
  const data = usePersonalAccountData();
  const contents = useMemo(() => countBackupContents(store.listRecords(), data.profile.id), [store, data]);
  const figures = [
    { label: t('transactions.title'), count: contents.transactionCount },
    { label: t('common.tabs.wallets'), count: contents.walletCount },
    { label: t('backup.receipts'), count: contents.receiptCount },
  ];

  return (
    <GradientCard className="gap-5">
      <View className="flex-row items-center gap-3">
        <Icon icon={FileArchive} size={30} color="onPrimary" />
        <View className="flex-1">
          <Text variant="heading" color="onPrimary">
            {t('backup.headline')}
          </Text>
          <Text variant="caption" color="onPrimary">
            {lastCreatedAt === undefined
              ? t('backup.neverCreated')
              : t('backup.lastCreated', { time: formatInstant(lastCreatedAt) })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {figures.map(({ label, count }) => (
          <View key={label} accessible>
            <Text variant="title" color="onPrimary">
              {formatCount(count)}
            </Text>
            <Text variant="caption" color="onPrimary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}
