import { isAssetWallet, isCardKindUnknown } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import { listRecentTransactions } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, ItemRow, ProgressBar, StatusPill, Text, useIsStacked, WALLET_ICONS } from '@/components';
import { getCurrencyIcon, useRateFormatter } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { useBalanceCaption } from '../hooks/useBalanceCaption';
import { useBalanceStatus } from '../hooks/useBalanceStatus';
import { useFormatQuantity } from '../hooks/useFormatQuantity';
import { useWalletValuation } from '../hooks/useWalletValuation';

interface WalletRowProps {
  wallet: Wallet;
  /** The section's header already says that the amount is owed. */
  isUnderOwedHeader?: boolean;
}

/** A wallet of the active ledger with its balance, for a `RowGroup`. Opens the wallet. */
export function WalletRow({ wallet, isUnderOwedHeader }: WalletRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatDetails, formatLast4, formatMoney } = useFormatter();
  const { formatRate } = useRateFormatter();
  const formatQuantity = useFormatQuantity();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const isStacked = useIsStacked();
  const { amountMinor, ledgerMinor, exchangeRate, unitPrice, missingRate, isBalanceUnknown, isLocked, movedMinor } =
    useWalletValuation(wallet);
  const status = useBalanceStatus(wallet);
  const caption = useBalanceCaption(wallet, status);
  const { usedRatio, needsLimit } = status.credit ?? {};

  const isForeign = wallet.currency !== data.ledger.currency;
  const isConverted = exchangeRate !== undefined && !isLocked;
  const shownMinor = isConverted ? ledgerMinor : amountMinor;
  const isOwed = (wallet.type === 'card' || isUnderOwedHeader) && shownMinor !== undefined && shownMinor < 0;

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
    if (caption) return caption.label;
    if (movedMinor) return t('wallets.unknown.moved', { amount: formatAmount(movedMinor, wallet.currency) });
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

  function getQuestion(): string {
    if (isCardKindUnknown(data, wallet)) return t('cards.kind.label');
    return t(needsLimit ? 'wallets.unknown.addLimit' : 'wallets.unknown.addBalance');
  }

  const warning = getWarning();
  const hasLimitBar = isUnderOwedHeader && usedRatio !== undefined && !caption?.color;
  return (
    <ItemRow
      {...(isForeign && wallet.type === 'cash' ? getCurrencyIcon(wallet.currency) : WALLET_ICONS[wallet.type])}
      title={wallet.name}
      subtitle={caption?.color ? caption.label : !hasLimitBar && getSubtitle()}
      subtitleStatus={caption?.color && { icon: caption.icon, color: caption.color }}
      onPress={() => navigation.navigate('WalletDetail', { walletId: wallet.id })}
      trailing={
        <View className={isStacked ? 'items-start' : 'items-end'}>
          {isBalanceUnknown && !wallet.archived && <StatusPill tint="blue" label={getQuestion()} />}
          {isOwed && !isUnderOwedHeader && <Text variant="caption">{t('wallets.youOwe')}</Text>}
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
    >
      {hasLimitBar && (
        <>
          <ProgressBar ratio={usedRatio} tint="purple" accessibilityLabel={t('wallets.limit.title')} />
          <Text variant="caption">{getSubtitle()}</Text>
        </>
      )}
    </ItemRow>
  );
}
