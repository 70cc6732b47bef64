import { DAY_MS, type Instant } from '@safi/core/calendar';
import { buildTestRule, buildTestTransaction, buildTestWallet } from '@safi/core/testing';

import { createFakeBackend } from '../../dev/fakes/fakeBackend';
import { postDueRules } from '../../functions/src/recurring/postDueRules';
import { createAccount, openPhone, waitUntil } from '../browser';
import { createEmulatorDatabase, deleteApps } from '../functions/emulatorClient';

/** The function reads every account in the emulator. In 2020, only the rules of this file are due. */
const START_AT = Date.parse('2020-01-28T10:00:00Z');
const DUE_AT = START_AT + 4 * DAY_MS;
const DUE_DATE = '2020-02-01';

afterAll(deleteApps);

function runScheduledFunction(now: Instant) {
  return postDueRules({ ...createFakeBackend().serverServices, database: createEmulatorDatabase(), getNow: () => now });
}

test('the scheduled function, run twice beside an offline phone, leaves one transaction per occurrence', async () => {
  const recurringRules = ['posted', 'linked', 'paused'].map((id) =>
    buildTestRule({ id, name: id, startDate: DUE_DATE }),
  );
  const entry = buildTestTransaction({
    id: 'entry',
    merchant: 'Landlord',
    amountMinor: 4_550_00,
    occurredAt: START_AT,
  });
  const account = await createAccount({
    records: { wallets: [buildTestWallet()], recurringRules, transactions: [entry] },
  });
  const readTransactionIds = async () => (await account.readRecords('transactions')).map(({ id }) => id).sort();
  const phone = await openPhone(account, { now: START_AT, route: ['RuleDetail', { ruleId: 'linked' }] });
  const { t } = phone;
  await phone.setOnline(false);
  await phone.pressText('1 February');
  await phone.pressText(t('recurring.payment.link'));
  await phone.pressText('Landlord');
  await phone.waitForText(t('recurring.link.linked', { name: 'linked' }));
  await phone.openRoute(['RuleDetail', { ruleId: 'paused' }]);
  await phone.pressText(t('recurring.detail.pause'));
  await phone.waitForText(t('recurring.detail.resume'));
  await phone.setNow(DUE_AT);
  await phone.restartApp();
  await phone.openRoute(['RuleDetail', { ruleId: 'posted' }]);
  await phone.waitForText(t('recurring.history'));

  await Promise.all([runScheduledFunction(DUE_AT), runScheduledFunction(DUE_AT)]);
  expect(await readTransactionIds()).toEqual([
    'entry',
    `linked_${DUE_DATE}`,
    `paused_${DUE_DATE}`,
    `posted_${DUE_DATE}`,
  ]);
  await phone.setOnline(true);

  await waitUntil(async () => expect(await readTransactionIds()).toEqual(['entry', `posted_${DUE_DATE}`]));
  await runScheduledFunction(DUE_AT);
  expect(await readTransactionIds()).toEqual(['entry', `posted_${DUE_DATE}`]);
});
