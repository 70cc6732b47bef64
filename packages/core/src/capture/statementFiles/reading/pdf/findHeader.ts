import { isPrintedAmount } from '../../cells/amountCell';
import { parseDateCell } from '../../cells/dateCell';
import { parseSectionHeading } from '../../cells/labels';
import { hasNumericCell, isHeaderRow, parseHeader } from '../../table/rowKinds';
import { listTexts, MAX_WRAPPED_LINE_GAP, mergePhrases, splitBefore, type Line, type Phrase } from './buildLines';

const MAX_HEADER_LINE_COUNT = 4;

function canBeHeaderLine({ phrases }: Line): boolean {
  const texts = listTexts(phrases);
  const hasAmount = texts.some((text) => text.split(' ').some(isPrintedAmount));
  if (hasNumericCell(texts) || texts.some(parseDateCell) || hasAmount) return false;
  // A lone phrase is part of the header only as the wrapped word of a column's name.
  return (
    texts.length > 1 || texts.every((text) => !text.includes(' ') && parseHeader(text) && !parseSectionHeading(text))
  );
}

/** Joins the phrases that are above one another. */
function stackPhrases(lines: readonly Line[]): Phrase[] {
  const phrases = lines.flatMap((line) => line.phrases);
  const stacks = splitBefore(
    [...phrases].sort((first, second) => first.left - second.left),
    (phrase, stack) => stack.every(({ right }) => right < phrase.left),
  );
  return stacks.map((stack) => mergePhrases(phrases.filter((phrase) => stack.includes(phrase))));
}

/** Reads a table header that starts at `startIndex`. Wrapped and bilingual headers take several lines. */
export function findHeader(
  lines: readonly Line[],
  startIndex: number,
): { headers: Phrase[]; lineCount: number } | undefined {
  const headerLines: Line[] = [];
  for (const line of lines.slice(startIndex, startIndex + MAX_HEADER_LINE_COUNT)) {
    if (!canBeHeaderLine(line) || (headerLines.length > 0 && line.gapAbove > MAX_WRAPPED_LINE_GAP)) break;
    headerLines.push(line);
  }
  for (; headerLines.length > 0; headerLines.pop()) {
    const headers = stackPhrases(headerLines);
    // A title that spans two columns would join them.
    const keepsColumns = headerLines.every(({ phrases }) => phrases.length <= headers.length);
    if (keepsColumns && isHeaderRow(listTexts(headers))) return { headers, lineCount: headerLines.length };
  }
  return undefined;
}
