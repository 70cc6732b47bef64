import type { StatementSettings } from '@safi/core/capture';
import type { Wallet } from '@safi/core/records';
import { useEffect, useEffectEvent, useState } from 'react';

import { createProgressListener } from '@/components/createProgressListener';
import { waitForRender } from '@/components/waitForRender';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import { createPreviewLoader, type Answers, type PreviewResult } from '../services/createPreviewLoader';
import { rememberedLayouts } from '../services/rememberedLayouts';

type PreviewState = PreviewResult | { status: 'loading'; ratio: number } | { status: 'refused'; reason: 'unavailable' };

interface Preview {
  state: PreviewState;
  changeSettings: (changes: StatementSettings) => void;
  submitPassword: (password: string) => void;
}

/** Previews `file` again after each answer. Unmounting cancels the work. `file` and `wallet` must not change. */
export function usePreview(file: LocalFile, wallet: Wallet): Preview {
  const { clock, files, storage } = useServices();
  const { userId } = useRecordStore();
  const data = usePersonalAccountData();
  const [loadPreview] = useState(() => createPreviewLoader(files, file));
  const [answers, setAnswers] = useState<Answers>({ settings: {} });
  const [outcome, setOutcome] = useState<{ answers: Answers; state: PreviewState }>();

  const startPreview = useEffectEvent((requestAnswers: Answers, signal: AbortSignal) => {
    function showState(state: PreviewState): void {
      if (!signal.aborted) setOutcome({ answers: requestAnswers, state });
    }
    const onProgress = createProgressListener(signal, (ratio) => showState({ status: 'loading', ratio }));
    const target = { data, wallet, now: clock.getNow() };
    Promise.all([rememberedLayouts.readValue(storage, userId), waitForRender()])
      .then(([layouts]) => loadPreview({ ...requestAnswers, target, layouts, onProgress }))
      .then(showState, () => showState({ status: 'refused', reason: 'unavailable' }));
  });

  useEffect(() => {
    const controller = new AbortController();
    startPreview(answers, controller.signal);
    return () => controller.abort();
  }, [answers]);

  return {
    state: outcome?.answers === answers ? outcome.state : { status: 'loading', ratio: 0 },
    changeSettings: (changes) => setAnswers({ ...answers, settings: { ...answers.settings, ...changes } }),
    submitPassword: (password) => setAnswers({ ...answers, password }),
  };
}
