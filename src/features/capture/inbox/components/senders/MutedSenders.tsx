import { planUnmuteSender } from '@safi/core/capture';
import type { SenderDecision } from '@safi/core/records';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { ItemRow, LinkButton, RowGroup, SectionHeader } from '@/components';
import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useFormatter, useTranslation } from '@/i18n';
import { useLocalValue } from '@/preferences';
import { useUndoableCommit } from '@/shared';
import { useRecordStore } from '@/storage';
import { mutedSenderNames } from '../../mutedSenderNames';

export function MutedSenders({ decisions }: { decisions: SenderDecision[] }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { formatSender } = useCaptureLabels();
  const commitWithUndo = useUndoableCommit('personal');
  const { value: names, isLoaded } = useLocalValue(mutedSenderNames, useRecordStore().userId);
  if (decisions.length === 0 || !isLoaded) return null;

  const unmuteSender = (decisionId: string): Promise<void> =>
    commitWithUndo((data) => planUnmuteSender(data, decisionId), t('senders.unmuted'));

  return (
    <>
      <SectionHeader isListItem title={t('senders.mutedTitle')} />
      <RowGroup>
        {decisions.map(({ id, updatedAt }) => (
          <ItemRow
            key={id}
            icon={BellOff}
            tint="neutral"
            title={formatSender(names[id] ?? '') || t('senders.unnamed')}
            subtitle={t('senders.mutedAt', { time: formatInstant(updatedAt) })}
            control={<LinkButton label={t('senders.unmute')} onPress={() => unmuteSender(id)} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
