import type { AccountData } from '@safi/core/records';
import { useState, type ReactNode } from 'react';

import { Notice, RowGroup, SectionHeader, SegmentedControl } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useLedgerSpending } from '../../hooks/useLedgerSpending';
import { LedgerCard } from '../LedgerCard';
import { MemberRow } from './MemberRow';

const MONTHS = ['thisMonth', 'lastMonth'] as const;

export function SpendingSection({ data, isActive }: { data: AccountData; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const [month, setMonth] = useState<(typeof MONTHS)[number]>('thisMonth');
  const { period, spentMinor, missingRateCount, members } = useLedgerSpending(data, month === 'thisMonth' ? 0 : -1);

  return (
    <>
      <LedgerCard
        ledger={data.ledger}
        spentMinor={spentMinor}
        periodLabel={formatDateRange(period)}
        isActive={isActive}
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
      <SectionHeader title={t('sharedLedger.detail.members')} />
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.userId} data={data} member={member} />
        ))}
      </RowGroup>
    </>
  );
}
