import { LOOPBACK_HOST } from '../emulators/emulatorConfig';

/** Points the emulated functions at the server that `startSmtpServer` starts. */
export const LOCAL_SMTP_SETTINGS = {
  host: LOOPBACK_HOST,
  port: 2525,
  security: 'none',
  from: 'Safi <invites@example.com>',
};
