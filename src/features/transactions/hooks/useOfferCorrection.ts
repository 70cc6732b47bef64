import { getMerchantCorrection, listRuleOffers, planAcceptRuleOffers, type RuleOffer } from '@safi/core/capture';
import { previewChanges, type AccountData, type Draft, type RecordChange, type Transaction } from '@safi/core/records';
import { planCorrectEarlier } from '@safi/core/transactions';

import { requestConfirmation } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useRecordStore } from '@/storage';
import { useFormatLearnedMessage } from './useFormatLearnedMessage';

/**
 * Returns a function that asks whether a saved correction should hold for later texts and for the merchant's other
 * transactions. One commit writes all the answers, so that one Undo removes them.
 */
export function useOfferCorrection(): (original: Draft<Transaction>, edited: Transaction) => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { state } = useRecordStore();
  const commitWithUndo = useUndoableCommit('personal');
  const formatLearnedMessage = useFormatLearnedMessage();

  async function selectOffers(offers: RuleOffer[]): Promise<RuleOffer[]> {
    const acceptedOffers: RuleOffer[] = [];
    for (const offer of offers) {
      const { kind, subject, target } = offer;
      const isConfirmed = await requestConfirmation({
        title: t(`transactions.learning.offers.${kind}.title`, { target }),
        message: t(`transactions.learning.offers.${kind}.message`, { subject }),
        confirmLabel: t('transactions.learning.always'),
        cancelLabel: t('transactions.learning.once'),
      });
      if (isConfirmed) acceptedOffers.push(offer);
    }
    return acceptedOffers;
  }

  function confirmEarlier(count: number, merchant = ''): Promise<boolean> {
    return requestConfirmation({
      title: t('transactions.learning.title', { count }),
      message: t('transactions.learning.message', { merchant }),
      confirmLabel: t('transactions.learning.confirm'),
      cancelLabel: t('transactions.learning.cancel'),
    });
  }

  return async (original, edited) => {
    const { personalData } = state.getState();
    const correction = getMerchantCorrection(original, edited);
    if (!personalData || !correction) return;
    const offers = await selectOffers(listRuleOffers(personalData, original, edited));
    const displayName = offers.find(({ kind }) => kind === 'name')?.target;

    function planEarlier(data: AccountData): RecordChange[] {
      const dataWithRules = previewChanges(data, planAcceptRuleOffers(data, edited, offers), clock.getNow());
      return planCorrectEarlier(dataWithRules, edited, { ...correction, displayName }, clock.getNow());
    }

    const count = planEarlier(personalData).length;
    const correctsEarlier = count > 0 && (await confirmEarlier(count, original.merchant));
    if (offers.length === 0 && !correctsEarlier) return;
    const message = correctsEarlier ? t('transactions.learning.applied', { count }) : t('common.states.saved');
    await commitWithUndo(
      (data) => [...planAcceptRuleOffers(data, edited, offers), ...(correctsEarlier ? planEarlier(data) : [])],
      formatLearnedMessage(message, offers[0]?.subject),
    );
  };
}
