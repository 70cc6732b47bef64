import { getCategory } from '@safi/core/reference';
import { getSortQueue, planSortGroup, type SortGroup } from '@safi/core/transactions';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState, type ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { EmptyMessage, LinkButton, Screen } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { useFormatGroupTitle } from '../hooks/useFormatGroupTitle';
import { CategoryChoices } from '../components/CategoryChoices';
import { PayeeCard } from '../components/PayeeCard';
import { SortProgress } from '../components/SortProgress';

export function SortScreen({ navigation }: ScreenProps<'Sort'>): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const commitWithUndo = useUndoableCommit();
  const data = useAccountData();
  const formatTitle = useFormatGroupTitle(data);
  const [skippedKeys, setSkippedKeys] = useState<readonly string[]>([]);
  const { groups, sortedRatio } = useMemo(() => getSortQueue(data), [data]);
  const remainingGroups = groups.filter(({ key }) => !skippedKeys.includes(key));
  const [group] = remainingGroups;

  function skipGroup({ key }: SortGroup): void {
    setSkippedKeys([...skippedKeys, key]);
  }

  function sortGroup({ key, latest, transactions }: SortGroup, categoryId: string): Promise<void> {
    const name = formatTitle(latest);
    const category = formatName(getCategory(data, categoryId));
    return commitWithUndo(
      (latestData) => planSortGroup(latestData, key, categoryId),
      categoryId === 'other'
        ? t('categories.sort.kept', { name, category })
        : t('categories.sort.moved', { name, category, count: transactions.length }),
    );
  }

  const closeAction = { label: t('common.actions.done'), onPress: () => navigation.goBack() };

  return (
    <Screen
      title={t('categories.sort.title')}
      actions={group && <LinkButton label={t('categories.sort.skip')} onPress={() => skipGroup(group)} />}
    >
      {data.transactions.length > 0 && (
        <SortProgress sortedRatio={sortedRatio} remainingCount={remainingGroups.length} />
      )}
      {group && (
        <>
          <Animated.View key={group.key} entering={FadeIn}>
            <PayeeCard group={group} hasNext={remainingGroups.length > 1} />
          </Animated.View>
          <CategoryChoices payment={group.latest} onSelect={(categoryId) => sortGroup(group, categoryId)} />
        </>
      )}
      {!group && groups.length > 0 && (
        <EmptyMessage
          icon={Tags}
          tint="purple"
          scene="list"
          title={t('categories.sort.skipped.title')}
          message={t('categories.sort.skipped.message')}
          action={closeAction}
          secondaryAction={{ label: t('categories.sort.skipped.action'), onPress: () => setSkippedKeys([]) }}
        />
      )}
      {groups.length === 0 && (
        <EmptyMessage
          icon={CircleCheck}
          tint="green"
          scene="chart"
          title={t('categories.sort.finished.title')}
          message={t('categories.sort.finished.message')}
          action={closeAction}
        />
      )}
    </Screen>
  );
}
