import { DAY_MS, type Instant } from '@safi/core/calendar';

import type { CaptureChoices } from '../ingestion/captureChoices';
import type { CaptureAccess } from '../ingestion/hooks/useCaptureAccess';

export type CaptureHealth = 'working' | 'notSetUp' | 'accessLost' | 'listenerUnbound' | 'emptyRun' | 'silent';

export interface CaptureHealthInput {
  choices: CaptureChoices;
  access: Omit<CaptureAccess, 'isLoaded'>;
  lastArrivalAt: Instant | undefined;
  /** An automation outside the app may be delivering the texts: any iPhone, or an account with an intake token. */
  canHaveAutomation: boolean;
}

const MAX_SILENCE_MS = 7 * DAY_MS;

export function getCaptureHealth(input: CaptureHealthInput, now: Instant): CaptureHealth {
  const { choices, access, lastArrivalAt, canHaveAutomation } = input;
  const readsTexts = choices.smsEnabledAt !== undefined && access.smsPermission !== undefined;
  const readsNotifications = choices.packageNames.length > 0;
  if (readsTexts && access.smsPermission !== 'granted') return 'accessLost';
  if (readsNotifications && !access.hasNotificationAccess) return 'accessLost';
  if (readsNotifications && access.isListenerUnbound) return 'listenerUnbound';
  if ((choices.emptyRunAt ?? 0) > (lastArrivalAt ?? 0)) return 'emptyRun';

  const hasAutomation = canHaveAutomation && lastArrivalAt !== undefined;
  if (!readsTexts && !readsNotifications && !hasAutomation) return 'notSetUp';
  return lastArrivalAt !== undefined && now - lastArrivalAt > MAX_SILENCE_MS ? 'silent' : 'working';
}
