import { addListener, initial, setItems } from 'expo-quick-actions';

import type { QuickActionName, QuickActions } from '../quickActions';
import { getLauncherModule } from './launcherModule';

const SF_SYMBOLS: Record<QuickActionName, string> = {
  add: 'plus',
  speak: 'mic',
  income: 'arrow.down.left',
  inbox: 'tray',
};

export function createIosQuickActions(): QuickActions {
  let launchUrl = initial?.id;
  return {
    setActions: (actions) =>
      setItems(actions.map(({ name, title, url }) => ({ id: url, title, icon: `symbol:${SF_SYMBOLS[name]}` }))),
    subscribeToUrls: (listener) => {
      if (launchUrl) listener(launchUrl);
      launchUrl = undefined;
      const subscription = addListener(({ id }) => listener(id));
      return () => subscription.remove();
    },
  };
}

/**
 * A shortcut opens its URL, which arrives through `Links`. expo-quick-actions reads the launch action once per
 * JavaScript runtime, and would miss one that starts a new activity in a running process.
 */
export const androidQuickActions: QuickActions = {
  setActions: (actions) => getLauncherModule().setShortcuts(actions),
  subscribeToUrls: () => () => undefined,
};
