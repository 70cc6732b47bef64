import { countDaysBetween, getDayOfMonth } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';

import { MONTHLY_TRANSACTIONS } from '../data/monthlyTransactions';
import { getPastInstant, listHistoryDates, type SeedContext } from '../seedContext';
import { planSeedTransaction } from '../seedTransaction';

/** Each id is `{name}_{date}`, such as `rent_2027-01-01`. */
export function seedMonthlyTransactions(context: SeedContext): RecordChange[] {
  const dates = listHistoryDates(context);
  return Object.entries(MONTHLY_TRANSACTIONS).flatMap(([name, { dayOfMonth, ...template }]) =>
    dates
      .filter((date) => getDayOfMonth(date) === dayOfMonth)
      .map((date) => {
        const occurredAt = getPastInstant(context, countDaysBetween(date, context.today), '07:30');
        return planSeedTransaction(context.data, { ...template, id: `${name}_${date}`, occurredAt });
      }),
  );
}
