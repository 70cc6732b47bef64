import { getSpendingByMember } from '@safi/core/account';
import type { DateRange } from '@safi/core/calendar';
import type { TotalsScope } from '@safi/core/ledger';
import { useMemo, type ReactNode } from 'react';

import { Card, SectionHeader, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { MemberBreakdown } from './MemberBreakdown';

/** Shown only in a shared ledger with spending in `range`. `scope` is that of the screen's total, so the two agree. */
export function MemberSpendingSection({ range, scope }: { range: DateRange; scope: TotalsScope }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const data = useAccountData();
  const members = useMemo(
    () => (data.ledger.isShared ? getSpendingByMember(data, range, scope).members : []),
    [data, range, scope],
  );
  if (members.every(({ spentMinor }) => spentMinor === 0)) return null;

  return (
    <>
      <SectionHeader
        title={t('sharedLedger.detail.members')}
        trailing={<Text variant="caption">{formatDateRange(range)}</Text>}
      />
      <Card>
        <MemberBreakdown data={data} members={members} />
      </Card>
    </>
  );
}
