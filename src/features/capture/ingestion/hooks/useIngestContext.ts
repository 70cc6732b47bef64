import { useMemo } from 'react';

import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import type { IngestContext } from '../ingestAlerts';
import { useBankPatterns } from './useBankPatterns';

export function useIngestContext(): IngestContext {
  const { clock } = useServices();
  const store = useRecordStore();
  const bankPatterns = useBankPatterns();
  return useMemo(() => ({ store, clock, bankPatterns }), [store, clock, bankPatterns]);
}
