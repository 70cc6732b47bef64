import { listPaymentCounts, type PlanTerm, type RepeatingPayment } from '@safi/core/plans';
import type { ReactNode } from 'react';

import { SelectInput, type PickerOption } from '@/components';
import { useTranslation } from '@/i18n';

interface PlanTermInputsProps {
  payment: RepeatingPayment;
  term: PlanTerm;
  onChange: (term: PlanTerm) => void;
}

function toOption(value: number): PickerOption<number> {
  return { value, label: String(value) };
}

/** Asks for the length of the gam'eya or installment plan that `payment` belongs to. */
export function PlanTermInputs({ payment, term, onChange }: PlanTermInputsProps): ReactNode {
  const { t } = useTranslation();
  const isCircle = payment.kind === 'circle';
  return (
    <>
      <SelectInput
        label={t(`moneySetup.plans.${isCircle ? 'circle' : 'installment'}.paymentCount`)}
        hint={t('moneySetup.plans.paidCount', { count: payment.charges.length })}
        options={listPaymentCounts(payment).map(toOption)}
        value={term.paymentCount}
        onChange={(paymentCount) => onChange({ paymentCount, payoutMonth: Math.min(term.payoutMonth, paymentCount) })}
      />
      {isCircle && (
        <SelectInput
          label={t('moneySetup.plans.payoutMonth')}
          options={Array.from({ length: term.paymentCount }, (_, index) => toOption(index + 1))}
          value={term.payoutMonth}
          onChange={(payoutMonth) => onChange({ ...term, payoutMonth })}
        />
      )}
    </>
  );
}
