import { addDays } from '@safi/core/calendar';
import { findInPartitions, MAX_NAME_LENGTH, tripSchema } from '@safi/core/records';
import { countTripDays, findTrip, MAX_TRIP_DAY_COUNT, planAssignTrip, planSaveTrip } from '@safi/core/trips';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { z } from 'zod';

import {
  Button,
  DateTimeField,
  Illustration,
  Screen,
  SelectField,
  TextField,
  toErrorMessage,
  useCurrencyOptions,
  useDiscardGuard,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { useToday } from '../../../session';
import { useAccountData, useRecordStore } from '../../../storage';
import { useProFeature } from '../../pro/hooks/useProFeature';
import { TripsLockedState } from '../components/TripsLockedState';

const DEFAULT_NIGHT_COUNT = 6;

const formSchema = tripSchema
  .pick({ startDate: true, endDate: true, currency: true })
  .extend({ name: z.string().trim().min(1, toErrorMessage('trips.form.nameMissing')).max(MAX_NAME_LENGTH) })
  .refine((trip) => trip.endDate >= trip.startDate, {
    path: ['endDate'],
    error: toErrorMessage('trips.form.endsBeforeStart'),
  })
  .refine((trip) => countTripDays(trip) <= MAX_TRIP_DAY_COUNT, {
    path: ['endDate'],
    error: toErrorMessage('trips.form.tooLong'),
  });

export function TripFormScreen({ route, navigation }: ScreenProps<'TripForm'>): ReactNode {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const { isUnlocked } = useProFeature('trips');
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const today = useToday();
  const currencyOptions = useCurrencyOptions(data.ledger.currency);
  const { tripId, transactionId } = route.params ?? {};
  const trip = findTrip(data, tripId);
  const transaction = transactionId === undefined ? undefined : findInPartitions(data.transactions, transactionId);
  const startDate = trip?.startDate ?? transaction?.localDate ?? today;
  const { control, formState, handleSubmit } = useZodForm(formSchema, {
    name: trip?.name ?? '',
    startDate,
    endDate: trip?.endDate ?? addDays(startDate, DEFAULT_NIGHT_COUNT),
    currency: (trip ?? transaction ?? data.ledger).currency,
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  async function saveTrip(values: z.output<typeof formSchema>): Promise<void> {
    const id = tripId ?? idGenerator.createId();
    await commitChanges((latestData) => [
      ...planSaveTrip(latestData, { ...values, id }),
      ...planAssignTrip(latestData, transaction ? [transaction.id] : [], id),
    ]);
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
      <Illustration icon={Plane} tint="teal" scene="calendar" />
      <TextField
        control={control}
        name="name"
        label={t('trips.form.name')}
        placeholder={t('trips.sampleName')}
        maxLength={MAX_NAME_LENGTH}
      />
      <DateTimeField control={control} name="startDate" mode="date" label={t('trips.form.startDate')} />
      <DateTimeField control={control} name="endDate" mode="date" label={t('trips.form.endDate')} />
      <SelectField
        control={control}
        name="currency"
        label={t('trips.form.currency')}
        hint={t('trips.form.currencyHint')}
        options={currencyOptions}
      />
    </Screen>
  );
}
