import type { Instant } from '@safi/core/calendar';
import { findWallet, isOwnMovement } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import { createBatch, findLiveTransaction } from '../batch/batch';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { routeWallet } from '../routing/routeWallet';
import { getRuleKey, type MerchantCorrection } from './merchantRules';
import { findSourceCapture, getMerchantCorrection } from './planLearnCorrection';

const groupByRuleKey = memoizeByPartition(({ records }: MonthPartition<Draft<Capture>>) =>
  groupBy(records.filter(isParsedCapture), ({ parsed }) => getRuleKey(parsed.merchant)),
);

/** As for a later capture, the text's own digits and sender outrank the corrected wallet. */
function chooseWalletId(
  data: AccountData,
  transaction: Draft<Transaction>,
  capture: ParsedCapture,
  walletId?: string,
): string {
  if (walletId === undefined) return transaction.walletId;
  const { wallet } = routeWallet(data, { ...capture, walletId: undefined }, walletId);
  const canMove = wallet?.id === walletId && wallet.currency === findWallet(data, transaction.walletId)?.currency;
  return canMove ? walletId : transaction.walletId;
}

function chooseCategoryId(
  data: AccountData,
  transaction: Draft<Transaction>,
  categoryId = transaction.categoryId,
): string {
  const isSameKind = getCategory(data, categoryId).kind === getCategory(data, transaction.categoryId).kind;
  return isSameKind ? categoryId : transaction.categoryId;
}

/** Returns one change for each other captured transaction of the merchant that `correction` alters. */
export function planApplyToEarlier(
  data: AccountData,
  corrected: Draft<Transaction>,
  correction: MerchantCorrection,
  now: Instant,
): RecordChange[] {
  const ruleKey = getRuleKey(findSourceCapture(data, corrected)?.parsed.merchant);
  if (ruleKey === '') return [];
  const batch = createBatch(data, now);
  return data.captures
    .flatMap((partition) => groupByRuleKey(partition).get(ruleKey) ?? [])
    .flatMap((capture): RecordChange[] => {
      const transaction = findLiveTransaction(batch, capture.transactionId);
      if (transaction?.captureId !== capture.id || transaction.id === corrected.id || isOwnMovement(transaction))
        return [];
      const record = {
        ...transaction,
        merchant: correction.displayName ?? transaction.merchant,
        categoryId: chooseCategoryId(data, transaction, correction.categoryId),
        walletId: chooseWalletId(data, transaction, capture, correction.walletId),
      };
      return getMerchantCorrection(transaction, record) ? [{ collection: 'transactions', record }] : [];
    });
}
