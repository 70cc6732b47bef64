import { findChangedAmount, planSetRuleAmount } from '@safi/core/plans';
import type { RecurringRule } from '@safi/core/records';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

export function AmountChangeNotice({ rule }: { rule: RecurringRule }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  const amountMinor = findChangedAmount(useAccountData(), rule);
  if (amountMinor === undefined) return null;
  return (
    <Notice
      tint="amber"
      icon={Scale}
      message={t('recurring.detail.amountChanged', { amount: formatMoney(amountMinor, rule.template.currency) })}
      action={{
        label: t('recurring.detail.useAmount'),
        onPress: () =>
          commitWithUndo(
            (data) => planSetRuleAmount(data, rule.id, amountMinor, clock.getNow()),
            t('common.states.saved'),
          ),
      }}
    />
  );
}
