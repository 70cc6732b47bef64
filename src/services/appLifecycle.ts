import type { Subscribe } from './subscription';

/**
 * Only iOS reports `inactive`: in the app switcher and under a system prompt such as Face ID.
 * Android reports `background` for any other activity, including pickers and permission prompts.
 */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => AppLifecycleState;
  subscribeToState: Subscribe<AppLifecycleState>;
}

/** Calls `listener` when the app returns from the background, but not after `inactive` alone. */
export function subscribeToForeground(appLifecycle: AppLifecycle, listener: () => void): () => void {
  let wasInBackground = appLifecycle.getState() === 'background';
  return appLifecycle.subscribeToState((state) => {
    if (state === 'inactive') return;
    if (state === 'active' && wasInBackground) listener();
    wasInBackground = state === 'background';
  });
}
