import { reportError } from '@/diagnostics';

const WRITE_TIMEOUT_MS = 1000;

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
    onHandled: () => void;
  }) => void;
}

/** Reports uncaught exceptions and unhandled rejections. `waitForWrite` resolves when the error log is stored. */
export function reportUncaughtErrors(waitForWrite: () => Promise<void>): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportError('uncaughtException', error);
    // `defaultHandler` terminates a release build when `isFatal` is true.
    const timeout = new Promise((resolve) => setTimeout(resolve, WRITE_TIMEOUT_MS));
    void Promise.race([waitForWrite(), timeout]).then(() => defaultHandler(error, isFatal));
  });

  // Hermes has one rejection tracker. In development, React Native uses it for LogBox.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: HermesRuntime | null }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => reportError('unhandledRejection', error),
    onHandled: () => undefined,
  });
}
