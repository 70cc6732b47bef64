import type { Money } from '@safi/core/money';
import type { ReactNode } from 'react';

import { AmountText, StatTile } from '@/components';
import { useAccountData } from '@/storage';
import type { ColorRole } from '@/theme';

interface MoneyTileProps extends Money {
  label: string;
  caption?: string;
  color?: ColorRole;
  onPress?: () => void;
}

export function MoneyTile({ label, caption, onPress, ...moneyProps }: MoneyTileProps): ReactNode {
  const hasCurrencyLabel = moneyProps.currency !== useAccountData().ledger.currency;
  const value = (
    <AmountText size="medium" fraction="auto" align="start" hasCurrencyLabel={hasCurrencyLabel} {...moneyProps} />
  );
  return <StatTile label={label} caption={caption} onPress={onPress} value={value} />;
}
