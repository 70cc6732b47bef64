import type { ComponentType } from 'react';
import { create } from 'zustand';

import { loadPreferences, savePreferences } from '@/preferences';
import { ServicesProvider } from '@/services/services';
import { App } from '../../App';
import { Gallery } from '../gallery/Gallery';
import { DocumentDirection } from './DocumentDirection';
import { PhoneFrame } from './PhoneFrame';
import { PhoneSafeArea } from './PhoneSafeArea';
import { PhoneSwitchStyle } from './PhoneSwitchStyle';
import { createPreviewHandle } from './previewHandle';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';
import { simulateFontScale } from './simulateFontScale';
import { simulateScrollOrigin } from './simulateScrollOrigin';

const MAX_UNFRAMED_WIDTH = 500;

/** Reads the URL parameters, sets `window.safi` and returns the root component. */
export function createBrowserRoot(): ComponentType {
  if (window.innerWidth > MAX_UNFRAMED_WIDTH) return PhoneFrame;

  const options = parsePreviewOptions(window.location.search);
  if (options.fontScale) simulateFontScale(Number(options.fontScale));
  simulateScrollOrigin();
  const previewServices = createPreviewServices(options);
  const { services } = previewServices;
  const useIsStarted = create(() => false);

  async function startApp(): Promise<void> {
    await loadPreferences(services.storage, services.deviceInfo.getLanguageCode());
    if (options.theme) await savePreferences(services.storage, { theme: options.theme });
    useIsStarted.setState(true);
  }

  window.safi = createPreviewHandle(previewServices, startApp);
  if (options.start !== 'manual') void startApp();

  const content = options.gallery ? (
    <ServicesProvider services={services}>
      <Gallery page={options.gallery} />
    </ServicesProvider>
  ) : (
    <App services={services} />
  );

  return function BrowserRoot() {
    const isStarted = useIsStarted();
    return (
      <DocumentDirection>
        <PhoneSwitchStyle />
        <PhoneSafeArea>{isStarted && content}</PhoneSafeArea>
      </DocumentDirection>
    );
  };
}
