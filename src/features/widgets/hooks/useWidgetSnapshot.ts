import { listWidgetGoals } from '@safi/core/home';
import { useDeferredValue, useMemo } from 'react';

import { useAreExternalAmountsHidden } from '@/features/account';
import { usePreferences } from '@/preferences';
import type { WidgetSnapshot } from '@/services/widgetSnapshot';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { buildSnapshot } from '../snapshot/buildSnapshot';

/** The snapshot of the active ledger, which is the one that Home shows. */
export function useWidgetSnapshot(): WidgetSnapshot {
  // The screen that made a change renders before the snapshot is rebuilt.
  const data = useDeferredValue(useAccountData());
  const preferences = usePreferences((state) => state);
  const areAmountsHidden = useAreExternalAmountsHidden();
  const today = useToday();
  return useMemo(
    () =>
      buildSnapshot({
        data,
        goals: listWidgetGoals(data, today),
        preferences: { ...preferences, areAmountsHidden },
        today,
      }),
    [data, preferences, areAmountsHidden, today],
  );
}
