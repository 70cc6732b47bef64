import type { Links } from '@/services/links';
import type { Coordinates } from '@/services/location';
import { createEmitter } from '@/services/subscription';

export interface FakeLinks extends Links {
  openedUrls: string[];
  openedDestinations: Coordinates[];
  settingsOpenCount: number;
  sharedTexts: string[];
  /** With false, `openUrl` and `openDirections` find no app. */
  setHandlerInstalled: (isInstalled: boolean) => void;
  /** Call it before the app starts. */
  setInitialUrl: (url: string) => void;
  receiveUrl: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const incomingUrls = createEmitter<string>();
  let initialUrl: string | undefined;
  let isHandlerInstalled = true;

  const links: FakeLinks = {
    openedUrls: [],
    openedDestinations: [],
    settingsOpenCount: 0,
    sharedTexts: [],
    openUrl: (url) => {
      if (isHandlerInstalled) links.openedUrls.push(url);
      return Promise.resolve(isHandlerInstalled);
    },
    openDirections: (destination) => {
      if (isHandlerInstalled) links.openedDestinations.push(destination);
      return Promise.resolve(isHandlerInstalled);
    },
    openAppSettings: () => {
      links.settingsOpenCount += 1;
      return Promise.resolve();
    },
    shareText: (text) => {
      links.sharedTexts.push(text);
      return Promise.resolve();
    },
    consumeInitialUrl: () => {
      const url = initialUrl;
      initialUrl = undefined;
      return url;
    },
    subscribeToUrls: incomingUrls.addListener,
    setHandlerInstalled: (isInstalled) => {
      isHandlerInstalled = isInstalled;
    },
    setInitialUrl: (url) => {
      initialUrl = url;
    },
    receiveUrl: incomingUrls.emitEvent,
  };
  return links;
}
