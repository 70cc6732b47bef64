import type { Instant } from '@safi/core/calendar';

import { getLanguageDirection } from '@/i18n/bidi';
import { createTranslator, type Translator } from '@/i18n/translator';
import { createDeepLinkUrl, type DeepLink } from '@/navigation/deepLinks';
import type { Preferences } from '@/preferences/preferences';
import { getPalettes } from './widgetPalettes';
import {
  WIDGET_KINDS,
  type WidgetContent,
  type WidgetEntry,
  type WidgetIconName,
  type WidgetKind,
  type WidgetSnapshot,
} from './widgetSnapshot';

export type Appearance = Pick<Preferences, 'language' | 'theme'>;

const MESSAGES = {
  signedOut: { icon: 'lock', link: { target: 'home' } },
  expired: { icon: 'refresh', link: { target: 'home' } },
  locked: { icon: 'lock', link: { target: 'proWidgets' } },
  noTarget: { icon: 'target', link: { target: 'budgets' } },
  noBudget: { icon: 'add', link: { target: 'budgets' } },
  noGoal: { icon: 'target', link: { target: 'goals' } },
} satisfies Record<string, { icon: WidgetIconName; link: DeepLink }>;

type MessageName = keyof typeof MESSAGES;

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

export function createSnapshot({ language, theme }: Appearance, entries: WidgetEntry[]): WidgetSnapshot {
  return { direction: getLanguageDirection(language), palettes: getPalettes(theme), entries };
}

export function buildMessageEntry(t: Translator, messageName: MessageName, startsAt: Instant): WidgetEntry {
  const contents = WIDGET_KINDS.map((name) => [name, buildMessageContent(t, name, messageName)]);
  return {
    startsAt,
    widgets: Object.fromEntries(contents) as WidgetEntry['widgets'],
    spokenAnswer: t(`widgets.messages.${messageName}`),
  };
}

export function buildSignedOutSnapshot(appearance: Appearance): WidgetSnapshot {
  return createSnapshot(appearance, [buildMessageEntry(createTranslator(appearance.language), 'signedOut', 0)]);
}
