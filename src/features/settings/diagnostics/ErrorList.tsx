import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, ItemRow, RowGroup, Text } from '@/components';
import { getEntryKey, type ErrorEntry } from '@/diagnostics';
import { useFormatter, useTranslation } from '@/i18n';
import { PagedRowGroup } from '@/shared';
import { formatErrorChain } from './diagnosticsReport';

function ErrorRow({ entry }: { entry: ErrorEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { operation, chain, occurrenceCount, lastOccurredAt } = entry;

  return (
    <View>
      <ItemRow
        icon={TriangleAlert}
        tint="amber"
        title={operation}
        subtitle={t('settings.diagnostics.occurrences', {
          count: occurrenceCount,
          time: formatInstant(lastOccurredAt),
        })}
        accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" size={18} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="mx-3 mb-3 rounded-xl bg-background" style={{ direction: 'ltr' }}>
          <ScrollView horizontal contentContainerClassName="p-3">
            <Text variant="caption" color="foreground" style={{ textAlign: 'left' }} selectable>
              {formatErrorChain(chain)}
            </Text>
          </ScrollView>
        </View>
      )}
    </View>
  );
}

export function ErrorList({ entries }: { entries: readonly ErrorEntry[] }): ReactNode {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return (
      <RowGroup>
        <ItemRow
          icon={CircleCheck}
          tint="green"
          title={t('settings.diagnostics.noErrors')}
          subtitle={t('settings.diagnostics.noErrorsHint')}
        />
      </RowGroup>
    );
  }
  return <PagedRowGroup items={entries} renderItem={(entry) => <ErrorRow key={getEntryKey(entry)} entry={entry} />} />;
}
