import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { createErrorReporter } from '@/diagnostics';
import type { Links } from '../links';
import { buildDirectionsUrl } from './directionsUrl';
import { nativeDeviceInfo } from './nativeDeviceInfo';

// `canOpenURL` needs every scheme declared at build time; `openURL` rejects when there is no handler.
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).catch(createErrorReporter('openUrl', false));
}

// `getInitialURL` misses a link that arrives just after the launch: that of an App Intent or a quick action on iOS,
// and any link on Android once the system has killed the process.
function consumeLatestUrl(): string | undefined {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url ?? undefined;
}

export const deviceLinks: Links = {
  openUrl,
  openDirections: (destination) => openUrl(buildDirectionsUrl(nativeDeviceInfo.platform, destination)),
  openAppSettings: Linking.openSettings,
  consumeInitialUrl: consumeLatestUrl,
  shareText: async (message) => {
    await Share.share({ message });
  },
  subscribeToUrls: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // On Android the process outlives its activity, and the next activity would open the link again.
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
