import { getInstant, getPeriodUnit, type Instant, type LocalDate } from '@safi/core/calendar';
import { getWidgetTimeline, type WidgetGoal } from '@safi/core/home';
import { getPaySchedule } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import { createFormatter } from '@/i18n/formatter';
import { createTranslator } from '@/i18n/translator';
import type { Preferences } from '@/preferences/preferences';
import { buildMessageEntry, createSnapshot, type Appearance } from '@/services/widgetMessages';
import type { WidgetSnapshot } from '@/services/widgetSnapshot';
import { buildSafeToSpendContent, buildSpentTodayContent, buildSpokenAnswer } from './freeContent';
import { buildBudgetsContent, buildGoalsContent, buildQuickLogContent } from './proContent';

interface SnapshotInput {
  data: AccountData;
  goals: readonly WidgetGoal[];
  preferences: Appearance & Pick<Preferences, 'areAmountsHidden'>;
  today: LocalDate;
}

/** The result holds no hidden amount, and no Pro content for a time without Pro. */
export function buildSnapshot({ data, goals, preferences, today }: SnapshotInput): WidgetSnapshot {
  const { language, areAmountsHidden } = preferences;
  const t = createTranslator(language, getPeriodUnit(getPaySchedule(data.ledger)));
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
