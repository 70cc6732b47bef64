import { isBlankAmount, isPrintedAmount, parseAmountCell } from '../../cells/amountCell';
import { isAmountRole } from '../../settings';
import { joinCells } from '../../statement';
import type { PdfColumn } from './assignColumns';
import { popAmount } from './splitTextLine';

/**
 * Repairs a dated row that ignores the columns, as an installment line may: text before its amount goes back to the
 * description, and an amount that ends the description goes to the first amount column. Returns `cells` if aligned.
 */
export function realignCells(cells: string[], columns: readonly PdfColumn[]): string[] {
  const descriptionIndex = columns.findLastIndex(({ role }) => role === 'description');
  const amountIndexes = columns.flatMap(({ role }, index) => (isAmountRole(role) ? [index] : []));
  const filledIndexes = amountIndexes.filter((index) => !isBlankAmount(cells[index]));
  const sourceIndex =
    filledIndexes.length > 0 ? filledIndexes.find((index) => !parseAmountCell(cells[index])) : descriptionIndex;
  const targetIndex = filledIndexes.length > 0 ? sourceIndex : amountIndexes[0];
  if (descriptionIndex < 0 || sourceIndex === undefined || targetIndex === undefined) return cells;

  const words = (cells[sourceIndex] ?? '').split(' ');
  const amount = popAmount(words) ?? '';
  const hasOtherAmount = filledIndexes.some((index) => isPrintedAmount(cells[index] ?? ''));
  if (hasOtherAmount === (amount !== '')) return cells;
  const keptText = sourceIndex === descriptionIndex ? '' : cells[descriptionIndex];
  const alignedCells = [...cells];
  alignedCells[descriptionIndex] = joinCells([keptText, ...words]);
  alignedCells[targetIndex] = amount;
  return alignedCells;
}
