import { parseInviteCode } from '@safi/core/account';

import { startSmtpServer, type ReceivedMail, type RunningSmtpServer } from '../../dev/mail/smtpServer';
import { LOCAL_SMTP_SETTINGS } from '../../dev/mail/smtpSettings';
import { createAccount, openPhone, waitUntil, type Phone } from '../browser';

const LEDGER_NAME = 'Flat 12';

const mails: ReceivedMail[] = [];
let smtpServer: RunningSmtpServer;

beforeAll(async () => {
  smtpServer = await startSmtpServer(LOCAL_SMTP_SETTINGS.port, (mail) => mails.push(mail));
});

afterAll(() => smtpServer.closeServer());

async function createLedgerAndInvite({ pressText, fillField, waitForText, t }: Phone, email: string) {
  await pressText(t('sharedLedger.list.create'));
  await fillField(t('sharedLedger.fields.name'), LEDGER_NAME);
  await pressText(t('sharedLedger.create.submit'));
  await pressText(t('sharedLedger.invite.action'));
  await fillField(t('sharedLedger.invite.email'), email);
  await pressText(t('sharedLedger.invite.send'));
  await waitForText(t('sharedLedger.invite.sent', { email }));
  await pressText(t('common.actions.close'));
}

async function joinAndAddExpense({ pressText, fillField, waitForText, t }: Phone, code: string) {
  await fillField(t('sharedLedger.invite.codeTitle'), code);
  await pressText(t('common.actions.continue'));
  await pressText(t('sharedLedger.join.submit'));
  await waitForText(t('sharedLedger.switcher.shared'));
  await pressText(t('common.tabs.add'));
  await fillField(t('quickAdd.field'), 'plumber 450');
  await pressText(/^Save 1 entry/);
}

function readStorage({ page }: Phone) {
  return page.evaluate(async () => {
    const { storage } = window.safi.services;
    const keys = await storage.getAllKeys();
    return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
  });
}

test('a free user joins by mail, adds an expense, and loses the local copy on removal', async () => {
  const memberAccount = await createAccount({ displayName: 'Omar' });
  const owner = await openPhone(await createAccount({ plan: 'pro' }), { route: 'SharedLedgers' });
  const member = await openPhone(memberAccount, { route: 'JoinLedger' });

  await createLedgerAndInvite(owner, memberAccount.email);
  await joinAndAddExpense(member, parseInviteCode(mails[0]?.text ?? '') ?? '');
  await owner.waitForText(owner.t('sharedLedger.detail.transactionCount', { count: 1 }));
  expect(await readStorage(member)).toContain('Plumber');

  await owner.pressText('Omar');
  await owner.pressText(owner.t('sharedLedger.member.remove'));
  await owner.pressText(owner.t('common.actions.remove'));

  await member.waitForText(member.t('sharedLedger.removal.title', { name: LEDGER_NAME }));
  await waitUntil(async () => expect(await readStorage(member)).not.toMatch(/Plumber|Shared cash/));
});
