import { getLocalDate } from '@safi/core/calendar';
import { getOccurredAt } from '@safi/core/ledger';
import type { Capture, Draft } from '@safi/core/records';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightedText, ItemRow, RowGroup, Sheet, Text } from '@/components';
import { useFormatter, useTimeZone, useTranslation } from '@/i18n';
import { PagedRowGroup } from '@/shared';

interface TextsProps {
  title: string;
  captures: readonly Draft<Capture>[];
}

function TextRow({ capture }: { capture: Draft<Capture> }): ReactNode {
  const { formatDate, formatDetails } = useFormatter();
  const timeZone = useTimeZone();
  const date = getLocalDate(getOccurredAt(capture, timeZone), timeZone);
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <Text variant="caption">{formatDetails(formatDate(date), capture.channel === 'sms' && capture.sender)}</Text>
      <HighlightedText text={capture.rawText} spans={capture.parsed?.spans} />
    </View>
  );
}

export function TextsSheet({ title, captures, onClose }: TextsProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const newestFirst = useMemo(
    () => [...captures].sort((first, second) => second.receivedAt - first.receivedAt),
    [captures],
  );
  return (
    <Sheet isOpen onClose={onClose} title={title} subtitle={t('moneySetup.textCount', { count: captures.length })}>
      <PagedRowGroup items={newestFirst} renderItem={(capture) => <TextRow key={capture.id} capture={capture} />} />
    </Sheet>
  );
}

/** The row of a line's sheet that opens the texts behind the line. */
export function TextsLink({ title, captures }: TextsProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (captures.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ItemRow
          icon={MessageSquareText}
          tint="blue"
          title={t('moneySetup.seeTexts')}
          value={t('moneySetup.textCount', { count: captures.length })}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <TextsSheet title={title} captures={captures} onClose={() => setIsOpen(false)} />}
    </>
  );
}
