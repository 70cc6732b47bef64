import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

import type { Widgets } from '../../widgets';
import { WIDGET_SNAPSHOT_KEY } from '../../widgetSnapshot';

export const iosWidgets: Widgets = {
  publishSnapshot: (snapshot) => {
    const appGroupStorage = new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);
    appGroupStorage.set(WIDGET_SNAPSHOT_KEY, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget();
    return Promise.resolve();
  },
  requestPin: () => Promise.resolve(false),
};
