import { sumBills } from '@safi/core/bills';
import type { DayForecast } from '@safi/core/home';

import type { MessageContext } from './reminder';

/** Returns the sentences of a brief that are about bills. */
export function describeDueBills(
  { dueBills, safeToSpend }: DayForecast,
  currency: string,
  { t, formatter, areAmountsHidden }: MessageContext,
): string[] {
  const [firstBill] = dueBills;
  if (!firstBill) return [t('reminders.brief.noBills')];

  const todayCount = dueBills.filter(({ dueDate }) => dueDate === safeToSpend.date).length;
  const laterCount = dueBills.length - todayCount;
  const isTotalKnown = dueBills.every(({ ledgerMinor }) => ledgerMinor !== undefined);

  const sentences: string[] = [];
  if (todayCount === 1) sentences.push(t('reminders.brief.billToday', { name: firstBill.name }));
  if (todayCount > 1) sentences.push(t('reminders.brief.billsToday', { count: todayCount }));
  if (laterCount > 0) sentences.push(t('reminders.brief.laterBills', { count: laterCount }));
  if (isTotalKnown && !areAmountsHidden)
    sentences.push(t('reminders.brief.billTotal', { amount: formatter.formatMoney(sumBills(dueBills), currency) }));
  return sentences;
}
