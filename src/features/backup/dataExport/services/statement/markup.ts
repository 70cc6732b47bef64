import type { ExportEntry } from '@safi/core/backup';
import { escapeHtml } from '@safi/core/primitives';

import type { Formatter } from '@/i18n/formatter';
import type { Translator } from '@/i18n/translator';
import type { EntryText } from '../describeEntry';

export interface StatementContext {
  t: Translator;
  formatter: Formatter;
  describeEntry: (entry: ExportEntry) => EntryText;
  rangeLabel: string;
}

export const FULL_FRACTION = { fraction: 'always' } as const;

/** The number of digits that an amount column holds at the full font size. */
const FULL_SIZE_DIGIT_COUNT = 10;

/** Escapes `text` and isolates its direction. */
export function renderText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

export function renderCell(text: string, className = ''): string {
  return `<td class="${className}"><div class="clamped">${renderText(text)}</div></td>`;
}

/** Shrinks a long `amount` to its column, so that it never wraps. */
export function renderAmountCell(amount: string, className = ''): string {
  const digitCount = Math.max(amount.replace(/\D/g, '').length, FULL_SIZE_DIGIT_COUNT);
  const sizePercent = Math.floor((FULL_SIZE_DIGIT_COUNT / digitCount) * 100);
  return `<td class="number amount ${className}" style="font-size: ${sizePercent}%">${renderText(amount)}</td>`;
}

export function renderHeaderCell(text: string, widthPercent: number, className = ''): string {
  return `<th class="${className}" style="width: ${widthPercent}%">${renderText(text)}</th>`;
}

export function renderTiles(tiles: readonly { label: string; value: string }[]): string {
  const items = tiles.map(
    ({ label, value }) =>
      `<div class="tile"><span class="secondary">${renderText(label)}</span><strong>${renderText(value)}</strong></div>`,
  );
  return `<div class="tiles">${items.join('')}</div>`;
}
