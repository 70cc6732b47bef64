import type { TextSpan } from '@safi/core/language';
import type { TransactionEntry } from '@safi/core/transactions';

import type { QuickAddItem } from '../parsing/parseQuickAdd';

/** What the user changed in one row of the preview. */
export interface RowEdit {
  /** Follows the row's words through later typing. */
  span: TextSpan;
  /** The item at the time of the edit. */
  item: QuickAddItem;
  changes: Partial<TransactionEntry>;
}

interface StatedPart {
  readPart: (item: QuickAddItem) => unknown;
  fields: readonly (keyof TransactionEntry)[];
}

/** Each part of the text, with the fields that follow it again when it is retyped. */
const STATED_PARTS: readonly StatedPart[] = [
  {
    readPart: ({ amount }) => [amount?.digits, amount?.currencies],
    fields: ['amountMinor', 'currency', 'billedMinor', 'counterpartAmountMinor'],
  },
  {
    readPart: ({ wallet, destinationWallet }) => [wallet, destinationWallet],
    fields: ['walletId', 'billedMinor', 'feeMinor', 'counterpartWalletId', 'counterpartAmountMinor'],
  },
  { readPart: ({ kind }) => kind, fields: ['kind', 'categoryId', 'transferDirection'] },
  { readPart: ({ description }) => description, fields: ['merchant'] },
  { readPart: ({ date }) => date?.value, fields: ['date'] },
  { readPart: ({ time }) => time, fields: ['time'] },
];

/** When typing splits an edited row in two, the edit stays with the part that has its last character. */
export function isEditOfItem(edit: RowEdit, { span }: QuickAddItem): boolean {
  // Deleting a row's last word leaves a space at the end of the edit's span.
  return span.start < edit.span.end && edit.span.end <= span.end + 1;
}

/** Returns the edited fields of `item`, except those whose words the user has retyped since. */
export function getEditedFields(edits: readonly RowEdit[], item: QuickAddItem): Partial<TransactionEntry> {
  const edit = edits.find((candidate) => isEditOfItem(candidate, item));
  if (!edit) return {};
  const retypedFields: string[] = STATED_PARTS.filter(
    ({ readPart }) => JSON.stringify(readPart(edit.item)) !== JSON.stringify(readPart(item)),
  ).flatMap(({ fields }) => fields);
  return Object.fromEntries(Object.entries(edit.changes).filter(([field]) => !retypedFields.includes(field)));
}

/** Moves `edits` after `range` is replaced. An edit ends when one replacement takes most of its row's words. */
export function moveEdits(edits: readonly RowEdit[], range: TextSpan, insertedLength: number): RowEdit[] {
  const shift = insertedLength - (range.end - range.start);
  return edits.flatMap((edit) => {
    const { start, end } = edit.span;
    const replacedLength = Math.min(end, range.end) - Math.max(start, range.start);
    if (replacedLength > (end - start) / 2) return [];
    const span = {
      start: start < range.start ? start : Math.max(start, range.end) + shift,
      end: end > range.end ? end + shift : Math.min(end, range.start),
    };
    return { ...edit, span };
  });
}
