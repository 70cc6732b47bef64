import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { Mailer } from '../shared/mailer';
import { isSecretEmpty } from './isSecretEmpty';

const TIMEOUT_MS = 10_000;

const settingsSchema = z.object({
  host: z.string(),
  port: z.int(),
  /** `starttls` refuses a server that does not offer encryption. */
  security: z.enum(['starttls', 'tls', 'none']).default('starttls'),
  user: z.string().optional(),
  password: z.string().optional(),
  from: z.string(),
});

/** `readSettings` runs on each request, because a secret has no value while the functions are being defined. */
export function createSmtpMailer(readSettings: () => unknown): Mailer {
  return {
    async sendMail({ to, ...content }) {
      const settings = readSettings();
      if (isSecretEmpty(settings)) return false;

      const { host, port, security, user, password, from } = settingsSchema.parse(settings);
      const transport = createTransport({
        host,
        port,
        secure: security === 'tls',
        requireTLS: security === 'starttls',
        auth: user === undefined ? undefined : { user, pass: password },
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      // Nodemailer would parse a string as a list of addresses.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
      return true;
    },
  };
}
