import { parseDecimal, type TextSpan } from '@safi/core/language';
import { formatDecimal, type Money } from '@safi/core/money';
import { getEntryChanges, type TransactionEntry } from '@safi/core/transactions';

import type { QuickAddItem } from './parsing/parseQuickAdd';
import { getEditedFields, isEditOfItem, moveEdits, type RowEdit } from './preview/rowEdits';

/** Everything that the user has entered and not yet saved. */
export interface QuickAddDraft {
  text: string;
  edits: readonly RowEdit[];
  source: 'manual' | 'voice';
}

export const EMPTY_DRAFT: QuickAddDraft = { text: '', edits: [], source: 'manual' };

const ARABIC_LETTER = /[\u0621-\u064a]/;

function getListSeparator(text: string): string {
  return ARABIC_LETTER.test(text) ? '، ' : ', ';
}

function replaceRange(draft: QuickAddDraft, range: TextSpan, replacement: string): QuickAddDraft {
  return {
    ...draft,
    text: draft.text.slice(0, range.start) + replacement + draft.text.slice(range.end),
    edits: moveEdits(draft.edits, range, replacement.length),
  };
}

/** Takes `text` as one replacement between the start and the end that it shares with `draft.text`. */
export function changeDraftText(draft: QuickAddDraft, text: string): QuickAddDraft {
  if (text === '') return EMPTY_DRAFT;
  const sharedLength = Math.min(draft.text.length, text.length);
  let start = 0;
  while (start < sharedLength && draft.text[start] === text[start]) start += 1;
  let suffixLength = 0;
  while (start + suffixLength < sharedLength && draft.text.at(-1 - suffixLength) === text.at(-1 - suffixLength))
    suffixLength += 1;
  const range = { start, end: draft.text.length - suffixLength };
  return replaceRange(draft, range, text.slice(start, text.length - suffixLength));
}

export function appendDraftText(draft: QuickAddDraft, text: string): QuickAddDraft {
  const separator = draft.text.trim() === '' ? '' : getListSeparator(text);
  return { ...draft, text: draft.text.trimEnd() + separator + text };
}

/** Records the difference between the row's form as it opened and as it was submitted. */
export function editItem(
  draft: QuickAddDraft,
  item: QuickAddItem,
  initial: TransactionEntry,
  submitted: TransactionEntry,
): QuickAddDraft {
  const changes = { ...getEditedFields(draft.edits, item), ...getEntryChanges(initial, submitted) };
  // A category belongs to one kind, so later typing must change neither without the other.
  const classification = (changes.kind ?? changes.categoryId) && {
    kind: submitted.kind,
    categoryId: submitted.categoryId,
  };
  const otherEdits = draft.edits.filter((edit) => !isEditOfItem(edit, item));
  return { ...draft, edits: [...otherEdits, { span: item.span, item, changes: { ...changes, ...classification } }] };
}

/** Writes `money` into the text, in place of an invalid amount or after the item's words. */
export function setItemAmount(draft: QuickAddDraft, { amount, span }: QuickAddItem, money: Money): QuickAddDraft {
  const digits = parseDecimal(formatDecimal(money.amountMinor, money.currency)) ?? '';
  if (!amount) return replaceRange(draft, { start: span.end, end: span.end }, ` ${digits}`);
  return replaceRange(draft, amount.span, amount.currencies.length > 0 ? `${digits} ${money.currency}` : digits);
}

/** Replaces the separator with one that does not split: "fish & chips", "فول وطعمية". */
export function joinItems(draft: QuickAddDraft, item: QuickAddItem, nextItem: QuickAddItem): QuickAddDraft {
  const conjunction = ARABIC_LETTER.test(draft.text.charAt(nextItem.span.start)) ? ' و' : ' & ';
  return replaceRange(draft, { start: item.span.end, end: nextItem.span.start }, conjunction);
}

/** Rewrites the text with only `items`. Each keeps its edits, and a date that it took from a removed item. */
export function retainItems(draft: QuickAddDraft, items: readonly QuickAddItem[]): QuickAddDraft {
  const sliceText = ({ start, end }: TextSpan): string => draft.text.slice(start, end);
  let keptDraft: QuickAddDraft = { ...draft, text: '', edits: [] };
  for (const item of items) {
    const { span, date } = item;
    const isDateRemoved =
      date && !items.some((kept) => kept.span.start <= date.span.start && date.span.end <= kept.span.end);
    const itemText = isDateRemoved ? `${sliceText(span)} ${sliceText(date.span)}` : sliceText(span);
    const { text } = appendDraftText(keptDraft, itemText);
    const edit = draft.edits.find((candidate) => isEditOfItem(candidate, item));
    const movedEdits = edit ? [{ ...edit, span: { start: text.length - itemText.length, end: text.length } }] : [];
    keptDraft = { ...keptDraft, text, edits: [...keptDraft.edits, ...movedEdits] };
  }
  return keptDraft;
}
