import { isAssetWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, Icon, Text, WALLET_ICONS } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { Tint } from '@/theme';

export interface WalletCardFaceProps extends Pick<Wallet, 'name' | 'type' | 'currency'> {
  /** Undefined when unknown, or for an asset without a price. A card's negative balance is shown as money owed. */
  balanceMinor: number | undefined;
  last4?: string;
  /** The bottom line. Default: the wallet's type. */
  status?: { icon: LucideIcon; label: string };
  tint?: Tint;
}

export function WalletCardFace({
  name,
  type,
  currency,
  balanceMinor,
  last4,
  status,
  tint,
}: WalletCardFaceProps): ReactNode {
  const { t } = useTranslation();
  const { formatLast4 } = useFormatter();
  const typeLabel = t(`common.walletTypes.${type}`);
  const isOwed = type === 'card' && balanceMinor !== undefined && balanceMinor < 0;

  return (
    <GradientCard tint={tint ?? WALLET_ICONS[type].tint} className="min-h-[156px] justify-between gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="bodyStrong" color="onPrimary" className="shrink">
          {name.trim() || typeLabel}
        </Text>
        {last4 ? (
          <Text variant="bodyStrong" color="onPrimary">
            {formatLast4(last4)}
          </Text>
        ) : null}
      </View>
      <View>
        {isOwed && (
          <Text variant="caption" color="onPrimary">
            {t('wallets.youOwe')}
          </Text>
        )}
        {balanceMinor === undefined ? (
          <Text variant="heading" color="onPrimary">
            {t(isAssetWallet({ type }) ? 'wallets.needsPrice' : 'wallets.unknown.label')}
          </Text>
        ) : (
          <AmountText
            amountMinor={balanceMinor}
            currency={currency}
            size="large"
            color="onPrimary"
            sign={isOwed ? 'never' : 'negative'}
            hasCurrencyLabel
          />
        )}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={status?.icon ?? WALLET_ICONS[type].icon} size={15} color="onPrimary" />
        <Text variant="caption" color="onPrimary" className="flex-1">
          {status?.label ?? typeLabel}
        </Text>
      </View>
    </GradientCard>
  );
}
