import type { QuickActionName, QuickActions } from '../quickActions';
import { createEmitter } from '../subscription';
import { nativeDeviceInfo } from './nativeDeviceInfo';

const SF_SYMBOLS: Record<QuickActionName, string> = {
  add: 'plus',
  speak: 'mic',
  income: 'arrow.down.left',
  inbox: 'tray',
};

/** The Android drawables are in modules/launcher. */
function getIconName(name: QuickActionName): string {
  return nativeDeviceInfo.platform === 'ios' ? `symbol:${SF_SYMBOLS[name]}` : `shortcut_${name}`;
}

/**
 * expo-quick-actions reads the launch action once, on import. An Android widget update starts JavaScript
 * before any activity exists, so the import is deferred until the app renders.
 */
export function createDeviceQuickActions(): QuickActions {
  const selectedUrls = createEmitter<string>();
  let listenerRegistration: Promise<void> | undefined;

  async function registerListener(): Promise<void> {
    const { addListener, initial } = await import('expo-quick-actions');
    addListener(({ id }) => selectedUrls.emit(id));
    if (initial) selectedUrls.emit(initial.id);
  }

  return {
    setActions: async (actions) => {
      const { setItems } = await import('expo-quick-actions');
      await setItems(actions.map(({ name, title, url }) => ({ id: url, title, icon: getIconName(name) })));
    },
    subscribeToUrls: (listener) => {
      listenerRegistration ??= registerListener();
      return selectedUrls.subscribe(listener);
    },
  };
}
