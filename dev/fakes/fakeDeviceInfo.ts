import { TEST_TIME_ZONE } from '@safi/core/testing';

import type { DeviceInfo, DevicePlatform } from '@/services/deviceInfo';

export interface FakeDeviceInfoOptions {
  platform?: DevicePlatform;
  osVersion?: string;
  language?: string;
  region?: string;
  timeZone?: string;
}

const DEFAULT_OS_VERSIONS: Record<DevicePlatform, string> = { ios: '26.2', android: '16' };

export function createFakeDeviceInfo({
  platform = 'ios',
  osVersion = DEFAULT_OS_VERSIONS[platform],
  language = 'en',
  region = 'EG',
  timeZone = TEST_TIME_ZONE,
}: FakeDeviceInfoOptions): DeviceInfo {
  return {
    platform,
    osVersion,
    appVersion: '1.0.0',
    getLanguageCode: () => language,
    getRegionCode: () => region,
    getTimeZone: () => timeZone,
  };
}
