import { planCompleteTransactions } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { Button, Sheet, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useCommitRates } from '../hooks/useCommitRates';

/** A member of a shared ledger cannot enter a rate, but can apply the owner's rates to their own transactions. */
export function MemberRateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const commitRates = useCommitRates();
  const canComplete = planCompleteTransactions(useAccountData()).length > 0;

  async function applyOwnerRates(): Promise<void> {
    await commitRates(planCompleteTransactions);
    onClose();
  }

  const action = canComplete
    ? { label: t('rates.useOwnerRate'), onPress: applyOwnerRates }
    : { label: t('common.actions.done'), onPress: onClose };
  return (
    <Sheet isOpen onClose={onClose} title={t('rates.exchangeRates')} footer={<Button {...action} />}>
      <Text color="secondary">{t('rates.ownerOnly')}</Text>
    </Sheet>
  );
}
