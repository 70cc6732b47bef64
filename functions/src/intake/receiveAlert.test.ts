import { INTAKE_TEST_TEXT, type IntakeLocale } from '@safi/core/api';
import { HOUR_MS } from '@safi/core/calendar';
import { planSenderDecision } from '@safi/core/capture';
import type { NewAccount } from '@safi/core/ledger';
import { captureSchema, type StoredRecord } from '@safi/core/records';
import { buildTestData, createTestAccount, TEST_NOW, TEST_USER_ID } from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { getRecord } from '../shared/serverRecords';
import { createAlertReceiver } from './receiveAlert';

const PURCHASE = {
  text: 'Your card ending 4821 was charged EGP 312.50 at GOURMET MARKET. Available balance EGP 9,100.00',
  sender: 'CIB',
  receivedAt: '2027-01-15T11:30:00+02:00',
};
const CAPTURES_PATH = `users/${TEST_USER_ID}/captures`;

function buildAccountRecords(overrides: Partial<NewAccount> = {}): StoredRecord[] {
  const { profile, ledger } = buildTestData({}, overrides);
  return [
    { collection: 'users', record: profile },
    { collection: 'ledgers', record: ledger },
  ];
}

async function createIntake(records = buildAccountRecords(), locale?: IntakeLocale) {
  const clock = { now: TEST_NOW, getNow: () => clock.now };
  const backend = createFakeBackend({
    clock,
    accounts: [{ userId: TEST_USER_ID, email: 'mona@example.com', records }],
  });
  const { serverFunctions } = backend.createClient({ signedInUserId: TEST_USER_ID });
  const { database } = backend.serverServices;
  const { receiveRequest } = createAlertReceiver(backend.serverServices);
  const { token } = await serverFunctions.callFunction('createIntakeToken', { locale });

  return {
    clock,
    database,
    serverFunctions,
    token,
    postBody: (body: unknown, overrides = {}) =>
      receiveRequest({ method: 'POST', authorization: `Bearer ${token}`, body, ...overrides }),
    listCaptures: async () =>
      (await database.listDocuments(CAPTURES_PATH)).map(({ data }) => captureSchema.parse(data)),
    getStatus: () => getRecord(database, 'intakeStatuses', { id: TEST_USER_ID }, TEST_USER_ID),
  };
}

let intake: Awaited<ReturnType<typeof createIntake>>;

beforeEach(async () => {
  intake = await createIntake();
});

describe('a card statement', () => {
  const STATEMENT = { ...PURCHASE, text: 'Your card 4821 statement: total EGP 900.00, due by 25/01/2027' };

  test('becomes an informational capture', async () => {
    await intake.postBody(STATEMENT);

    expect(await intake.listCaptures()).toMatchObject([{ state: 'informational', notice: { dueDate: '2027-01-25' } }]);
  });

  test('is not announced as a transaction', async () => {
    expect(await intake.postBody(STATEMENT)).toEqual({ status: 200, message: 'Safi noted a balance or a due date.' });
  });
});

describe('a bank text', () => {
  test('becomes a pending capture that loses to any edit', async () => {
    await intake.postBody(PURCHASE);

    expect(await intake.listCaptures()).toMatchObject([
      { state: 'pending', channel: 'sms', updatedAt: 0, parsed: { amountMinor: 31_250, currency: 'EGP' } },
    ]);
  });

  test('is recorded as lastReceivedAt', async () => {
    await intake.postBody(PURCHASE);

    expect(await intake.getStatus()).toMatchObject({ lastReceivedAt: TEST_NOW, tokenCreatedAt: TEST_NOW });
  });

  test("raises the status's updatedAt within one millisecond", async () => {
    const previousStatus = await intake.getStatus();

    await intake.postBody(PURCHASE);

    expect((await intake.getStatus())!.updatedAt).toBeGreaterThan(previousStatus!.updatedAt);
  });

  test.each([{ state: 'discarded' }, { deleted: true }])(
    'leaves a capture with %j alone on redelivery',
    async (edit) => {
      await intake.postBody(PURCHASE);
      const editedCapture = { ...(await intake.listCaptures())[0], ...edit };
      await intake.database.setDocument(`${CAPTURES_PATH}/${editedCapture.id}`, editedCapture);

      await intake.postBody(PURCHASE);

      expect(await intake.listCaptures()).toEqual([editedCapture]);
    },
  );

  test("is answered in the profile's language", async () => {
    intake = await createIntake(buildAccountRecords({ language: 'ar' }));

    expect(await intake.postBody(PURCHASE)).toEqual({ status: 200, message: 'التقط صافي رسالة من البنك.' });
  });
});

describe('receivedAt', () => {
  test.each([
    ['2027-01-15T11:30:00+02:00', Date.parse('2027-01-15T09:30:00Z')],
    [TEST_NOW - 5000, TEST_NOW - 5000],
    [undefined, TEST_NOW],
    [null, TEST_NOW],
    ['2030-01-01T00:00:00Z', TEST_NOW],
  ])('%s is stored as %d', async (receivedAt, expected) => {
    await intake.postBody({ ...PURCHASE, receivedAt });

    expect(await intake.listCaptures()).toMatchObject([{ receivedAt: expected }]);
  });

  test('in the future still identifies a redelivery', async () => {
    const body = { ...PURCHASE, receivedAt: TEST_NOW + HOUR_MS };

    await intake.postBody(body);
    intake.clock.now += 1000;
    await intake.postBody(body);

    expect(await intake.listCaptures()).toHaveLength(1);
  });
});

test.each([INTAKE_TEST_TEXT, 'Your verification code is 482913. Do not share it.', 'See you at dinner'])(
  '"%s" is answered 200 and creates no capture',
  async (text) => {
    expect((await intake.postBody({ text })).status).toBe(200);
    expect(await intake.listCaptures()).toEqual([]);
  },
);

test('the test text is recorded apart from real arrivals', async () => {
  await intake.postBody({ text: INTAKE_TEST_TEXT });

  const status = await intake.getStatus();
  expect(status?.lastTestAt).toEqual(TEST_NOW);
  expect(status?.lastReceivedAt).toBeUndefined();
});

describe('before onboarding has synced', () => {
  test('a text is captured', async () => {
    intake = await createIntake([]);

    await intake.postBody(PURCHASE);

    expect(await intake.listCaptures()).toMatchObject([{ parsed: { amountMinor: 31_250, currency: 'EGP' } }]);
  });

  test('the locale given with the token applies', async () => {
    intake = await createIntake([], { language: 'ar', country: 'SA', timeZone: 'Asia/Riyadh' });

    expect((await intake.postBody({ text: INTAKE_TEST_TEXT })).message).toBe('وصلت رسالتك التجريبية إلى صافي.');
  });
});

describe('the token', () => {
  test('is not stored', async () => {
    expect(JSON.stringify(await intake.database.listDocuments('intakeTokens'))).not.toContain(intake.token);
  });

  test('is revoked by a new one', async () => {
    await intake.serverFunctions.callFunction('createIntakeToken', {});

    expect((await intake.postBody(PURCHASE)).status).toBe(401);
  });

  test.each([undefined, 'Bearer ', 'Bearer unknown'])('in the header %j is answered 401', async (authorization) => {
    expect((await intake.postBody(PURCHASE, { authorization })).status).toBe(401);
  });
});

test.each([
  undefined,
  'text',
  {},
  { text: ' ' },
  { text: 5 },
  { text: 'a', channel: 'import' },
  { text: 'a', receivedAt: 'yesterday' },
  { text: 'a', receivedAt: -1 },
])('the body %j is answered 400', async (body) => {
  expect((await intake.postBody(body)).status).toBe(400);
});

test.each([
  [4000, 200],
  [4001, 413],
])('a text of %d characters is answered %d', async (length, expectedStatus) => {
  expect((await intake.postBody({ text: 'ص'.repeat(length) })).status).toBe(expectedStatus);
});

test('GET is answered 405', async () => {
  expect((await intake.postBody(PURCHASE, { method: 'GET' })).status).toBe(405);
});

test('the 601st text of an hour is answered 429', async () => {
  const statuses = [];
  for (let index = 0; index < 601; index += 1) statuses.push((await intake.postBody({ text: 'Hello' })).status);

  expect(statuses).toEqual([...Array(600).fill(200), 429]);
});

test('an invalid bank pattern does not stop the intake', async () => {
  await intake.database.setDocument('bankPatterns/invalid', { regex: 5 });

  await intake.postBody(PURCHASE);

  expect(await intake.listCaptures()).toHaveLength(1);
});

describe('a sender that is no bank', () => {
  async function createIntakeWithMute(sender: string) {
    const account = createTestAccount();
    account.commitChanges(planSenderDecision(account.getData(), sender, 'muted'), TEST_NOW);
    return createIntake(account.getRecords());
  }

  test.each([
    ['DELTA-CARE', 0],
    ['FitHub', 1],
  ])('with DeltaCare muted, a text from %s leaves %i captures', async (sender, expectedCount) => {
    const { postBody, listCaptures } = await createIntakeWithMute('DeltaCare');

    await postBody({ ...PURCHASE, sender });

    expect(await listCaptures()).toHaveLength(expectedCount);
  });

  test("an operator's airtime text is not stored", async () => {
    await intake.postBody({ sender: 'Etisalat', text: 'EGP 3.00 has been deducted. Your balance is EGP 11.20' });

    expect(await intake.listCaptures()).toEqual([]);
  });
});

test.each([
  [300, 1],
  [3000, 1],
  [20_000, 2],
])('two automations that send one undated text %i ms apart give %i captures', async (gapMs, expectedCount) => {
  for (const offsetMs of [0, gapMs]) {
    intake.clock.now = TEST_NOW + 4000 + offsetMs;
    await intake.postBody({ text: PURCHASE.text, sender: PURCHASE.sender });
  }

  expect(await intake.listCaptures()).toHaveLength(expectedCount);
});
