import { listPostedCaptureIds, planSeparateCapture } from '@safi/core/capture';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';

/** Returns a function that makes a matched or merged capture a payment of its own. */
export function useSeparateCapture(): (captureId: string) => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit('personal');
  return (captureId) =>
    commitWithUndo(
      (data) => planSeparateCapture(data, captureId, clock.getNow()),
      (changes) =>
        t(
          listPostedCaptureIds(changes).includes(captureId)
            ? 'inbox.source.separated'
            : 'inbox.source.separatedToInbox',
        ),
    );
}
