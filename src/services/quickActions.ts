import type { Subscribe } from './subscription';

/** Launchers show at most four. */
export const QUICK_ACTION_NAMES = ['add', 'speak', 'income', 'inbox'] as const;
export type QuickActionName = (typeof QUICK_ACTION_NAMES)[number];

export interface QuickAction {
  /** Selects the icon. */
  name: QuickActionName;
  title: string;
  shortTitle: string;
  url: string;
}

/** The menu that opens on a long press of the app icon. */
export interface QuickActions {
  setActions: (actions: QuickAction[]) => Promise<void>;
  /** Reports the `url` of each selected action. The first subscriber also receives the one that launched the app. */
  subscribeToUrls: Subscribe<string>;
}
