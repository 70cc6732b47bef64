import type { Alert } from '@safi/core/capture';

import type { AppDriver } from './appDriver';

export async function fillSmsInbox({ page }: AppDriver, alerts: readonly Alert[]): Promise<void> {
  const messages = alerts.map(({ sender, text, receivedAt }) => ({ sender, text, receivedAt }));
  await page.evaluate((inbox) => window.safi.services.bankCapture.addInboxMessages(inbox), messages);
}

export async function findInBankTexts({ pressText, t }: AppDriver): Promise<void> {
  await pressText(t('moneySetup.sources.find'));
  await pressText(t('captureSetup.disclosure.agree'));
}
