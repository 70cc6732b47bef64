import { sign } from 'jsonwebtoken';
import { z } from 'zod';

import type { AppleSignInApi } from '../serverServices';

export const APPLE_ID_URL = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 10_000;

const credentialsSchema = z.object({
  teamId: z.string(),
  keyId: z.string(),
  /** The bundle identifier of the iOS app. */
  clientId: z.string(),
  /** The contents of the Sign in with Apple `.p8` key file. */
  privateKey: z.string(),
});

const tokenResponseSchema = z.object({ refresh_token: z.string() });

function buildClientFields(credentials: z.infer<typeof credentialsSchema>): Record<string, string> {
  const clientSecret = sign({}, credentials.privateKey, {
    algorithm: 'ES256',
    keyid: credentials.keyId,
    issuer: credentials.teamId,
    subject: credentials.clientId,
    audience: APPLE_ID_URL,
    expiresIn: '5 minutes',
  });
  return { client_id: credentials.clientId, client_secret: clientSecret };
}

async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
  return response;
}

/** `readCredentials` runs on each request, because a secret has no value while the functions are being defined. */
export function createAppleSignInApi(baseUrl: string, readCredentials: () => unknown): AppleSignInApi {
  return {
    async revokeAuthorization(code) {
      const clientFields = buildClientFields(credentialsSchema.parse(readCredentials()));
      const tokenFields = { ...clientFields, code, grant_type: 'authorization_code' };
      const tokenResponse = await postForm(`${baseUrl}/auth/token`, tokenFields);
      const token = tokenResponseSchema.parse(await tokenResponse.json()).refresh_token;
      await postForm(`${baseUrl}/auth/revoke`, { ...clientFields, token, token_type_hint: 'refresh_token' });
    },
  };
}
