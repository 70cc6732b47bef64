import type { AppDriver } from '../../dev/automation/appDriver';
import { waitUntil } from '../browser';
import type { TestAccount } from '../browser/createAccount';

/** Turns on auto-post from the open Review Inbox, and waits until the server has the setting. */
export async function enableAutoPost({ pressText, t }: AppDriver, account: TestAccount): Promise<void> {
  await pressText(t('common.actions.more'));
  await pressText(t('inbox.options.autoPost'));
  await pressText(t('common.actions.close'));
  await waitUntil(async () => expect(await account.readRecords('users')).toMatchObject([{ autoPost: true }]));
}
