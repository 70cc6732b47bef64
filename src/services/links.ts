import type { Coordinates } from './location';
import type { Subscribe } from './subscription';

export interface Links {
  /** Resolves to false when no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  /** Opens the phone's maps app. Resolves to false when there is none. */
  openDirections: (destination: Coordinates) => Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the share sheet with `text`, such as an invite link. */
  shareText: (text: string) => Promise<void>;
  /** Returns, once, the latest deep link that arrived without a subscriber, such as the one that launched the app. */
  consumeInitialUrl: () => string | undefined;
  /** Reports deep links that arrive while the app runs. */
  subscribeToUrls: Subscribe<string>;
}
