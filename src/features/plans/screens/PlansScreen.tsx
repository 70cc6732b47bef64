import { isLedgerOwner } from '@safi/core/ledger';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { ActionMenu, EmptyState, IconButton, ListCard, ListRow, ProPill, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccountData } from '../../../storage';
import { useSyncNow } from '../../../sync';
import { PLAN_ICONS } from '../../planLayout/planIcons';
import { useProFeature } from '../../pro/hooks/useProFeature';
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
        <EmptyState
          {...PLAN_ICONS.goal}
          scene="progress"
          title={t('plans.emptyTitle')}
          message={t(isOwner ? 'plans.emptyMessage' : 'plans.ownerOnly')}
        />
      )}
      {!hasPlans && isOwner && (
        <ListCard>
          {createActions.map(({ label, ...rowProps }) => (
            <ListRow key={label} title={label} hasChevron {...rowProps} />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ListRow
          {...PLAN_ICONS.zakat}
          title={t('zakat.title')}
          subtitle={t('zakat.subtitle')}
          hasChevron
          onPress={() => navigation.navigate('Zakat')}
        />
        <ListRow
          {...PLAN_ICONS.incomeSplit}
          title={t('incomeSplit.title')}
          subtitle={t('incomeSplit.subtitle')}
          trailing={!isUnlocked && <ProPill />}
          hasChevron
          onPress={() => navigation.navigate('IncomeSplit')}
        />
      </ListCard>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('plans.add')}
        actions={createActions}
      />
    </Screen>
  );
}
