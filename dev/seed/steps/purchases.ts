import { addDays, getInstant, getWeekday, HOUR_MS, MINUTE_MS, type LocalDate } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';

import { WALLET_IDS } from '../data/wallets';
import { createRandom } from '../random';
import { listHistoryDates, SEED_TIME_ZONE, type SeedContext } from '../seedContext';
import { generatePurchase, planSeedTransaction, type SeedTransaction } from '../seedTransaction';

const CAPTURED_PURCHASE_COUNT = 13;
const FRIDAY = 5;
const WEEKLY_GROCERIES = { merchant: 'Seoudi Market', categoryId: 'groceries', walletId: WALLET_IDS.bank };

/** The date is the seed, so a past day keeps its purchases as `now` advances. */
function generateDayPurchases(date: LocalDate): SeedTransaction[] {
  const random = createRandom(date);
  const purchases = Array.from({ length: random.pickValue([1, 1, 2]) }, () => generatePurchase(random));
  if (getWeekday(date) === FRIDAY)
    purchases[0] = { ...WEEKLY_GROCERIES, amountMinor: random.generateInteger(520, 860) * 100 };
  const noonAt = getInstant(date, '12:00', SEED_TIME_ZONE);
  return purchases.map((purchase, index) => ({
    ...purchase,
    id: `purchase_${date}_${index}`,
    occurredAt: noonAt + index * 5 * HOUR_MS + random.generateInteger(0, 240) * MINUTE_MS,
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
