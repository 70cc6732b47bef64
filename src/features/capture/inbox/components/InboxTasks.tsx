import type { ReactNode } from 'react';

import { useArrivalBanner } from '../hooks/useArrivalBanner';
import { useAutoPost } from '../../ingestion/hooks/useAutoPost';

/** Mounts after the restore, so restored captures are never announced as arrivals. */
export function InboxTasks(): ReactNode {
  const announceCaptures = useArrivalBanner();
  useAutoPost(announceCaptures);
  return null;
}
