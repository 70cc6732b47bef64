import { requestAnswer } from '@/components';
import type { Translator } from '@/i18n';

/** Asks whether to withdraw what is already shared. Resolves to undefined when the user dismisses the question. */
export function requestWithdrawal(t: Translator, message: string): Promise<boolean | undefined> {
  return requestAnswer({
    title: t('household.stop.title'),
    message,
    confirmLabel: t('household.stop.withdraw'),
    cancelLabel: t('household.stop.keep'),
  });
}
