import type { QuickAction, QuickActions } from '../../src/services/quickActions';
import { createEmitter } from '../../src/services/subscription';

export interface FakeQuickActions extends QuickActions {
  /** Throws when the menu has no action with `title`. */
  selectAction: (title: string) => void;
  /** Call it before the app starts. */
  setInitialUrl: (url: string) => void;
}

export function createFakeQuickActions(): FakeQuickActions {
  const selectedUrls = createEmitter<string>();
  let currentActions: QuickAction[] = [];
  let initialUrl: string | undefined;

  return {
    setActions: (actions) => {
      currentActions = actions;
      return Promise.resolve();
    },
    subscribeToUrls: (listener) => {
      if (initialUrl) listener(initialUrl);
      initialUrl = undefined;
      return selectedUrls.subscribe(listener);
    },
    selectAction: (title) => {
      const action = currentActions.find((candidate) => candidate.title === title);
      if (!action) throw new Error(`no quick action has the title "${title}"`);
      selectedUrls.emit(action.url);
    },
    setInitialUrl: (url) => {
      initialUrl = url;
    },
  };
}
