import { listWaitingCaptures } from '@safi/core/capture';
import type { TestRecords } from '@safi/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { INBOX_WALLETS } from '../../dev/fixtures/inboxRecords';
import { flushUpdates } from './flushUpdates';
import { renderApp } from './renderApp';
import { pressControl } from './userActions';

export async function renderInbox(records: TestRecords = { wallets: INBOX_WALLETS }) {
  const app = await renderApp({ records, route: 'ReviewInbox' });
  return {
    ...app,
    listTransactions: async () => (await app.getServerData()).transactions.flatMap((partition) => partition.records),
    listWaiting: async () => listWaitingCaptures(await app.getServerData()),
    async enableAutoPost() {
      await pressControl(app.t('common.actions.more'));
      fireEvent.press(screen.getByRole('switch'));
      await flushUpdates();
      await pressControl(app.t('common.actions.close'));
    },
    async pasteText(text: string) {
      await pressControl(app.t('inbox.paste.title'));
      fireEvent.changeText(screen.getByLabelText(app.t('inbox.paste.label')), text);
      await pressControl(app.t('inbox.paste.submit'));
    },
  };
}
