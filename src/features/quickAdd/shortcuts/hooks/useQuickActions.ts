import { useEffect } from 'react';

import { createErrorReporter } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { listQuickActions } from '../listQuickActions';

/** Keeps the app icon's menu in the app language. A failed update is retried at the next start. */
export function useQuickActions(): void {
  const { quickActions } = useServices();
  const { t } = useTranslation();

  useEffect(() => {
    quickActions.setActions(listQuickActions(t)).catch(createErrorReporter('setQuickActions'));
  }, [quickActions, t]);
}
