import type { LocalDate } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Icon, IconCircle, ItemRow, Text } from '@/components';
import { useFormatter } from '@/i18n';

export type OccurrenceState = 'paid' | 'skipped' | 'overdue' | 'next' | 'upcoming';

const TILE_STYLES = {
  overdue: { className: 'bg-warningSoft', color: 'warning' },
  next: { className: 'bg-primary', color: 'onPrimary' },
  upcoming: { className: 'bg-tonal', color: 'secondary' },
} as const;

interface OccurrenceRowProps {
  occurrence: Money & { dueDate: LocalDate; sequence?: { number: number } };
  state: OccurrenceState;
  subtitle?: string;
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => unknown;
}

/** One due date in a schedule. Its circle shows the position in a finite series. */
export function OccurrenceRow({ occurrence, state, ...rowProps }: OccurrenceRowProps): ReactNode {
  const { formatDay } = useFormatter();
  const { dueDate, sequence, amountMinor, currency } = occurrence;
  const isSettled = state === 'paid' || state === 'skipped';

  const leading = isSettled ? (
    <IconCircle icon={state === 'paid' ? Check : SkipForward} tint={state === 'paid' ? 'green' : 'neutral'} />
  ) : (
    <View
      className={`min-h-[38px] min-w-[38px] items-center justify-center rounded-full ${TILE_STYLES[state].className}`}
    >
      {sequence ? (
        <Text variant="label" weight="bold" color={TILE_STYLES[state].color}>
          {sequence.number}
        </Text>
      ) : (
        <Icon icon={Calendar} size={18} color={TILE_STYLES[state].color} />
      )}
    </View>
  );

  return (
    <ItemRow
      leading={leading}
      title={formatDay(dueDate, 'long')}
      trailing={
        state !== 'skipped' && (
          <AmountText
            testID="occurrenceAmount"
            amountMinor={amountMinor}
            currency={currency}
            color={isSettled ? 'secondary' : 'foreground'}
          />
        )
      }
      {...rowProps}
    />
  );
}
