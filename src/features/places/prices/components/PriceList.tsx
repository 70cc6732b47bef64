import type { PriceComparison } from '@safi/core/places';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { AmountText, GradientCard, ItemRow, ProgressBar, RowGroup, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { NO_BREAK_SPACE } from '@/i18n/numberFormatter';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { FlagButton } from './FlagButton';
import type { ShopperName } from './FlagPriceSheet';

interface PriceListProps {
  comparison: PriceComparison;
  catalogName?: string;
  onFlag: (name: ShopperName) => void;
}

function LowestPriceCard({ comparison }: { comparison: PriceComparison }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatMoney } = useFormatter();
  const { lowestQuote, savingMinor, rows } = comparison;
  const { amountMinor, currency, store, observedOn } = lowestQuote;
  return (
    <GradientCard className="gap-1">
      <Text variant="callout" color="onPrimary">
        {t(rows.length > 1 ? 'prices.lowest' : 'prices.onlyPrice')}
      </Text>
      <AmountText
        amountMinor={amountMinor}
        currency={currency}
        size="hero"
        color="onPrimary"
        fraction="always"
        hasCurrencyLabel
      />
      <Text variant="bodyStrong" color="onPrimary">
        {formatDetails(store, formatDate(observedOn, 'short'))}
      </Text>
      {savingMinor > 0 && (
        <Text variant="caption" color="onPrimary">
          {t('prices.saving', { amount: formatMoney(savingMinor, currency) })}
        </Text>
      )}
    </GradientCard>
  );
}

type QuoteRowProps = PriceComparison['rows'][number] & Omit<PriceListProps, 'comparison'> & { isLowest: boolean };

function QuoteRow({ quote, ratio, isLowest, catalogName, onFlag }: QuoteRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatPercent } = useFormatter();
  const formatDistance = useFormatDistance();
  const { store, amountMinor, currency, observedOn, distanceKm, reportKey } = quote;
  const isReported = quote.source === 'shopper';

  function describeDistance(): string | undefined {
    if (distanceKm === undefined) return undefined;
    if (!isReported) return formatDistance(distanceKm);
    // A report's position is stored to about 3 km.
    return t('prices.approximateDistance', { distance: formatDistance(Math.max(1, Math.round(distanceKm))) });
  }

  return (
    <ItemRow
      icon={isReported ? UserRound : Store}
      tint={isLowest ? 'green' : 'neutral'}
      title={store}
      hasFullTitle
      subtitle={formatDetails(
        describeDistance(),
        isReported ? t('prices.shopperSource') : catalogName,
        formatDate(observedOn, 'short').replaceAll(' ', NO_BREAK_SPACE),
      )}
      trailing={
        <AmountText
          amountMinor={amountMinor}
          currency={currency}
          fraction="always"
          hasCurrencyLabel={ratio === undefined}
        />
      }
    >
      {ratio !== undefined && (
        <ProgressBar
          ratio={ratio}
          tint={isLowest ? 'green' : 'blue'}
          accessibilityLabel={t('prices.shareOfHighest', { percent: formatPercent(ratio) })}
        />
      )}
      {reportKey !== undefined && <FlagButton name={store} reportKey={reportKey} onFlag={onFlag} />}
    </ItemRow>
  );
}

export function PriceList({ comparison, ...rowProps }: PriceListProps): ReactNode {
  const { t } = useTranslation();
  const { rows } = comparison;
  return (
    <>
      <LowestPriceCard comparison={comparison} />
      <SectionHeader title={t('prices.priceCount', { count: rows.length })} />
      <RowGroup>
        {rows.map((row, index) => (
          <QuoteRow key={index} {...row} isLowest={index === 0} {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}
