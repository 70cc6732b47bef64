import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';

import { subscribeToForeground } from '@/services/appLifecycle';
import type { UnlockMethod } from '@/services/biometrics';
import { useServices } from '@/services/services';

const DEFAULT_METHOD: UnlockMethod = 'passcode';

export const UNLOCK_METHOD_ICONS: Record<UnlockMethod, LucideIcon> = {
  face: ScanFace,
  fingerprint: FingerprintPattern,
  passcode: LockKeyhole,
  none: LockKeyhole,
};

/** Reads the method again on each return to the app, since the user changes it in the phone's settings. */
export function useUnlockMethod(): UnlockMethod {
  const { appLifecycle, biometrics } = useServices();
  const [method, setMethod] = useState(DEFAULT_METHOD);

  useEffect(() => {
    function readMethod(): void {
      biometrics.getUnlockMethod().then(setMethod, () => setMethod(DEFAULT_METHOD));
    }
    readMethod();
    return subscribeToForeground(appLifecycle, readMethod);
  }, [appLifecycle, biometrics]);

  return method;
}
