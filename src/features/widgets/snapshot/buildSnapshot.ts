import { getInstant, type Instant, type LocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';
import { getWidgetTimeline, type WidgetGoal } from '@safi/core/widgets';

import { getLanguageDirection } from '../../../i18n/bidi';
import { createFormatter } from '../../../i18n/formatter';
import { createTranslator, type Translator } from '../../../i18n/translator';
import type { Preferences } from '../../../preferences/preferences';
import { WIDGET_KINDS, type WidgetEntry, type WidgetSnapshot } from '../../../services/widgetSnapshot';
import { buildMessageContent, type MessageName } from './content';
import { buildSafeToSpendContent, buildSpentTodayContent, buildSpokenAnswer } from './freeContent';
import { getPalettes } from './palettes';
import { buildBudgetsContent, buildGoalsContent, buildQuickLogContent } from './proContent';

type Appearance = Pick<Preferences, 'language' | 'theme'>;

interface SnapshotInput {
  data: AccountData;
  goals: readonly WidgetGoal[];
  preferences: Appearance & Pick<Preferences, 'areAmountsHidden'>;
  today: LocalDate;
}

function createSnapshot({ language, theme }: Appearance, entries: WidgetEntry[]): WidgetSnapshot {
  return { direction: getLanguageDirection(language), palettes: getPalettes(theme), entries };
}

function buildMessageEntry(t: Translator, messageName: MessageName, startsAt: Instant): WidgetEntry {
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

/** The result holds no hidden amount, and no Pro content for a time without Pro. */
export function buildSnapshot({ data, goals, preferences, today }: SnapshotInput): WidgetSnapshot {
  const { language, areAmountsHidden } = preferences;
  const t = createTranslator(language);
  const { timeZone } = data.ledger;
  const getNow = (): Instant => getInstant(today, '00:00', timeZone);
  const formatter = createFormatter({ language, areAmountsHidden, timeZone, getNow });
  const context = { data, language, areAmountsHidden, t, formatter };
  const timeline = getWidgetTimeline(data, today);
  const lockedWidgets = buildMessageEntry(t, 'locked', 0).widgets;
  const goalsContent = buildGoalsContent(context, goals);
  const quickLogContent = buildQuickLogContent(context);

  const entries = timeline.entries.map((figures) => ({
    startsAt: figures.startsAt,
    spokenAnswer: buildSpokenAnswer(context, figures),
    widgets: {
      SafeToSpend: buildSafeToSpendContent(context, figures),
      SpentToday: buildSpentTodayContent(context, figures),
      Budgets: figures.isPro ? buildBudgetsContent(context, figures) : lockedWidgets.Budgets,
      Goals: figures.isPro ? goalsContent : lockedWidgets.Goals,
      QuickLog: figures.isPro ? quickLogContent : lockedWidgets.QuickLog,
    },
  }));
  return createSnapshot(preferences, [...entries, buildMessageEntry(t, 'expired', timeline.expiresAt)]);
}
