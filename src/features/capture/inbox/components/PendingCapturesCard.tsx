import type { SafeToSpend } from '@safi/core/budgets';
import { getWaitingSummary, listPairSuggestions } from '@safi/core/capture';
import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo, type ReactNode } from 'react';

import { CountBadge, ItemRow, RowGroup, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useNow } from '@/session';
import { useAccountData, usePersonalAccountData } from '@/storage';
import { UploadedSendersLink } from './UploadedSendersLink';

const MIN_WINDOW_WIDTH_WITH_CHEVRON = 375;

function InboxLink({ title, subtitle, count }: { title: string; subtitle: string; count: number }): ReactNode {
  const { t } = useTranslation();
  const { isShared } = useAccountData().ledger;
  const navigation = useAppNavigation();
  const isNarrow = useIsStacked(MIN_WINDOW_WIDTH_WITH_CHEVRON);
  const badge = <CountBadge count={count} />;
  return (
    <RowGroup>
      <ItemRow
        icon={Inbox}
        tint="blue"
        title={title}
        subtitle={isShared ? t('sharedLedger.personalOnly') : subtitle}
        {...(isNarrow ? { accessory: badge } : { trailing: badge, hasChevron: true })}
        onPress={() => navigation.navigate('ReviewInbox')}
      />
    </RowGroup>
  );
}

function PairSuggestionsLink(): ReactNode {
  const { t } = useTranslation();
  const data = usePersonalAccountData();
  const now = useNow();
  const count = useMemo(() => listPairSuggestions(data, now).length, [data, now]);
  if (count === 0) return <UploadedSendersLink />;
  return (
    <InboxLink title={t('inbox.summary.pairs', { count })} subtitle={t('inbox.summary.pairsHint')} count={count} />
  );
}

/** Links to the Review Inbox. Renders nothing when there is nothing to check. */
export function PendingCapturesCard({ safeToSpend }: { safeToSpend: SafeToSpend }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const data = usePersonalAccountData();
  const { waitingCount, hasStatementRows } = getWaitingSummary(data);
  if (waitingCount === 0) return <PairSuggestionsLink />;

  const { waitingMinor, hasTarget } = safeToSpend;
  const amount = formatMoney(waitingMinor, data.ledger.currency);
  const amountLabel = t(hasTarget ? 'inbox.summary.setAside' : 'inbox.summary.uncounted', { amount });
  return (
    <InboxLink
      title={t(hasStatementRows ? 'inbox.summary.waitingTransactions' : 'inbox.summary.waiting', {
        count: waitingCount,
      })}
      subtitle={waitingMinor > 0 ? amountLabel : t('inbox.summary.notCounted')}
      count={waitingCount}
    />
  );
}
