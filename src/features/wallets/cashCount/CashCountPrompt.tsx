import { listDueCashCounts, type CashCount } from '@safi/core/wallets';
import Banknote from 'lucide-react-native/icons/banknote';
import { useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useNow } from '@/session';
import { useAccountData } from '@/storage';
import { CashCountSheet } from './CashCountSheet';

const dismissedWithdrawalId = defineLocalValue('dismissedWithdrawalId', z.string(), '');

/** Asks what was left before a recent withdrawal. On the page of `walletId` it cannot be dismissed. */
export function CashCountPrompt({ walletId }: { walletId?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = useAccountData();
  const now = useNow();
  const dismissal = useLocalValue(dismissedWithdrawalId, data.profile.id);
  const [openCount, setOpenCount] = useState<CashCount>();
  const dueCounts = useMemo(() => listDueCashCounts(data, now), [data, now]);
  const isDismissible = walletId === undefined;
  const count = dueCounts.find(({ wallet }) => isDismissible || wallet.id === walletId);
  const isDismissed = isDismissible && (!dismissal.isLoaded || dismissal.value === count?.withdrawal.id);

  return (
    <>
      {count && !isDismissed && (
        <Notice
          tint="green"
          icon={Banknote}
          title={t('cashCount.title')}
          message={t('cashCount.prompt', {
            amount: formatMoney(count.withdrawal.amountMinor, count.withdrawal.currency),
          })}
          action={{ label: t('cashCount.action'), onPress: () => setOpenCount(count) }}
          onDismiss={isDismissible ? () => dismissal.updateValue(() => count.withdrawal.id) : undefined}
        />
      )}
      {openCount && <CashCountSheet count={openCount} onClose={() => setOpenCount(undefined)} />}
    </>
  );
}
