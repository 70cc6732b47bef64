import { planAnswerOccurrence, planLinkDebt } from '@safi/core/capture';
import { normalizeForSearch } from '@safi/core/language';
import type { Money } from '@safi/core/money';
import { canLinkToPlan, getOccurrenceId, listDebtProgress, type DebtProgress, type Occurrence } from '@safi/core/plans';
import { listLinkableOccurrences } from '@safi/core/transactions';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';

import { AmountText, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { PLAN_ICONS } from '@/shared';
import { useAccountData } from '@/storage';
import { CandidateList, type CandidatesProps } from './CandidateList';

const ICONS = { ...PLAN_ICONS, rule: { icon: Repeat, tint: 'purple' }, circlePayout: PLAN_ICONS.circle } as const;

interface Candidate extends Money {
  id: string;
  kind: keyof typeof ICONS;
  name: string;
  subtitle: string;
  planLink: Parameters<CandidatesProps['onLink']>[0];
}

/** The due dates and the debts that `transaction` can pay. */
export function PaymentCandidates({ transaction, query, onLink }: CandidatesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const transactionId = transaction.id;

  function toOccurrenceCandidate(occurrence: Occurrence): Candidate {
    return {
      ...occurrence,
      id: getOccurrenceId(occurrence),
      subtitle: t('recurring.link.dueOn', { date: formatDate(occurrence.dueDate) }),
      planLink: (latestData, now) =>
        planAnswerOccurrence(latestData, { transactionId, occurrence, verdict: 'same' }, now),
    };
  }

  function toDebtCandidate({ debt, direction, remainingMinor }: DebtProgress): Candidate {
    return {
      ...debt,
      kind: 'debt',
      amountMinor: remainingMinor,
      subtitle: t(`transactions.linking.debts.${direction}`),
      planLink: (latestData, now) => planLinkDebt(latestData, transactionId, debt.id, now),
    };
  }

  const debts = canLinkToPlan(data, transaction, 'debt') ? listDebtProgress(data, today) : [];
  const term = normalizeForSearch(query.trim());
  const candidates = [
    ...listLinkableOccurrences(data, transaction).map(toOccurrenceCandidate),
    ...debts.map(toDebtCandidate),
  ];

  return (
    <CandidateList
      items={candidates.filter(({ name }) => normalizeForSearch(name).includes(term))}
      hasQuery={query !== ''}
      renderRow={({ kind, name, subtitle, amountMinor, currency, planLink }) => (
        <ItemRow
          {...ICONS[kind]}
          title={name}
          subtitle={subtitle}
          trailing={
            <AmountText
              amountMinor={amountMinor}
              currency={currency}
              hasCurrencyLabel={currency !== data.ledger.currency}
            />
          }
          onPress={() => onLink(planLink, t('recurring.link.linked', { name }))}
        />
      )}
    />
  );
}
