import type { Instant } from '@safi/core/calendar';
import type { AccountData, RenewalStatus } from '@safi/core/records';

/** `active` is Pro without a store subscription. `endsAt` is the end of the current or last paid period. */
export type PlanStatus = { kind: 'free' } | { kind: RenewalStatus | 'active' | 'lapsed'; endsAt: Instant };

/** True while the server-written entitlement is Pro and unexpired. */
export function hasPro({ entitlement }: Pick<AccountData, 'entitlement'>, now: Instant): boolean {
  return entitlement?.plan === 'pro' && (entitlement.proExpiresAt ?? 0) > now;
}

export function getPlanStatus({ entitlement }: Pick<AccountData, 'entitlement'>, now: Instant): PlanStatus {
  if (entitlement?.proExpiresAt === undefined) return { kind: 'free' };
  const { subscription, proExpiresAt } = entitlement;
  const endsAt = subscription?.endsAt ?? proExpiresAt;
  return { kind: hasPro({ entitlement }, now) ? (subscription?.status ?? 'active') : 'lapsed', endsAt };
}
