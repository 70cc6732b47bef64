import type { PeriodUnit } from '@safi/core/calendar';
import type { Language } from '@safi/core/records';
import { createContext, useContext, useMemo } from 'react';

import { usePreferences } from '@/preferences';
import { createTranslator, type Translator } from './translator';

/** What the active ledger's pay period is called. */
export const PeriodUnitContext = createContext<PeriodUnit | undefined>(undefined);

/** Pass `periodUnit` where the words are about another schedule than the active ledger's. */
export function useTranslation(periodUnit?: PeriodUnit): { t: Translator; language: Language } {
  const language = usePreferences((preferences) => preferences.language);
  const ledgerUnit = useContext(PeriodUnitContext);
  const unit = periodUnit ?? ledgerUnit;
  return { t: useMemo(() => createTranslator(language, unit), [language, unit]), language };
}
