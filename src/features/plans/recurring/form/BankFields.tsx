import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RowGroup, SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import type { RuleForm } from './ruleForm';

/** The switches that decide how a bank text settles the rule. */
export function BankFields({ form: { control } }: { form: RuleForm }): ReactNode {
  const { t } = useTranslation();
  const { field: waitsForBank } = useController({ control, name: 'waitsForBank' });
  const { field: hasVaryingAmount } = useController({ control, name: 'hasVaryingAmount' });

  return (
    <RowGroup>
      <SwitchRow
        icon={MessageSquareText}
        tint="blue"
        title={t('recurring.form.waitsForBank')}
        subtitle={t('recurring.form.waitsForBankHint')}
        value={waitsForBank.value}
        onChange={waitsForBank.onChange}
      />
      <SwitchRow
        icon={Scale}
        tint="amber"
        title={t('recurring.form.hasVaryingAmount')}
        subtitle={t('recurring.form.hasVaryingAmountHint')}
        value={hasVaryingAmount.value}
        onChange={hasVaryingAmount.onChange}
      />
    </RowGroup>
  );
}
