import { addDays, getDayOfMonth, type LocalDate } from '@safi/core/calendar';
import { findRule, getPaymentDate, listRuleOccurrences } from '@safi/core/plans';
import { groupBy, splitIntoChunks } from '@safi/core/primitives';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { RuleIcon } from './RuleIcon';

const DAY_COUNT = 28;

/** Four weeks from today, with the icon of a rule on each day that has an open occurrence. */
export function DueCalendar(): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const weeks = splitIntoChunks(
    Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index)),
    7,
  );
  const occurrences = listRuleOccurrences(data, { startDate: today, endDate: addDays(today, DAY_COUNT - 1) }).filter(
    ({ isOpen }) => isOpen,
  );
  const occurrencesByDate = groupBy(occurrences, (occurrence) => getPaymentDate(data, occurrence));

  function renderDay(date: LocalDate): ReactNode {
    const dayOccurrences = occurrencesByDate.get(date) ?? [];
    const rule = findRule(data, dayOccurrences[0]?.sourceId);
    if (rule) {
      return (
        <View>
          <RuleIcon template={rule.template} size="small" />
          {dayOccurrences.length > 1 && (
            <View className="absolute -end-2 -top-1.5">
              <CountBadge count={dayOccurrences.length} />
            </View>
          )}
        </View>
      );
    }
    const isToday = date === today;
    return (
      <View
        className={`min-h-[30px] min-w-[30px] items-center justify-center rounded-full ${isToday ? 'bg-inverse' : ''}`}
      >
        <Text variant="caption" weight={isToday ? 'bold' : undefined} color={isToday ? 'onInverse' : 'secondary'}>
          {getDayOfMonth(date)}
        </Text>
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('recurring.rules.calendar', { total: occurrences.length })}
      className="gap-1"
    >
      <View className="flex-row">
        {weeks[0]?.map((date) => (
          <Text key={date} variant="micro" color="secondary" align="center" numberOfLines={1} className="flex-1">
            {formatWeekday(date, 'short')}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row">
          {dates.map((date) => (
            <View key={date} className="min-h-8 flex-1 items-center justify-center">
              {renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
