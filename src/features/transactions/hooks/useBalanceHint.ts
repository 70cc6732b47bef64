import type { Instant } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';
import { getDateEffect } from '@safi/core/wallets';
import { useMemo } from 'react';

import { useFormatter, useTranslation } from '@/i18n';

/** Says what an entry at `occurredAt` does to today's balance of the wallet, unless it simply changes it. */
export function useBalanceHint(
  data: AccountData,
  walletId: string | undefined,
  occurredAt: Instant,
  edited?: Transaction,
  otherWalletId?: string,
): string | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const wallet = findWallet(data, walletId);
  const effect = useMemo(
    () => wallet && getDateEffect(data, wallet, occurredAt, edited, findWallet(data, otherWalletId)),
    [data, wallet, occurredAt, edited, otherWalletId],
  );
  if (!wallet || !effect) return undefined;
  const amount = effect.kind === 'becomesCovered' ? formatMoney(effect.balanceMinor, wallet.currency) : '';
  return t(`wallets.dateEffect.${effect.kind}`, { name: wallet.name, amount });
}
