import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';

/** Prompts on mount, and reads again after a visit to the phone's settings. Undefined until the first answer. */
export function useCameraPermission(): boolean | undefined {
  const { barcodeScanner, appLifecycle } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    barcodeScanner.requestPermission().then(setIsGranted, () => setIsGranted(false));
    return subscribeToForeground(appLifecycle, () => {
      void barcodeScanner.getPermission().then((status) => setIsGranted(status === 'granted'));
    });
  }, [barcodeScanner, appLifecycle]);

  return isGranted;
}
