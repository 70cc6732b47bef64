import type { Wallet } from '@safi/core/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, GradientCard, ProgressBar, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useBalanceStatus } from '../hooks/useBalanceStatus';

/** The debt, and how much of the limit it uses. An unknown debt is never shown as 0. */
export function CreditCardFace({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatLast4 } = useFormatter();
  const { balanceMinor, credit } = useBalanceStatus(wallet);
  const { limitMinor, availableMinor, usedRatio } = credit ?? {};
  const { currency, last4 } = wallet;
  const isOverpaid = balanceMinor !== undefined && balanceMinor > 0;

  return (
    <GradientCard tint="purple" className="min-h-[156px] justify-between gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="bodyStrong" color="onPrimary">
            {t(isOverpaid ? 'cards.face.inYourFavour' : 'wallets.youOwe')}
          </Text>
          {last4[0] !== undefined && (
            <Text variant="bodyStrong" color="onPrimary">
              {formatLast4(last4[0])}
            </Text>
          )}
        </View>
        {balanceMinor === undefined ? (
          <Text variant="title" color="onPrimary">
            {t('cards.face.unknownDebt')}
          </Text>
        ) : (
          <AmountText
            amountMinor={balanceMinor}
            currency={currency}
            size="large"
            color="onPrimary"
            sign="never"
            hasCurrencyLabel
          />
        )}
      </View>
      <View className="gap-2">
        {usedRatio !== undefined && (
          <ProgressBar ratio={usedRatio} tint="onPrimary" accessibilityLabel={t('cards.face.usedLimit')} />
        )}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" color="onPrimary">
            {availableMinor === undefined
              ? t('cards.kind.credit')
              : t('wallets.status.available', { amount: formatAmount(availableMinor, currency) })}
          </Text>
          {limitMinor !== undefined && (
            <Text variant="label" color="onPrimary">
              {t('cards.face.limit', { amount: formatAmount(limitMinor, currency) })}
            </Text>
          )}
        </View>
      </View>
    </GradientCard>
  );
}
