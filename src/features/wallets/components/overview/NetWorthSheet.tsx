import { listUnknownWallets, type NetWorth, type NetWorthTrend } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Card, Divider, KeyValueRow, Notice, ProgressBar, Sheet } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

export interface NetWorthFigures {
  netWorth: NetWorth;
  trend: NetWorthTrend;
  currency: string;
}

export function NetWorthSheet({
  netWorth,
  trend,
  currency,
  onClose,
}: NetWorthFigures & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const unknownWallets = listUnknownWallets(useAccountData());
  const uncountedNames = [...unknownWallets, ...netWorth.lockedHoldings, ...netWorth.unpricedHoldings].map(
    ({ name }) => name,
  );

  return (
    <Sheet isOpen onClose={onClose} title={t('wallets.netWorth.title')} subtitle={t('wallets.netWorth.subtitle')}>
      <Card className="gap-3">
        {netWorth.parts.map(({ name, amountMinor, share }) => (
          <View key={name} className="gap-1">
            <KeyValueRow
              label={t(`wallets.netWorth.parts.${name}`)}
              value={<AmountText amountMinor={amountMinor} currency={currency} />}
            />
            <ProgressBar
              ratio={share}
              tint={amountMinor < 0 ? 'purple' : 'blue'}
              accessibilityLabel={t(`wallets.netWorth.parts.${name}`)}
            />
          </View>
        ))}
        {netWorth.parts.length > 0 && <Divider />}
        <View>
          <KeyValueRow
            isTotal
            label={t('wallets.netWorth.total')}
            value={<AmountText amountMinor={netWorth.totalMinor} currency={currency} size="medium" hasCurrencyLabel />}
          />
          <KeyValueRow
            label={t('wallets.netWorth.monthChange')}
            value={
              <AmountText
                amountMinor={trend.changeMinor}
                currency={currency}
                size="small"
                sign="always"
                color={trend.changeMinor > 0 ? 'income' : 'secondary'}
              />
            }
          />
        </View>
      </Card>
      {uncountedNames.length > 0 && (
        <Notice
          tint="amber"
          message={t('wallets.netWorth.leftOut', { names: formatDetails(...new Set(uncountedNames)) })}
        />
      )}
    </Sheet>
  );
}
