import { INBOX_WALLETS, UNREADABLE_CAPTURE } from '~/dev/fixtures/inboxRecords';
import { renderInbox } from '~/test/components/renderInbox';

test('a text that an earlier parser could not read is parsed again at start-up', async () => {
  const rawText = 'Your card 2046 was charged EGP 140.00 at UBER';
  const captures = [{ ...UNREADABLE_CAPTURE, rawText, parserVersion: undefined }];

  const { listWaiting } = await renderInbox({ wallets: INBOX_WALLETS, captures });

  expect(await listWaiting()).toMatchObject([{ state: 'pending', parsed: { amountMinor: 140_00 } }]);
});
