import { screen } from '@testing-library/react-native';

import { renderInbox } from '~/test/components/renderInbox';
import { pressControl } from '~/test/components/userActions';

const PURCHASE_TEXT = 'Your card 2046 was charged EGP 140.00 at UBER';

test('a discarded text that is pasted again can be brought back', async () => {
  const { t, pasteText, listWaiting } = await renderInbox();
  await pasteText(PURCHASE_TEXT);
  await pressControl(t('common.actions.discard'));
  await pasteText(PURCHASE_TEXT);

  await pressControl(t('inbox.paste.known.discarded'));

  expect(await listWaiting()).toMatchObject([{ rawText: PURCHASE_TEXT }]);
});

test('a posted text that is pasted again opens its transaction', async () => {
  const { t, pasteText } = await renderInbox();
  await pasteText(PURCHASE_TEXT);
  await pressControl(t('inbox.accept'));
  await pasteText(PURCHASE_TEXT);

  await pressControl(t('inbox.paste.known.posted'));

  expect(screen.getByText(t('transactions.linking.action'))).toBeOnTheScreen();
});
