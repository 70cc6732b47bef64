import { TEST_NOW } from '@safi/core/testing';
import { setImmediate } from 'node:timers/promises';

import { createAccountStorage } from '@/storage/accountStorage';
import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createFakeDeviceServices } from '~/dev/fakes/fakeDeviceServices';
import { createAccountStore } from './accountStores';
import { createSessionController } from './sessionController';

const MONA = { userId: 'user1', provider: 'password', email: 'mona@example.com', password: 'password1' } as const;
const OMAR = { userId: 'user2', provider: 'password', email: 'omar@example.com', password: 'password2' } as const;
const RECEIPT_PATH = 'user1/receipts/a.jpg';

async function startSession(services: Parameters<typeof createSessionController>[0]) {
  const session = createSessionController(services);
  const stopSession = session.startSession();
  await setImmediate();
  return { ...session, stopSession };
}

/** Returns a phone that is signed in as Mona and holds a record, a receipt and a reminder of hers. */
async function createPhone() {
  const client = createFakeBackend({ accounts: [MONA, OMAR] }).createClient({ signedInUserId: MONA.userId });
  const services = { ...createFakeDeviceServices(), ...client };
  const { push, mediaStore } = services;
  const accountStorage = createAccountStorage(services.storage, MONA.userId);
  await accountStorage.setItem('record', '{}');
  await mediaStore.putFile(RECEIPT_PATH, new Uint8Array(1));
  await push.scheduleNotification({
    id: 'a',
    channelId: 'brief',
    title: '',
    body: '',
    url: '',
    deliverAt: TEST_NOW + 1,
  });

  const readContents = async () => ({
    hasReminder: (await push.getScheduledIds()).length > 0,
    hasRecord: (await accountStorage.getItem('record')) !== null,
    hasReceipt: (await mediaStore.getFile(RECEIPT_PATH)) !== undefined,
  });
  return { services, readContents, session: await startSession(services) };
}

test('starts from the cached user before the auth service answers', async () => {
  const { services } = await createPhone();

  const session = await startSession({
    ...services,
    auth: { ...services.auth, subscribeToUser: () => () => undefined },
  });

  expect(session.state.getState()).toMatchObject({ phase: 'ready', user: { id: MONA.userId } });
});

test('keeps the user and the records when the sign-in expires', async () => {
  const { services, session, readContents } = await createPhone();

  await services.auth.signOut();

  expect(session.state.getState()).toMatchObject({ user: { id: MONA.userId }, isSignInExpired: true });
  expect(await readContents()).toMatchObject({ hasRecord: true });
});

test('refuses another account until the session has ended', async () => {
  const { services, session } = await createPhone();

  await services.auth.signIn(OMAR);

  expect(session.state.getState()).toMatchObject({ user: { id: MONA.userId }, isSignInExpired: true });
  expect(services.auth.getUser()).toBeUndefined();
});

test.each([
  ['session', { hasReminder: false, hasRecord: true, hasReceipt: true }],
  ['records', { hasReminder: false, hasRecord: false, hasReceipt: true }],
  ['account', { hasReminder: false, hasRecord: false, hasReceipt: false }],
] as const)('ending with the scope "%s" leaves %j', async (scope, expectedContents) => {
  const { session, readContents } = await createPhone();

  await session.endSession(scope);

  expect(await readContents()).toEqual(expectedContents);
});

test('ending the session resets the account stores', async () => {
  const draftStore = createAccountStore<{ text?: string }>(() => ({}));
  const { session } = await createPhone();
  draftStore.setState({ text: 'coffee 45' });

  await session.endSession('session');

  expect(draftStore.getState()).toEqual({});
});

test('signs out on a full disk', async () => {
  const { services, session, readContents } = await createPhone();
  services.storage.setCapacityBytes(0);

  await session.endSession('records');

  expect((await startSession(services)).state.getState().user).toBeUndefined();
  expect(await readContents()).toMatchObject({ hasRecord: false });
});

describe('after an interrupted cleanup', () => {
  async function interruptCleanup() {
    const phone = await createPhone();
    phone.services.storage.killAfterWrites(1);
    await phone.session.endSession('records');
    phone.services.storage.clearFailures();
    return phone;
  }

  test('the next start completes it', async () => {
    const { services, readContents } = await interruptCleanup();

    await startSession(services);

    expect(await readContents()).toMatchObject({ hasRecord: false });
  });

  test('a new sign-in cancels it', async () => {
    const { services, session, readContents } = await interruptCleanup();
    await services.auth.signIn(MONA);
    session.stopSession();

    await startSession(services);

    expect(await readContents()).toMatchObject({ hasRecord: true });
  });
});
