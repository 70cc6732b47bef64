import { showToast } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { getErrorMessageKey } from '../errorMessages';

/** Returns a rejection handler that says why the server refused. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) => {
    reportError('changeSharedLedger', error);
    showToast({ message: t(getErrorMessageKey(error)), kind: 'error' });
  };
}
