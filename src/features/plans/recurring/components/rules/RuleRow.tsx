import { findNextOpenDate, getPaymentDate } from '@safi/core/plans';
import type { RecurringRule } from '@safi/core/records';
import type { ReactNode } from 'react';

import { AmountText, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData, useIsRecordUnsynced } from '@/storage';
import { RuleIcon } from './RuleIcon';

export function RuleRow({ rule }: { rule: RecurringRule }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const isUnsynced = useIsRecordUnsynced({ collection: 'recurringRules', record: rule });
  const { kind, amountMinor, currency } = rule.template;
  const nextDate = findNextOpenDate(data, rule);
  const activeColor = kind === 'income' ? 'income' : 'foreground';

  return (
    <ItemRow
      leading={<RuleIcon template={rule.template} />}
      title={rule.name}
      subtitle={formatDetails(
        nextDate && formatDay(getPaymentDate(data, { ...rule.template, dueDate: nextDate }), 'short'),
        t(`recurring.every.${rule.frequency}`, { count: rule.interval }),
        isUnsynced && t('common.states.unsynced'),
      )}
      trailing={
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          color={nextDate ? activeColor : 'secondary'}
          sign={kind === 'income' ? 'always' : 'never'}
          hasCurrencyLabel={currency !== data.ledger.currency}
        />
      }
      onPress={() => navigation.navigate('RuleDetail', { ruleId: rule.id })}
    />
  );
}
