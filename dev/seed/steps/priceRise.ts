import { addDays, addMonths, getInstant } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { SEED_TIME_ZONE, type SeedContext } from '../seedContext';
import { planSeedTransaction } from '../seedTransaction';

/** A month apart, newest first. */
const NETFLIX_CHARGES_MINOR = [240_00, 200_00, 200_00, 200_00, 200_00, 200_00];

/** A subscription whose price rose two days ago. */
export function seedPriceRise({ data, today }: SeedContext): RecordChange[] {
  return NETFLIX_CHARGES_MINOR.map((amountMinor, monthsAgo) => {
    const date = addMonths(addDays(today, -2), -monthsAgo);
    return planSeedTransaction(data, {
      id: `netflix_${date}`,
      merchant: 'Netflix',
      categoryId: 'entertainment',
      walletId: WALLET_IDS.card,
      amountMinor,
      occurredAt: getInstant(date, '22:30', SEED_TIME_ZONE),
    });
  });
}
