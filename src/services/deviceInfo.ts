export type DevicePlatform = 'ios' | 'android';

export interface DeviceInfo {
  platform: DevicePlatform;
  /** The release that users see, such as `26.1` or `15`; not Android's API level. */
  osVersion: string;
  appVersion: string;
  /** The ISO 639 code of the phone's first language. */
  getLanguageCode: () => string;
  /** The ISO 3166-1 alpha-2 code of the phone's region, if one is set. */
  getRegionCode: () => string | undefined;
  /** An IANA time zone name. */
  getTimeZone: () => string;
}
