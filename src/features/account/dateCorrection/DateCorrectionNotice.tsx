import { getDayOfMonth, getMonth } from '@safi/core/calendar';
import { needsDateCorrection, planDateCorrection } from '@safi/core/repairs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactNode } from 'react';

import { Notice, requestConfirmation } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useNow, useToday } from '@/session';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

/** Shown while the ledger is ahead of the phone's clock. Only the user knows which of the two is wrong. */
export function DateCorrectionNotice(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatMonth } = useFormatter();
  const today = useToday();
  const data = useAccountData();
  const now = useNow();
  const commitWithUndo = useUndoableCommit();
  const isVisible = useMemo(() => needsDateCorrection(data, now), [data, now]);
  // `formatDate` would omit the year.
  const date = `${getDayOfMonth(today)} ${formatMonth(getMonth(today))}`;

  async function correctDates(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dateCorrection.confirmTitle', { date }),
      message: t('dateCorrection.confirmMessage'),
      confirmLabel: t('dateCorrection.confirm'),
    });
    if (!isConfirmed) return;
    await commitWithUndo((latestData) => planDateCorrection(latestData, clock.getNow()), t('dateCorrection.corrected'));
  }

  if (!isVisible) return null;
  return (
    <Notice
      tint="amber"
      icon={CalendarClock}
      title={t('dateCorrection.title')}
      message={t('dateCorrection.message', { date })}
      action={{ label: t('dateCorrection.action'), onPress: correctDates }}
    />
  );
}
