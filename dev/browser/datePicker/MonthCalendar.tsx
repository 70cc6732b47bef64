import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayOfMonth,
  getWeekday,
  isDateInRange,
  type LocalDate,
} from '@safi/core/calendar';
import { useState, type CSSProperties, type ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker';
import { ChevronButton, ROUND_BUTTON_STYLE } from './ChevronButton';

const GRID_STYLE: CSSProperties = { display: 'grid', gridTemplateColumns: 'repeat(7, 1fr)', justifyItems: 'center' };

function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Each day's accessible name is its `YYYY-MM-DD` date. */
export function MonthCalendar(props: DatePickerProps): ReactElement {
  const { value, minimumDate, maximumDate, language, accentColor, onChange } = props;
  const [monthStart, setMonthStart] = useState(addMonths(value, 0, 1));
  const monthDates = listDates(monthStart, countDaysBetween(monthStart, addMonths(monthStart, 1)));
  const weekDates = listDates(addDays(monthStart, -getWeekday(monthStart)), 7);
  const isArabic = language === 'ar';

  function formatDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
    return new Date(date).toLocaleDateString(language, { ...options, timeZone: 'UTC', numberingSystem: 'latn' });
  }

  function renderDay(date: LocalDate): ReactElement {
    const isEnabled = isDateInRange(date, { startDate: minimumDate ?? date, endDate: maximumDate ?? date });
    const style: CSSProperties = {
      ...ROUND_BUTTON_STYLE,
      ...(date === value && { backgroundColor: accentColor, color: 'white' }),
      gridColumn: getWeekday(date) + 1,
      opacity: isEnabled ? 1 : 0.3,
    };
    return (
      <button
        key={date}
        type="button"
        aria-label={date}
        aria-pressed={date === value}
        disabled={!isEnabled}
        style={style}
        onClick={() => onChange(date)}
      >
        {getDayOfMonth(date)}
      </button>
    );
  }

  return (
    <>
      <div style={{ display: 'flex', alignItems: 'center', paddingInline: '12px 4px' }}>
        <span style={{ flex: 1, fontSize: 16 }}>{formatDate(monthStart, { month: 'long', year: 'numeric' })}</span>
        <ChevronButton
          direction={isArabic ? 'right' : 'left'}
          label="Previous month"
          color={accentColor}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <ChevronButton
          direction={isArabic ? 'left' : 'right'}
          label="Next month"
          color={accentColor}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </div>
      <div style={{ ...GRID_STYLE, paddingBlock: 6, fontSize: 12, opacity: 0.7 }}>
        {weekDates.map((date) => (
          <span key={date}>{formatDate(date, { weekday: 'short' })}</span>
        ))}
      </div>
      <div style={GRID_STYLE}>{monthDates.map(renderDay)}</div>
    </>
  );
}
