import { useServices } from '@/services/services';
import { useClockValue, useSession } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { useCaptureAccess } from '../../ingestion/hooks/useCaptureAccess';
import { useCaptureChoices } from '../../ingestion/hooks/useCaptureChoices';
import { getCaptureHealth, type CaptureHealth } from '../captureHealth';
import { findLastArrival } from '../lastArrival';

/** Returns undefined until the choices and the permissions are loaded. */
export function useCaptureHealth(): CaptureHealth | undefined {
  const { platform } = useServices().deviceInfo;
  const { signedInAt } = useSession();
  const data = usePersonalAccountData();
  const { choices, isLoaded } = useCaptureChoices();
  const access = useCaptureAccess();
  const canHaveAutomation = platform === 'ios' || data.intakeStatus?.tokenCreatedAt !== undefined;
  const input = { choices, access, canHaveAutomation, lastArrivalAt: findLastArrival(data, signedInAt) };
  const health = useClockValue((now) => getCaptureHealth(input, now));
  return isLoaded && access.isLoaded ? health : undefined;
}
