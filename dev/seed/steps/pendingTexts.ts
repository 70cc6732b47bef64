import { getLocalTime } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';

import { planSeedCapture } from '../seedCapture';
import { getPastInstant, SEED_TIME_ZONE, type SeedContext } from '../seedContext';

/** Three texts wait in the Review Inbox: a purchase, a withdrawal in Arabic, and a transfer from an unknown wallet. */
export function seedPendingTexts(context: SeedContext): RecordChange[] {
  const { data, today } = context;
  const purchaseAt = getPastInstant(context, 0, '09:12');
  const [, month, day] = today.split('-');
  const purchaseTime = `${day}/${month} at ${getLocalTime(purchaseAt, SEED_TIME_ZONE)}`;
  return [
    planSeedCapture('CIB', `Your card 4417 was charged EGP 644.50 at SEOUDI MARKET on ${purchaseTime}.`, purchaseAt),
    planSeedCapture('CIB', 'تم سحب 2000 جم من بطاقتك 4417 عبر الصراف الآلي', getPastInstant(context, 0, '08:50')),
    planSeedCapture('', 'Transfer of EGP 450 sent to KARIM A', getPastInstant(context, 0, '08:30')),
    { collection: 'intakeStatuses', record: { id: data.profile.id, lastReceivedAt: purchaseAt } },
  ];
}
