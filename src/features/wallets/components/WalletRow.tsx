import { isAssetWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { listRecentTransactions } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, ItemRow, Text, useIsStacked, WALLET_ICONS } from '@/components';
import { getCurrencyIcon, useRateFormatter } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useFormatQuantity } from '../hooks/useFormatQuantity';
import { useWalletValuation } from '../hooks/useWalletValuation';

/** A wallet of the active ledger with its balance, for a `RowGroup`. Opens the wallet. */
export function WalletRow({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatLast4, formatMoney } = useFormatter();
  const { formatRate } = useRateFormatter();
  const formatQuantity = useFormatQuantity();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const isStacked = useIsStacked();
  const { amountMinor, ledgerMinor, exchangeRate, unitPrice, missingRate, isLocked } = useWalletValuation(wallet);

  const isForeign = wallet.currency !== data.ledger.currency;
  const isConverted = exchangeRate !== undefined && !isLocked;
  const shownMinor = isConverted ? ledgerMinor : amountMinor;
  const isOwed = wallet.type === 'card' && shownMinor !== undefined && shownMinor < 0;

  function getSubtitle(): string {
    if (isAssetWallet(wallet))
      return formatDetails(
        formatQuantity(wallet),
        unitPrice && t('wallets.priceFrom', { date: formatDate(unitPrice.date, 'short') }),
      );
    if (isConverted && amountMinor !== undefined)
      return t('wallets.atRate', {
        amount: formatMoney(amountMinor, wallet.currency, { sign: 'never' }),
        rate: formatRate(exchangeRate.price),
      });
    if (wallet.type !== 'cash')
      return formatDetails(t(`common.walletTypes.${wallet.type}`), wallet.last4[0] && formatLast4(wallet.last4[0]));
    const [latest] = listRecentTransactions(data, wallet.id, 1);
    return latest
      ? t('wallets.lastUsed', { date: formatDate(latest.localDate, 'short') })
      : t('wallets.detail.emptyTitle');
  }

  function getWarning(): string | undefined {
    if (isLocked) return t('wallets.notCounted');
    return missingRate && t(amountMinor === undefined ? 'wallets.needsPrice' : 'wallets.needsRate');
  }

  const warning = getWarning();
  return (
    <ItemRow
      {...(isForeign && wallet.type === 'cash' ? getCurrencyIcon(wallet.currency) : WALLET_ICONS[wallet.type])}
      title={wallet.name}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('WalletDetail', { walletId: wallet.id })}
      trailing={
        <View className={isStacked ? 'items-start' : 'items-end'}>
          {isOwed && <Text variant="caption">{t('wallets.youOwe')}</Text>}
          {shownMinor !== undefined && (
            <AmountText
              amountMinor={shownMinor}
              currency={isConverted ? data.ledger.currency : wallet.currency}
              sign={isOwed ? 'never' : 'negative'}
              hasCurrencyLabel={isForeign && !isConverted}
            />
          )}
          {warning !== undefined && (
            <Text variant="caption" weight="semibold" color="warning">
              {warning}
            </Text>
          )}
        </View>
      }
    />
  );
}
