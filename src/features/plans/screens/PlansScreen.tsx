import { isLedgerOwner } from '@safi/core/ledger';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { ActionMenu, EmptyMessage, IconButton, ItemRow, ProPill, RowGroup, Screen } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PLAN_ICONS } from '@/shared';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { ActivePlans } from '../components/ActivePlans';
import { useCreateActions } from '../hooks/useCreateActions';

export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const syncNow = useSyncNow();
  const createActions = useCreateActions();
  const { isUnlocked } = useProFeature('incomeSplit');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOwner = isLedgerOwner(data);
  const hasPlans = [data.circles, data.goals, data.installmentPlans, data.debts].some((plans) => plans.length > 0);

  return (
    <Screen
      title={t('plans.title')}
      actions={
        isOwner && <IconButton icon={Plus} accessibilityLabel={t('plans.add')} onPress={() => setIsMenuOpen(true)} />
      }
      onRefresh={syncNow}
    >
      {hasPlans ? (
        <ActivePlans />
      ) : (
        <EmptyMessage
          {...PLAN_ICONS.goal}
          scene="progress"
          title={t('plans.emptyTitle')}
          message={t(isOwner ? 'plans.emptyMessage' : 'plans.ownerOnly')}
        />
      )}
      {!hasPlans && isOwner && (
        <RowGroup>
          {createActions.map(({ label, ...rowProps }) => (
            <ItemRow key={label} title={label} hasChevron {...rowProps} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <ItemRow
          {...PLAN_ICONS.zakat}
          title={t('zakat.title')}
          subtitle={t('zakat.subtitle')}
          hasChevron
          onPress={() => navigation.navigate('Zakat')}
        />
        <ItemRow
          {...PLAN_ICONS.incomeSplit}
          title={t('incomeSplit.title')}
          subtitle={t('incomeSplit.subtitle')}
          trailing={!isUnlocked && <ProPill />}
          hasChevron
          onPress={() => navigation.navigate('IncomeSplit')}
        />
      </RowGroup>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('plans.add')}
        actions={createActions}
      />
    </Screen>
  );
}
