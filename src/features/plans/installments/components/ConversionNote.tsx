import { findWallet, getWalletBalance } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import { previewChangedBalance } from '@safi/core/wallets';
import { useMemo, type ReactNode } from 'react';

import { Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

/** Says what converting `purchase` to installments does to today's balance. Renders nothing while that is unknown. */
export function ConversionNote({ purchase }: { purchase: Transaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = useAccountData();
  const wallet = findWallet(data, purchase.walletId);
  const balanceMinor = useMemo(
    () => wallet && previewChangedBalance(data, wallet, { ...purchase, installmentPlanId: purchase.id }),
    [data, wallet, purchase],
  );
  if (!wallet || getWalletBalance(data, wallet) === undefined) return null;

  const { name, currency } = wallet;
  return (
    <Text variant="caption">
      {balanceMinor === undefined
        ? t('wallets.conversion.unchanged', { name })
        : t('wallets.conversion.changed', { name, amount: formatMoney(balanceMinor, currency) })}
    </Text>
  );
}
