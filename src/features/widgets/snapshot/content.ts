import type { WidgetFigures } from '@safi/core/home';
import type { AccountData, Language } from '@safi/core/records';

import type { Formatter } from '@/i18n/formatter';
import type { Translator } from '@/i18n/translator';

export interface ContentContext {
  data: AccountData;
  language: Language;
  areAmountsHidden: boolean;
  t: Translator;
  formatter: Formatter;
}

/** Prefixes `text` with the name of a shared ledger, so that its figures are not taken for personal ones. */
export function addLedgerName({ data, formatter }: ContentContext, text: string): string {
  return data.ledger.isShared ? formatter.formatDetails(data.ledger.name, text) : text;
}

export function findRateWarning({ t }: ContentContext, { safeToSpend }: WidgetFigures): string | undefined {
  return safeToSpend.missingRateCount > 0 ? t('widgets.rateMissing') : undefined;
}

export function describeCardBill({ t, formatter }: ContentContext, figures: WidgetFigures): string | undefined {
  if (!figures.cardBill) return undefined;
  const { name, dueDate } = figures.cardBill;
  if (dueDate < figures.safeToSpend.date) return t('cards.widget.overdue', { name });
  return t('cards.widget.due', { name, date: formatter.formatDate(dueDate, 'short') });
}

export function describeRemainingDays({ t }: ContentContext, { safeToSpend }: WidgetFigures): string {
  return t(`home.hero.${safeToSpend.countdown}`, { count: safeToSpend.remainingDayCount });
}
