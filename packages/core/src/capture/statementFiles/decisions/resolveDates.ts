import type { LocalDate } from '@safi/core/calendar';

import { findFullDates, formatDateParts, parseDateCell, type DateReadings } from '../cells/dateCell';
import type { StatementSettings } from '../settings';
import type { Table } from '../statement';
import { parseHeader } from '../table/rowKinds';
import { assignYears } from './assignYears';
import { decideDateOrder, type DateSample } from './decideDateOrder';

type DatedTable = Pick<Table, 'headers' | 'sampleRows' | 'surroundingText'>;

/** Lists the dates of the titles and of every date column, such as the value date. */
function listOtherDates({ headers, sampleRows, surroundingText }: DatedTable): DateReadings[] {
  const columnDates = headers.flatMap((header, index) =>
    parseHeader(header)?.role === 'date' ? sampleRows.flatMap((cells) => parseDateCell(cells[index]) ?? []) : [],
  );
  return [...findFullDates(surroundingText), ...columnDates];
}

/** Decides the date order and the missing years, and returns the function that gives the date of one of `rows`. */
export function resolveDates<Row extends DateSample>(
  rows: readonly Row[],
  table: DatedTable,
  settings: StatementSettings,
  today: LocalDate,
): (fields: Row) => LocalDate | undefined {
  const distinctRows = [...new Map(rows.map((fields) => [fields.dateText, fields])).values()];
  const otherDates = listOtherDates(table);
  const order = decideDateOrder(distinctRows, otherDates, {
    answer: settings.dateOrder,
    exampleYear: parseInt(today, 10),
  });

  const dateByText = new Map<string, LocalDate | undefined>();
  for (const { dateText, dateReadings } of distinctRows) {
    const parts = dateReadings[order];
    if (parts?.year) dateByText.set(dateText, formatDateParts({ ...parts, year: parts.year }));
  }

  const yearlessDates = rows
    .filter(({ dateText }) => !dateByText.has(dateText))
    .flatMap((fields) => {
      const parts = fields.dateReadings[order];
      return parts ? [{ ...parts, dateText: fields.dateText, fields }] : [];
    });
  const fullDates = otherDates.flatMap((readings) => readings[order] ?? []).filter(({ year }) => year);
  const completedDates = assignYears(yearlessDates, { fullDates, answer: settings.year, today });
  const dateByRow = new Map(completedDates.map((date) => [date.fields, formatDateParts(date)]));

  return (fields) => dateByText.get(fields.dateText) ?? dateByRow.get(fields);
}
