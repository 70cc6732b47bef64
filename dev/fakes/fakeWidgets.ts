import type { Widgets } from '@/services/widgets';
import type { WidgetKind, WidgetSnapshot } from '@/services/widgetSnapshot';

export interface FakeWidgets extends Widgets {
  publishCount: number;
  latestSnapshot?: WidgetSnapshot;
  pinnedNames: WidgetKind[];
  isPinSupported: boolean;
}

export function createFakeWidgets(): FakeWidgets {
  const widgets: FakeWidgets = {
    publishCount: 0,
    pinnedNames: [],
    isPinSupported: true,
    publishSnapshot: (snapshot) => {
      widgets.publishCount += 1;
      widgets.latestSnapshot = snapshot;
      return Promise.resolve();
    },
    requestPin: (widgetName) => {
      if (widgets.isPinSupported) widgets.pinnedNames.push(widgetName);
      return Promise.resolve(widgets.isPinSupported);
    },
  };
  return widgets;
}
