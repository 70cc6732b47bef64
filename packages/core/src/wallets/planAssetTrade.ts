import type { Instant, LocalDate } from '@safi/core/calendar';
import { findCapturedDuplicate } from '@safi/core/capture';
import { buildTransaction, findWallet } from '@safi/core/ledger';
import { getInstantOnDate } from '@safi/core/plans';
import {
  deriveId,
  MAX_UNIT_HISTORY_LENGTH,
  type AccountData,
  type Draft,
  type RecordChange,
  type Wallet,
} from '@safi/core/records';

/** A purchase or a sale of an asset's units. */
export interface AssetTrade {
  date: LocalDate;
  /** The wallet that paid or received `amountMinor`, which is in the asset's currency. */
  payment?: { walletId: string; amountMinor: number };
}

/** Money that is exchanged for an asset is neither spending nor income. */
const OWN_TRANSFER_FIELDS = { type: 'transfer', isOwnTransfer: true, splits: undefined } as const;

/**
 * Saves `asset` with its `units` counted from `trade.date`, so that earlier net worth is unchanged. A bank text of that
 * day for the same amount becomes the payment. Throws for an unknown `payment.walletId`.
 */
export function planAssetTrade(
  data: AccountData,
  asset: Draft<Wallet>,
  { date, payment }: AssetTrade,
  now: Instant,
): RecordChange[] {
  const { units = '0', unitHistory = [] } = findWallet(data, asset.id) ?? {};
  if (units === asset.units) return [{ collection: 'wallets', record: asset }];
  const occurredAt = getInstantOnDate(data, date, now);
  const endedAt = Math.max(occurredAt, unitHistory.at(-1)?.endedAt ?? 0);
  const record = { ...asset, unitHistory: [...unitHistory, { units, endedAt }].slice(-MAX_UNIT_HISTORY_LENGTH) };
  if (!payment) return [{ collection: 'wallets', record }];

  const wallet = findWallet(data, payment.walletId);
  if (!wallet) throw new RangeError(`payment.walletId "${payment.walletId}" is not in the ledger`);
  const isPurchase = Number(asset.units) > Number(units);
  const entry = buildTransaction(data, {
    id: deriveId('assetTrade', asset.id, now),
    type: isPurchase ? 'expense' : 'income',
    direction: isPurchase ? 'debit' : 'credit',
    categoryId: isPurchase ? 'other' : 'otherIncome',
    amountMinor: payment.amountMinor,
    currency: asset.currency,
    note: asset.name,
    source: 'manual',
    occurredAt,
    wallet,
  });
  const captured = findCapturedDuplicate(data, entry);
  return [
    { collection: 'wallets', record },
    {
      collection: 'transactions',
      record: { ...(captured?.localDate === date ? captured : entry), ...OWN_TRANSFER_FIELDS },
    },
  ];
}
