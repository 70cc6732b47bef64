import { DAY_MS } from '@safi/core/calendar';
import type { RecordChange } from '@safi/core/records';

import type { SeedContext } from '../seedContext';

export function seedEntitlement({ data, isPro, now }: SeedContext): RecordChange[] {
  if (!isPro) return [];
  return [
    { collection: 'entitlements', record: { id: data.profile.id, plan: 'pro', proExpiresAt: now + 300 * DAY_MS } },
  ];
}
