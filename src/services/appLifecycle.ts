import type { Subscribe } from './subscription';

/**
 * Only iOS reports `inactive`: in the app switcher and under a system prompt such as Face ID.
 * Android reports `background` for any other activity, including pickers and permission prompts.
 */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState: () => AppLifecycleState;
  subscribe: Subscribe<AppLifecycleState>;
}
