import { ApiError } from '@safi/core/api';

import type { CallableHandler } from '../shared/callableHandler';
import { getBillingAccountPath, readBillingAccount } from './billingDocuments';

export const getAccountToken: CallableHandler<'getAccountToken'> = async ({ store }, { userId }, services) => {
  // The app needs the token to start a purchase, so nobody pays for one that cannot be verified.
  if (!services.stores[store].hasCredentials()) throw new ApiError('billingUnavailable', `${store} has no credentials`);

  return services.database.runTransaction(async (transaction) => {
    const account = await readBillingAccount(transaction, userId);
    if (account.accountToken) return { accountToken: account.accountToken };

    const accountToken = crypto.randomUUID();
    transaction.setDocument(getBillingAccountPath(userId), { ...account, accountToken });
    return { accountToken };
  });
};
