import { listPastCaptures, type Alert } from '@safi/core/capture';
import { runTaskSync } from '@safi/core/primitives';
import { buildTestData, TEST_NOW } from '@safi/core/testing';

import { proposeSetup } from './proposeSetup';

const TRANSFER = { sender: 'CIB', text: 'A transfer of EGP 800.00 was sent from your account 2210' };

function buildMonthlyAlerts(message: Pick<Alert, 'sender' | 'text'>, time: string, months = ['10', '11', '12']) {
  return months.map((month): Alert => ({
    ...message,
    channel: 'sms',
    receivedAt: Date.parse(`2026-${month}-28T${time}Z`),
  }));
}

function listPayments(alerts: Alert[]) {
  const captures = listPastCaptures(alerts, { country: 'EG' });
  return runTaskSync(proposeSetup(buildTestData(), { captures }, TEST_NOW)).payments;
}

test('proposes a monthly transfer to nobody', () => {
  expect(listPayments(buildMonthlyAlerts(TRANSFER, '08:00'))).toMatchObject([{ amountMinor: 800_00 }]);
});

test('leaves out a series that has stopped', () => {
  expect(listPayments(buildMonthlyAlerts(TRANSFER, '08:00', ['09', '10', '11']))).toEqual([]);
});

test('leaves out a transfer that reaches another own account hours later', () => {
  const credit = { sender: 'BanK-AlAhly', text: 'Incoming transfer of EGP 800.00 to your account 7788' };

  expect(listPayments([...buildMonthlyAlerts(TRANSFER, '08:00'), ...buildMonthlyAlerts(credit, '12:00')])).toEqual([]);
});
