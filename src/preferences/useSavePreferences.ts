import { useCallback } from 'react';

import { useServices } from '@/services/services';
import { savePreferences, type Preferences } from './preferences';

export function useSavePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { storage } = useServices();
  return useCallback((changes) => savePreferences(storage, changes), [storage]);
}
