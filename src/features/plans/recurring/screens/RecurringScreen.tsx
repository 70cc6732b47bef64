import { isLedgerOwner } from '@safi/core/ledger';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton, Screen, SegmentedControl } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { RulesTab } from '../components/rules/RulesTab';
import { SubscriptionsTab } from '../components/subscriptions/SubscriptionsTab';

const TABS = ['rules', 'subscriptions'] as const;

export function RecurringScreen({ route, navigation }: ScreenProps<'Recurring'>): ReactNode {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const selectedTab = route.params?.tab ?? 'rules';
  const addButton = isLedgerOwner(useAccountData()) && (
    <IconButton
      icon={Plus}
      accessibilityLabel={t('recurring.rules.add')}
      onPress={() => navigation.navigate('RuleForm')}
    />
  );

  return (
    <Screen title={t('recurring.title')} actions={addButton} onRefresh={syncNow}>
      <SegmentedControl
        accessibilityLabel={t('recurring.title')}
        options={TABS.map((value) => ({ value, label: t(`recurring.${value}.title`) }))}
        value={selectedTab}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {selectedTab === 'rules' ? <RulesTab /> : <SubscriptionsTab />}
    </Screen>
  );
}
