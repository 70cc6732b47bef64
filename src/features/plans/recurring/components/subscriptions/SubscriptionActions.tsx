import { getSuggestedPlanKind, planSetDismissed, type RepeatingPayment } from '@safi/core/plans';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { TrackPlanRow } from './TrackPlanRow';

export function SubscriptionActions({ subscription }: { subscription: RepeatingPayment }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const commitWithUndo = useUndoableCommit();
  const { id, kind, isInPlan, merchant, status, ruleId, charges } = subscription;
  const isDismissed = status === 'dismissed';
  const ruleAction = ruleId === undefined ? 'makeRule' : 'openRule';
  const visibilityAction = `${isDismissed ? 'restore' : 'dismiss'}${kind === 'subscription' ? '' : 'Bill'}` as const;
  const planKind = getSuggestedPlanKind(subscription);

  function openRule(): void {
    if (ruleId === undefined) navigation.navigate('RuleForm', { transactionId: charges[0].id });
    else navigation.navigate('RuleDetail', { ruleId });
  }

  async function toggleDismissal(): Promise<void> {
    await commitWithUndo(
      (data) => planSetDismissed(data, id, !isDismissed, clock.getNow()),
      t(`recurring.subscriptions.${visibilityAction}.done`, { name: merchant }),
    );
    if (!isDismissed) navigation.goBack();
  }

  return (
    <RowGroup>
      {planKind && ruleId === undefined && <TrackPlanRow payment={subscription} planKind={planKind} />}
      {!isInPlan && (
        <ItemRow
          icon={Repeat}
          tint="purple"
          title={t(`recurring.subscriptions.${ruleAction}.title`)}
          subtitle={t(`recurring.subscriptions.${ruleAction}.hint`)}
          hasChevron
          onPress={openRule}
        />
      )}
      <ItemRow
        icon={isDismissed ? Eye : EyeOff}
        title={t(`recurring.subscriptions.${visibilityAction}.title`)}
        subtitle={t(`recurring.subscriptions.${visibilityAction}.hint`)}
        onPress={toggleDismissal}
      />
    </RowGroup>
  );
}
