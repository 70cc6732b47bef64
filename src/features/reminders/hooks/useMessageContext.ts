import { useMemo } from 'react';

import { useFormatter, useTranslation } from '@/i18n';
import { usePreferences } from '@/preferences';
import type { MessageContext } from '../services/reminder';

export function useMessageContext(): MessageContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  return useMemo(() => ({ t, formatter, areAmountsHidden }), [t, formatter, areAmountsHidden]);
}
