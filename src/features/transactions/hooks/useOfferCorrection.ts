import { getMerchantCorrection } from '@safi/core/capture';
import type { Draft, Transaction } from '@safi/core/records';
import { planCorrectEarlier } from '@safi/core/transactions';

import { requestConfirmation, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';

/** Resolves to false, having shown nothing, when no other transaction would change. */
type OfferCorrection = (original: Draft<Transaction>, edited: Transaction) => Promise<boolean>;

/** Returns a function that offers to apply a saved correction to the merchant's other captured transactions. */
export function useOfferCorrection(): OfferCorrection {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { commitPersonalChanges, state } = useRecordStore();

  return async (original, edited) => {
    const { personalData } = state.getState();
    const correction = getMerchantCorrection(original, edited);
    if (!personalData || !correction) return false;
    const count = planCorrectEarlier(personalData, edited, correction, clock.getNow()).length;
    if (count === 0) return false;

    const isConfirmed = await requestConfirmation({
      title: t('transactions.learning.title', { count }),
      message: t('transactions.learning.message', { merchant: edited.merchant ?? original.merchant ?? '' }),
      confirmLabel: t('transactions.learning.confirm'),
      cancelLabel: t('transactions.learning.cancel'),
    });
    if (isConfirmed) {
      await commitPersonalChanges((data) => planCorrectEarlier(data, edited, correction, clock.getNow()));
      showToast({ message: t('transactions.learning.applied', { count }) });
    }
    return true;
  };
}
