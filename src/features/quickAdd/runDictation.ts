import type { Services } from '@/services/services';
import type { SpeechFailureReason, SpeechRequest, SpeechResult, SpeechSession } from '@/services/speechRecognizer';
import { cancelDictation, previewTranscript, startDictation, updateDictation, useQuickAddStore } from './quickAddStore';

export const LEVEL_COUNT = 14;

interface DictationOptions extends Pick<SpeechRequest, 'language' | 'country'> {
  onFailure: (reason: SpeechFailureReason) => void;
}

/** Connects the recognizer to the store's dictation. The returned function turns the microphone off. */
export function runDictation(
  { speech, appLifecycle }: Pick<Services, 'speech' | 'appLifecycle'>,
  { onFailure, ...request }: DictationOptions,
): () => void {
  let session: SpeechSession | undefined;
  let isActive = true;

  /** Words that were heard before a failure still reach the preview. */
  function applyResult(result: SpeechResult): void {
    const { dictation } = useQuickAddStore.getState();
    if (!isActive || !dictation) return;
    cancelDictation();
    if (result.status === 'cancelled' || dictation.status === 'cancelling') return;
    const transcript = result.status === 'recognized' ? result.transcript : dictation.transcript;
    if (transcript !== '') previewTranscript(transcript);
    if (result.status === 'failed') onFailure(result.reason);
  }

  async function recognizeSpeech(): Promise<SpeechResult> {
    const isGranted = (await speech.getPermission()) === 'granted' || (await speech.requestPermission());
    if (!isActive) return { status: 'cancelled' };
    if (!isGranted) return { status: 'failed', reason: 'permissionDenied' };
    // Answering the permission prompt ends a hold, so listening continues hands-free.
    if (useQuickAddStore.getState().dictation?.status === 'stopping') startDictation('sheet');
    session = speech.startListening({
      ...request,
      onTranscript: (transcript) => updateDictation(() => ({ transcript })),
      onVolume: (level) => updateDictation(({ levels }) => ({ levels: [level, ...levels].slice(0, LEVEL_COUNT) })),
    });
    return session.result;
  }

  const unsubscribeFromStore = useQuickAddStore.subscribe(({ dictation }, previous) => {
    if (dictation?.status === 'stopping' && previous.dictation?.status !== 'stopping') session?.stopListening();
  });
  const unsubscribeFromLifecycle = appLifecycle.subscribeToState((state) => {
    if (state === 'background' && session) applyResult({ status: 'failed', reason: 'interrupted' });
  });
  updateDictation(() => ({ transcript: '' }));
  recognizeSpeech().then(applyResult, () => applyResult({ status: 'failed', reason: 'unavailable' }));

  return () => {
    isActive = false;
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    session?.cancelListening();
  };
}
