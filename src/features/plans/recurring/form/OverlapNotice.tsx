import { findRuleOverlap } from '@safi/core/plans';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import type { RuleForm } from './ruleForm';

/** Warns, without blocking the save, when the rule `ruleId` could count one payment twice. */
export function OverlapNotice({ form: { control }, ruleId }: { form: RuleForm; ruleId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const [kind, name, frequency, interval, nextDate] = useWatch({
    control,
    name: ['kind', 'name', 'frequency', 'interval', 'nextDate'],
  });
  const overlap = findRuleOverlap(data, ruleId, {
    name,
    frequency,
    interval,
    nextDate: nextDate || today,
    template: { kind },
  });
  if (!overlap) return null;
  const message =
    overlap.kind === 'otherRule'
      ? t('recurring.form.otherRule', { name: overlap.rule.name })
      : t('recurring.form.recentPayment', {
          date: formatDate(overlap.payment.localDate),
          nextDate: formatDate(nextDate || today),
        });
  return <Notice tint="amber" icon={Copy} message={message} />;
}
