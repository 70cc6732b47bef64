import type { DayForecast } from '@safi/core/home';
import { sumBills } from '@safi/core/plans';

import type { MessageContext } from './reminder';

/** Returns the sentences of a brief that are about bills. */
export function describeDueBills(
  { dueBills, safeToSpend }: DayForecast,
  currency: string,
  { t, formatter, areAmountsHidden }: MessageContext,
): string[] {
  if (dueBills.length === 0) return [t('reminders.brief.noBills')];
  const overdueCount = dueBills.filter(({ dueDate }) => dueDate < safeToSpend.date).length;
  const laterCount = dueBills.filter(({ dueDate }) => dueDate > safeToSpend.date).length;
  const todayBills = dueBills.filter(({ dueDate }) => dueDate === safeToSpend.date);
  const isTotalKnown = dueBills.every(({ ledgerMinor }) => ledgerMinor !== undefined);

  const sentences: string[] = [];
  if (overdueCount > 0) sentences.push(t('reminders.brief.overdueBills', { count: overdueCount }));
  if (todayBills.length > 1) sentences.push(t('reminders.brief.billsToday', { count: todayBills.length }));
  else if (todayBills[0]) sentences.push(t('reminders.brief.billToday', { name: todayBills[0].name }));
  if (laterCount > 0) sentences.push(t('reminders.brief.laterBills', { count: laterCount }));
  if (isTotalKnown && !areAmountsHidden)
    sentences.push(t('reminders.brief.billTotal', { amount: formatter.formatMoney(sumBills(dueBills), currency) }));
  return sentences;
}
