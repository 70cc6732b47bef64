import { useRef, useState } from 'react';

import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { showToast } from '../overlays/toastStore';
import { describeFailure } from './describeFailure';

/** An event handler that may return a promise. */
export type AsyncHandler = () => unknown;

/** `runHandler` ignores calls while the promise of `handler` is pending, and shows an error toast if it fails. */
export function useAsyncHandler(handler: AsyncHandler | undefined): { isPending: boolean; runHandler: () => void } {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function showFailure(error: unknown): void {
    reportError('runHandler', error);
    showToast({ message: describeFailure(t, error), kind: 'error' });
  }

  function runHandler(): void {
    if (isPendingRef.current) return;
    try {
      const result = handler?.();
      if (!(result instanceof Promise)) return;
      updatePending(true);
      result.catch(showFailure).finally(() => updatePending(false));
    } catch (error) {
      // An exception that leaves an event handler closes a release build.
      showFailure(error);
    }
  }

  return { isPending, runHandler };
}
