// targets/widgets/_shared/WidgetSnapshot.swift decodes these types. An incompatible change needs a new key in both.
import type { Instant } from '@safi/core/calendar';

import type { Direction } from '@/i18n/bidi';
import type { QuickAction, QuickActionName } from './quickActions';

export const WIDGET_SNAPSHOT_KEY = 'widgetSnapshot.v1';

/** The Android provider class names and the iOS widget kinds. Renaming one removes it from users' home screens. */
export const WIDGET_KINDS = ['SafeToSpend', 'SpentToday', 'Budgets', 'Goals', 'QuickLog'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export type WidgetIconName = QuickActionName | 'lock' | 'refresh' | 'target';
export type WidgetTone = 'accent' | 'ok' | 'warning' | 'over';

export type WidgetPalette = Record<
  WidgetTone | 'backgroundStart' | 'backgroundEnd' | 'foreground' | 'secondary' | 'track' | 'accentSoft',
  `#${string}`
>;

export interface WidgetFigure {
  amount: string;
  caption: string;
  /** A second caption for wide widgets. */
  detail: string;
  /** From 0 to 1. */
  ratio: number;
  /** Column heights from 0 to 1, oldest first. When present, they replace the progress bar. */
  columnRatios?: number[];
}

export interface WidgetRow {
  name: string;
  value: string;
  /** From 0 to 1. */
  ratio: number;
  tone: WidgetTone;
}

export interface WidgetMessage {
  icon: WidgetIconName;
  text: string;
}

export type WidgetBody =
  { figure: WidgetFigure } | { rows: WidgetRow[] } | { actions: QuickAction[] } | { message: WidgetMessage };

/** Every string is translated and formatted. */
export type WidgetContent = WidgetBody & {
  title: string;
  subtitle?: string;
  /** The content as one line, for screen readers and the inline Lock Screen family. */
  summary: string;
  url: string;
  /** Uses the `hero` palette in both colour schemes. */
  isHero?: boolean;
};

export interface WidgetEntry {
  startsAt: Instant;
  widgets: Record<WidgetKind, WidgetContent>;
  /** Siri's answer to "What's safe to spend?". */
  spokenAnswer: string;
}

export interface WidgetSnapshot {
  direction: Direction;
  palettes: Record<'light' | 'dark' | 'hero', WidgetPalette>;
  /** Earliest first. An entry lasts until the next one starts; the last one holds no figure. */
  entries: WidgetEntry[];
}

/** Returns the entry to show at `now`. A clock set to before the first entry selects the last, which has no figure. */
export function getCurrentEntry({ entries }: WidgetSnapshot, now: Instant): WidgetEntry {
  const entry = entries.filter(({ startsAt }) => startsAt <= now).at(-1) ?? entries.at(-1);
  if (!entry) throw new RangeError('snapshot.entries is empty');
  return entry;
}
