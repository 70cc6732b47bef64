import type { Instant } from '@safi/core/calendar';
import { requireNativeModule } from 'expo';

import type { QuickAction } from '../quickActions';

/** The module in modules/launcher. */
interface LauncherModule {
  /** Android only. Replaces the previous alarm. */
  scheduleWidgetRefresh: (refreshAt: Instant) => void;
  setShortcuts: (actions: QuickAction[]) => Promise<void>;
}

export function getLauncherModule(): LauncherModule {
  return requireNativeModule<LauncherModule>('Launcher');
}
