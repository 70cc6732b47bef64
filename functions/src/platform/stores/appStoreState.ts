import {
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { instantSchema } from '@safi/core/records';

import type { SubscriptionState } from '../../billing/storeApi';

export function getAppStoreState(
  status: Status | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): Omit<SubscriptionState, 'period'> {
  if (transaction.revocationDate !== undefined) return { status: 'ended', endsAt: transaction.revocationDate };

  const endsAt = instantSchema.parse(transaction.expiresDate);
  switch (status) {
    case Status.ACTIVE:
      return { status: renewal.autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'cancelled', endsAt };
    case Status.BILLING_GRACE_PERIOD:
      return { status: 'gracePeriod', endsAt: renewal.gracePeriodExpiresDate ?? endsAt };
    case Status.BILLING_RETRY:
      return { status: 'suspended', endsAt };
    default:
      return { status: 'ended', endsAt };
  }
}
