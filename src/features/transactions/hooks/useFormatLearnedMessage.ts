import { useTranslation } from '@/i18n';

/** Returns a function that appends to `message` that a rule was made for `subject`, a merchant or an account. */
export function useFormatLearnedMessage(): (message: string, subject: string | undefined) => string {
  const { t } = useTranslation();
  return (message, subject) =>
    subject === undefined ? message : t('transactions.learning.remembered', { message, subject });
}
