import type { Money } from '@safi/core/money';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AmountText, Text } from '@/components';

interface AmountHeaderProps extends PropsWithChildren {
  money: Money;
  caption: string;
  isIncome?: boolean;
}

/** The top of a detail screen. `children` is its icon. */
export function AmountHeader({ money, caption, isIncome, children }: AmountHeaderProps): ReactNode {
  return (
    <View className="items-center gap-1 pb-1">
      {children}
      <AmountText
        amountMinor={money.amountMinor}
        currency={money.currency}
        size="large"
        color={isIncome ? 'income' : 'foreground'}
        hasCurrencyLabel
      />
      <Text variant="callout" color="secondary" align="center">
        {caption}
      </Text>
    </View>
  );
}
