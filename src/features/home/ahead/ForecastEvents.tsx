import { countDaysBetween } from '@safi/core/calendar';
import type { ForecastEvent } from '@safi/core/home';
import { isLedgerOwner } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import { getCategory } from '@safi/core/reference';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  AmountText,
  CategoryAvatar,
  ItemRow,
  Notice,
  RowGroup,
  SectionHeader,
  Span,
  Text,
  useIsStacked,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { BILL_KIND_DISPLAYS } from '../billKinds';
import { openRoute } from '../stackRoute';
import { useEstimateFormatter } from './useEstimateFormatter';

const WEEK_DAY_COUNT = 7;

function EventAmounts({ event: { changeMinor, balanceMinor, isEstimate } }: { event: ForecastEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatRoundedAmount } = useEstimateFormatter();
  const { currency } = useAccountData().ledger;
  const isStacked = useIsStacked();
  const isIncome = changeMinor > 0;
  const color = isIncome ? 'income' : 'foreground';
  return (
    <View className={isStacked ? 'items-start' : 'items-end'}>
      {isEstimate ? (
        <Text variant="bodyStrong" color={color}>{`${isIncome ? '+' : ''}~${formatRoundedAmount(changeMinor)}`}</Text>
      ) : (
        <AmountText amountMinor={changeMinor} currency={currency} color={color} sign={isIncome ? 'always' : 'never'} />
      )}
      <Text variant="caption" color={balanceMinor < 0 ? 'danger' : 'secondary'}>
        {t(balanceMinor < 0 ? 'ahead.event.short' : 'ahead.event.left', { amount: formatRoundedAmount(balanceMinor) })}
      </Text>
    </View>
  );
}

function EventRow({ event }: { event: ForecastEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatWeekday } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { kind, date, dueDate, changeMinor, isEstimate } = event;
  const { icon, tint, getRoute } = BILL_KIND_DISPLAYS[kind === 'circlePayout' ? 'circle' : kind];
  const isLate = dueDate < date;
  const lateKey = changeMinor > 0 ? 'ahead.event.late' : 'home.bills.overdueSince';
  const details = formatDetails(
    isLate ? t(lateKey, { date: formatDate(dueDate, 'short') }) : `${formatWeekday(date)} ${formatDate(date, 'short')}`,
    isEstimate && t(kind === 'card' ? 'ahead.event.estimate' : 'ahead.event.varies'),
  );
  return (
    <ItemRow
      icon={icon}
      tint={tint}
      leading={icon ? undefined : <CategoryAvatar category={getCategory(data, event.categoryId)} />}
      title={event.name}
      subtitle={isLate ? <Span color="warning">{details}</Span> : details}
      trailing={<EventAmounts event={event} />}
      onPress={() => openRoute(navigation, getRoute(event))}
    />
  );
}

export function ForecastEvents({ events }: { events: readonly ForecastEvent[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAddRule = isLedgerOwner(useAccountData());
  const today = useToday();
  if (events.length === 0) {
    return (
      <Notice
        icon={CalendarPlus}
        title={t('ahead.noEvents.title')}
        message={t('ahead.noEvents.message')}
        action={
          canAddRule ? { label: t('recurring.rules.add'), onPress: () => navigation.navigate('RuleForm') } : undefined
        }
      />
    );
  }

  const eventsBySection = groupBy(events, ({ date }) =>
    countDaysBetween(today, date) < WEEK_DAY_COUNT ? 'week' : 'later',
  );
  return [...eventsBySection].map(([section, sectionEvents]) => (
    <Fragment key={section}>
      <SectionHeader title={t(`ahead.sections.${section}`)} />
      <RowGroup>
        {sectionEvents.map((event) => (
          <EventRow key={`${event.kind} ${event.sourceId} ${event.dueDate}`} event={event} />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
