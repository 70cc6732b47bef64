import type { AccountData, ParsedAlert } from '@safi/core/records';
import { findCategoryIdByName } from '@safi/core/reference';

import type { ImportRow } from './parseStatementRow';

/** Gives `parsed` the category that the file names, if the ledger has it. A bank's "Other" says nothing. */
export function applyRowCategory(data: AccountData, parsed: ParsedAlert, { categoryName }: ImportRow): ParsedAlert {
  if (categoryName === undefined || parsed.categoryId !== undefined) return parsed;
  const kind = parsed.direction === 'debit' || parsed.isRefund ? 'expense' : 'income';
  const categoryId = findCategoryIdByName(data, categoryName, kind);
  return categoryId === undefined || categoryId === 'other' ? parsed : { ...parsed, categoryId };
}
