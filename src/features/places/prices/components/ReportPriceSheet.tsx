import { ApiError, type ApiErrorCode } from '@safi/core/api';
import { getCountry, type City, type Coordinates } from '@safi/core/reference';
import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  Button,
  Notice,
  SelectField,
  Sheet,
  showToast,
  TextField,
  useCurrencyOptions,
  useZodForm,
} from '@/components';
import { useTranslation, type PlainTranslationKey } from '@/i18n';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { createReportFormSchema, type ReportFormValues } from '../formSchemas';

const ERROR_KEYS: Partial<Record<ApiErrorCode, PlainTranslationKey>> = {
  network: 'prices.report.errors.network',
  rateLimited: 'prices.report.errors.rateLimited',
};

interface ReportPriceSheetProps {
  barcode: string;
  productName: string | undefined;
  position: Coordinates;
  city: City | undefined;
  /** The currency of the prices already listed. */
  areaCurrency: string | undefined;
  onReported: () => Promise<unknown>;
  onClose: () => void;
}

export function ReportPriceSheet(props: ReportPriceSheetProps): ReactNode {
  const { barcode, productName, position, city, areaCurrency, onReported, onClose } = props;
  const { t } = useTranslation();
  const { serverFunctions } = useServices();
  const { profile, ledger } = usePersonalAccountData();
  const today = useToday();
  const currency = areaCurrency ?? getCountry(city?.country ?? profile.country)?.currency ?? ledger.currency;
  const currencyOptions = useCurrencyOptions(currency);
  const form = useZodForm(createReportFormSchema, { price: '', currency, store: '', productName: '' });
  const { control } = form;
  const selectedCurrency = useWatch({ control, name: 'currency' });

  async function sendReport(values: ReportFormValues): Promise<void> {
    await serverFunctions.callFunction('reportPrice', {
      barcode,
      amountMinor: values.price,
      currency: values.currency,
      store: values.store,
      productName: values.productName || undefined,
      observedOn: today,
      position,
      isCityCenter: city !== undefined,
    });
    await onReported();
    onClose();
    showToast({ message: t('prices.report.added') });
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: sendReport });
  const errorKey = error instanceof ApiError ? ERROR_KEYS[error.code] : undefined;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('prices.report.title')}
      subtitle={productName ?? barcode}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          {error && <Notice tint="red" message={t(errorKey ?? 'common.errors.actionFailed')} />}
          <Button
            label={t('prices.report.submit')}
            isBusy={isPending}
            onPress={form.handleSubmit((values) => mutate(values))}
          />
        </>
      }
    >
      <AmountField
        control={control}
        name="price"
        label={t('prices.report.price')}
        currency={selectedCurrency}
        isLarge
      />
      <TextField control={control} name="store" label={t('prices.report.store')} autoCapitalize="words" />
      {productName === undefined && (
        <TextField control={control} name="productName" label={t('prices.report.productName')} isOptional />
      )}
      <SelectField control={control} name="currency" label={t('prices.report.currency')} options={currencyOptions} />
      <Notice icon={ShieldCheck} tint="blue" message={t('prices.report.privacy')} />
    </Sheet>
  );
}
