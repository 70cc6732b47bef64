import type { Instant } from '@safi/core/calendar';
import { buildAlertContext, planIngestAlerts, splitPastedText, type AlertOutcome } from '@safi/core/capture';

import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useBankPatterns } from './useBankPatterns';
import { findPostedCaptures } from '../../inbox/storedCaptures';
import { usePostedToast } from '../../inbox/hooks/usePostedToast';

export type PastedMessage = AlertOutcome & { text: string };

/** Returns a function that ingests the messages of a pasted text, and resolves to the outcome of each. */
export function useIngestPaste(): (pastedText: string, receivedAt?: Instant) => Promise<PastedMessage[]> {
  const { clock } = useServices();
  const store = useRecordStore();
  const bankPatterns = useBankPatterns();
  const showPostedToast = usePostedToast();

  return async (pastedText, receivedAt = clock.getNow()) => {
    const commit = await store.commitPersonalChanges((data) => {
      const alerts = splitPastedText(pastedText, receivedAt, buildAlertContext(data, bankPatterns));
      const { changes, outcomes } = planIngestAlerts(data, alerts, clock.getNow(), { bankPatterns });
      const messages = outcomes.map((outcome, index) => ({ ...outcome, text: alerts[index]?.text ?? '' }));
      return { changes, messages };
    });
    const posted = findPostedCaptures(store, commit);
    if (posted.length > 0) showPostedToast(posted);
    return commit.messages;
  };
}
