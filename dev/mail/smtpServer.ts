import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOCAL_SMTP_SETTINGS } from './smtpSettings';

export interface ReceivedMail extends ParsedMail {
  /** The addresses of the SMTP envelope, which decide the delivery. */
  recipients: string[];
}

export interface RunningSmtpServer {
  port: number;
  closeServer: () => Promise<void>;
}

/** Starts a server on loopback that accepts every mail and relays none. A `port` of 0 selects a free one. */
export async function startSmtpServer(port: number, onMail: (mail: ReceivedMail) => void): Promise<RunningSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then((mail) => {
        onMail({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  const listener = smtpServer.listen(port, LOCAL_SMTP_SETTINGS.host);
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    closeServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function printMail({ recipients, subject = '', text = '' }: ReceivedMail): void {
  console.log(`\nMail to ${recipients.join(', ')}\nSubject: ${subject}\n\n${text}\n`);
}
