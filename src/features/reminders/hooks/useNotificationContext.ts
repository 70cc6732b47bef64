import { useMemo } from 'react';

import { useAreExternalAmountsHidden } from '@/features/account';
import { createFormatter, useTimeZone, useTranslation } from '@/i18n';
import { usePreferences } from '@/preferences';
import { useServices } from '@/services/services';
import type { MessageContext } from '../services/reminder';

/** The context of a message that the system shows, outside the app lock. */
export function useNotificationContext(): MessageContext {
  const { t } = useTranslation();
  const { getNow } = useServices().clock;
  const language = usePreferences((preferences) => preferences.language);
  const timeZone = useTimeZone();
  const areAmountsHidden = useAreExternalAmountsHidden();
  return useMemo(
    () => ({ t, areAmountsHidden, formatter: createFormatter({ language, areAmountsHidden, timeZone, getNow }) }),
    [t, areAmountsHidden, language, timeZone, getNow],
  );
}
