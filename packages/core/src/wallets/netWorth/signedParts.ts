import type { NetWorthPart } from './holding';

/** Keeps the holdings that the user owns or is owed, and those whose amount is unknown. */
export function createAssetPart(listHoldings: NetWorthPart): NetWorthPart {
  return (data, cutoff) => listHoldings(data, cutoff).filter(({ amountMinor = 0 }) => amountMinor >= 0);
}

/** Keeps the holdings that the user owes. */
export function createLiabilityPart(listHoldings: NetWorthPart): NetWorthPart {
  return (data, cutoff) => listHoldings(data, cutoff).filter(({ amountMinor = 0 }) => amountMinor < 0);
}
