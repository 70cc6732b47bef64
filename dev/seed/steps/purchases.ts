import { addDays, getInstant, MINUTE_MS, type LocalDate } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { createRandom } from '../random';
import { listHistoryDates, SEED_TIME_ZONE, type SeedContext } from '../seedContext';
import { generatePurchase, planSeedTransaction, type SeedTransaction } from '../seedTransaction';

const CAPTURED_PURCHASE_COUNT = 12;
const PURCHASE_TIMES = ['12:00', '18:00'];

/** The date is the seed, so a past day keeps its purchases as `now` advances. */
function generateDayPurchases(date: LocalDate): SeedTransaction[] {
  const random = createRandom(date);
  return PURCHASE_TIMES.slice(-random.nextInteger(1, 2)).map((time, index) => ({
    ...generatePurchase(random),
    id: `purchase_${date}_${index}`,
    occurredAt: getInstant(date, time, SEED_TIME_ZONE) + random.nextInteger(-150, 150) * MINUTE_MS,
  }));
}

/** Returns the purchases before yesterday, split into the newest debit card ones, which arrive as texts, and the rest. */
export function generatePurchases(context: SeedContext): Record<'captured' | 'direct', SeedTransaction[]> {
  const yesterday = addDays(context.today, -1);
  const purchases = listHistoryDates(context)
    .filter((date) => date < yesterday)
    .flatMap(generateDayPurchases);
  const captured = purchases.filter(({ walletId }) => walletId === WALLET_IDS.bank).slice(-CAPTURED_PURCHASE_COUNT);
  return { captured, direct: purchases.filter((purchase) => !captured.includes(purchase)) };
}

export function seedPurchases(context: SeedContext): RecordChange[] {
  return generatePurchases(context).direct.map((purchase) => planSeedTransaction(context.data, purchase));
}
