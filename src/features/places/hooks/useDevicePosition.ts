import { useEffect, useState } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { subscribeToForeground } from '@/services/appLifecycle';
import type { LocationService, PositionResult } from '@/services/location';
import { useServices } from '@/services/services';

interface DevicePosition {
  /** Undefined until the first attempt ends. */
  result: PositionResult | undefined;
  refreshPosition: () => Promise<PositionResult>;
}

function readPosition(location: LocationService): Promise<PositionResult> {
  return location.getCurrentPosition().catch(createErrorReporter('getCurrentPosition', { status: 'unavailable' }));
}

/** Prompts on mount when needed. After a visit to the phone's settings it reads again, without a prompt. */
export function useDevicePosition(): DevicePosition {
  const { location, appLifecycle } = useServices();
  const [result, setResult] = useState<PositionResult>();

  useEffect(() => {
    async function refreshIfGranted(): Promise<void> {
      if ((await location.getPermission()) !== 'granted') return;
      const nextResult = await readPosition(location);
      // A failed refresh keeps the previous position, on which an open form may depend.
      if (nextResult.status === 'found') setResult(nextResult);
    }
    void readPosition(location).then(setResult);
    return subscribeToForeground(appLifecycle, () => void refreshIfGranted());
  }, [location, appLifecycle]);

  async function refreshPosition(): Promise<PositionResult> {
    const nextResult = await readPosition(location);
    setResult(nextResult);
    return nextResult;
  }

  return { result, refreshPosition };
}
