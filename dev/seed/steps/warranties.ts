import { addMonths } from '@safi/core/calendar';
import { findInPartitions, type RecordChange } from '@safi/core/records';
import { planUpdateTransaction } from '@safi/core/transactions';

import type { SeedContext } from '../seedContext';

const WARRANTY_MONTH_COUNT = 24;

export function seedWarranties({ data }: SeedContext): RecordChange[] {
  const laptop = findInPartitions(data.transactions, 'newLaptop');
  if (!laptop) throw new Error('the transaction "newLaptop" must be seeded before its warranty');
  return planUpdateTransaction(data, laptop.id, { warrantyUntil: addMonths(laptop.localDate, WARRANTY_MONTH_COUNT) });
}
