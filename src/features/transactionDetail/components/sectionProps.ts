import type { Transaction } from '@safi/core/records';

export interface SectionProps {
  transaction: Transaction;
}
