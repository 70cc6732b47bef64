import { countDaysBetween, type LocalDate } from '@safi/core/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, useIsStacked } from '@/components';
import { clampRatio } from '@/components/charts/chartGeometry';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useTheme } from '@/theme';

/** The due date has a fixed position, so that its label never meets the others. */
const GRACE_FLEX = 3;
const REMAINDER_FLEX = 2;

interface CycleTimelineProps {
  statementDate: LocalDate;
  dueDate: LocalDate;
  nextStatementDate: LocalDate;
  isPaid: boolean;
}

/** Filled up to today. */
function Segment({ startDate, endDate, flex }: { startDate: LocalDate; endDate: LocalDate; flex: number }): ReactNode {
  const { tints } = useTheme();
  const ratio = clampRatio(countDaysBetween(startDate, useToday()) / Math.max(1, countDaysBetween(startDate, endDate)));
  return (
    <View className="h-1 flex-row bg-track" style={{ flex }}>
      <View style={{ width: `${ratio * 100}%`, backgroundColor: tints.purple.fill }} />
    </View>
  );
}

/** One cycle of a card, from its statement through the due date to the next statement. */
export function CycleTimeline({ statementDate, dueDate, nextStatementDate, isPaid }: CycleTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { tints } = useTheme();
  const isStacked = useIsStacked();
  const milestones = [
    { label: t('cards.bill.issued'), date: statementDate, align: 'start', width: '46%' },
    { label: t('cards.bill.due'), date: dueDate, align: 'center', width: '26%' },
    { label: t('cards.bill.next'), date: nextStatementDate, align: 'end', width: '28%' },
  ] as const;

  return (
    <View className="gap-1">
      <View className="flex-row items-center">
        <View className="h-3 w-3 rounded-full" style={{ backgroundColor: tints.purple.fill }} />
        <Segment startDate={statementDate} endDate={dueDate} flex={GRACE_FLEX} />
        <View
          className="h-4 w-4 rounded-full border-[3px]"
          style={{ borderColor: tints[isPaid ? 'green' : 'amber'].fill }}
        />
        <Segment startDate={dueDate} endDate={nextStatementDate} flex={REMAINDER_FLEX} />
        <View className="h-3 w-3 rounded-full bg-track" />
      </View>
      <View className={isStacked ? 'gap-1' : 'flex-row'}>
        {milestones.map(({ label, date, align, width }) => (
          <View
            key={label}
            accessible
            className={isStacked ? 'flex-row flex-wrap items-center justify-between' : undefined}
            style={isStacked ? undefined : { width }}
          >
            <Text variant="caption" align={align}>
              {label}
            </Text>
            <Text variant="label" align={align}>
              {formatDate(date, 'short')}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
