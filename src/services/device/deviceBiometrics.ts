import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { Biometrics, UnlockMethod } from '../biometrics';
import { getAuthenticationOutcome } from './authenticationOutcome';

async function getUnlockMethod(): Promise<UnlockMethod> {
  const enrolledLevel = await getEnrolledLevelAsync();
  if (enrolledLevel === SecurityLevel.NONE) return 'none';
  if (enrolledLevel === SecurityLevel.SECRET) return 'passcode';
  const sensorTypes = await supportedAuthenticationTypesAsync();
  return sensorTypes.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
}

export const deviceBiometrics: Biometrics = {
  getUnlockMethod,
  authenticateUser: async ({ message, cancelLabel }) => {
    if ((await getUnlockMethod()) === 'none') return 'unavailable';
    const result = await authenticateAsync({ promptMessage: message, cancelLabel, requireConfirmation: false });
    return getAuthenticationOutcome(result);
  },
};
