import { getLocalDate, type Instant } from '@safi/core/calendar';
import { findWallet, UNTRACKED_DEBT_ID } from '@safi/core/ledger';
import { MAX_AMOUNT_MINOR, type Money } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Debt, Draft, Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import { buildNewTransaction, suggestCategoryId, type TransactionEntry } from '@safi/core/transactions';
import { includeCashWallet } from '@safi/core/wallets';

import type { QuickAddDraft } from '../draft';
import { parseQuickAdd, type QuickAddItem } from '../parsing/parseQuickAdd';
import { buildItemEntry, type QuickAddError } from './buildItemEntry';
import { getEditedFields } from './rowEdits';
import { isUntrackedLoan, selectDebt } from './selectDebt';

export interface EntryRow {
  item: QuickAddItem;
  /** Its wallet is in `includeCashWallet(data)`. Saving replaces its id. */
  transaction: Draft<Transaction>;
  /** The debt that saving creates for `transaction.link`. */
  newDebt?: Draft<Debt>;
  error?: undefined;
}

export interface ErrorRow {
  item: QuickAddItem;
  transaction?: undefined;
  newDebt?: undefined;
  error: QuickAddError;
}

export type QuickAddRow = EntryRow | ErrorRow;

function hasValidWallets(data: AccountData, { walletId, counterpartWalletId }: TransactionEntry): boolean {
  const areKnown = [walletId, counterpartWalletId].every((id) => id === undefined || findWallet(data, id));
  return areKnown && walletId !== counterpartWalletId;
}

/** Skips an edited wallet or category that `data` lacks, because the ledger can change under a draft. */
function applyEditedFields(
  data: AccountData,
  entry: TransactionEntry,
  fields: Partial<TransactionEntry>,
): TransactionEntry {
  const { walletId, counterpartWalletId, billedMinor, feeMinor, counterpartAmountMinor, ...otherFields } = fields;
  const editedEntry = { ...entry, ...(hasValidWallets(data, { ...entry, ...fields }) ? fields : otherFields) };
  const { kind, categoryId, merchant = '' } = editedEntry;
  if (getCategory(data, categoryId).id === categoryId) return editedEntry;
  return { ...editedEntry, categoryId: suggestCategoryId(data, kind, merchant) };
}

/** Returns one row per item of `draft.text`, with the user's edits applied. */
export function previewQuickAdd(data: AccountData, draft: QuickAddDraft, now: Instant): QuickAddRow[] {
  const previewData = includeCashWallet(data);
  return parseQuickAdd(data, draft.text, getLocalDate(now, data.ledger.timeZone)).map((item, index) => {
    const parsedEntry = buildItemEntry(data, item, now);
    if (typeof parsedEntry === 'string') return { item, error: parsedEntry };
    const entry = applyEditedFields(previewData, parsedEntry, getEditedFields(draft.edits, item));
    const transaction = {
      ...buildNewTransaction(previewData, { id: `row${index}`, entry }, now),
      source: draft.source,
    };
    const debt = selectDebt(data, item, entry, now);
    if (!debt && !isUntrackedLoan(data, item, entry)) return { item, transaction };
    const newDebt = data.debts.some(({ id }) => id === debt?.id) ? undefined : debt;
    return {
      item,
      newDebt,
      transaction: { ...transaction, tripId: undefined, link: { kind: 'debt', id: debt?.id ?? UNTRACKED_DEBT_ID } },
    };
  });
}

/** Returns undefined where a sum would mislead: for mixed currencies, or for spending together with income. */
export function sumRows(rows: readonly QuickAddRow[]): Money | undefined {
  const transactions = rows.flatMap(({ transaction }) => transaction ?? []);
  const [first] = transactions;
  if (!first || transactions.some(({ currency, type }) => currency !== first.currency || type !== first.type))
    return undefined;
  const amountMinor = sumBy(transactions, (transaction) => transaction.amountMinor);
  return amountMinor <= MAX_AMOUNT_MINOR ? { amountMinor, currency: first.currency } : undefined;
}
