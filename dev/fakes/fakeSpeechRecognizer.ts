import type {
  SpeechFailureReason,
  SpeechRecognizer,
  SpeechRequest,
  SpeechResult,
  SpeechSession,
} from '@/services/speechRecognizer';
import { createFakePermission, type FakePermission } from './fakePermission';

const SPEAKING_VOLUME = 0.7;

export interface FakeSpeechRecognizer extends SpeechRecognizer, FakePermission {
  /** The request of the running session, or undefined when the microphone is off. */
  getActiveRequest: () => SpeechRequest | undefined;
  /** Replaces the running session's transcript. */
  speakText: (transcript: string) => void;
  failSession: (reason: SpeechFailureReason) => void;
}

interface ActiveSession {
  request: SpeechRequest;
  transcript: string;
  resolveResult: (result: SpeechResult) => void;
}

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const permission = createFakePermission();
  let activeSession: ActiveSession | undefined;

  function endSession(result: SpeechResult): void {
    activeSession?.resolveResult(result);
    activeSession = undefined;
  }

  function stopListening(): void {
    const transcript = activeSession?.transcript;
    endSession(transcript ? { status: 'recognized', transcript } : { status: 'failed', reason: 'noSpeech' });
  }

  function cancelListening(): void {
    endSession({ status: 'cancelled' });
  }

  function startListening(request: SpeechRequest): SpeechSession {
    cancelListening();
    const result = new Promise<SpeechResult>((resolveResult) => {
      activeSession = { request, transcript: '', resolveResult };
    });
    if (!permission.isGranted()) endSession({ status: 'failed', reason: 'permissionDenied' });
    return { result, stopListening, cancelListening };
  }

  function speakText(transcript: string): void {
    if (!activeSession) throw new Error('No speech session is running.');
    activeSession.transcript = transcript;
    activeSession.request.onVolume(SPEAKING_VOLUME);
    activeSession.request.onTranscript(transcript);
  }

  return {
    ...permission,
    startListening,
    getActiveRequest: () => activeSession?.request,
    speakText,
    failSession: (reason) => endSession({ status: 'failed', reason }),
  };
}
