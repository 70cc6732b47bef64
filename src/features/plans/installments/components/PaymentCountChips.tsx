import type { PropsWithChildren, ReactNode } from 'react';

import { Chip, ChipRow } from '@/components';
import { useTranslation } from '@/i18n';

const COMMON_PAYMENT_COUNTS = [6, 12, 24, 36];

interface PaymentCountChipsProps extends PropsWithChildren {
  selectedCount?: number;
  onSelect: (count: number) => unknown;
}

/** `children` are further chips. */
export function PaymentCountChips({ selectedCount, onSelect, children }: PaymentCountChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {COMMON_PAYMENT_COUNTS.map((count) => (
        <Chip
          key={count}
          label={String(count)}
          accessibilityLabel={t('installments.paymentCount', { count })}
          isSelected={count === selectedCount}
          onPress={() => onSelect(count)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
