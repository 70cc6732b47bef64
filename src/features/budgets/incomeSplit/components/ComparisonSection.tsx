import { compareShares, hasHistoryFor, type ShareComparison } from '@safi/core/budgets';
import { getPayMonth } from '@safi/core/ledger';
import { useState, type ReactNode } from 'react';

import { Card, ItemRow, ProgressBar, RowGroup, SectionHeader, SegmentedControl, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { MissingRateNotices } from '../../components/MissingRateNotices';
import { SHARE_ICONS } from '../shareIcons';

function ShareRow({ share, currency }: { share: ShareComparison; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { name, plannedMinor, actualMinor, deviationMinor, ratio } = share;
  const kind = name === 'savings' ? 'savings' : 'spending';
  const summary = t(`incomeSplit.comparison.${kind}.summary`, {
    actual: formatAmount(actualMinor, currency),
    planned: formatAmount(plannedMinor, currency),
  });
  const status = (
    <Text variant="caption" weight="semibold" color={deviationMinor > 0 ? 'warning' : 'income'}>
      {deviationMinor > 0
        ? t(`incomeSplit.comparison.${kind}.deviation`, { amount: formatAmount(deviationMinor, currency) })
        : t('incomeSplit.comparison.onPlan')}
    </Text>
  );
  return (
    <ItemRow {...SHARE_ICONS[name]} title={t(`incomeSplit.shares.${name}`)} trailing={status}>
      <ProgressBar ratio={ratio} tint={SHARE_ICONS[name].tint} accessibilityLabel={summary} />
      <Text variant="caption">{summary}</Text>
    </ItemRow>
  );
}

export function ComparisonSection({ incomeMinor }: { incomeMinor: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const data = useAccountData();
  const [periodOffset, setPeriodOffset] = useState(0);
  const period = getPayMonth(data, useToday(), periodOffset);
  const { shares, missingRateCount } = compareShares(data, incomeMinor, period);
  const isRecorded = periodOffset === 0 || hasHistoryFor(data, period);
  const title = t('incomeSplit.comparison.title');
  const periodOptions = [
    { value: 0, label: t('incomeSplit.comparison.currentPeriod') },
    { value: -1, label: t('incomeSplit.comparison.previousPeriod') },
  ];
  return (
    <>
      <SectionHeader title={title} trailing={<Text variant="caption">{formatDateRange(period)}</Text>} />
      <SegmentedControl
        accessibilityLabel={title}
        options={periodOptions}
        value={periodOffset}
        onChange={setPeriodOffset}
      />
      {isRecorded ? (
        <RowGroup>
          {shares.map((share) => (
            <ShareRow key={share.name} share={share} currency={data.ledger.currency} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text variant="callout" color="secondary">
            {t('incomeSplit.comparison.unrecorded')}
          </Text>
        </Card>
      )}
      <MissingRateNotices period={period} transactionCount={missingRateCount} />
    </>
  );
}
