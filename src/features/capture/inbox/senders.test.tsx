import { screen } from '@testing-library/react-native';

import { buildInboxRecords, buildTestAlert } from '~/dev/fixtures/inboxRecords';
import { AIRTIME_ALERT, buildUploadedRecords, CLINIC_ALERT } from '~/dev/fixtures/senderRecords';
import { renderApp } from '~/test/components/renderApp';
import { renderInbox } from '~/test/components/renderInbox';
import { pressControl, pressText } from '~/test/components/userActions';

const UNLISTED_BANK_RECORDS = buildInboxRecords({
  waiting: [
    buildTestAlert('Your card 2046 was charged EGP 140.00 at UBER', -300, 'NovaPay'),
    buildTestAlert('Your card 2046 was charged EGP 95.00 at UBER', -10, 'NovaPay'),
  ],
});

describe('"Is this your bank?"', () => {
  test('is asked once for all the texts of a sender', async () => {
    const { t } = await renderInbox(UNLISTED_BANK_RECORDS);

    expect(await screen.findAllByText(t('senders.prompt'))).toHaveLength(1);
  });

  test('after Yes, the texts look right', async () => {
    const { t } = await renderInbox(UNLISTED_BANK_RECORDS);

    await pressControl(t('senders.yes'));

    expect(screen.getByText(t('inbox.acceptAll', { total: 2 }))).toBeOnTheScreen();
  });

  test('No erases a text from the intake URL on the server', async () => {
    const { t, sendAlert, getServerData } = await renderInbox();
    await sendAlert({ sender: CLINIC_ALERT.sender, text: CLINIC_ALERT.text });

    await pressControl(t('senders.no'));

    expect(JSON.stringify(await getServerData())).not.toMatch(/DeltaCare|your visit/);
  });

  test('Undo after No asks again', async () => {
    const { t } = await renderInbox(UNLISTED_BANK_RECORDS);
    await pressControl(t('senders.no'));

    await pressControl(t('common.actions.undo'));

    expect(screen.getByText(t('senders.prompt'))).toBeOnTheScreen();
  });

  test('warns about a personal number', async () => {
    const waiting = [buildTestAlert('You received EGP 5,000 from AHMED SAMIR', -2, '+201001234567')];

    const { t } = await renderInbox(buildInboxRecords({ waiting }));

    expect(await screen.findByText(t('senders.details.phoneNumber'))).toBeOnTheScreen();
  });
});

describe('Other senders', () => {
  test('Home leads to the texts that an earlier version stored', async () => {
    const { t } = await renderApp({ records: buildUploadedRecords([CLINIC_ALERT]) });

    await pressText(t('senders.uploaded', { count: 1 }));

    expect(await screen.findByText(CLINIC_ALERT.text)).toBeOnTheScreen();
  });

  test('erasing airtime texts removes their transactions after a confirmation', async () => {
    const { t, openRoute, listTransactions } = await renderInbox(buildUploadedRecords([AIRTIME_ALERT]));
    await openRoute('Senders');

    await pressControl(t('senders.erase'));
    await pressControl(t('senders.confirmErase'));

    expect(await listTransactions()).toEqual([]);
  });

  test('names a sender that was muted on this phone', async () => {
    const { t, openRoute } = await renderInbox(UNLISTED_BANK_RECORDS);
    await pressControl(t('senders.no'));

    await openRoute('Senders');

    expect(await screen.findByText('NovaPay')).toBeOnTheScreen();
  });

  test('Unmute removes the mute', async () => {
    const { t, openRoute, getServerData } = await renderInbox(UNLISTED_BANK_RECORDS);
    await pressControl(t('senders.no'));
    await openRoute('Senders');

    await pressControl(t('senders.unmute'));

    expect((await getServerData()).senderDecisions).toEqual([]);
  });
});
