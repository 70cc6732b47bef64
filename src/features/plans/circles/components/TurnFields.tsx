import { getMonth } from '@safi/core/calendar';
import { countElapsedMonths, getCircleTransfers, listCircleDueDates } from '@safi/core/plans';
import type { Circle } from '@safi/core/records';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup, SelectField, SwitchRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import type { CircleForm } from '../circleForm';
import { CircleTimeline } from './CircleTimeline';

interface TurnFieldsProps {
  form: CircleForm;
  memberCount: number;
  /** Absent for a new circle. */
  circle?: Circle;
}

/** The fields that depend on the circle's term, with a preview of its timeline. */
export function TurnFields({ form: { control, setValue }, memberCount, circle }: TurnFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatMonth } = useFormatter();
  const [startDate, payoutMonth, priorPaymentCount, hasPriorPayout, skipsOwnContribution] = useWatch({
    control,
    name: ['startDate', 'payoutMonth', 'priorPaymentCount', 'hasPriorPayout', 'skipsOwnContribution'],
  });
  const data = useAccountData();
  const isNew = circle === undefined;
  const dueDates = listCircleDueDates({ startDate, memberCount });
  const elapsedMonthCount = countElapsedMonths({ startDate, memberCount }, useToday());
  const isPayoutElapsed = payoutMonth <= elapsedMonthCount;

  // A circle that is entered midway starts with every elapsed month settled.
  useEffect(() => {
    if (isNew) setValue('priorPaymentCount', elapsedMonthCount);
  }, [isNew, elapsedMonthCount, setValue]);
  useEffect(() => {
    if (isNew) setValue('hasPriorPayout', isPayoutElapsed);
  }, [isNew, isPayoutElapsed, setValue]);

  const turnOptions = dueDates.map((dueDate, index) => ({
    value: index + 1,
    label: formatDetails(t('circles.form.monthNumber', { number: index + 1 }), formatMonth(getMonth(dueDate))),
  }));
  const recordedMonths = (circle ? getCircleTransfers(data, circle).transfers : [])
    .filter(({ kind, transaction }) => kind === 'circle' && transaction)
    .map(({ monthNumber }) => monthNumber);
  const paidMonths = turnOptions
    .map(({ value }) => value)
    .filter((monthNumber) => monthNumber <= priorPaymentCount || recordedMonths.includes(monthNumber));
  const priorOptions = Array.from({ length: Math.max(elapsedMonthCount, priorPaymentCount) + 1 }, (_, count) => ({
    value: count,
    label: count === 0 ? t('circles.form.noPriorPayments') : t('common.dates.monthCount', { count }),
  }));

  return (
    <RowGroup>
      <View className="p-3.5">
        <CircleTimeline memberCount={memberCount} payoutMonth={payoutMonth} paidMonths={paidMonths} />
      </View>
      <SelectField
        control={control}
        name="payoutMonth"
        label={t('circles.form.payoutMonth')}
        options={turnOptions}
        isRow
      />
      {priorOptions.length > 1 && (
        <SelectField
          control={control}
          name="priorPaymentCount"
          label={t('circles.form.priorPayments')}
          hint={t('circles.form.priorHint')}
          options={priorOptions}
          isRow
        />
      )}
      {isPayoutElapsed && (
        <SwitchRow
          title={t('circles.form.priorPayout')}
          value={hasPriorPayout}
          onChange={(value) => setValue('hasPriorPayout', value, { shouldDirty: true })}
        />
      )}
      <SwitchRow
        title={t('circles.form.skipOwn')}
        subtitle={t('circles.form.skipOwnHint')}
        value={skipsOwnContribution}
        onChange={(value) => setValue('skipsOwnContribution', value, { shouldDirty: true })}
      />
    </RowGroup>
  );
}
