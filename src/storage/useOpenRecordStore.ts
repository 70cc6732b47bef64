import { useEffect, useState } from 'react';

import { reportError } from '@/diagnostics';
import { useServices } from '@/services/services';
import { NewerFormatError } from './accountStorage';
import { openRecordStore } from './openRecordStore';
import type { RecordStore } from './recordStore';

type OpenResult =
  | { status: 'opening' }
  | { status: 'open'; store: RecordStore }
  | { status: 'failed'; isNewerFormat: boolean; retryOpen: () => void };

const OPENING: OpenResult = { status: 'opening' };

/** Keeps the store of `userId` open while the component is mounted. It never returns another account's store. */
export function useOpenRecordStore(userId: string): OpenResult {
  const { storage, clock, idGenerator } = useServices();
  const [result, setResult] = useState<OpenResult>(OPENING);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;

    function retryOpen(): void {
      setRetryCount(retryCount + 1);
    }

    async function openStore(): Promise<RecordStore | undefined> {
      try {
        const store = await openRecordStore({ storage, clock, idGenerator }, userId);
        if (isCurrent) setResult({ status: 'open', store });
        return store;
      } catch (error) {
        reportError('openRecordStore', error);
        if (isCurrent) setResult({ status: 'failed', isNewerFormat: error instanceof NewerFormatError, retryOpen });
        return undefined;
      }
    }

    const opening = openStore();
    return () => {
      isCurrent = false;
      setResult(OPENING);
      void opening.then((store) => store?.closeStore());
    };
  }, [storage, clock, idGenerator, userId, retryCount]);

  return result.status === 'open' && result.store.userId !== userId ? OPENING : result;
}
