import type { IntakeRequest, IntakeResponse } from '@safi/core/api';

import type { Login } from './emulatorAdmin';
import { EMULATOR_PORTS, getFunctionsUrl, getIntakeUrl, LOOPBACK_HOST } from './emulatorConfig';

const AUTH_API_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

function postJson(url: string, body: object, bearerToken?: string): Promise<Response> {
  const headers = {
    'Content-Type': 'application/json',
    ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
  };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function readSuccessBody<Body>(response: Response): Promise<Body> {
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}: ${await response.text()}`);
  return (await response.json()) as Body;
}

/** Calls the real function as `login`, which revokes that account's previous token. */
export async function createIntakeToken({ email, password }: Login): Promise<string> {
  const { idToken } = await readSuccessBody<{ idToken: string }>(
    await postJson(`${AUTH_API_URL}/accounts:signInWithPassword?key=emulator`, { email, password }),
  );
  const { result } = await readSuccessBody<{ result: { token: string } }>(
    await postJson(`${getFunctionsUrl()}/createIntakeToken`, { data: {} }, idToken),
  );
  return result.token;
}

/** Posts to the intake URL as a user's automation does. */
export async function postAlert(token: string, request: IntakeRequest): Promise<IntakeResponse> {
  const response = await postJson(getIntakeUrl(), request, token);
  const { message } = (await response.json()) as { message: string };
  return { status: response.status, message };
}
