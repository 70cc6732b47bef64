import { countDaysBetween, type LocalDate } from '@safi/core/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { StatusPill } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';

const DUE_SOON_DAY_COUNT = 7;

interface DuePillProps {
  dueDate: LocalDate | undefined;
  /** Replaces the count of days, for a bill that can no longer be late. */
  settledLabel?: string;
}

export function DuePill({ dueDate, settledLabel }: DuePillProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  if (settledLabel !== undefined) return <StatusPill icon={CircleCheck} tint="green" label={settledLabel} />;
  if (dueDate === undefined) return null;
  const count = countDaysBetween(today, dueDate);
  if (count < 0)
    return <StatusPill icon={TriangleAlert} tint="red" label={t('cards.bill.overdue', { count: -count })} />;
  return (
    <StatusPill
      icon={Clock}
      tint={count <= DUE_SOON_DAY_COUNT ? 'amber' : 'neutral'}
      label={count === 0 ? t('cards.bill.dueToday') : t('cards.bill.dueIn', { count })}
    />
  );
}
