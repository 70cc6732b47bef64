import type { AccountData } from '@safi/core/records';

import type { Cutoff, Valuation } from '../valuation';

/** Something that the user owns (positive) or owes (negative). */
export interface Holding extends Valuation {
  name: string;
  requiresPro?: boolean;
}

/** Lists the holdings of one kind as they stood at `cutoff`. */
export type NetWorthPart = (data: AccountData, cutoff: Cutoff) => Holding[];
