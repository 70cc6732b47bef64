import { formatInviteCode } from '@safi/core/account';
import type { Language } from '@safi/core/records';
import { TEST_NOW } from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createSharedLedger, LEDGER_REQUEST } from '~/dev/fixtures/sharedLedger';
import { startSmtpServer, type ReceivedMail } from '~/dev/mail/smtpServer';
import { LOCAL_SMTP_SETTINGS } from '~/dev/mail/smtpSettings';
import { createSmtpMailer } from '../platform/smtpMailer';

const EMAIL = 'omar@example.com';

/** Creates an invite, and returns the mail that a real SMTP server received. `name` names the owner and the ledger. */
async function sendInvite({
  name = 'Salma',
  email = EMAIL,
  language = 'en' as Language,
  security = 'none',
  isConfigured = true,
} = {}) {
  const mails: ReceivedMail[] = [];
  const { port, closeServer } = await startSmtpServer(0, (mail) => mails.push(mail));
  try {
    const backend = createFakeBackend({ clock: { getNow: () => TEST_NOW } });
    backend.serverServices.mailer = createSmtpMailer(() =>
      isConfigured ? { ...LOCAL_SMTP_SETTINGS, port, security } : {},
    );
    backend.serverServices.logFailure = jest.fn();
    const { callAs } = await createSharedLedger(backend, 'owner');
    const { ledgerId } = await callAs('owner', 'createLedger', {
      ...LEDGER_REQUEST,
      requestId: 'named',
      name,
      displayName: name,
    });
    const invite = await callAs('owner', 'createInvite', { ledgerId, email, language });
    return { ...invite, callAs, ledgerId, mail: mails[0] };
  } finally {
    await closeServer();
  }
}

test('delivers the code and its link to the invitee', async () => {
  const { code, isMailSent, mail } = await sendInvite();

  expect(isMailSent).toBe(true);
  expect(mail).toMatchObject({
    recipients: [EMAIL],
    text: expect.stringContaining(formatInviteCode(code)),
    html: expect.stringContaining(`href="safi://join?code=${code}"`),
  });
});

test("leads with the sender's language", async () => {
  const { mail } = await sendInvite({ name: 'سلمى', language: 'ar' });

  expect(mail?.subject).toContain('دعوة من سلمى');
  expect(mail?.html).toMatch(/lang="ar" dir="rtl".*lang="en" dir="ltr"/s);
});

test('escapes markup in names', async () => {
  const { mail } = await sendInvite({ name: '<b>Tom & Jo</b>' });

  expect(mail?.html).toContain('&#60;b&#62;Tom &#38; Jo');
  expect(mail?.html).not.toContain('<b>');
});

test('adds no header for a line break in a name', async () => {
  const { mail } = await sendInvite({ name: 'Salma\r\nCc: other@example.com' });

  expect(mail?.recipients).toEqual([EMAIL]);
  expect(mail?.headers.has('cc')).toBe(false);
});

test.each([`${EMAIL}, other@example.com`, `${EMAIL}\r\nCc: other@example.com`])(
  'refuses the address %j',
  async (email) => {
    await expect(sendInvite({ email })).rejects.toMatchObject({ code: 'invalidRequest' });
  },
);

test.each([
  ['without SMTP settings', { isConfigured: false }],
  ['when the server offers no encryption', { security: 'starttls' }],
])('sends nothing and returns a valid code %s', async (_description, options) => {
  const { code, isMailSent, mail, callAs, ledgerId } = await sendInvite(options);

  expect(isMailSent).toBe(false);
  expect(mail).toBeUndefined();
  expect(await callAs('member', 'acceptInvite', { code, displayName: 'Omar' })).toEqual({ ledgerId });
});
