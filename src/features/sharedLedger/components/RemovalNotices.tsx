import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useJoinedLedgerNames } from '../hooks/useJoinedLedgerNames';

export function RemovalNotices(): ReactNode {
  const { t } = useTranslation();
  const { ledgers } = useAccountData();
  const { namesById, removeName } = useJoinedLedgerNames();

  return Object.entries(namesById)
    .filter(([ledgerId]) => !ledgers.some(({ id }) => id === ledgerId))
    .map(([ledgerId, name]) => (
      <Notice
        key={ledgerId}
        tint="amber"
        icon={UserMinus}
        title={t('sharedLedger.removal.title', { name })}
        message={t('sharedLedger.removal.message')}
        onDismiss={() => removeName(ledgerId)}
      />
    ));
}
