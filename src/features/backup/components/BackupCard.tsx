import type { Instant } from '@safi/core/calendar';
import { listReceiptPaths, selectBackupRecords } from '@safi/core/backup';
import type { CollectionName, StoredRecord } from '@safi/core/records';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard, Icon, Text } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { usePersonalAccountData, useRecordStore } from '../../../storage';

function countRecords(records: readonly StoredRecord[], name: CollectionName): number {
  return records.filter(({ collection, record }) => collection === name && !record.deleted).length;
}

export function BackupCard({ lastCreatedAt }: { lastCreatedAt: Instant | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { profile } = usePersonalAccountData();
  const records = selectBackupRecords(useRecordStore().listRecords(), profile.id);
  const figures = [
    { label: t('transactions.title'), count: countRecords(records, 'transactions') },
    { label: t('common.tabs.wallets'), count: countRecords(records, 'wallets') },
    { label: t('backup.receipts'), count: listReceiptPaths(records).length },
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
              {count}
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
