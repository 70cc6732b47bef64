import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../deviceInfo';

export const nativeDeviceInfo: DeviceInfo = {
  platform: Platform.OS === 'android' ? 'android' : 'ios',
  osVersion: Platform.OS === 'android' ? Platform.constants.Release : String(Platform.Version),
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode ?? 'en',
  getRegionCode: () => getLocales()[0].regionCode ?? undefined,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
