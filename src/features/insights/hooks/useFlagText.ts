import { HOUR_MS, MINUTE_MS } from '@safi/core/calendar';
import type { Flag } from '@safi/core/insights';
import { getCategory } from '@safi/core/reference';
import { hasChargeTimes, type DoubleCharge } from '@safi/core/transactions';

import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

export function useFlagText(flag: Flag): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatAmount, formatMoney, formatDate, formatDay, formatDetails, formatName } = useFormatter();
  const data = useAccountData();
  const { merchant, amountMinor, currency, categoryId, localDate } = flag.transaction;
  const formatValue = currency === data.ledger.currency ? formatAmount : formatMoney;
  const amount = formatValue(amountMinor, currency);
  const category = formatName(getCategory(data, categoryId));
  const day = formatDay(localDate, 'short');

  function formatGap(pair: DoubleCharge): string {
    if (!hasChargeTimes(pair)) return t('insights.flags.sameDay');
    const gapMs = pair.duplicate.occurredAt - pair.original.occurredAt;
    return gapMs < HOUR_MS
      ? t('insights.flags.minutesApart', { count: Math.max(1, Math.round(gapMs / MINUTE_MS)) })
      : t('insights.flags.hoursApart', { count: Math.round(gapMs / HOUR_MS) });
  }

  function describeReason(): string {
    switch (flag.kind) {
      case 'doubleCharge':
        return formatDetails(day, formatGap({ original: flag.earlier, duplicate: flag.transaction }));
      case 'possibleRefund':
        return t('insights.flags.matchesPurchase', { date: formatDate(flag.earlier.localDate, 'short') });
      case 'refund':
        return formatDetails(day, t('insights.flags.takenOff', { category }));
      case 'priceRise':
        return formatDetails(
          t('insights.flags.previousPrice', { amount: formatValue(flag.subscription.previousAmountMinor, currency) }),
          t('insights.flags.yearlyCost', { amount: formatValue(flag.subscription.yearlyCostMinor, currency) }),
        );
      case 'unusualCharge':
        return t(`insights.flags.${flag.basis}Basis`, {
          multiple: flag.multiple,
          amount: formatValue(flag.medianMinor, data.ledger.currency),
          category,
        });
    }
  }

  return {
    title: merchant
      ? t(`insights.flags.titles.${flag.kind}`, { merchant, amount })
      : t('insights.flags.unnamedRefund', { amount }),
    subtitle: describeReason(),
  };
}
