import type { Instant } from '@safi/core/calendar';
import { checkBalance, planBalanceFix } from '@safi/core/capture';
import { buildTransaction, findWallet, getWalletBalance } from '@safi/core/ledger';
import type { AccountData, RecordChange } from '@safi/core/records';

interface BalanceAdjustment {
  transactionId: string;
  walletId: string;
  /** The real balance, in the wallet's currency. */
  balanceMinor: number;
}

/**
 * Brings the wallet to `balanceMinor` without spending or income.
 * An open difference from the bank is settled at its own time, so the balance check does not offer to add it again.
 */
export function planAdjustBalance(data: AccountData, adjustment: BalanceAdjustment, now: Instant): RecordChange[] {
  const { transactionId, walletId, balanceMinor } = adjustment;
  const wallet = findWallet(data, walletId);
  if (!wallet) throw new RangeError(`walletId "${walletId}" is unknown`);
  const changeMinor = balanceMinor - getWalletBalance(data, wallet);
  if (changeMinor === 0) return [];

  // Bank texts describe only the wallets of the personal ledger.
  const check = data.ledger.isShared ? undefined : checkBalance(data, wallet);
  const fix = { kind: 'adjustment', transactionId: `${transactionId}_bank`, walletId } as const;
  const fixChanges = check ? planBalanceFix(data, fix) : [];
  const remainderMinor = changeMinor - (check?.status === 'differs' ? check.differenceMinor : 0);
  if (remainderMinor === 0) return fixChanges;

  const record = buildTransaction(data, {
    id: transactionId,
    wallet,
    type: 'adjustment',
    direction: remainderMinor > 0 ? 'credit' : 'debit',
    amountMinor: Math.abs(remainderMinor),
    currency: wallet.currency,
    occurredAt: Math.max(now, wallet.openingBalanceAt, check ? check.checkedAt + 1 : now),
    categoryId: remainderMinor > 0 ? 'otherIncome' : 'other',
    source: 'manual',
  });
  return [...fixChanges, { collection: 'transactions', record }];
}
