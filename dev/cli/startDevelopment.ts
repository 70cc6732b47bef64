import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { EMULATOR_NAMES, LOOPBACK_HOST } from '../emulators/emulatorConfig';
import { createIntakeToken } from '../emulators/emulatorIntake';
import { seedEmulators } from '../emulators/seedEmulators';
import { printMail, startSmtpServer } from '../mail/smtpServer';
import { LOCAL_SMTP_SETTINGS } from '../mail/smtpSettings';
import { SEED_ACCOUNTS } from '../seed';
import { startProcess, waitUntilReady, type RunningProcess } from './childProcess';
import { formatInstructions } from './formatInstructions';
import { DEV_DIRECTORY } from './paths';
import { addCleanup, runCli } from './runCli';
import { startEmulators } from './startEmulators';

const METRO_PORT = 8081;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan requires a network interface with an IPv4 address');
  return lanAddress.address;
}

async function isMetroListening(): Promise<boolean> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${METRO_PORT}/status`).catch(() => undefined);
  return response !== undefined;
}

async function startMetro(host: string): Promise<RunningProcess> {
  if (await isMetroListening()) throw new Error(`Port ${METRO_PORT}, which Metro needs, is in use`);
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const metro = startProcess('expo', ['start', '--dev-client', hostOption, '--port', String(METRO_PORT)], {
    workingDirectory: DEV_DIRECTORY,
    environment: {
      // With CI set, Metro does not watch files.
      CI: undefined,
      // The root tsconfig.json covers dev/.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Makes --localhost bind 127.0.0.1 on systems that list ::1 first.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    isOutputInherited: true,
  });
  await waitUntilReady(metro, isMetroListening);
  return metro;
}

/** Usage: npm run dev [-- --lan] */
async function startDevelopment(): Promise<number> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;
  const host = isLan ? getLanAddress() : LOOPBACK_HOST;

  const smtpServer = await startSmtpServer(LOCAL_SMTP_SETTINGS.port, printMail);
  addCleanup(smtpServer.closeServer);

  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators(EMULATOR_NAMES, { isLan });
  await seedEmulators(Date.now());
  const [metro, intakeToken] = await Promise.all([startMetro(host), createIntakeToken(SEED_ACCOUNTS.pro)]);
  console.log(formatInstructions({ host, metroPort: METRO_PORT, intakeToken }));

  await Promise.race([emulators.exitCode, metro.exitCode]);
  throw new Error(metro.isRunning() ? `${emulators.getOutput()}\nThe emulators exited` : 'Metro exited');
}

runCli(startDevelopment);
