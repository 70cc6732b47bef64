import { calculateSafeToSpend, prorateLimit } from '@safi/core/budgets';
import { getHomeFigures } from '@safi/core/home';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo, type ReactNode } from 'react';

import { AmountText, createAmountSchema, ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';

/** The figure that Home shows once the typed `targetText` is saved. */
export function TargetPreview({ targetText }: { targetText: string }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  const { safeToSpend } = useMemo(() => getHomeFigures(data, today), [data, today]);
  const { currency } = data.ledger;
  const typedMinor = createAmountSchema(currency).safeParse(targetText).data ?? 0;
  const targetMinor = prorateLimit(data, safeToSpend.period, typedMinor);
  const amountMinor = calculateSafeToSpend({ ...safeToSpend, targetMinor });

  return (
    <RowGroup>
      <ItemRow
        icon={Sun}
        tint="blue"
        title={t('budgets.editor.dailyAmount')}
        subtitle={t(`home.hero.${safeToSpend.countdown}`, { count: safeToSpend.remainingDayCount })}
        trailing={<AmountText testID="targetPreview" amountMinor={amountMinor} currency={currency} size="medium" />}
      />
    </RowGroup>
  );
}
