import { LEDGER_REQUEST } from '../../dev/fixtures/sharedLedger';
import { createAccount } from '../browser/createAccount';
import { createEmulatorClient, deleteApps } from './emulatorClient';

afterAll(deleteApps);

async function signInWithPlan(plan: 'free' | 'pro') {
  const { email, password } = await createAccount({ plan });
  const { auth, serverFunctions } = createEmulatorClient();
  await auth.signIn({ provider: 'password', email, password });
  return serverFunctions;
}

test('admits one of two users who accept an invite at once', async () => {
  const owner = await signInWithPlan('pro');
  const invitees = [await signInWithPlan('free'), await signInWithPlan('free')];
  const { ledgerId } = await owner.callFunction('createLedger', LEDGER_REQUEST);
  const { code } = await owner.callFunction('createInvite', { ledgerId, language: 'en' });

  const results = await Promise.allSettled(
    invitees.map(({ callFunction }) => callFunction('acceptInvite', { code, displayName: 'Omar' })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'inviteInvalid' } }]);
});
