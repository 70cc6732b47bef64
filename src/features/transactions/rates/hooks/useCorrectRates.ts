import type { RatePair } from '@safi/core/ledger';
import { previewChanges, type AccountData, type RecordChange } from '@safi/core/records';
import { planReprice } from '@safi/core/wallets';

import { requestAnswer } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';

type Planner = (data: AccountData) => RecordChange[];

/**
 * Returns a function that offers to reprice the entries which used a rate that `planRates` corrects or removes.
 * It resolves to the planner to commit, or to undefined when the user dismisses the offer.
 */
export function useCorrectRates(pair: RatePair): (planRates: Planner) => Promise<Planner | undefined> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const shownData = useAccountData();

  return async (planRates) => {
    const planEntries: Planner = (data) =>
      planReprice(previewChanges(data, planRates(data), clock.getNow()), pair, data.rates);
    const count = planEntries(shownData).length;
    if (count === 0) return planRates;
    const isAccepted = await requestAnswer({
      title: t('rates.reprice.title', { count }),
      message: t('rates.reprice.message'),
      confirmLabel: t('rates.reprice.accept'),
      cancelLabel: t('rates.reprice.decline'),
    });
    if (isAccepted === undefined) return undefined;
    return isAccepted ? (data) => [...planRates(data), ...planEntries(data)] : planRates;
  };
}
