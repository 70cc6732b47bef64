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

/** The menu that opens on a long press of the app icon. The `url` of a selected action arrives through `Links`. */
export interface QuickActions {
  setActions: (actions: QuickAction[]) => Promise<void>;
}
