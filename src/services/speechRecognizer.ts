import type { Language } from '@safi/core/records';

import type { PermissionControl } from './permission';

export type SpeechFailureReason =
  'permissionDenied' | 'noSpeech' | 'network' | 'languageUnsupported' | 'interrupted' | 'unavailable';

export type SpeechResult =
  | { status: 'recognized'; transcript: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: SpeechFailureReason };

export interface SpeechRequest {
  language: Language;
  /** The user's ISO 3166-1 alpha-2 country. It selects the dialect when the recognizer has one. */
  country: string;
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Receives the input level, from 0 to 1. */
  onVolume: (level: number) => void;
}

export interface SpeechSession {
  /** Never rejects. It can resolve before `stopListening`: some recognizers end at a pause. */
  result: Promise<SpeechResult>;
  stopListening: () => void;
  /** Discards the transcript. */
  cancelListening: () => void;
}

export interface SpeechRecognizer extends PermissionControl {
  /** Does not prompt for the permission. Only one session can run at a time. */
  startListening: (request: SpeechRequest) => SpeechSession;
}
