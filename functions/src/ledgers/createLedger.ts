import { ApiError, MAX_OWNED_LEDGER_COUNT, type RequestOf } from '@safi/core/api';
import { DAY_MS } from '@safi/core/calendar';
import { deriveId, type RecordChange } from '@safi/core/records';

import type { CallableHandler } from '../shared/callableHandler';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { requirePro } from '../shared/requirePro';
import { commitServerChanges } from '../shared/serverRecords';

const CREATION_LIMIT: RateLimit = { name: 'createLedger', maxRequestCount: 10, windowMs: DAY_MS };

/** Members cannot create a wallet, so the ledger starts with one. */
function planLedger(ledgerId: string, userId: string, request: RequestOf<'createLedger'>): RecordChange[] {
  const { name, currency, timeZone, monthStartDay, paySchedules, displayName, walletName } = request;
  const membership = { ownerId: userId, memberIds: [userId], memberNames: [{ userId, displayName }], isShared: true };
  return [
    {
      collection: 'ledgers',
      record: { id: ledgerId, name, currency, timeZone, monthStartDay, paySchedules, ...membership },
    },
    {
      collection: 'wallets',
      record: {
        id: deriveId(ledgerId, 'firstWallet'),
        ledgerId,
        name: walletName,
        type: 'cash',
        currency,
        openingBalanceMinor: 0,
        openingBalanceAt: 0,
        senderPatterns: [],
        last4: [],
        archived: false,
      },
    },
  ];
}

export const createLedger: CallableHandler<'createLedger'> = async (request, { userId }, services) => {
  const { database, getNow } = services;
  await requirePro(services, userId);
  await enforceRateLimit(services, CREATION_LIMIT, userId);

  const ledgerId = `shared_${deriveId(userId, request.requestId)}`;
  const ownedLedgers = await database.listDocuments('ledgers', { field: 'ownerId', operator: '==', value: userId });
  const otherLedgers = ownedLedgers.filter(({ id, data }) => data.isShared && id !== ledgerId);
  if (otherLedgers.length >= MAX_OWNED_LEDGER_COUNT) throw new ApiError('tooManyLedgers');

  await database.runTransaction(async (transaction) => {
    if (await transaction.getDocument(`ledgers/${ledgerId}`)) return;
    await commitServerChanges(transaction, planLedger(ledgerId, userId, request), { userId, now: getNow() });
  });
  return { ledgerId };
};
