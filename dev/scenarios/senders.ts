import type { Scenario } from '../automation/scenario';
import { buildInboxRecords, buildTestAlert } from '../fixtures/inboxRecords';
import { AIRTIME_ALERT, buildUploadedRecords, CLINIC_ALERT } from '../fixtures/senderRecords';

const CLINIC_ALERTS = [
  CLINIC_ALERT,
  buildTestAlert('You paid EGP 450.00 for your lab tests', -9000, CLINIC_ALERT.sender),
];
const GYM_ALERT = buildTestAlert('You paid EGP 900.00 for your membership', -30, 'FitHub');
const UPLOADED = {
  account: 'empty',
  records: buildUploadedRecords([...CLINIC_ALERTS, AIRTIME_ALERT, GYM_ALERT]),
} as const;

export const scenarios: Scenario[] = [
  { name: 'question', account: 'empty', route: 'ReviewInbox', records: buildInboxRecords({ waiting: CLINIC_ALERTS }) },
  { ...UPLOADED, name: 'link', route: 'ReviewInbox' },
  {
    ...UPLOADED,
    name: 'list',
    route: 'Senders',
    runSteps: async ({ page, pressText, waitForText, t }) => {
      await page
        .getByRole('button', { name: t('senders.no') })
        .first()
        .click();
      await pressText(t('senders.confirmErase'));
      await waitForText(t('senders.unmute'));
    },
  },
  { ...UPLOADED, name: 'texts', route: 'Senders', runSteps: ({ pressText, t }) => pressText(t('senders.showTexts')) },
  { name: 'empty', account: 'empty', route: 'Senders' },
];
