import { trimmedNameSchema } from '@safi/core/api';
import { addDays } from '@safi/core/calendar';
import type { PaymentChoice, PaymentLine } from '@safi/core/home';
import { formatDecimal } from '@safi/core/money';
import { getSuggestedPlanKind, proposePlanTerm } from '@safi/core/plans';
import { MAX_NAME_LENGTH, type AccountData } from '@safi/core/records';
import { listCategories } from '@safi/core/reference';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import {
  AmountField,
  createAmountSchema,
  DateTimeField,
  RowGroup,
  SelectField,
  SwitchRow,
  TextField,
  useCategoryOptions,
  useZodForm,
} from '@/components';
import { useTranslation } from '@/i18n';
import { FormSheet, PlanTermInputs } from '@/shared';
import { TextsLink } from './TextsSheet';

interface PaymentSheetProps {
  data: AccountData;
  line: PaymentLine;
  onChange: (choice: PaymentChoice) => void;
  onClose: () => void;
}

export function PaymentSheet({
  data,
  line: { payment, choice, captures },
  onChange,
  onClose,
}: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { rule } = choice;
  const { amountMinor, currency, categoryId, kind } = rule.template;
  const planKind = getSuggestedPlanKind(payment);
  const [term, setTerm] = useState(choice.term);
  const categoryOptions = useCategoryOptions(
    listCategories(data).filter((category) => category.kind === kind),
    categoryId,
  );
  const { control, formState, handleSubmit } = useZodForm(
    z.object({
      name: trimmedNameSchema,
      amountMinor: createAmountSchema(currency),
      categoryId: z.string(),
      nextDate: z.string(),
    }),
    { name: rule.name, amountMinor: formatDecimal(amountMinor, currency), categoryId, nextDate: rule.nextDate },
  );

  function saveChoice(nextChoice: PaymentChoice): void {
    onChange(nextChoice);
    onClose();
  }

  return (
    <FormSheet
      title={rule.name}
      subtitle={t(`recurring.every.${rule.frequency}`, { count: rule.interval })}
      hasUnsavedChanges={formState.isDirty || term !== choice.term}
      secondaryAction={{ label: t('moneySetup.leaveOut'), onPress: () => saveChoice({ ...choice, isIncluded: false }) }}
      onSave={handleSubmit(({ name, nextDate, ...fields }) =>
        saveChoice({
          isIncluded: true,
          isConfirmed: true,
          term,
          rule: { ...rule, name, nextDate, template: { ...rule.template, ...fields } },
        }),
      )}
      onClose={onClose}
    >
      {planKind && (
        <RowGroup>
          <SwitchRow
            title={t(`moneySetup.plans.${planKind}.offer`)}
            subtitle={t(`moneySetup.plans.${planKind}.offerHint`)}
            value={term !== undefined}
            onChange={(isOn) => setTerm(isOn ? proposePlanTerm(payment) : undefined)}
          />
        </RowGroup>
      )}
      {term && <PlanTermInputs payment={payment} term={term} onChange={setTerm} />}
      <TextField control={control} name="name" label={t('moneySetup.payments.name')} maxLength={MAX_NAME_LENGTH} />
      <AmountField control={control} name="amountMinor" currency={currency} label={t('moneySetup.payments.amount')} />
      <SelectField
        control={control}
        name="categoryId"
        label={t('moneySetup.payments.category')}
        options={categoryOptions}
      />
      <DateTimeField
        control={control}
        name="nextDate"
        mode="date"
        label={t('moneySetup.payments.nextDate')}
        minimumDate={addDays(payment.charges[0].localDate, 1)}
      />
      <TextsLink title={rule.name} captures={captures} />
    </FormSheet>
  );
}
