import type { QuickAction, QuickActions } from '@/services/quickActions';
import type { FakeLinks } from './fakeLinks';

export interface FakeQuickActions extends QuickActions {
  /** Throws when the menu has no action with `title`. */
  selectAction: (title: string) => void;
}

export function createFakeQuickActions(links: FakeLinks): FakeQuickActions {
  let currentActions: QuickAction[] = [];

  return {
    setActions: (actions) => {
      currentActions = actions;
      return Promise.resolve();
    },
    selectAction: (title) => {
      const action = currentActions.find((candidate) => candidate.title === title);
      if (!action) throw new Error(`no quick action has the title "${title}"`);
      links.receiveUrl(action.url);
    },
  };
}
