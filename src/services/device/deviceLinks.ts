import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import type { Links } from '../links';
import { buildDirectionsUrl } from './directionsUrl';
import { nativeDeviceInfo } from './nativeDeviceInfo';

// `canOpenURL` needs every scheme declared at build time; `openURL` rejects when there is no handler.
function openUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).catch(() => false);
}

// An App Intent opens its URL just after the launch, so on iOS it is missing from `getInitialURL`.
async function getInitialUrl(): Promise<string | undefined> {
  const latestUrl = nativeDeviceInfo.platform === 'ios' ? Linking.getLinkingURL() : null;
  return latestUrl ?? (await Linking.getInitialURL()) ?? undefined;
}

export const deviceLinks: Links = {
  openUrl,
  openDirections: (destination) => openUrl(buildDirectionsUrl(nativeDeviceInfo.platform, destination)),
  openAppSettings: Linking.openSettings,
  getInitialUrl,
  shareText: async (message) => {
    await Share.share({ message });
  },
  subscribeToUrls: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
