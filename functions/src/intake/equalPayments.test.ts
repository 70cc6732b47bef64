import { HOUR_MS } from '@safi/core/calendar';
import { listWaitingCaptures, planAutoPost, reviewCapture } from '@safi/core/capture';
import { createMemoryAccount, findWallet, listGaps } from '@safi/core/ledger';
import { captureSchema } from '@safi/core/records';
import { createTestInbox, getTestTotals, TEST_NOW, TEST_USER_ID } from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createAlertReceiver } from './receiveAlert';

const PURCHASE = 'Your card 7713 was charged EGP 60.00 at GOURMET';
const SECOND_TEXT_DELAY_MS = 2000;

/** `postText` sends a text without `receivedAt`, and a phone then pulls and processes the captures. */
async function createIntake() {
  const records = createTestInbox().getRecords();
  const clock = { now: TEST_NOW, getNow: () => clock.now };
  const backend = createFakeBackend({
    clock,
    accounts: [{ userId: TEST_USER_ID, email: 'mona@example.com', records }],
  });
  const { serverFunctions } = backend.createClient({ signedInUserId: TEST_USER_ID });
  const { token } = await serverFunctions.callFunction('createIntakeToken', {});
  const { receiveRequest } = createAlertReceiver(backend.serverServices);
  const phone = createMemoryAccount(TEST_USER_ID);
  phone.mergeRecords(records);

  async function postText(text: string, delayMs = 0) {
    clock.now += delayMs;
    await receiveRequest({ method: 'POST', authorization: `Bearer ${token}`, body: { text, sender: 'CIB' } });
    const documents = await backend.serverServices.database.listDocuments(`users/${TEST_USER_ID}/captures`);
    phone.mergeRecords(documents.map(({ data }) => ({ collection: 'captures', record: captureSchema.parse(data) })));
    phone.commitChanges(planAutoPost(phone.getData(), clock.now), clock.now);
  }

  function listGapAmounts() {
    const data = phone.getData();
    return listGaps(data, findWallet(data, 'bank')!, clock.now + HOUR_MS).map(({ amountMinor }) => amountMinor);
  }

  function listReviews() {
    const data = phone.getData();
    return listWaitingCaptures(data).map((capture) => reviewCapture(data, capture, clock.now));
  }

  return { postText, listReviews, listGapAmounts, getSpending: () => getTestTotals(phone.getData()).spent };
}

test.each([
  ['balances', '. Available balance EGP 940.00', '. Available balance EGP 880.00'],
  ['references', '. Ref 55120931', '. Ref 55120932'],
  ['times', ' on 15/01/2027 at 09:41', ' on 15/01/2027 at 09:47'],
])(
  'two equal payments that arrive together count twice when their %s differ',
  async (_description, firstSuffix, secondSuffix) => {
    const { postText, getSpending } = await createIntake();

    await postText(PURCHASE + firstSuffix);
    await postText(PURCHASE + secondSuffix, SECOND_TEXT_DELAY_MS);

    expect(getSpending()).toBe(120);
  },
);

test('an equal payment stated a minute later waits in Review as a possible double charge', async () => {
  const { postText, listReviews } = await createIntake();

  await postText(`${PURCHASE} on 15/01/2027 at 09:41`);
  await postText(`${PURCHASE} on 15/01/2027 at 09:42`, SECOND_TEXT_DELAY_MS);

  expect(listReviews()).toMatchObject([{ isPossibleDuplicate: true }]);
});

test.each([
  ['two payments', '875.00', [-60_00]],
  ['one payment', '935.00', []],
])(
  'after two identical texts for %s, a balance of %s gives the gaps %j',
  async (_description, balance, expectedAmounts) => {
    const { postText, listGapAmounts } = await createIntake();
    await postText('Your card 7713 was charged EGP 20.00 at ZOOBA. Available balance EGP 1,000.00');
    await postText(PURCHASE, HOUR_MS);
    await postText(PURCHASE, SECOND_TEXT_DELAY_MS);

    await postText(`Your card 7713 was charged EGP 5.00 at KAZYON. Available balance EGP ${balance}`, HOUR_MS);

    expect(listGapAmounts()).toEqual(expectedAmounts);
  },
);
