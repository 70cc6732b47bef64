import { countDaysInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import { useState, type ReactNode } from 'react';

import { Button, DateTimeInput, Sheet } from '@/components';
import { useTranslation } from '@/i18n';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** A date that passes the other end moves that end with it, so the range is always valid. */
export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);

  function setStartDate(startDate: LocalDate): void {
    setRange(({ endDate }) => ({ startDate, endDate: endDate < startDate ? startDate : endDate }));
  }

  function setEndDate(endDate: LocalDate): void {
    setRange(({ startDate }) => ({ startDate: startDate > endDate ? endDate : startDate, endDate }));
  }

  function applyRange(): void {
    onClose();
    onApply(range);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('transactions.filters.customRange')}
      subtitle={t('common.dates.dayCount', { count: countDaysInRange(range) })}
      footer={<Button label={t('common.actions.apply')} onPress={applyRange} />}
    >
      <DateTimeInput
        mode="date"
        label={t('transactions.filters.startDate')}
        value={range.startDate}
        onChange={setStartDate}
      />
      <DateTimeInput
        mode="date"
        label={t('transactions.filters.endDate')}
        value={range.endDate}
        onChange={setEndDate}
      />
    </Sheet>
  );
}
