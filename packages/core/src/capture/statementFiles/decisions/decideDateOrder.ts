import { formatDateParts, type DateParts, type DateReadings } from '../cells/dateCell';
import { AmbiguityError } from '../errors';
import { DATE_ORDERS, type DateOrder } from '../settings';

export interface DateSample {
  dateText: string;
  dateReadings: DateReadings;
}

const MIN_IMPLAUSIBLE_DAY_COUNT = 300;
const IMPLAUSIBLE_SPAN_FACTOR = 5;

/** Returns a number that orders dates and approximates their distance in days. */
export function getDayOrdinal({ year = 0, month, day }: DateParts): number {
  return (year * 12 + month) * 31 + day;
}

function countSpannedDays(dates: readonly DateSample[], order: DateOrder): number {
  const ordinals = dates.flatMap(({ dateReadings }) => dateReadings[order] ?? []).map(getDayOrdinal);
  ordinals.sort((first, second) => first - second);
  return (ordinals.at(-1) ?? 0) - (ordinals[0] ?? 0);
}

/** "14/08/26" has its year at either end. Reading the days as years spreads a statement over decades. */
function removeImplausibleOrders(orders: readonly DateOrder[], dates: readonly DateSample[]): DateOrder[] {
  return orders.filter((order) => {
    const otherYearOrders = orders.filter((other) => (other === 'YMD') !== (order === 'YMD'));
    return otherYearOrders.every((otherOrder) => {
      const dayCount = countSpannedDays(dates, order);
      return (
        dayCount < MIN_IMPLAUSIBLE_DAY_COUNT || dayCount < IMPLAUSIBLE_SPAN_FACTOR * countSpannedDays(dates, otherOrder)
      );
    });
  });
}

function findAmbiguousDate(dates: readonly DateSample[], orders: readonly DateOrder[]): DateSample | undefined {
  if (orders.length < 2) return undefined;
  return dates.find(
    ({ dateReadings }) => new Set(orders.flatMap((order) => dateReadings[order] ?? []).map(getDayOrdinal)).size > 1,
  );
}

/** The file's own dates outrank `answer`, which may be remembered from another file. */
export function decideDateOrder(
  dates: readonly DateSample[],
  otherDates: readonly DateReadings[],
  { answer, exampleYear }: { answer?: DateOrder; exampleYear: number },
): DateOrder {
  const validOrders = DATE_ORDERS.filter((order) => dates.every(({ dateReadings }) => dateReadings[order]));
  if (answer && (validOrders.length === 0 || validOrders.includes(answer))) return answer;
  if (validOrders[0] && !findAmbiguousDate(dates, validOrders)) return validOrders[0];

  const plausibleOrders = removeImplausibleOrders(validOrders, dates);
  const confirmedOrders = plausibleOrders.filter((order) => otherDates.every((readings) => readings[order]));
  const orders = [confirmedOrders, plausibleOrders].find(({ length }) => length > 0) ?? DATE_ORDERS;
  const example = findAmbiguousDate(dates, orders);
  if (!example) return orders[0];

  const options = orders.flatMap((dateOrder) => {
    const parts = example.dateReadings[dateOrder];
    const reading = parts && formatDateParts({ ...parts, year: parts.year ?? exampleYear });
    return reading ? [{ answer: { dateOrder }, reading }] : [];
  });
  throw new AmbiguityError({ setting: 'dateOrder', example: example.dateText, options });
}
