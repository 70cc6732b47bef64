import type { WidgetFigures } from '@safi/core/home';
import { getCurrencyLabel } from '@safi/core/reference';

import { clampRatio } from '@/components/charts/chartGeometry';
import { getMemberName } from '@/features/sharedLedger';
import { createDeepLinkUrl } from '@/navigation/deepLinks';
import { buildMessageContent } from '@/services/widgetMessages';
import type { WidgetContent } from '@/services/widgetSnapshot';
import {
  addLedgerName,
  describeCardBill,
  describeRemainingDays,
  findRateWarning,
  type ContentContext,
} from './content';

function buildFigureHeader(
  context: ContentContext,
  title: string,
  amountMinor: number,
): Pick<WidgetContent, 'title' | 'subtitle' | 'summary'> {
  const { data, formatter, language } = context;
  const { currency } = data.ledger;
  return {
    title: addLedgerName(context, title),
    subtitle: getCurrencyLabel(currency, language),
    summary: formatter.formatDetails(formatter.formatMoney(amountMinor, currency), title),
  };
}

/** Returns "Omar 420 · You 180", or undefined when `daySpenders` is empty. */
function describeDaySpenders(
  { t, formatter, data }: ContentContext,
  { daySpenders }: WidgetFigures,
): string | undefined {
  if (daySpenders.length === 0) return undefined;
  const parts = daySpenders.map(({ userId, spentMinor }) =>
    t('widgets.memberSpent', {
      name: getMemberName(t, data, userId),
      amount: formatter.formatAmount(spentMinor, data.ledger.currency),
    }),
  );
  return formatter.formatDetails(...parts);
}

export function buildSafeToSpendContent(context: ContentContext, figures: WidgetFigures): WidgetContent {
  const { t, formatter, data } = context;
  const { safeToSpend, dayProgress } = figures;
  const { currency } = data.ledger;
  if (!safeToSpend.hasTarget) return buildMessageContent(t, 'SafeToSpend', 'noTarget');
  const spenders = describeDaySpenders(context, figures);
  return {
    ...buildFigureHeader(context, t('widgets.titles.SafeToSpend'), safeToSpend.amountMinor),
    url: createDeepLinkUrl({ target: 'home' }),
    isHero: true,
    figure: {
      amount: formatter.formatAmount(safeToSpend.amountMinor, currency),
      caption:
        findRateWarning(context, figures) ??
        (spenders && t('widgets.spentByMembers', { spenders })) ??
        t('home.hero.spentToday', { amount: formatter.formatAmount(dayProgress.spentMinor, currency) }),
      detail: describeCardBill(context, figures) ?? describeRemainingDays(context, figures),
      ratio: clampRatio(dayProgress.spentRatio),
    },
  };
}

export function buildSpentTodayContent(context: ContentContext, figures: WidgetFigures): WidgetContent {
  const { t, formatter, data } = context;
  const { safeToSpend, dayProgress, dailySpentMinor } = figures;
  const { currency } = data.ledger;
  const maxSpentMinor = Math.max(1, ...dailySpentMinor);
  return {
    ...buildFigureHeader(context, t('widgets.titles.SpentToday'), dayProgress.spentMinor),
    url: createDeepLinkUrl({ target: 'activity' }),
    figure: {
      amount: formatter.formatAmount(dayProgress.spentMinor, currency),
      caption:
        findRateWarning(context, figures) ??
        describeDaySpenders(context, figures) ??
        t('widgets.spentInPeriod', { amount: formatter.formatAmount(safeToSpend.spentMinor, currency) }),
      detail: describeCardBill(context, figures) ?? describeRemainingDays(context, figures),
      ratio: clampRatio(dayProgress.spentRatio),
      columnRatios: dailySpentMinor.map((spentMinor) => clampRatio(spentMinor / maxSpentMinor)),
    },
  };
}

export function buildSpokenAnswer(context: ContentContext, { safeToSpend, dayProgress }: WidgetFigures): string {
  const { t, formatter, data, areAmountsHidden } = context;
  if (areAmountsHidden) return t('widgets.answers.hidden');
  if (!safeToSpend.hasTarget) return t('widgets.answers.noTarget');
  const answer = t('widgets.answers.safeToSpend', {
    amount: formatter.formatMoney(safeToSpend.amountMinor, data.ledger.currency),
    spent: formatter.formatMoney(dayProgress.spentMinor, data.ledger.currency),
  });
  return addLedgerName(context, answer);
}
