import type { AccountData, Language } from '@safi/core/records';
import type { WidgetFigures } from '@safi/core/widgets';

import type { Formatter } from '../../../i18n/formatter';
import type { Translator } from '../../../i18n/translator';
import { createDeepLinkUrl, type DeepLink } from '../../../navigation/deepLinks';
import type { WidgetContent, WidgetIconName, WidgetKind } from '../../../services/widgetSnapshot';

export interface ContentContext {
  data: AccountData;
  language: Language;
  areAmountsHidden: boolean;
  t: Translator;
  formatter: Formatter;
}

const MESSAGES = {
  signedOut: { icon: 'lock', link: { target: 'home' } },
  expired: { icon: 'refresh', link: { target: 'home' } },
  locked: { icon: 'lock', link: { target: 'proWidgets' } },
  noTarget: { icon: 'target', link: { target: 'budgets' } },
  noBudget: { icon: 'add', link: { target: 'budgets' } },
  noGoal: { icon: 'target', link: { target: 'goals' } },
} satisfies Record<string, { icon: WidgetIconName; link: DeepLink }>;

export type MessageName = keyof typeof MESSAGES;

export function buildMessageContent(t: Translator, widgetName: WidgetKind, messageName: MessageName): WidgetContent {
  const { icon, link } = MESSAGES[messageName];
  const text = t(`widgets.messages.${messageName}`);
  return {
    title: t(`widgets.titles.${widgetName}`),
    summary: text,
    url: createDeepLinkUrl(link),
    isHero: widgetName === 'SafeToSpend',
    message: { icon, text },
  };
}

/** Prefixes `text` with the name of a shared ledger, so that its figures are not taken for personal ones. */
export function addLedgerName({ data, formatter }: ContentContext, text: string): string {
  return data.ledger.isShared ? formatter.formatDetails(data.ledger.name, text) : text;
}

export function findRateWarning({ t }: ContentContext, { safeToSpend }: WidgetFigures): string | undefined {
  return safeToSpend.missingRateCount > 0 ? t('widgets.rateMissing') : undefined;
}

export function describeRemainingDays({ t, data }: ContentContext, { safeToSpend }: WidgetFigures): string {
  const key = data.ledger.monthStartDay === 1 ? 'home.hero.daysLeft' : 'home.hero.daysToPayday';
  return t(key, { count: safeToSpend.remainingDayCount });
}
