import type { Instant } from '@safi/core/calendar';
import { buildAlertContext, proposeWallets, type WalletDecision, type WalletProposal } from '@safi/core/capture';
import type { Capture, Draft } from '@safi/core/records';
import { useEffect, useRef, useState } from 'react';

import type { SmsInbox } from '@/services/bankCapture';
import { usePersonalAccountData } from '@/storage';
import { useCaptureChoices } from '../../ingestion/hooks/useCaptureChoices';
import { useIngestContext } from '../../ingestion/hooks/useIngestContext';
import { findPastTexts, savePastTexts, type PastTextsProgress } from '../../ingestion/pastTexts';

export interface FoundTexts {
  /** Oldest first. */
  captures: Draft<Capture>[];
  proposals: WalletProposal[];
}

interface PastTexts {
  found: FoundTexts | undefined;
  /** Set while `findTexts` or `saveTexts` runs. */
  progress: PastTextsProgress | undefined;
  findTexts: (since: Instant) => Promise<void>;
  saveTexts: (decisions: WalletDecision[]) => Promise<void>;
  /** Stops a running search and discards its result. */
  resetSearch: () => void;
}

const INITIAL_PROGRESS = { ratio: 0, textCount: 0 };

export function usePastTexts(sms: SmsInbox): PastTexts {
  const context = useIngestContext();
  const data = usePersonalAccountData();
  const { saveChoices } = useCaptureChoices();
  const [found, setFound] = useState<FoundTexts>();
  const [progress, setProgress] = useState<PastTextsProgress>();
  const searchController = useRef<AbortController>(undefined);

  useEffect(() => () => searchController.current?.abort(), []);

  function trackProgress<Result>(task: Promise<Result>): Promise<Result> {
    setProgress(INITIAL_PROGRESS);
    return task.finally(() => setProgress(undefined));
  }

  async function findTexts(since: Instant): Promise<void> {
    searchController.current = new AbortController();
    const { signal } = searchController.current;
    const { bankPatterns, clock } = context;
    const alertContext = buildAlertContext(data, bankPatterns);
    const captures = await trackProgress(findPastTexts(sms, { since, alertContext, signal, onProgress: setProgress }));
    if (!signal.aborted) setFound({ captures, proposals: proposeWallets(data, captures, clock.getNow()) });
  }

  async function saveTexts(decisions: WalletDecision[]): Promise<void> {
    await trackProgress(
      savePastTexts(context, { captures: found?.captures ?? [], decisions, onProgress: setProgress }),
    );
    await saveChoices({ hasReadPastTexts: true });
  }

  function resetSearch(): void {
    searchController.current?.abort();
    setFound(undefined);
  }

  return { found, progress, findTexts, saveTexts, resetSearch };
}
