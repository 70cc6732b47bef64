import { isMatchedCapture, planUndoCaptures } from '@safi/core/capture';
import type { Capture } from '@safi/core/records';

import { showToast } from '@/components';
import { useFormatLearnedMessage } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useCaptureLabels } from '../../source/useCaptureLabels';
import { findCaptureTransaction } from '../storedCaptures';

/** Returns a function that reports posted captures, with an Undo that returns them to pending. */
export function usePostedToast(): (captures: readonly Capture[], waitingCount?: number) => void {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatTitle } = useCaptureLabels();
  const { clock } = useServices();
  const store = useRecordStore();
  const formatLearnedMessage = useFormatLearnedMessage();

  /** Returns the counterparty or the account of a rule or an answer that accepting `capture` stored. */
  function findTaughtSubject({ id }: Capture): string | undefined {
    const { merchantRules = [], matchAnswers = [] } = store.state.getState().personalData ?? {};
    const isTaught = ({ captureId }: { captureId?: string }): boolean => captureId === id;
    return matchAnswers.find(isTaught)?.label ?? merchantRules.find(isTaught)?.merchant;
  }

  function describeCount(captures: readonly Capture[]): string {
    const hasStatementRows = captures.some(({ channel }) => channel === 'import');
    return t(hasStatementRows ? 'quickAdd.added' : 'inbox.toast.added', { count: captures.length });
  }

  function describeCapture(capture: Capture): string {
    const transaction = findCaptureTransaction(store, capture.id);
    if (!transaction) return describeCount([capture]);
    return t(isMatchedCapture(capture) ? 'inbox.toast.matchedOne' : 'inbox.toast.addedOne', {
      name: formatTitle(capture),
      amount: formatMoney(transaction.amountMinor, transaction.currency, { fraction: 'auto' }),
    });
  }

  return (captures, waitingCount = 0) => {
    const onlyCapture = captures.length === 1 ? captures[0] : undefined;
    const subject = captures.map(findTaughtSubject).find((name) => name !== undefined);
    const added = formatLearnedMessage(onlyCapture ? describeCapture(onlyCapture) : describeCount(captures), subject);
    const captureIds = captures.map(({ id }) => id);
    showToast({
      message: waitingCount > 0 ? t('inbox.toast.addedAndWaiting', { added, total: waitingCount }) : added,
      onUndo: () => store.commitPersonalChanges((data) => planUndoCaptures(data, captureIds, clock.getNow())),
    });
  };
}
