import type { ProgressListener } from '@safi/core/primitives';
import { useEffect, useEffectEvent, useState } from 'react';

import { createProgressListener } from '@/components/createProgressListener';
import { waitForRender } from '@/components/waitForRender';
import { reportError } from '@/diagnostics';
import type { Answers, Interruption } from '../services/readingResult';

export type PendingState = Interruption | { status: 'loading'; ratio: number };

export interface FileReading<Result> {
  state: Result | PendingState;
  /** Adds to the earlier answers. */
  submitAnswers: (changes: Partial<Answers>) => void;
}

/** Calls `readFile` on mounting and after each answer. Unmounting cancels the work. */
export function useFileReading<Result>(
  readFile: (answers: Answers, onProgress: ProgressListener) => Promise<Result | Interruption>,
): FileReading<Result> {
  const [answers, setAnswers] = useState<Answers>({ settings: {} });
  const [outcome, setOutcome] = useState<{ answers: Answers; state: Result | PendingState }>();

  const startReading = useEffectEvent((requestAnswers: Answers, signal: AbortSignal) => {
    function showState(state: Result | PendingState): void {
      if (!signal.aborted) setOutcome({ answers: requestAnswers, state });
    }
    function showFailure(error: unknown): void {
      if (!signal.aborted) reportError('readStatement', error);
      showState({ status: 'refused', reason: 'unavailable' });
    }
    const onProgress = createProgressListener(signal, (ratio) => showState({ status: 'loading', ratio }));
    waitForRender()
      .then(() => readFile(requestAnswers, onProgress))
      .then(showState, showFailure);
  });

  useEffect(() => {
    const controller = new AbortController();
    startReading(answers, controller.signal);
    return () => controller.abort();
  }, [answers]);

  return {
    state: outcome?.answers === answers ? outcome.state : { status: 'loading', ratio: 0 },
    submitAnswers: (changes) =>
      setAnswers({ ...answers, ...changes, settings: { ...answers.settings, ...changes.settings } }),
  };
}
