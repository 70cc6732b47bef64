import { createTestAccount, TEST_NOW, TEST_PRO_ENTITLEMENT, TEST_USER_ID } from '@safi/core/testing';
import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '~/dev/emulators/emulatorConfig';
import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createHttpAiProvider } from '../platform/httpAiProvider';
import { runCallable } from '../runCallable';
import { AI_INSTRUCTIONS } from './instructions';
import { AI_RATE_LIMIT } from './parseAlertWithAi';

const CALLER = { userId: TEST_USER_ID, email: 'user@example.com', authenticatedAt: TEST_NOW };
const TEXT = 'Mvt out 75.50 ctp CORNER SHOP';
const REPLY = { isTransaction: true, type: 'expense', direction: 'debit', amount: '75.50' };
const COMPLETION = JSON.stringify({ choices: [{ message: { content: JSON.stringify(REPLY) } }] });

type Responder = (response: ServerResponse) => unknown;
const sendCompletion: Responder = (response) => response.end(COMPLETION);

let server: Server;
afterEach(() => server.close().closeAllConnections());

/** Runs the real handlers and the real HTTP adapter against a provider on loopback. */
async function startBackend({ respond = sendCompletion, isPro = true, isConfigured = true, timeoutMs = 60_000 } = {}) {
  const requests: unknown[] = [];
  server = createServer(async (request, response) => {
    requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      body: JSON.parse(await text(request)),
    });
    respond(response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const url = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/v1/chat/completions`;
  const settings = isConfigured ? { url, model: 'test-model', apiKey: 'test-key', timeoutMs } : {};
  const records = createTestAccount({ entitlements: isPro ? [TEST_PRO_ENTITLEMENT] : [] }).getRecords();
  const backend = createFakeBackend({ accounts: [{ ...CALLER, records }], clock: { getNow: () => TEST_NOW } });
  const services = { ...backend.serverServices, aiProvider: createHttpAiProvider(() => settings) };
  return {
    requests,
    getStatus: () => runCallable('getAiStatus', {}, CALLER, services),
    parseText: (request: object = { text: TEXT }) => runCallable('parseAlertWithAi', request, CALLER, services),
  };
}

test('the provider receives the fixed instructions and the selected text, and nothing else', async () => {
  const { parseText, requests } = await startBackend();

  await parseText();

  const messages = [
    { role: 'system', content: AI_INSTRUCTIONS },
    { role: 'user', content: TEXT },
  ];
  expect(requests).toEqual([
    { path: '/v1/chat/completions', authorization: 'Bearer test-key', body: { model: 'test-model', messages } },
  ]);
});

test('returns the validated reading', async () => {
  const { parseText } = await startBackend();

  expect(await parseText()).toEqual({
    reading: { type: 'expense', direction: 'debit', amountSpan: { start: 8, end: 13 } },
  });
});

test.each<[string, Responder]>([
  ['no response', () => undefined],
  ['a body that never ends', (response) => response.write('{')],
])('%s times out', async (_, respond) => {
  const { parseText } = await startBackend({ respond, timeoutMs: 200 });

  await expect(parseText()).rejects.toMatchObject({ code: 'aiTimeout' });
});

test.each<[string, string | number, Responder]>([
  ['status 429', 'aiBusy', (response) => response.writeHead(429).end()],
  ['status 401', 401, (response) => response.writeHead(401).end()],
  ['a body that is not JSON', 'aiInvalidReply', (response) => response.end('<html>')],
  ['a completion without a choice', 'aiInvalidReply', (response) => response.end('{"choices":[]}')],
])('%s fails with code %s', async (_, code, respond) => {
  const { parseText } = await startBackend({ respond });

  await expect(parseText()).rejects.toMatchObject({ code });
});

test('a free account reaches no provider', async () => {
  const { parseText, requests } = await startBackend({ isPro: false });

  await expect(parseText()).rejects.toMatchObject({ code: 'proRequired' });
  expect(requests).toEqual([]);
});

test('a request with any field besides the text is refused', async () => {
  const { parseText } = await startBackend();

  await expect(parseText({ text: TEXT, sender: 'NBE' })).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('a request past the daily limit is refused', async () => {
  const { parseText } = await startBackend();
  for (let count = 0; count < AI_RATE_LIMIT.maxRequestCount; count++) await parseText();

  await expect(parseText()).rejects.toMatchObject({ code: 'rateLimited' });
});

test('the status names the host of a provider that has no name', async () => {
  const { getStatus } = await startBackend();

  expect(await getStatus()).toEqual({ providerName: LOOPBACK_HOST });
});

test('the status names no provider when the settings are empty', async () => {
  const { getStatus } = await startBackend({ isConfigured: false });

  expect(await getStatus()).toEqual({});
});
