import { INTAKE_TEST_TEXT } from '@safi/core/api';
import { captureSchema, intakeStatusSchema, type CollectionName } from '@safi/core/records';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import type { BackendServices } from '@/services/backendServices';
import { createFirebaseServerFunctions } from '@/services/firebase/firebaseServerFunctions';
import { getFunctionsUrl, PROJECT_ID } from '../../dev/emulators/emulatorConfig';
import { postAlert } from '../../dev/emulators/emulatorIntake';
import { createEmulatorClient, deleteApps, generateEmail, PASSWORD } from './emulatorClient';

const BURST_SIZE = 20;
const BURST_TIMEOUT_MS = 300_000;

let client: BackendServices;
let userId: string;
let token: string;

function buildAlert(amount: number) {
  const text = `Your card ending 4821 was charged EGP ${amount}.00 at GOURMET MARKET`;
  return { text, sender: 'CIB', receivedAt: '2026-03-01T09:30:00Z' };
}

function pullDocuments(collection: CollectionName) {
  return client.remoteStore.readDocuments({ collection, userId }, 1000);
}

/** The emulator starts one process for each concurrent request, and times out when too many start at once. */
async function startEmulatorWorkers() {
  for (let workerCount = 2; workerCount <= BURST_SIZE; workerCount += 2) {
    await Promise.all(
      Array.from({ length: workerCount }, () => postAlert('unknown-token', { text: INTAKE_TEST_TEXT })),
    );
  }
}

beforeEach(async () => {
  client = createEmulatorClient();
  userId = (await client.auth.signUp(generateEmail(), PASSWORD)).id;
  ({ token } = await client.serverFunctions.callFunction('createIntakeToken', { locale: undefined }));
});
afterAll(deleteApps);

test('the app pulls a posted text as a capture with a sync position', async () => {
  await client.serverFunctions.postToIntake(token, buildAlert(45));

  const [document] = await pullDocuments('captures');
  expect(captureSchema.parse(document?.data).rawText).toBe(buildAlert(45).text);
  expect(document?.syncedAt).toBeGreaterThan(0);
});

test('the rules let the user discard a capture that the server created', async () => {
  await client.serverFunctions.postToIntake(token, buildAlert(45));
  const capture = captureSchema.parse((await pullDocuments('captures'))[0]?.data);

  const record = { ...capture, state: 'discarded', updatedAt: 1, deviceId: 'phone' } as const;
  await client.remoteStore.writeRecords([{ collection: 'captures', record }], userId);

  expect(await pullDocuments('captures')).toMatchObject([{ data: { state: 'discarded' } }]);
});

test('the app pulls the time of the test text', async () => {
  await client.serverFunctions.postToIntake(token, { text: INTAKE_TEST_TEXT });

  const [document] = await pullDocuments('intakeStatuses');
  expect(intakeStatusSchema.parse(document?.data).lastTestAt).toBeGreaterThan(0);
});

test('a revoked token is answered 401', async () => {
  await client.serverFunctions.callFunction('createIntakeToken', {});

  expect((await client.serverFunctions.postToIntake(token, buildAlert(45))).status).toBe(401);
});

test('malformed JSON is answered 400', async () => {
  const response = await fetch(client.serverFunctions.intakeUrl, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: '{"text": UNQUOTED purchase}',
  });

  expect(response.status).toBe(400);
});

describe('a callable rejects with a typed code', () => {
  test('when signed out', async () => {
    await client.auth.signOut();

    await expect(client.serverFunctions.callFunction('createIntakeToken', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('for an invalid request', async () => {
    const locale = { language: 'en', country: 'Egypt', timeZone: 'Africa/Cairo' } as const;

    await expect(client.serverFunctions.callFunction('createIntakeToken', { locale })).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test('when no handler answers', async () => {
    const functions = getFunctions(initializeApp({ projectId: PROJECT_ID }, 'missingFunctions'));
    const { callFunction } = createFirebaseServerFunctions(functions, `${getFunctionsUrl()}/missing`);

    await expect(callFunction('createIntakeToken', {})).rejects.toMatchObject({ code: 'network' });
  });
});

test(
  '500 texts sent 20 at a time, 100 of them twice, are neither lost nor doubled',
  async () => {
    const alerts = Array.from({ length: 500 }, (_, index) => buildAlert(index + 1));
    const requests = alerts.flatMap((alert, index) => (index % 5 === 0 ? [alert, alert] : [alert]));
    const responses = [];
    await startEmulatorWorkers();

    for (let startIndex = 0; startIndex < requests.length; startIndex += BURST_SIZE) {
      const batch = requests.slice(startIndex, startIndex + BURST_SIZE);
      responses.push(...(await Promise.all(batch.map((alert) => postAlert(token, alert)))));
    }

    const storedTexts = (await pullDocuments('captures')).map(({ data }) => captureSchema.parse(data).rawText);
    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
    expect(storedTexts.sort()).toEqual(alerts.map(({ text }) => text).sort());
  },
  BURST_TIMEOUT_MS,
);
