import type { DateRange } from '@safi/core/calendar';
import { getPresetRange, type DatePreset, type TransactionFilter } from '@safi/core/transactions';
import { useMemo, useState } from 'react';

import { useToday } from '@/session';
import { useAccountData } from '@/storage';

/** A preset follows the calendar while the screen stays open. */
export type DateChoice = DatePreset | DateRange;

/** `query` is undefined while the search field is closed, and `dates` until the user chooses some. */
type FilterChoices = Omit<TransactionFilter, 'range'> & { dates?: DateChoice };

export interface FilterControl {
  filter: TransactionFilter;
  dates: DateChoice;
  updateFilter: (changes: FilterChoices) => void;
}

/** Until the user chooses dates, a search covers all time and the list covers `defaultPreset`. */
export function useTransactionFilter(initialFilter: TransactionFilter, defaultPreset: DatePreset): FilterControl {
  const today = useToday();
  const data = useAccountData();
  const [choices, setChoices] = useState<FilterChoices>({ ...initialFilter, dates: initialFilter.range });
  const dates = choices.dates ?? (choices.query ? 'allTime' : defaultPreset);
  const { startDate, endDate } = (typeof dates === 'string' ? getPresetRange(dates, today, data) : dates) ?? {};

  // The list's selector is cached by the identity of `filter`, which must survive a commit.
  const filter = useMemo(() => {
    const { dates: chosenDates, ...fields } = choices;
    return { ...fields, range: startDate && endDate ? { startDate, endDate } : undefined };
  }, [choices, startDate, endDate]);

  return { filter, dates, updateFilter: (changes) => setChoices((current) => ({ ...current, ...changes })) };
}
