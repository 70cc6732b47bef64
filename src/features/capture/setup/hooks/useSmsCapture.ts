import { useServices } from '@/services/services';
import { refreshCaptureAccess, useCaptureAccess } from '../../ingestion/hooks/useCaptureAccess';
import { useCaptureChoices } from '../../ingestion/hooks/useCaptureChoices';

interface SmsCapture {
  /** `blocked`: the user agreed, and only the system settings can grant the permission. */
  status: 'loading' | 'off' | 'on' | 'blocked';
  /** Call it only after the user has agreed to the disclosure. */
  enableCapture: () => Promise<void>;
  disableCapture: () => Promise<void>;
}

export function useSmsCapture(): SmsCapture {
  const { bankCapture, clock } = useServices();
  const { choices, isLoaded, saveChoices } = useCaptureChoices();
  const { smsPermission } = useCaptureAccess();

  function getStatus(): SmsCapture['status'] {
    if (!isLoaded) return 'loading';
    if (choices.smsEnabledAt === undefined) return 'off';
    if (smsPermission === 'granted') return 'on';
    return smsPermission === 'denied' ? 'blocked' : 'off';
  }

  async function enableCapture(): Promise<void> {
    // An earlier consent stays, so that the next scan covers the time without the permission.
    await saveChoices(({ smsEnabledAt }) => ({
      smsEnabledAt: smsEnabledAt ?? clock.getNow(),
      dismissedHint: undefined,
    }));
    await bankCapture.sms?.requestPermission();
    await refreshCaptureAccess(bankCapture);
  }

  return { status: getStatus(), enableCapture, disableCapture: () => saveChoices({ smsEnabledAt: undefined }) };
}
