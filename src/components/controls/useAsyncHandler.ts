import { useRef, useState } from 'react';

import { useTranslation } from '../../i18n';
import { showToast } from '../overlays/toastStore';

/** An event handler that may return a promise. */
export type AsyncHandler = () => unknown;

/** `runHandler` ignores calls while the promise of `handler` is pending, and shows an error toast if it rejects. */
export function useAsyncHandler(handler: AsyncHandler | undefined): { isPending: boolean; runHandler: () => void } {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runHandler(): void {
    if (isPendingRef.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    result
      .catch(() => showToast({ message: t('common.errors.actionFailed'), kind: 'error' }))
      .finally(() => updatePending(false));
  }

  return { isPending, runHandler };
}
