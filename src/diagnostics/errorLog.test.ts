import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { createErrorReporter, errorLog, MAX_ENTRY_COUNT, reportError, reportRejections } from './errorLog';
import { persistErrorLog } from './persistErrorLog';

const error = new TypeError('Paid EGP 75 at Seoudi');

function listOperations() {
  return errorLog.getState().entries.map(({ operation }) => operation);
}

/** Returns the storage of an earlier app run that reported `error`. */
async function createStorageWithEntry(operation: string) {
  const storage = createFakeStorage();
  const waitForWrite = persistErrorLog(storage);
  reportError(operation, error);
  await waitForWrite();
  errorLog.setState({ entries: [] });
  return storage;
}

beforeEach(() => errorLog.setState({ entries: [] }));

test('a repeated error increments the count of one entry', () => {
  reportError('sync', error);
  reportError('sync', error);

  expect(errorLog.getState().entries).toMatchObject([{ operation: 'sync', occurrenceCount: 2 }]);
});

test('a full log evicts its oldest entry', () => {
  for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) reportError(`operation${index}`, error);

  expect(listOperations().at(-1)).toBe('operation1');
});

test('createErrorReporter resolves to the fallback', async () => {
  expect(await Promise.reject(error).catch(createErrorReporter('openUrl', false))).toBe(false);
});

test('reportRejections reports only the rejected promises', async () => {
  await reportRejections('deleteFile', [Promise.resolve(), Promise.reject(error)]);

  expect(errorLog.getState().entries).toMatchObject([{ operation: 'deleteFile', occurrenceCount: 1 }]);
});

test('the stored log has no message', async () => {
  const storage = await createStorageWithEntry('sync');

  expect(await storage.getItem('errorLog')).not.toMatch(/EGP|Seoudi/);
});

test('a restart keeps the stored entries after the new ones', async () => {
  const waitForWrite = persistErrorLog(await createStorageWithEntry('sync'));

  reportError('render', error);
  await waitForWrite();

  expect(listOperations()).toEqual(['render', 'sync']);
});

test('an error that repeats while the log loads joins its stored entry', async () => {
  const waitForWrite = persistErrorLog(await createStorageWithEntry('sync'));

  reportError('sync', error);
  await waitForWrite();

  expect(errorLog.getState().entries).toMatchObject([{ operation: 'sync', occurrenceCount: 2 }]);
});

test('a failed write is reported once', async () => {
  const storage = createFakeStorage();
  storage.setCapacityBytes(0);
  const waitForWrite = persistErrorLog(storage);

  reportError('sync', error);
  await waitForWrite();
  await waitForWrite();

  expect(errorLog.getState().entries[0]).toMatchObject({ operation: 'writeErrorLog', occurrenceCount: 1 });
});
