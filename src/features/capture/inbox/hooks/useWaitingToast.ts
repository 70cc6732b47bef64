import type { Capture } from '@safi/core/records';

import { showToast } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { useCaptureLabels } from '../../source/useCaptureLabels';

/** Returns a function that reports new waiting captures, unless the inbox already shows them. */
export function useWaitingToast(): (captures: readonly Capture[]) => void {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { formatTitle } = useCaptureLabels();

  function describeCaptures(captures: readonly Capture[]): string {
    const [capture] = captures;
    if (captures.length > 1 || !capture?.parsed) return t('inbox.toast.arrived', { count: captures.length });
    const amount = formatMoney(capture.parsed.amountMinor, capture.parsed.currency, { fraction: 'auto' });
    return t('inbox.toast.arrivedOne', { name: formatTitle(capture), amount });
  }

  return (captures) => {
    if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'ReviewInbox') return;
    showToast({
      kind: 'info',
      message: describeCaptures(captures),
      action: { label: t('inbox.toast.review'), onPress: () => navigationRef.navigate('ReviewInbox') },
    });
  };
}
