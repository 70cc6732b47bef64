import { isPrintedAmount } from '../../cells/amountCell';
import { parseDateCell } from '../../cells/dateCell';
import { parseSectionHeading } from '../../cells/labels';
import { hasNumericCell, isHeaderRow, parseHeader } from '../../table/rowKinds';
import {
  getOverlap,
  listTexts,
  MAX_WRAPPED_LINE_GAP,
  mergePhrases,
  splitBefore,
  type Line,
  type Phrase,
} from './buildLines';

interface Header {
  headers: Phrase[];
  lineCount: number;
}

const MAX_HEADER_LINE_COUNT = 4;
/** In font sizes. */
const MAX_HEADER_LINE_GAP = 2.8;
const MAX_HEADER_WORD_COUNT = 4;

function hasFigures(texts: readonly string[]): boolean {
  return hasNumericCell(texts) || texts.some((text) => parseDateCell(text) ?? text.split(' ').some(isPrintedAmount));
}

function canBeHeaderLine({ phrases }: Line): boolean {
  const texts = listTexts(phrases);
  if (hasFigures(texts)) return false;
  // A lone phrase is part of the header only as the wrapped word of a column's name.
  return (
    texts.length > 1 || texts.every((text) => !text.includes(' ') && parseHeader(text) && !parseSectionHeading(text))
  );
}

/** Joins the phrases that are above one another. */
function stackPhrases(phrases: readonly Phrase[]): Phrase[] {
  const stacks = splitBefore(
    [...phrases].sort((first, second) => first.left - second.left),
    (phrase, stack) => stack.every(({ right }) => right < phrase.left),
  );
  return stacks.map((stack) => mergePhrases(phrases.filter((phrase) => stack.includes(phrase))));
}

/** Takes as many close lines as form a header, because the later ones complete or translate its names. */
function findAlignedHeader(lines: readonly Line[], startIndex: number): Header | undefined {
  const headerLines: Line[] = [];
  for (const line of lines.slice(startIndex, startIndex + MAX_HEADER_LINE_COUNT)) {
    if (!canBeHeaderLine(line) || (headerLines.length > 0 && line.gapAbove > MAX_WRAPPED_LINE_GAP)) break;
    headerLines.push(line);
  }
  for (; headerLines.length > 0; headerLines.pop()) {
    const phrases = headerLines.flatMap((line) => line.phrases);
    const headers = stackPhrases(phrases);
    // A title that spans two columns would join them.
    const keepsColumns = listColumnPhrases(headerLines).length === phrases.length;
    if (keepsColumns && isHeaderRow(listTexts(headers))) return { headers, lineCount: headerLines.length };
  }
  return undefined;
}

/** Leaves out a title, or the joined words of neighbouring names, above or below two phrases of another line. */
function listColumnPhrases(lines: readonly Line[]): Phrase[] {
  const spansColumns = (phrase: Phrase): boolean =>
    lines.some(({ phrases }) => phrases.filter((other) => getOverlap(phrase, other) > 0).length > 1);
  return lines.flatMap(({ phrases }) => phrases.filter((phrase) => !spansColumns(phrase)));
}

/** Takes the fewest lines of short phrases that together name a date, a description and an amount. */
function findStaggeredHeader(lines: readonly Line[], startIndex: number): Header | undefined {
  const headerLines: Line[] = [];
  for (const line of lines.slice(startIndex, startIndex + MAX_HEADER_LINE_COUNT)) {
    const texts = listTexts(line.phrases);
    if (texts.some((text) => text.split(' ').length > MAX_HEADER_WORD_COUNT) || hasFigures(texts)) break;
    const isContinuation = headerLines.length > 0;
    if (
      isContinuation &&
      (line.gapAbove > MAX_HEADER_LINE_GAP || findAlignedHeader(lines, startIndex + headerLines.length))
    )
      break;
    headerLines.push(line);
    const headers = stackPhrases(listColumnPhrases(headerLines));
    const hasDescription = headers.some(({ text }) => parseHeader(text)?.role === 'description');
    if (hasDescription && isHeaderRow(listTexts(headers))) return { headers, lineCount: headerLines.length };
  }
  return undefined;
}

/** Reads a table header that starts at `startIndex`. Wrapped and bilingual headers take several lines. */
export function findHeader(lines: readonly Line[], startIndex: number): Header | undefined {
  const alignedHeader = findAlignedHeader(lines, startIndex);
  if (alignedHeader) return alignedHeader;
  const header = findStaggeredHeader(lines, startIndex);
  // A first line that the header does not need is a title.
  return header && !findStaggeredHeader(lines, startIndex + 1) ? header : undefined;
}
