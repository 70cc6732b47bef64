import { planResetSplit, planSaveSplit, SHARE_NAMES, sumPercents } from '@safi/core/budgets';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, Button, Columns, IconButton, Notice, Screen, TextField, useZodForm } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useScreenCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { NeedsCategoryPicker } from '../components/NeedsCategoryPicker';
import { SplitPreview } from '../components/SplitPreview';
import { createSplitFormSchema, getSplitFormValues, parsePercents } from '../splitForm';

export function IncomeSplitFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const data = useAccountData();
  const { currency } = data.ledger;
  const { control, formState, handleSubmit, setValue } = useZodForm(
    createSplitFormSchema(currency),
    getSplitFormValues(data, useToday()),
  );
  const [percentTexts, needsCategoryIds] = useWatch({ control, name: ['percents', 'needsCategoryIds'] });
  const totalPercent = sumPercents(parsePercents(percentTexts));
  const commitAndClose = useScreenCommit(formState.isDirty);
  const saveSplit = handleSubmit((output) => commitAndClose((latestData) => planSaveSplit(latestData, output)));
  const resetButton = data.incomeSplits.length > 0 && (
    <IconButton
      icon={RotateCcw}
      accessibilityLabel={t('incomeSplit.form.reset')}
      onPress={() => commitAndClose(planResetSplit, t('incomeSplit.form.resetDone'))}
    />
  );

  return (
    <Screen
      title={t('incomeSplit.form.title')}
      actions={resetButton}
      footer={<Button label={t('common.actions.save')} onPress={saveSplit} />}
    >
      <SplitPreview control={control} />
      <Columns>
        {SHARE_NAMES.map((name) => (
          <TextField
            key={name}
            control={control}
            name={`percents.${name}`}
            label={t(`incomeSplit.form.percents.${name}`)}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
          />
        ))}
      </Columns>
      {totalPercent !== 100 && (
        <Notice
          tint="red"
          message={t('incomeSplit.errors.total', {
            total: formatPercent(totalPercent / 100),
            expected: formatPercent(1),
          })}
        />
      )}
      <AmountField
        control={control}
        name="monthlyIncome"
        label={t('incomeSplit.income')}
        hint={t('incomeSplit.form.incomeHint')}
        currency={currency}
        isOptional
      />
      <NeedsCategoryPicker
        categoryIds={needsCategoryIds}
        onChange={(ids) => setValue('needsCategoryIds', ids, { shouldDirty: true })}
      />
    </Screen>
  );
}
