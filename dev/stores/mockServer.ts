import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../emulators/emulatorConfig';

export interface MockRequest {
  path: string;
  bearerToken: string;
  body: string;
}

export type MockResponse = [status: number, body: unknown];

export interface MockServer {
  origin: string;
  /** While true, every request gets status 500. */
  setFailing: (isFailing: boolean) => void;
  stopServer: () => void;
}

/** Serves JSON on loopback. A `handleRequest` that throws, as a failed token check does, yields status 401. */
export async function startMockServer(handleRequest: (request: MockRequest) => MockResponse): Promise<MockServer> {
  let isFailing = false;

  function getResponse(request: MockRequest): MockResponse {
    try {
      return isFailing ? [500, {}] : handleRequest(request);
    } catch {
      return [401, {}];
    }
  }

  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const bearerToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
      const [status, responseBody] = getResponse({ path: request.url ?? '', bearerToken, body });
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(responseBody));
    });
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    setFailing: (nextIsFailing) => {
      isFailing = nextIsFailing;
    },
    stopServer: () => server.close().closeAllConnections(),
  };
}
