import type { RatePair } from '@safi/core/ledger';
import { isCurrencyCode } from '@safi/core/money';
import type { MissingRate } from '@safi/core/wallets';
import type { ReactNode } from 'react';

import { Notice, RowGroup, SectionHeader } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { RateRow } from './RateRow';

function RateSection({
  title,
  rows,
}: {
  title: string;
  rows: readonly (RatePair & { missingReason?: string })[];
}): ReactNode {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.map((row) => (
          <RateRow key={row.asset + row.currency} pair={row} missingReason={row.missingReason} />
        ))}
      </RowGroup>
    </>
  );
}

export function RateSections({ pairs, missingRates }: { pairs: RatePair[]; missingRates: MissingRate[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const missingRows = missingRates.map(({ transactionCount, affectsNetWorth, ...pair }) => ({
    ...pair,
    missingReason: formatDetails(
      transactionCount > 0 && t('rates.uncountedCount', { count: transactionCount }),
      affectsNetWorth && t('rates.neededForNetWorth'),
    ),
  }));

  return (
    <>
      <RateSection title={t('rates.missing')} rows={missingRows} />
      <RateSection title={t('rates.exchangeRates')} rows={pairs.filter(({ asset }) => isCurrencyCode(asset))} />
      <RateSection title={t('rates.assetPrices')} rows={pairs.filter(({ asset }) => !isCurrencyCode(asset))} />
      <Notice tint="neutral" message={t('rates.pastUnchanged')} />
    </>
  );
}
