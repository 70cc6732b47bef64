import { findLearnedSubject } from '@safi/core/capture';
import { findInPartitions, type Transaction } from '@safi/core/records';
import { planEditTransaction, type TransactionEntry } from '@safi/core/transactions';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useRecordStore } from '@/storage';
import { useFormatLearnedMessage } from './useFormatLearnedMessage';
import { useOfferCorrection } from './useOfferCorrection';

/** `onSaved` runs after the commit and before any question. */
type EditTransaction = (changes: Partial<TransactionEntry>, onSaved?: () => void) => Promise<void>;

/** Returns a function that saves an edit. Its toast names any rule that the edit taught, and Undo removes both. */
export function useEditTransaction(transaction: Transaction): EditTransaction {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { state } = useRecordStore();
  const commitWithUndo = useUndoableCommit();
  const formatLearnedMessage = useFormatLearnedMessage();
  const offerCorrection = useOfferCorrection();

  return async (fields, onSaved) => {
    await commitWithUndo(
      (data) => planEditTransaction(data, transaction.id, fields, clock.getNow()),
      (changes) => formatLearnedMessage(t('common.states.saved'), findLearnedSubject(changes)),
    );
    onSaved?.();
    const edited = findInPartitions(state.getState().data?.transactions ?? [], transaction.id);
    if (edited) await offerCorrection(transaction, edited);
  };
}
