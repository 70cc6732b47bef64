import type { WidgetKind, WidgetSnapshot } from './widgetSnapshot';

export interface Widgets {
  /** Stores `snapshot` for the widgets and Siri, and redraws every widget. */
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
  /** Opens the launcher's prompt to add a widget. Resolves to false on iOS and on launchers that have none. */
  requestPin: (widgetName: WidgetKind) => Promise<boolean>;
}
