import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { runCallable } from './runCallable';

const { serverServices } = createFakeBackend();
const caller = { userId: 'user1', email: 'mona@example.com', authenticatedAt: 0 };

test('refuses a signed-out caller', async () => {
  await expect(runCallable('createIntakeToken', {}, undefined, serverServices)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('names an invalid field without quoting its value', async () => {
  await expect(runCallable('createIntakeToken', { locale: 'secret' }, caller, serverServices)).rejects.toMatchObject({
    code: 'invalidRequest',
    message: 'createIntakeToken received an invalid request.locale',
  });
});

test('treats null as an empty request', async () => {
  expect(await runCallable('createIntakeToken', null, caller, serverServices)).toEqual({ token: expect.any(String) });
});
