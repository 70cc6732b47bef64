import { buildTransaction, findObservation, planObservation, type TransactionInput } from '@safi/core/ledger';
import { calculateRate } from '@safi/core/money';
import { memoizeByText } from '@safi/core/primitives';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, type AccountData, type RecordChange } from '@safi/core/records';
import { categorizeMerchant, getCategory } from '@safi/core/reference';

import { getAccountKey, getEntryChange, type AppEntry, type AppExport } from '../appExport';
import { findExportImportId } from '../importIds';
import type { ExportChoices } from './choices';
import { getEntryTransactionId } from './findRecordedEntries';
import type { AccountMapping } from './mapAccounts';
import { getCategoryKind } from './mapCategories';
import { previewAppExport, type AppExportPreview, type ExportMovement } from './previewAppExport';

function getTexts(entry: AppEntry): Pick<TransactionInput, 'merchant' | 'note'> {
  const { title, note, category, subcategory = '' } = entry;
  // An export fills an empty title with the note or the category.
  const merchant = title === note || title === category || title === '' ? subcategory : title;
  return {
    merchant: merchant.slice(0, MAX_NAME_LENGTH) || undefined,
    note: note.slice(0, MAX_NOTE_LENGTH) || undefined,
  };
}

/** The app's own conversion gives the rate, so past totals stay as the user knew them. */
function getAmounts(
  entry: AppEntry,
  ledgerCurrency: string,
): Pick<TransactionInput, 'amountMinor' | 'currency' | 'billedMinor' | 'fxRate' | 'fxCurrency'> {
  const { original, converted } = entry;
  const billedMinor = Math.abs(entry.amountMinor);
  const price = original ?? { amountMinor: billedMinor, currency: entry.currency };
  const hasRate = converted?.currency === ledgerCurrency && price.currency !== ledgerCurrency;
  return {
    ...price,
    billedMinor,
    ...(hasRate && { fxRate: calculateRate(price, converted), fxCurrency: ledgerCurrency }),
  };
}

function createCategoryChooser(data: AccountData, { categories }: AppExportPreview): (entry: AppEntry) => string {
  const mappedIds = new Map(
    categories.flatMap(({ entries, category }) => entries.map((entry) => [entry, category.id])),
  );
  const categorizeTitle = memoizeByText(
    (title) => categorizeMerchant(title, data.profile.country).categoryId ?? 'other',
  );
  return (entry) => {
    const kind = getCategoryKind(entry);
    const categoryId = mappedIds.get(entry) ?? (kind ? categorizeTitle(entry.title || entry.note) : 'other');
    if (mappedIds.has(entry) || getCategory(data, categoryId).kind === kind) return categoryId;
    return kind === 'income' ? 'otherIncome' : 'other';
  };
}

function planTransactions(data: AccountData, preview: AppExportPreview): RecordChange[] {
  const wallets = new Map(preview.accounts.map(({ key, wallet }) => [key, wallet]));
  const chooseCategoryId = createCategoryChooser(data, preview);

  function planTransaction({ entry, counterpart }: ExportMovement): RecordChange[] {
    const wallet = wallets.get(getAccountKey(entry));
    const counterpartWallet = counterpart && wallets.get(getAccountKey(counterpart));
    // A transfer between two accounts that share one wallet changes nothing.
    if (!wallet || wallet.id === counterpartWallet?.id) return [];
    const { kind, amountMinor } = entry;
    const categoryKind = getCategoryKind(entry);
    const record = buildTransaction(data, {
      id: getEntryTransactionId(preview.importId, entry),
      source: 'import',
      type: categoryKind ?? (kind === 'atm' || kind === 'topup' ? kind : 'transfer'),
      direction: amountMinor < 0 ? 'debit' : 'credit',
      occurredAt: entry.occurredAt,
      wallet,
      counterpartWallet,
      counterpartAmountMinor: counterpart && getEntryChange(counterpart),
      feeMinor: entry.feeMinor,
      categoryId: chooseCategoryId(entry.parts?.[0] ?? entry),
      splits: entry.parts?.map((part) => ({
        categoryId: chooseCategoryId(part),
        amountMinor: Math.abs(part.amountMinor),
      })),
      isRefund: (kind === 'purchase' && amountMinor > 0) || undefined,
      isOwnTransfer: (!categoryKind && !counterpart) || undefined,
      ...getAmounts(entry, data.ledger.currency),
      ...getTexts(entry),
    });
    return [{ collection: 'transactions', record }];
  }

  return preview.newMovements.flatMap(planTransaction);
}

/** An existing wallet takes the file's balance only if it has none, or only the 0 that cash starts with. */
function planWallet(data: AccountData, account: AccountMapping, importId: string): RecordChange[] {
  const { wallet, isNew, balanceMinor, lastEntryAt } = account;
  if (isNew) return [{ collection: 'wallets', record: wallet }];
  const hasBalance = (findObservation(data, wallet, Infinity)?.kind ?? 'assumed') !== 'assumed';
  // The transactions of a wallet from an earlier export already add up to its balance.
  const isFromFullExport = findExportImportId(wallet.id) !== undefined && wallet.openingBalanceMinor !== undefined;
  if (hasBalance || isFromFullExport || balanceMinor === undefined) return [];
  return [
    planObservation(data, {
      walletId: wallet.id,
      kind: 'statement',
      amountMinor: balanceMinor,
      observedAt: lastEntryAt,
      importId,
    }),
  ];
}

/** Adds the wallets, categories and transactions of `appExport` that the ledger lacks. They skip Review. */
export function planAppExport(data: AccountData, appExport: AppExport, choices: ExportChoices): RecordChange[] {
  const preview = previewAppExport(data, appExport, choices);
  const { accounts, categories, importId } = preview;
  const hasOwnWallet = (account: AccountMapping): boolean =>
    accounts.every((other) => other === account || other.wallet.id !== account.wallet.id);
  return [
    ...accounts
      .filter((account) => account.isNew || hasOwnWallet(account))
      .flatMap((account) => planWallet(data, account, importId)),
    ...categories
      .filter(({ isNew }) => isNew)
      .map(({ category }): RecordChange => ({
        collection: 'categories',
        record: { ...category, ledgerId: data.ledger.id },
      })),
    ...planTransactions(data, preview),
  ];
}
