import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { LedgerCard } from '../LedgerCard';

const SAMPLE_MEMBER_IDS = ['first', 'second', 'third'] as const;
const SAMPLE_SPENT_MINOR = 486_000;

/** The preview that the free plan shows. */
export function SampleLedgerCard({ currency }: { currency: string }): ReactNode {
  const { t } = useTranslation();
  const ledger = {
    name: t('sharedLedger.sample.name'),
    currency,
    memberIds: [...SAMPLE_MEMBER_IDS],
    memberNames: SAMPLE_MEMBER_IDS.map((userId) => ({ userId, displayName: t(`sharedLedger.sample.${userId}`) })),
  };
  return (
    <LedgerCard ledger={ledger} spentMinor={SAMPLE_SPENT_MINOR} periodLabel={t('sharedLedger.detail.thisMonth')} />
  );
}
