import type { Query } from '@safi/core/insights';
import { findWallet } from '@safi/core/ledger';
import { getCategory } from '@safi/core/reference';

import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';

const MAX_NAMED_MERCHANT_COUNT = 3;

/** Returns how the question was read, such as "Spending · Food · 1 Jan – 31 Jan". */
export function useQueryDescription(query: Query): string {
  const { t } = useTranslation();
  const { formatDateRange, formatDetails, formatMoney, formatName } = useFormatter();
  const data = useAccountData();
  const {
    measure,
    unit,
    amountMinor,
    categoryId,
    categoryIds = [],
    merchants = [],
    planName,
    walletId,
    range,
    comparisonRange,
  } = query;

  function describeMerchants(): string {
    const names = formatDetails(...merchants.slice(0, MAX_NAMED_MERCHANT_COUNT).map(({ name }) => name));
    const otherCount = merchants.length - MAX_NAMED_MERCHANT_COUNT;
    return otherCount > 0 ? t('ask.reading.otherMerchants', { names, number: otherCount }) : names;
  }

  function describeDates(): string | undefined {
    if (!range)
      return measure === 'bills' || measure === 'dueInstallments' ? t('ask.reading.untilMonthEnd') : undefined;
    if (!comparisonRange) return formatDateRange(range);
    return t('ask.reading.comparison', { range: formatDateRange(range), other: formatDateRange(comparisonRange) });
  }

  const categoryName = categoryId && formatName(getCategory(data, categoryId));
  if (measure === 'spendingWithout') {
    const name = categoryName ?? describeMerchants();
    return formatDetails(t('ask.reading.measures.spendingWithout', { name }), describeDates());
  }
  return formatDetails(
    t(`ask.reading.measures.${measure}`),
    unit && t(`ask.reading.units.${unit}`),
    amountMinor === undefined ? undefined : formatMoney(amountMinor, data.ledger.currency),
    query.member && t('sharedLedger.member.byName', { name: query.member.name }),
    categoryName,
    ...categoryIds.map((id) => formatName(getCategory(data, id))),
    planName,
    merchants.length > 0 ? describeMerchants() : undefined,
    findWallet(data, walletId)?.name,
    describeDates(),
  );
}
