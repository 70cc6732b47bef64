import { getIntakeUrl, LOOPBACK_HOST } from '../emulators/emulatorConfig';
import { SEED_ACCOUNTS } from '../seed';

const SAMPLE_ALERT = {
  sender: 'CIB',
  text: 'Your credit card ending with 9032 was charged for EGP 245.50 at CARREFOUR MAADI.',
};

interface DevelopmentServer {
  host: string;
  metroPort: number;
  intakeToken: string;
}

export function formatInstructions({ host, metroPort, intakeToken }: DevelopmentServer): string {
  // The browser preview needs a secure context, which a LAN address is not.
  const appUrl = `http://${LOOPBACK_HOST}:${metroPort}`;
  const logins = Object.entries(SEED_ACCOUNTS).map(
    ([name, { email, password }]) => `  ${name.padEnd(5)} ${email.padEnd(22)} ${password}`,
  );
  const phoneInstruction =
    host === LOOPBACK_HOST
      ? 'To use a phone on this network, run: npm run dev -- --lan'
      : `On a phone, enter http://${host}:${metroPort} in the development build. Anyone on this network can reach the emulators.`;

  return `
Safi is running at ${appUrl}
${phoneInstruction}

Test logins:
${logins.join('\n')}

Send a bank text to the pro account (a new token in Capture Setup revokes this one):
  curl ${getIntakeUrl(host)} \\
    -H 'Authorization: Bearer ${intakeToken}' -H 'Content-Type: application/json' \\
    -d '${JSON.stringify(SAMPLE_ALERT)}'

Signed in, with an in-memory backend: ${appUrl}/?account=pro&language=ar&theme=dark&platform=android
Invite mails go to a local SMTP server and are printed here.
Emulator logs and password reset links are in firebase-debug.log. Ctrl-C stops everything and discards the data.
`;
}
