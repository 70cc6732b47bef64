import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { verify } from 'jsonwebtoken';

import { APPLE_ID_URL, createAppleSignInApi } from './appleSignInApi';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const CREDENTIALS = {
  teamId: 'TEAM123456',
  keyId: 'KEY1234567',
  clientId: 'app.safi.mobile',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

let server: Server;

/** Follows Apple's documented token and revoke endpoints, and accepts only the code `valid-code`. */
async function startMockApple(credentials: unknown = CREDENTIALS) {
  const requests: Record<string, string | undefined>[] = [];
  server = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await text(request)));
    requests.push({ path: request.url, ...fields });
    if (request.url === '/auth/revoke') response.end();
    else if (fields.code === 'valid-code') response.end(JSON.stringify({ refresh_token: 'refresh1' }));
    else response.writeHead(400).end(JSON.stringify({ error: 'invalid_grant' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { requests, api: createAppleSignInApi(baseUrl, () => credentials) };
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('exchanges the code and revokes its refresh token', async () => {
  const { api, requests } = await startMockApple();

  await api.revokeAuthorization('valid-code');

  expect(requests).toMatchObject([
    { path: '/auth/token', client_id: CREDENTIALS.clientId, grant_type: 'authorization_code', code: 'valid-code' },
    { path: '/auth/revoke', client_id: CREDENTIALS.clientId, token: 'refresh1', token_type_hint: 'refresh_token' },
  ]);
});

test('signs the client secret with the key of the team', async () => {
  const { api, requests } = await startMockApple();

  await api.revokeAuthorization('valid-code');

  expect(verify(requests[0]?.client_secret ?? '', publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: CREDENTIALS.keyId },
    payload: { iss: CREDENTIALS.teamId, sub: CREDENTIALS.clientId, aud: APPLE_ID_URL },
  });
});

test('rejects when Apple refuses the code', async () => {
  const { api } = await startMockApple();

  await expect(api.revokeAuthorization('used-code')).rejects.toThrow('status 400');
});

test('sends nothing without credentials', async () => {
  const { api, requests } = await startMockApple({});

  await expect(api.revokeAuthorization('valid-code')).rejects.toThrow('teamId');
  expect(requests).toEqual([]);
});
