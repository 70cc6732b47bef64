import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Instant } from '@safi/core/calendar';
import { registerWidgetTaskHandler, requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { readStoredJson } from '@/preferences/readStoredJson';
import type { Widgets } from '../../widgets';
import { WIDGET_KINDS, WIDGET_SNAPSHOT_KEY, type WidgetSnapshot } from '../../widgetSnapshot';
import { getLauncherModule } from '../launcherModule';
import { renderAndroidWidget } from './renderAndroidWidget';

function scheduleNextRefresh({ entries }: WidgetSnapshot, now: Instant): void {
  const nextEntry = entries.find(({ startsAt }) => startsAt > now);
  if (nextEntry) getLauncherModule().scheduleWidgetRefresh(nextEntry.startsAt);
}

export const androidWidgets: Widgets = {
  publishSnapshot: async (snapshot) => {
    await AsyncStorage.setItem(WIDGET_SNAPSHOT_KEY, JSON.stringify(snapshot));
    const now = Date.now();
    scheduleNextRefresh(snapshot, now);
    await Promise.all(
      WIDGET_KINDS.map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget: (info) => renderAndroidWidget(snapshot, info, now) }),
      ),
    );
  },
  requestPin: (widgetName) => requestPinWidget({ widgetName }),
};

/** Draws a widget when it is added or resized, after a reboot and at each alarm. The app may be closed. */
export function registerAndroidWidgetTask(loadDefaultSnapshot: () => Promise<WidgetSnapshot>): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const storedSnapshot = (await readStoredJson(AsyncStorage, WIDGET_SNAPSHOT_KEY)) as WidgetSnapshot | undefined;
    const snapshot = storedSnapshot ?? (await loadDefaultSnapshot());
    const now = Date.now();
    renderWidget(renderAndroidWidget(snapshot, widgetInfo, now));
    scheduleNextRefresh(snapshot, now);
  });
}
