import { getMerchantCorrection, type MerchantCorrection } from '@safi/core/captures';
import { findInPartitions, type AccountData, type Transaction } from '@safi/core/records';
import { planCorrectEarlier, planEditTransaction, type TransactionEntry } from '@safi/core/transactions';

import { requestConfirmation, showToast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services';
import { useRecordStore } from '../../../storage';

type EditTransaction = (changes: Partial<TransactionEntry>, onSaved?: () => void) => Promise<void>;

/** Returns a function that saves an edit and, when it taught a merchant rule, offers to correct earlier transactions. */
export function useEditTransaction(transaction: Transaction): EditTransaction {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { commitChanges, state } = useRecordStore();

  async function offerCorrection(
    data: AccountData,
    edited: Transaction,
    correction: MerchantCorrection,
  ): Promise<void> {
    const merchant = edited.merchant ?? transaction.merchant ?? '';
    const count = planCorrectEarlier(data, edited, correction, clock.getNow()).length;
    if (count === 0) return showToast({ message: t('transactions.learning.remembered', { merchant }) });

    const isConfirmed = await requestConfirmation({
      title: t('transactions.learning.title', { count }),
      message: t('transactions.learning.message', { merchant }),
      confirmLabel: t('transactions.learning.confirm'),
      cancelLabel: t('transactions.learning.cancel'),
    });
    if (!isConfirmed) return;
    await commitChanges((latestData) => planCorrectEarlier(latestData, edited, correction, clock.getNow()));
    showToast({ message: t('transactions.learning.applied', { count }) });
  }

  return async (changes, onSaved) => {
    await commitChanges((latestData) => planEditTransaction(latestData, transaction.id, changes, clock.getNow()));
    onSaved?.();

    const { data } = state.getState();
    const edited = data && findInPartitions(data.transactions, transaction.id);
    const correction = edited && getMerchantCorrection(transaction, edited);
    if (data && edited && correction) await offerCorrection(data, edited, correction);
    else showToast({ message: t('common.states.saved') });
  };
}
