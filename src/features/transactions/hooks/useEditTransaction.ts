import { getMerchantCorrection } from '@safi/core/capture';
import { findInPartitions, type Transaction } from '@safi/core/records';
import { planEditTransaction, type TransactionEntry } from '@safi/core/transactions';

import { showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { useOfferCorrection } from './useOfferCorrection';

/** `onSaved` runs after the commit and before any question or toast. */
type EditTransaction = (changes: Partial<TransactionEntry>, onSaved?: () => void) => Promise<void>;

/** Returns a function that saves an edit and, when it taught a merchant rule, offers to correct earlier transactions. */
export function useEditTransaction(transaction: Transaction): EditTransaction {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { commitChanges, state } = useRecordStore();
  const offerCorrection = useOfferCorrection();

  return async (changes, onSaved) => {
    await commitChanges((data) => planEditTransaction(data, transaction.id, changes, clock.getNow()));
    onSaved?.();

    const edited = findInPartitions(state.getState().data?.transactions ?? [], transaction.id) ?? transaction;
    if (await offerCorrection(transaction, edited)) return;
    const merchant = getMerchantCorrection(transaction, edited) && edited.merchant;
    showToast({ message: merchant ? t('transactions.learning.remembered', { merchant }) : t('common.states.saved') });
  };
}
