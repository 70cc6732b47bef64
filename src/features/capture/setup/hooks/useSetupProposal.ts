import { DAY_MS } from '@safi/core/calendar';
import { buildAlertContext, listPastCaptures, splitPastedText, type ImportPreview } from '@safi/core/capture';
import { proposeSetup, type SetupCorrections, type SetupProposal } from '@safi/core/home';
import { runTask } from '@safi/core/primitives';
import type { AccountData, Capture, Draft } from '@safi/core/records';
import { subMonths } from 'date-fns/subMonths';
import { useEffect, useEffectEvent, useState } from 'react';

import { createProgressListener } from '@/components/createProgressListener';
import { reportError } from '@/diagnostics';
import { useServices } from '@/services/services';
import { useCountryBankPatterns } from '../../ingestion/hooks/useBankPatterns';
import { useCaptureSettings } from '../../ingestion/hooks/useCaptureSettings';
import { findPastTexts, type PastTextsProgress } from '../../ingestion/pastTexts';
import { findShortcutTexts } from '../../ingestion/shortcutTexts';
import type { SetupSource } from '../setupSource';

export const DEFAULT_MONTH_COUNT = 12;
/** Lets the oldest month be whole, and a yearly payment show twice. */
const EXTRA_READING_MS = 31 * DAY_MS;

type ProposalState =
  | ({ status: 'texts' | 'patterns' } & PastTextsProgress)
  | { status: 'failed' }
  | { status: 'ready'; proposal: SetupProposal };

interface SetupProposalResult {
  state: ProposalState;
  /** Reads the source again, with `sender` counted as a bank. */
  confirmSender: (sender: string) => void;
  /** Reads the source again, with the card `last4` kept apart from every account. */
  separateCard: (last4: string) => void;
  retryReading: () => void;
}

/** Reads `source` on mount and proposes a set-up for `data` and `statement`. Stores no record. */
export function useSetupProposal(
  data: AccountData,
  source: SetupSource,
  statement?: ImportPreview,
): SetupProposalResult {
  const { bankCapture, clock } = useServices();
  const bankPatterns = useCountryBankPatterns(data.profile.country);
  const settings = useCaptureSettings(data);
  const hasSettings = settings !== undefined;
  const [corrections, setCorrections] = useState<SetupCorrections>({ confirmedSenders: [], separateLast4: [] });
  const [state, setState] = useState<ProposalState>({ status: 'texts', ratio: 0, textCount: 0 });

  async function readCaptures(signal: AbortSignal): Promise<Draft<Capture>[]> {
    const alertContext = buildAlertContext(data, bankPatterns);
    if (source.kind === 'paste')
      return listPastCaptures(splitPastedText(source.text, clock.getNow(), alertContext), alertContext);
    const onProgress = (progress: PastTextsProgress): void => setState({ status: 'texts', ...progress });
    if (source.kind === 'shortcut')
      return findShortcutTexts(bankCapture.queue, data.profile.id, { alertContext, signal, onProgress });
    if (source.kind === 'stored' || !bankCapture.sms || !settings) return [];
    // Native code filters the inbox by the saved settings, which a new account does not have yet.
    await bankCapture.saveSettings(settings);
    const since =
      source.monthCount === undefined ? 0 : subMonths(clock.getNow(), source.monthCount).getTime() - EXTRA_READING_MS;
    return findPastTexts(bankCapture.sms, { since, alertContext, signal, onProgress });
  }

  const loadProposal = useEffectEvent((signal: AbortSignal) =>
    readCaptures(signal).then((captures) =>
      runTask(
        proposeSetup(data, { captures, statement, bankPatterns, ...corrections }, clock.getNow()),
        createProgressListener(signal, (ratio) => setState({ status: 'patterns', ratio, textCount: captures.length })),
      ),
    ),
  );

  useEffect(() => {
    if (!hasSettings) return undefined;
    const controller = new AbortController();
    loadProposal(controller.signal).then(
      (proposal) => setState({ status: 'ready', proposal }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        reportError('proposeSetup', error);
        setState({ status: 'failed' });
      },
    );
    return () => controller.abort();
  }, [hasSettings, corrections]);

  function restartReading(changes: Partial<SetupCorrections>): void {
    setState({ status: 'texts', ratio: 0, textCount: 0 });
    setCorrections({ ...corrections, ...changes });
  }

  return {
    state,
    confirmSender: (sender) => restartReading({ confirmedSenders: [...corrections.confirmedSenders, sender] }),
    separateCard: (last4) => restartReading({ separateLast4: [...corrections.separateLast4, last4] }),
    retryReading: () => restartReading({}),
  };
}
