import { isLedgerOwner } from '@safi/core/ledger';
import { planSetGoalDone, type GoalProgress } from '@safi/core/plans';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';

import { Notice, type Action } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData, useRecordStore } from '@/storage';

/** Shown once the goal has been reached. After a partial withdrawal, it closes or reopens the goal. */
export function GoalNotice({ progress }: { progress: GoalProgress }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { commitChanges } = useRecordStore();
  const canEdit = isLedgerOwner(useAccountData());
  const { goal, status, savedMinor, isSpent, canMarkDone } = progress;
  if (status !== 'reached' && !canMarkDone) return null;

  const noticeProps = { tint: 'green', icon: PartyPopper, title: t('goals.detail.reachedTitle') } as const;
  const isPartlyWithdrawn = canMarkDone || (isSpent && savedMinor > 0);
  if (!isPartlyWithdrawn)
    return <Notice {...noticeProps} message={t(isSpent ? 'goals.detail.spent' : 'goals.detail.reached')} />;

  const action: Action = {
    label: t(canMarkDone ? 'goals.detail.markDone' : 'goals.detail.reopen'),
    onPress: () => commitChanges((data) => planSetGoalDone(data, goal.id, canMarkDone)),
  };
  const amount = formatMoney(savedMinor, goal.currency);
  const message = canMarkDone ? t('goals.detail.withdrawn') : t('goals.detail.done', { amount });
  return <Notice {...noticeProps} message={message} action={canEdit ? action : undefined} />;
}
