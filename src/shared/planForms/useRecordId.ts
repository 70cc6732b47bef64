import { useState } from 'react';

import { useServices } from '@/services/services';

/** Returns `existingId`, or a new id that is stable across renders, so that a repeated save creates one record. */
export function useRecordId(existingId?: string): string {
  const { idGenerator } = useServices();
  const [id] = useState(() => existingId ?? idGenerator.createId());
  return id;
}
