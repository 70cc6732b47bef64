import type { LocalDate } from '@safi/core/calendar';
import type { RatePair } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Debt } from '@safi/core/records';

import { getCurrentCutoff } from '../valuation';
import { listDebtHoldings } from './planHoldings';

/** Positive amounts in the ledger's currency, without the amounts that wait for `missingRates`. */
export type DebtTotals = Record<Debt['direction'], number> & { missingRates: RatePair[] };

export function getDebtTotals(data: AccountData, today: LocalDate): DebtTotals {
  const holdings = listDebtHoldings(data, getCurrentCutoff(today));
  return {
    owedToMe: sumBy(holdings, ({ ledgerMinor = 0 }) => Math.max(0, ledgerMinor)),
    iOwe: sumBy(holdings, ({ ledgerMinor = 0 }) => Math.max(0, -ledgerMinor)),
    missingRates: holdings.flatMap(({ missingRate }) => missingRate ?? []),
  };
}
