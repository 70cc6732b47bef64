import { getInstallmentDate, getPaymentTerms } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter, useTranslation } from '@/i18n';
import { PLAN_ICONS, PlanPreviewCard } from '@/shared';
import { YearlyRateNote } from '../components/YearlyRateNote';
import { createInstallmentFormSchema, type InstallmentForm } from './installmentForm';

/** Shows the payments that the typed terms give, also while the name is still blank. */
export function InstallmentPreview({ control }: Pick<InstallmentForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatMoney } = useFormatter();
  const values = useWatch({ control });
  const currency = useWatch({ control, name: 'currency' });
  const plan = createInstallmentFormSchema(currency).safeParse({ ...values, name: t('installments.title') }).data;
  const cardProps = { ...PLAN_ICONS.installment, currency };
  const monthlyLabel = t('installments.form.monthly');
  if (!plan)
    return (
      <PlanPreviewCard
        {...cardProps}
        label={monthlyLabel}
        amountMinor={0}
        caption={t('installments.form.previewHint')}
      />
    );

  const { totalMinor, regularMinor, lastMinor } = getPaymentTerms(plan);
  return (
    <>
      <PlanPreviewCard
        {...cardProps}
        label={formatDetails(monthlyLabel, t('installments.paymentCount', { count: plan.paymentCount }))}
        amountMinor={regularMinor}
        caption={t('installments.form.summary', {
          total: formatMoney(totalMinor, currency),
          last: formatMoney(lastMinor, currency),
          date: formatDate(getInstallmentDate(plan, plan.paymentCount - 1)),
        })}
      />
      <YearlyRateNote plan={plan} />
    </>
  );
}
