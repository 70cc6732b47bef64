import { TEST_PRO_ENTITLEMENT } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { UNREADABLE_CAPTURE } from '~/dev/fixtures/inboxRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const PRO_RECORDS = { captures: [UNREADABLE_CAPTURE], entitlements: [TEST_PRO_ENTITLEMENT] };

test('sends the selected text alone, and only after consent', async () => {
  const { services, t } = await renderApp({ records: PRO_RECORDS, route: 'ReviewInbox' });
  await screen.findByText(t('aiParsing.title'));
  const callFunction = jest.spyOn(services.serverFunctions, 'callFunction');

  await pressText(t('aiParsing.title'));
  expect(callFunction).not.toHaveBeenCalled();
  await pressText(t('aiParsing.send'));

  await screen.findByText('Corner Shop');
  expect(callFunction.mock.calls).toEqual([['parseAlertWithAi', { text: UNREADABLE_CAPTURE.rawText }]]);
});

test('is hidden when the operator has set no provider', async () => {
  const getName = jest.fn();
  const { t } = await renderApp({
    records: PRO_RECORDS,
    route: 'ReviewInbox',
    prepareFakes: ({ backend }) => {
      backend.serverServices.aiProvider.getName = getName;
    },
  });
  await flushUpdates();

  expect(getName).toHaveBeenCalled();
  expect(screen.queryByText(t('aiParsing.title'))).toBeNull();
});

test('leads a free account to Pro', async () => {
  const { t } = await renderApp({ records: { captures: [UNREADABLE_CAPTURE] }, route: 'ReviewInbox' });

  await pressText(t('aiParsing.lockedAction'));

  expect(await screen.findByText(t('pro.headlines.aiParsing'))).toBeOnTheScreen();
});

test('needs a connection', async () => {
  const { setOnline, openRoute, t } = await renderApp({ records: PRO_RECORDS });
  await setOnline(false);
  await openRoute('ReviewInbox');

  await pressText(t('aiParsing.title'));

  expect(screen.getByText(t('common.states.needsConnectionTitle'))).toBeOnTheScreen();
});
