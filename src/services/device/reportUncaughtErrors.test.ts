import { errorLog } from '@/diagnostics';
import { reportUncaughtErrors } from './reportUncaughtErrors';

const error = new TypeError('undefined is not a function');

function installHandlers(waitForWrite = () => Promise.resolve()) {
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    __DEV__: false,
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  reportUncaughtErrors(waitForWrite);
  const [[handleException]] = setGlobalHandler.mock.calls;
  const [[{ onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;
  return { defaultHandler, handleException, onUnhandled };
}

beforeEach(() => jest.useFakeTimers());

test('reports an uncaught exception', () => {
  installHandlers().handleException(error, true);

  expect(errorLog.getState().entries[0]?.operation).toBe('uncaughtException');
});

test('reports an unhandled rejection', () => {
  installHandlers().onUnhandled(1, error);

  expect(errorLog.getState().entries[0]?.operation).toBe('unhandledRejection');
});

test('the default handler waits for a pending write for at most one second', async () => {
  const { defaultHandler, handleException } = installHandlers(() => new Promise(() => undefined));

  handleException(error, true);
  await jest.advanceTimersByTimeAsync(999);
  expect(defaultHandler).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});
