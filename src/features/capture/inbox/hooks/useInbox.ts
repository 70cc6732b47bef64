import { createInboxIndex, type Inbox } from '@safi/core/capture';
import { useEffect, useMemo, useState } from 'react';

import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';

/** Returns Review's sections. A long list is reviewed between frames, and renders once more when that is done. */
export function useInbox(): Inbox {
  const data = usePersonalAccountData();
  const now = useNow();
  const [index] = useState(createInboxIndex);
  const initialInbox = useMemo(() => index.getInbox(data, now), [index, data, now]);
  const [completed, setCompleted] = useState<{ initialInbox: Inbox; inbox: Inbox }>();

  useEffect(() => {
    if (initialInbox.isComplete) return undefined;
    let timeoutId = setTimeout(function reviewNextChunk() {
      index.reviewNextChunk(now);
      if (index.countStaleEntries() > 0) timeoutId = setTimeout(reviewNextChunk);
      else setCompleted({ initialInbox, inbox: index.getInbox(data, now) });
    });
    return () => clearTimeout(timeoutId);
  }, [index, initialInbox, data, now]);

  return completed?.initialInbox === initialInbox ? completed.inbox : initialInbox;
}
