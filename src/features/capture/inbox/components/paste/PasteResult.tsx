import { groupBy } from '@safi/core/primitives';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Inbox from 'lucide-react-native/icons/inbox';
import Link2 from 'lucide-react-native/icons/link-2';
import { Fragment, type ReactNode } from 'react';

import { Card, HighlightedText, ItemRow, RowGroup, SectionHeader, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { PastedMessage } from '@/features/capture/ingestion/hooks/useIngestPaste';
import { KnownTextLink } from './KnownTextLink';

const MAX_SAMPLE_COUNT = 3;
const KEPT_OUTCOMES = [
  { status: 'posted', icon: Check, tint: 'green' },
  { status: 'matched', icon: Link2, tint: 'teal' },
  { status: 'pending', icon: Inbox, tint: 'blue' },
  { status: 'failed', icon: CircleQuestionMark, tint: 'amber' },
  { status: 'informational', icon: CalendarClock, tint: 'neutral' },
] as const;

export interface PasteResultProps {
  messages: readonly PastedMessage[];
  onClose: () => void;
}

/** Counts the kept messages by outcome, and quotes the skipped ones under their reason. */
export function PasteResult({ messages, onClose }: PasteResultProps): ReactNode {
  const { t } = useTranslation();
  const messagesByStatus = groupBy(messages, ({ status }) => status);
  const keptOutcomes = KEPT_OUTCOMES.filter(({ status }) => messagesByStatus.has(status));
  const skippedByReason = groupBy(
    messages.filter(({ status }) => status === 'ignored' || status === 'duplicate'),
    (message) => (message.status === 'ignored' ? message.reason : 'duplicate'),
  );

  return (
    <>
      {keptOutcomes.length > 0 && (
        <RowGroup>
          {keptOutcomes.map(({ status, icon, tint }) => (
            <ItemRow
              key={status}
              icon={icon}
              tint={tint}
              title={t(`inbox.paste.outcomes.${status}`)}
              value={String(messagesByStatus.get(status)?.length)}
            />
          ))}
        </RowGroup>
      )}
      {skippedByReason.size > 0 && <SectionHeader title={t('inbox.paste.skipped')} />}
      {[...skippedByReason].map(([reason, skipped]) => (
        <Card key={reason} className="gap-2">
          <ItemRow isFlush title={t(`inbox.paste.reasons.${reason}`)} value={String(skipped.length)} />
          {skipped.slice(0, MAX_SAMPLE_COUNT).map((message, index) => (
            <Fragment key={index}>
              <HighlightedText text={message.text} numberOfLines={2} />
              {message.status === 'duplicate' && <KnownTextLink captureId={message.captureId} onClose={onClose} />}
            </Fragment>
          ))}
          {skipped.length > MAX_SAMPLE_COUNT && (
            <Text variant="caption">{t('inbox.paste.moreSkipped', { total: skipped.length - MAX_SAMPLE_COUNT })}</Text>
          )}
        </Card>
      ))}
    </>
  );
}
