import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { reportError } from '@/diagnostics';
import type { SpeechFailureReason, SpeechRequest, SpeechResult, SpeechSession } from '../speechRecognizer';

export type SpeechEngine = Pick<typeof ExpoSpeechRecognitionModule, 'start' | 'stop' | 'abort' | 'addListener'>;

export const END_EVENT_TIMEOUT_MS = 4000;
const MAXIMUM_ENGINE_VOLUME = 10;

const ENGINE_OPTIONS = {
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};

const FAILURE_REASON_BY_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailureReason>> = {
  'not-allowed': 'permissionDenied',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'language-not-supported': 'languageUnsupported',
  network: 'network',
  interrupted: 'interrupted',
};

/** Starts `engine` when `pendingLocale` resolves, unless the session has ended by then. */
export function startSpeechSession(
  engine: SpeechEngine,
  request: SpeechRequest,
  pendingLocale: Promise<string>,
): SpeechSession {
  let phase: 'starting' | 'listening' | 'stopping' | 'ended' = 'starting';
  let isMicrophoneOpen = false;
  let isCancelled = false;
  let finalizedText = '';
  let transcript = '';
  let failureReason: SpeechFailureReason = 'noSpeech';
  let subscriptions: { remove: () => void }[] = [];
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveResult: (result: SpeechResult) => void;
  const result = new Promise<SpeechResult>((resolve) => {
    resolveResult = resolve;
  });

  /** A transcript outranks an error, so that a dropped connection does not discard what was already heard. */
  function buildResult(): SpeechResult {
    if (isCancelled) return { status: 'cancelled' };
    return transcript ? { status: 'recognized', transcript } : { status: 'failed', reason: failureReason };
  }

  function endSession(): void {
    phase = 'ended';
    clearTimeout(endTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    resolveResult(buildResult());
  }

  /** Waits for the `start` event: iOS drops an earlier stop and then leaves the microphone open. */
  function stopEngineWhenReady(): void {
    if (phase !== 'stopping' || !isMicrophoneOpen) return;
    if (isCancelled) engine.abort();
    else engine.stop();
  }

  function startEngine(locale: string): void {
    if (phase !== 'starting') return;
    phase = 'listening';
    subscriptions = [
      engine.addListener('start', () => {
        isMicrophoneOpen = true;
        stopEngineWhenReady();
      }),
      // After a final result, later results cover only the speech that follows it.
      engine.addListener('result', ({ results, isFinal }) => {
        const segment = results[0]?.transcript.trim();
        if (segment) transcript = `${finalizedText} ${segment}`.trim();
        if (isFinal) finalizedText = transcript;
        request.onTranscript(transcript);
      }),
      engine.addListener('volumechange', ({ value }) => {
        request.onVolume(Math.min(1, Math.max(0, value / MAXIMUM_ENGINE_VOLUME)));
      }),
      engine.addListener('error', ({ error }) => {
        failureReason = FAILURE_REASON_BY_ERROR[error] ?? 'unavailable';
      }),
      engine.addListener('end', endSession),
    ];
    engine.start({ ...ENGINE_OPTIONS, lang: locale });
  }

  function stopListening(): void {
    if (phase === 'starting') endSession();
    if (phase !== 'listening') return;
    phase = 'stopping';
    endTimer = setTimeout(() => {
      endSession();
      engine.abort();
    }, END_EVENT_TIMEOUT_MS);
    stopEngineWhenReady();
  }

  function cancelListening(): void {
    isCancelled = true;
    stopListening();
  }

  pendingLocale.then(startEngine).catch((error: unknown) => {
    reportError('startSpeechRecognition', error);
    failureReason = 'unavailable';
    endSession();
  });

  return { result, stopListening, cancelListening };
}
