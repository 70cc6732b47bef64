import { listCoachSteps, type CoachAction } from '@safi/core/insights';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Compass from 'lucide-react-native/icons/compass';
import { useMemo, useState, type ReactNode } from 'react';

import { EmptyMessage, ProLockedState, RowGroup, Screen, SectionHeader } from '@/components';
import { useProFeature } from '@/features/account';
import { LimitSheet } from '@/features/budgets';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useNow } from '@/session';
import { useAccountData } from '@/storage';
import { CoachStepCard } from '../components/CoachStepCard';
import { useFlagActions } from '../hooks/useFlagActions';

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const now = useNow();
  const { isUnlocked, openPro } = useProFeature('coach');
  const { countAsRefund } = useFlagActions();
  const [editedLimit, setEditedLimit] = useState<{ categoryId?: string }>();
  const [firstStep, ...otherSteps] = useMemo(() => listCoachSteps(data, now), [data, now]);

  function runAction(action: CoachAction): void | Promise<void> {
    switch (action.type) {
      case 'openBills':
        return navigation.navigate('Bills');
      case 'openInbox':
        return navigation.navigate('ReviewInbox');
      case 'createTransfer':
        return navigation.navigate('TransactionForm', { type: 'transfer' });
      case 'openTransaction':
        return navigation.navigate('TransactionDetail', { transactionId: action.transactionId });
      case 'createRule':
        return navigation.navigate('RuleForm', { transactionId: action.transactionId });
      case 'openSubscription':
        return navigation.navigate('SubscriptionDetail', { subscriptionId: action.subscriptionId });
      case 'listTransactions':
        return navigation.navigate('TransactionList', action.filter);
      case 'countAsRefund':
        return countAsRefund(action.transactionId);
      case 'editLimit':
        return setEditedLimit(action);
    }
  }

  const firstCard = firstStep && <CoachStepCard isFirst step={firstStep} onAction={runAction} />;
  if (!isUnlocked) {
    return (
      <Screen title={t('insights.coach.title')}>
        <ProLockedState
          icon={Compass}
          title={t('insights.coach.lockedTitle')}
          message={t('insights.coach.lockedMessage')}
          preview={firstCard}
          onSeePro={openPro}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('insights.coach.title')}>
      {firstCard ?? (
        <EmptyMessage
          icon={CircleCheck}
          tint="green"
          scene="progress"
          title={t('insights.coach.emptyTitle')}
          message={t('insights.coach.emptyMessage')}
          action={{ label: t('insights.coach.emptyAction'), onPress: () => navigation.popTo('Insights') }}
        />
      )}
      {otherSteps.length > 0 && (
        <>
          <SectionHeader title={t('insights.coach.next')} />
          <RowGroup>
            {otherSteps.map((step) => (
              <CoachStepCard key={JSON.stringify([step.kind, step.action])} step={step} onAction={runAction} />
            ))}
          </RowGroup>
        </>
      )}
      {editedLimit && <LimitSheet categoryId={editedLimit.categoryId} onClose={() => setEditedLimit(undefined)} />}
    </Screen>
  );
}
