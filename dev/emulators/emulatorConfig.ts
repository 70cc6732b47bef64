/** The `demo-` prefix tells the Firebase SDKs and CLI that no real project exists. */
export const PROJECT_ID = 'demo-safi';
export const LOOPBACK_HOST = '127.0.0.1';

/** Must equal the ports in firebase.dev.json. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 } as const;

export type EmulatorName = keyof typeof EMULATOR_PORTS;

export const EMULATOR_NAMES = Object.keys(EMULATOR_PORTS) as EmulatorName[];

/** Returns the base URL of the HTTP functions, with no trailing slash. */
export function getFunctionsUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`;
}

export function getIntakeUrl(host = LOOPBACK_HOST): string {
  return `${getFunctionsUrl(host)}/receiveAlert`;
}
