import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechRecognizer, SpeechSession } from '../speechRecognizer';
import { createPermissionControl } from './permissionControl';
import { ANDROID_SPEECH_LOCALES, selectSpeechLocale } from './speechLocale';
import { startSpeechSession } from './speechSession';

async function getSupportedLocales(): Promise<string[]> {
  if (Platform.OS === 'android') return ANDROID_SPEECH_LOCALES;
  return (await ExpoSpeechRecognitionModule.getSupportedLocales({})).locales;
}

export function createDeviceSpeechRecognizer(): SpeechRecognizer {
  let latestSession: SpeechSession | undefined;
  return {
    ...createPermissionControl(
      () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
      () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
    ),
    startListening: (request) => {
      // Events carry no session id, so a session starts only after the previous one has ended.
      latestSession?.cancelListening();
      const pendingLocale = Promise.resolve(latestSession?.result)
        .then(getSupportedLocales)
        .then((supportedLocales) => selectSpeechLocale(request, supportedLocales));
      latestSession = startSpeechSession(ExpoSpeechRecognitionModule, request, pendingLocale);
      return latestSession;
    },
  };
}
