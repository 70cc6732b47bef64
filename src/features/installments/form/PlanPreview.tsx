import { getInstallmentDate, getPaymentTerms } from '@safi/core/installments';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { KeyValueRow } from '../../../components';
import { useFormatter, useTranslation } from '../../../i18n';
import { createPlanFormSchema, type PlanFormControl } from './planForm';

/** Shows the payments that the typed terms give. Renders nothing until they are valid; the name is not needed. */
export function PlanPreview({ control }: { control: PlanFormControl }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const values = useWatch({ control });
  const currency = useWatch({ control, name: 'currency' });
  const plan = createPlanFormSchema(currency).safeParse({ ...values, name: t('installments.form.newTitle') }).data;
  if (!plan) return null;

  const { regularMinor, lastMinor } = getPaymentTerms(plan);
  const date = formatDate(getInstallmentDate(plan, plan.paymentCount - 1), 'short');
  return (
    <View>
      <KeyValueRow isTotal label={t('installments.form.monthly')} value={formatMoney(regularMinor, currency)} />
      <KeyValueRow label={t('installments.form.last', { date })} value={formatMoney(lastMinor, currency)} />
    </View>
  );
}
