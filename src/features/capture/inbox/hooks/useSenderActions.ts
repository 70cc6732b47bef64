import { deriveSenderDecisionId, planConfirmSender, planMuteSender } from '@safi/core/capture';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useRecordStore } from '@/storage';
import { useCaptureLabels } from '../../source/useCaptureLabels';
import { mutedSenderNames } from '../mutedSenderNames';

export interface SenderActions {
  confirmSender: (sender: string) => Promise<void>;
  muteSender: (sender: string) => Promise<void>;
}

export function useSenderActions(): SenderActions {
  const { t } = useTranslation();
  const { formatSender } = useCaptureLabels();
  const { clock, storage } = useServices();
  const { userId } = useRecordStore();
  const commitWithUndo = useUndoableCommit('personal');

  function confirmSender(sender: string): Promise<void> {
    const message = t('senders.confirmed', { name: formatSender(sender) });
    return commitWithUndo((data) => planConfirmSender(data, sender, clock.getNow()), message);
  }

  async function muteSender(sender: string): Promise<void> {
    const decisionId = deriveSenderDecisionId(userId, sender);
    await mutedSenderNames.updateValue(storage, userId, (names) => ({ ...names, [decisionId]: sender }));
    const message = t('senders.muted', { name: formatSender(sender) });
    await commitWithUndo((data) => planMuteSender(data, sender, clock.getNow()), message);
  }

  return { confirmSender, muteSender };
}
