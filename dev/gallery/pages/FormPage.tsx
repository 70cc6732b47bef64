import { BUILT_IN_CATEGORIES } from '@safi/core/reference';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  AmountField,
  Button,
  createAmountSchema,
  DateTimeField,
  PasswordField,
  Screen,
  SegmentedField,
  SelectField,
  showToast,
  TextField,
  useBankOptions,
  useCategoryOptions,
  useCountryOptions,
  useCurrencyOptions,
  useMonthStartDayOptions,
  useZodForm,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { ignorePress, useSampleText } from '../useSampleText';

const WALLET_TYPES = ['cash', 'bank', 'mobile'] as const;

const fieldsSchema = z.object({
  amount: z.string(),
  name: z.string().trim().min(1),
  password: z.string(),
  type: z.enum(WALLET_TYPES),
  categoryId: z.string(),
  date: z.string(),
  currency: z.string(),
  country: z.string(),
  bankId: z.string(),
  monthStartDay: z.number(),
});

const DEFAULT_VALUES: z.input<typeof fieldsSchema> = {
  amount: '1,250',
  name: '',
  password: 'sample',
  type: 'cash',
  categoryId: 'food',
  date: '2027-01-06',
  currency: 'EGP',
  country: 'EG',
  bankId: '',
  monthStartDay: 25,
};

export function FormPage(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const selectText = useSampleText();
  const { control, handleSubmit } = useZodForm(
    (values: typeof DEFAULT_VALUES) => fieldsSchema.extend({ amount: createAmountSchema(values.currency) }),
    DEFAULT_VALUES,
  );
  const currency = useWatch({ control, name: 'currency' });
  const submitForm = handleSubmit((values) => showToast({ message: formatMoney(values.amount, values.currency) }));

  return (
    <Screen
      title={selectText('Form', 'نموذج')}

      footer={<Button testID="submit" label={t('common.actions.save')} onPress={submitForm} />}
    >
      <AmountField control={control} name="amount" label={selectText('Amount', 'المبلغ')} currency={currency} isLarge />
      <TextField control={control} name="name" label={selectText('Name', 'الاسم')} />
      <PasswordField
        control={control}
        name="password"
        label={selectText('Password', 'كلمة المرور')}
        labelAction={{ label: selectText('Forgot it?', 'هل نسيتها؟'), onPress: ignorePress }}
      />
      <SegmentedField
        control={control}
        name="type"
        label={selectText('Type', 'النوع')}
        options={WALLET_TYPES.map((value) => ({ value, label: t(`common.walletTypes.${value}`) }))}
      />
      <SelectField
        control={control}
        name="bankId"
        label={selectText('Bank', 'البنك')}
        options={useBankOptions('EG')}
        isOptional
      />
      <SelectField
        control={control}
        name="categoryId"
        label={selectText('Category', 'الفئة')}
        options={useCategoryOptions(BUILT_IN_CATEGORIES)}
      />
      <DateTimeField control={control} name="date" mode="date" label={selectText('Date', 'التاريخ')} />
      <SelectField
        control={control}
        name="currency"
        label={selectText('Currency', 'العملة')}
        options={useCurrencyOptions('EGP')}
      />
      <SelectField
        control={control}
        name="country"
        label={selectText('Country', 'البلد')}
        options={useCountryOptions('EG')}
      />
      <SelectField
        control={control}
        name="monthStartDay"
        label={selectText('Month starts on', 'بداية الشهر')}
        options={useMonthStartDayOptions()}
      />
    </Screen>
  );
}
