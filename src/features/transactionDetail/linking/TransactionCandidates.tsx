import { listLinkableTransactions, planLinkRecords, type RecordLinkKind } from '@safi/core/transactions';
import { useMemo, type ReactNode } from 'react';

import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { CandidateList, type CandidatesProps } from './CandidateList';

export function TransactionCandidates({
  transaction,
  query,
  kind,
  onLink,
}: CandidatesProps & { kind: RecordLinkKind }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const candidates = useMemo(
    () => listLinkableTransactions(data, transaction, kind, query),
    [data, transaction, kind, query],
  );

  function linkCandidate(otherId: string): Promise<void> {
    const link = { kind, transactionId: transaction.id, otherId };
    return onLink(
      (latestData, now) => planLinkRecords(latestData, link, now),
      t(`transactions.linking.linked.${kind}`),
      otherId,
    );
  }

  return (
    <CandidateList
      items={candidates}
      hasQuery={query !== ''}
      renderRow={(candidate) => (
        <TransactionRow transaction={candidate} hasDate onPress={() => linkCandidate(candidate.id)} />
      )}
    />
  );
}
