import type { CaptureMatch } from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { Notice, type Action } from '@/components';
import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useSeparateCapture } from '@/features/capture/source/useSeparateCapture';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import type { AcceptingSectionProps } from './cardProps';

const MATCH_ICONS = {
  duplicate: Copy,
  recorded: Link2,
  counterpart: ArrowLeftRight,
  refund: Undo2,
  scheduled: CalendarCheck,
};

/** Shows what the capture is, or may be, matched with, and the action that overrides each match. */
export function CardMatches({ review, onAccept }: AcceptingSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatInstant, formatMoney } = useFormatter();
  const { formatOrigin, formatTitle } = useCaptureLabels();
  const data = usePersonalAccountData();
  const separateCapture = useSeparateCapture();
  const { match, suggestion, mergedCaptures, isPossibleDuplicate } = review;

  function describeMatch(described: CaptureMatch): string {
    if (described.kind === 'duplicate')
      return formatDetails(formatTitle(described.capture), formatOrigin(described.capture));
    if (described.kind === 'scheduled') {
      const { occurrence } = described;
      return formatDetails(
        occurrence.name,
        formatMoney(occurrence.amountMinor, occurrence.currency),
        formatDay(occurrence.dueDate),
      );
    }
    const { merchant, walletId, amountMinor, currency, occurredAt } = described.transaction;
    return formatDetails(
      merchant ?? findWallet(data, walletId)?.name,
      formatMoney(amountMinor, currency),
      formatInstant(occurredAt),
    );
  }

  const rejectAction: Action = { label: t('inbox.match.reject'), onPress: () => onAccept({ matchDecision: 'reject' }) };
  const confirmAction: Action = {
    label: t('inbox.suggestion.confirm'),
    onPress: () => onAccept({ matchDecision: 'confirm' }),
  };

  return (
    <>
      {mergedCaptures.map((merged) => (
        <Notice
          key={merged.id}
          tint="blue"
          icon={Copy}
          title={t('inbox.match.merged')}
          message={formatOrigin(merged)}
          action={{ label: t('inbox.source.separate'), onPress: () => separateCapture(merged.id) }}
        />
      ))}
      {match && (
        <Notice
          tint="blue"
          icon={MATCH_ICONS[match.kind]}
          title={t(`inbox.match.${match.kind}`)}
          message={describeMatch(match)}
          action={rejectAction}
        />
      )}
      {suggestion && (
        <Notice
          tint="amber"
          icon={MATCH_ICONS[suggestion.kind]}
          title={t(`inbox.suggestion.${suggestion.kind}`)}
          message={describeMatch(suggestion)}
          action={isPossibleDuplicate ? undefined : confirmAction}
        />
      )}
    </>
  );
}
