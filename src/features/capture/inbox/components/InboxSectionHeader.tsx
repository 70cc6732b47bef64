import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import type { InboxItem } from '../hooks/useInboxItems';

export function InboxSectionHeader({ item }: { item: Extract<InboxItem, { kind: 'header' }> }): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatDetails, formatMoney } = useFormatter();
  const { ledger } = usePersonalAccountData();
  const { section, count, spentMinor = 0 } = item;
  const summary = formatDetails(formatCount(count), spentMinor > 0 && formatMoney(spentMinor, ledger.currency));
  return (
    <View className="-mb-1 -mt-2.5">
      <SectionHeader
        isListItem
        title={t(`inbox.sections.${section}`)}
        trailing={<Text variant="caption">{summary}</Text>}
      />
    </View>
  );
}
