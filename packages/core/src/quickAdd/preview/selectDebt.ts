import type { Instant } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import { deriveId, MAX_NAME_LENGTH, type AccountData, type Debt, type Draft } from '@safi/core/records';
import { suggestCategoryId, type TransactionEntry } from '@safi/core/transactions';

import type { QuickAddItem } from '../parsing/parseQuickAdd';
import { getPersonKey, listPersonDebts } from '../personDebts';

const UNNAMED_DEBT_NAMES = { en: 'Loan', ar: 'دَين' };

/**
 * Returns the person's newest debt that `item.loan` changes, or for a first loan a new one with a provisional id.
 * Returns undefined for a repayment with no debt, after an edit of the kind, and for a member, who cannot write debts.
 */
export function selectDebt(
  data: AccountData,
  item: QuickAddItem,
  { kind, merchant = '', currency }: TransactionEntry,
  now: Instant,
): Draft<Debt> | undefined {
  if (!item.loan || kind !== item.kind || !isLedgerOwner(data)) return undefined;
  const { direction, isRepayment, personName } = item.loan;
  const statedName = merchant === item.description ? personName.slice(0, MAX_NAME_LENGTH) : merchant;
  if (isRepayment) return listPersonDebts(data.debts, statedName, direction)[0];

  const name = statedName || UNNAMED_DEBT_NAMES[data.profile.language];
  const existingDebt = listPersonDebts(data.debts, name, direction).find((debt) => debt.currency === currency);
  const id = deriveId(direction, getPersonKey(name), currency);
  return existingDebt ?? { id, ledgerId: data.ledger.id, name, direction, currency, createdAt: now };
}

/**
 * Whether a row for which `selectDebt` returns undefined is still a loan or a repayment.
 * A repayment with a category, such as "mortgage repaid 900", pays for something and stays spending.
 */
export function isUntrackedLoan(
  data: AccountData,
  item: QuickAddItem,
  { kind, categoryId }: TransactionEntry,
): boolean {
  if (!item.loan || item.loan.isAmbiguous || kind !== item.kind || kind === 'transfer') return false;
  return !item.loan.isRepayment || categoryId === suggestCategoryId(data, kind, '');
}
