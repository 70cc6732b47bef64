import type { ParsedAlert } from '@safi/core/records';

export interface DirectionReading {
  direction: ParsedAlert['direction'];
  isCertain: boolean;
}

export const DEBIT: DirectionReading = { direction: 'debit', isCertain: true };
export const CREDIT: DirectionReading = { direction: 'credit', isCertain: true };
export const LIKELY_DEBIT: DirectionReading = { direction: 'debit', isCertain: false };
export const LIKELY_CREDIT: DirectionReading = { direction: 'credit', isCertain: false };
