import { isPrintedAmount, parseAmountCell } from '../../cells/amountCell';
import { parseCurrencyName } from '../../cells/currencyNames';
import { parseDirectionMark, parseStatus } from '../../cells/labels';
import { isMoneyColumn, type PdfColumn } from './assignColumns';
import { getOverlap, type Line, type Phrase } from './buildLines';

const WORD = /\p{L}{3}/u;

function isSidebarText({ text }: Phrase): boolean {
  return (
    WORD.test(text) &&
    !parseAmountCell(text) &&
    !parseDirectionMark(text) &&
    !parseCurrencyName(text) &&
    !parseStatus(text)
  );
}

/** Removes the text that is printed to the right of the table's last amounts, with the figures that follow it. */
export function removeSidebar(lines: readonly Line[], columns: readonly PdfColumn[]): readonly Line[] {
  const lastColumn = columns.at(-1);
  if (!lastColumn || !isMoneyColumn(lastColumn)) return lines;
  const amounts = lines.flatMap(({ phrases }) =>
    phrases.filter((phrase) => getOverlap(phrase, lastColumn) > 0 && isPrintedAmount(phrase.text)),
  );
  if (amounts.length === 0) return lines;
  const tableRight = amounts.reduce((edge, { right }) => Math.max(edge, right), lastColumn.right);

  let removedGap = 0;
  return lines.flatMap((line) => {
    const sidebarIndex = line.phrases.findIndex((phrase) => phrase.left > tableRight && isSidebarText(phrase));
    const phrases = sidebarIndex < 0 ? line.phrases : line.phrases.slice(0, sidebarIndex);
    const gapAbove = line.gapAbove + removedGap;
    removedGap = phrases.length === 0 ? gapAbove : 0;
    return phrases.length === 0 ? [] : [{ ...line, phrases, gapAbove }];
  });
}
