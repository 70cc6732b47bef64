import type { BillSource } from './bill';

/** One source per kind of bill. A source imports only types from this directory. */
export const BILL_SOURCES: readonly BillSource[] = [];
