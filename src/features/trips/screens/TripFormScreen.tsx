import { addDays, countDaysBetween, countDaysInRange, type LocalDate } from '@safi/core/calendar';
import { formatDecimal } from '@safi/core/money';
import { findInPartitions, MAX_NAME_LENGTH, tripSchema } from '@safi/core/records';
import { findTrip, MAX_TRIP_DAY_COUNT, planAssignTrip, planSaveTrip } from '@safi/core/transactions';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  AmountField,
  Button,
  createOptionalAmountSchema,
  DateTimeField,
  DateTimeInput,
  RowGroup,
  Screen,
  SelectField,
  showToast,
  SwitchRow,
  TextField,
  toErrorMessage,
  useCurrencyOptions,
  useDiscardGuard,
  useZodForm,
} from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { useRecordId } from '@/shared';
import { useAccountData, useRecordStore } from '@/storage';
import { TripFormPreview } from '../components/TripFormPreview';
import { TripsLockedState } from '../components/TripsLockedState';

const DEFAULT_NIGHT_COUNT = 6;

const detailsSchema = tripSchema
  .pick({ startDate: true, endDate: true, currency: true })
  .extend({ name: z.string().trim().min(1, toErrorMessage('trips.form.nameMissing')).max(MAX_NAME_LENGTH) })
  .refine((trip) => trip.endDate >= trip.startDate, {
    path: ['endDate'],
    error: toErrorMessage('trips.form.endsBeforeStart'),
  })
  .refine((trip) => countDaysInRange(trip) <= MAX_TRIP_DAY_COUNT, {
    path: ['endDate'],
    error: toErrorMessage('trips.form.tooLong'),
  });

export function TripFormScreen({ route, navigation }: ScreenProps<'TripForm'>): ReactNode {
  const { t } = useTranslation();
  const { isUnlocked } = useProFeature('trips');
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const today = useToday();
  const currencyOptions = useCurrencyOptions(data.ledger.currency);
  const { tripId, transactionId } = route.params ?? {};
  const trip = findTrip(data, tripId);
  const transaction = transactionId === undefined ? undefined : findInPartitions(data.transactions, transactionId);
  const id = useRecordId(tripId);
  const initialStartDate = trip?.startDate ?? transaction?.localDate ?? today;
  const budgetCurrency = trip?.budget?.currency ?? data.ledger.currency;
  const formSchema = detailsSchema.safeExtend({
    budget: createOptionalAmountSchema(budgetCurrency),
    isExcludedFromBudget: z.boolean(),
  });
  const { control, formState, handleSubmit, setValue } = useZodForm(formSchema, {
    name: trip?.name ?? '',
    startDate: initialStartDate,
    endDate: trip?.endDate ?? addDays(initialStartDate, DEFAULT_NIGHT_COUNT),
    currency: (trip ?? transaction ?? data.ledger).currency,
    budget: trip?.budget ? formatDecimal(trip.budget.amountMinor, budgetCurrency) : '',
    isExcludedFromBudget: trip?.isExcludedFromBudget === true,
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const [name, startDate, endDate, currency, isExcludedFromBudget] = useWatch({
    control,
    name: ['name', 'startDate', 'endDate', 'currency', 'isExcludedFromBudget'],
  });

  /** A start date after `endDate` moves the whole range. */
  function changeStartDate(date: LocalDate): void {
    setValue('startDate', date, { shouldDirty: true });
    const nextEndDate = date > endDate ? addDays(date, countDaysBetween(startDate, endDate)) : endDate;
    setValue('endDate', nextEndDate, { shouldDirty: true, shouldValidate: true });
  }

  async function saveTrip(values: z.output<typeof formSchema>): Promise<void> {
    const budget = values.budget ? { amountMinor: values.budget, currency: budgetCurrency } : undefined;
    await commitChanges((latestData) => [
      ...planSaveTrip(latestData, { ...values, budget, id }),
      ...planAssignTrip(latestData, transaction ? [transaction.id] : [], id),
    ]);
    showToast({ message: t('common.states.saved') });
    disableGuard();
    if (trip) navigation.goBack();
    else navigation.replace('TripDetail', { tripId: id });
  }

  if (!trip && !isUnlocked) {
    return (
      <Screen title={t('trips.create')}>
        <TripsLockedState />
      </Screen>
    );
  }

  return (
    <Screen
      title={t(trip ? 'trips.edit' : 'trips.create')}
      footer={<Button label={t('common.actions.save')} onPress={handleSubmit(saveTrip)} />}
    >
      <TripFormPreview trip={{ name, startDate, endDate, currency }} />
      <TextField
        control={control}
        name="name"
        label={t('trips.form.name')}
        placeholder={t('trips.sampleName')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <DateTimeInput mode="date" label={t('trips.form.startDate')} value={startDate} onChange={changeStartDate} />
      <DateTimeField
        control={control}
        name="endDate"
        mode="date"
        label={t('trips.form.endDate')}
        minimumDate={startDate}
      />
      <SelectField
        control={control}
        name="currency"
        label={t('trips.form.currency')}
        hint={t('trips.form.currencyHint')}
        options={currencyOptions}
      />
      <AmountField
        control={control}
        name="budget"
        currency={budgetCurrency}
        label={t('trips.budget.title')}
        hint={t('trips.form.budgetHint')}
        isOptional
      />
      <RowGroup>
        <SwitchRow
          icon={CircleMinus}
          title={t('trips.form.exclude')}
          subtitle={t('trips.form.excludeHint')}
          value={isExcludedFromBudget}
          onChange={(value) => setValue('isExcludedFromBudget', value, { shouldDirty: true })}
        />
      </RowGroup>
    </Screen>
  );
}
