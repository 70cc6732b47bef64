import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { drainQueue } from '../../ingestion/drainQueue';
import { useIngestContext } from '../../ingestion/hooks/useIngestContext';
import type { TestOutcome } from '../testResult';
import { useSmsCapture } from './useSmsCapture';

/** Returns the function that sends a test entry through the native queue and back. */
export function useQueueTest(): () => Promise<TestOutcome> {
  const { t } = useTranslation();
  const { queue, sms } = useServices().bankCapture;
  const context = useIngestContext();
  const { status } = useSmsCapture();

  return async () => {
    if (sms && status !== 'on') return 'noPermission';
    try {
      const entryId = await queue.enqueueTest(t('captureSetup.test.bannerTitle'));
      await drainQueue(context, queue);
      const remainingIds = await queue.listEntryIds(context.store.userId);
      return remainingIds.includes(entryId) ? 'unknown' : 'passed';
    } catch (error) {
      reportError('sendQueueTest', error);
      return 'unknown';
    }
  };
}
