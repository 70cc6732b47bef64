import { planCountAsRefund, planSetMerchantNormal } from '@safi/core/transactions';

import { useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';

interface FlagActions {
  countAsRefund: (transactionId: string) => Promise<void>;
  setMerchantNormal: (merchant: string, isNormal: boolean) => Promise<void>;
}

export function useFlagActions(): FlagActions {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit();
  return {
    countAsRefund: (transactionId) =>
      commitWithUndo((data) => planCountAsRefund(data, transactionId), t('insights.flags.countedAsRefund')),
    setMerchantNormal: (merchant, isNormal) =>
      commitWithUndo(
        (data) => planSetMerchantNormal(data, merchant, isNormal),
        t(isNormal ? 'insights.normal.marked' : 'insights.normal.unmarked', { merchant }),
      ),
  };
}
