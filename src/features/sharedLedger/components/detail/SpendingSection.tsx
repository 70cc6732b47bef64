import { getPeriodUnit } from '@safi/core/calendar';
import { getPaySchedule } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { useState, type ReactNode } from 'react';

import { Notice, RowGroup, SectionHeader, SegmentedControl, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useLedgerSpending } from '../../hooks/useLedgerSpending';
import { MemberRow } from './MemberRow';

const MONTHS = ['thisMonth', 'lastMonth'] as const;

export function SpendingSection({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation(getPeriodUnit(getPaySchedule(data.ledger)));
  const { formatDateRange } = useFormatter();
  const [month, setMonth] = useState<(typeof MONTHS)[number]>('thisMonth');
  const { period, missingRateCount, members } = useLedgerSpending(data, month === 'thisMonth' ? 0 : -1);

  return (
    <>
      <SectionHeader
        title={t('sharedLedger.detail.members')}
        trailing={<Text variant="caption">{formatDateRange(period)}</Text>}
      />
      <SegmentedControl
        accessibilityLabel={t('sharedLedger.detail.spent')}
        options={MONTHS.map((value) => ({ value, label: t(`sharedLedger.detail.${value}`) }))}
        value={month}
        onChange={setMonth}
      />
      {missingRateCount > 0 && (
        <Notice tint="amber" message={t('sharedLedger.detail.missingRates', { count: missingRateCount })} />
      )}
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.userId} data={data} member={member} />
        ))}
      </RowGroup>
    </>
  );
}
