import { cleanCellText } from '../../cells/cleanCellText';
import { joinGlyphs } from './joinGlyphs';

/** Text with its horizontal extent in points. */
export interface Phrase {
  text: string;
  left: number;
  right: number;
}

export interface TextItem extends Phrase {
  /** The distance from the top of the page. */
  baseline: number;
  fontSize: number;
}

export interface Line {
  /** From left to right. */
  phrases: Phrase[];
  /** The distance from the previous baseline in font sizes. Infinite for the first line of a page. */
  gapAbove: number;
  /** The size of the line's largest text. */
  fontSize: number;
}

// Distances in font sizes.
const BASELINE_TOLERANCE = 0.4;
const MIN_SPACE_WIDTH = 0.15;
const MIN_COLUMN_GAP = 0.7;
/** The largest distance between two lines of one cell. */
export const MAX_WRAPPED_LINE_GAP = 1.9;

const DETACHED_MARK = /^(?:CR|DR)\.?$/i;
const DETACHED_SYMBOL = /^[-+]?[$£€]$/;

/** Splits `values` before each value for which `startsGroup` holds. */
export function splitBefore<Value>(
  values: readonly Value[],
  startsGroup: (value: Value, group: [Value, ...Value[]], index: number) => boolean,
): [Value, ...Value[]][] {
  const groups: [Value, ...Value[]][] = [];
  values.forEach((value, index) => {
    const group = groups.at(-1);
    if (!group || startsGroup(value, group, index)) groups.push([value]);
    else group.push(value);
  });
  return groups;
}

/** Returns the width that two extents share. A negative result is the gap between them. */
export function getOverlap(first: Phrase, second: Phrase): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function listTexts(phrases: readonly Phrase[]): string[] {
  return phrases.map(({ text }) => text);
}

export function mergePhrases(phrases: readonly Phrase[], text = listTexts(phrases).join(' ')): Phrase {
  return {
    text,
    left: Math.min(...phrases.map(({ left }) => left)),
    right: Math.max(...phrases.map(({ right }) => right)),
  };
}

function getGap(previousItem: TextItem | undefined, item: TextItem): number {
  return previousItem ? (item.left - previousItem.right) / item.fontSize : 0;
}

function buildPhrase(items: readonly TextItem[]): Phrase {
  const segments = items.flatMap((item, index) =>
    getGap(items[index - 1], item) > MIN_SPACE_WIDTH ? [' ', item.text] : [item.text],
  );
  return mergePhrases(items, cleanCellText(joinGlyphs(segments)));
}

/** Some generators draw text twice, slightly shifted, to make it bold. */
function isOverprint(item: TextItem, previousItem: TextItem | undefined): boolean {
  return item.text === previousItem?.text && getOverlap(item, previousItem) > (item.right - item.left) * 0.7;
}

function startsPhrase(item: TextItem, phraseItems: [TextItem, ...TextItem[]]): boolean {
  const followsSymbol =
    phraseItems.length === 1 && DETACHED_SYMBOL.test(phraseItems[0].text) && /^[(\d]/.test(item.text);
  const followsAmount = DETACHED_MARK.test(item.text) && /[.,]\d{2,3}$/.test(phraseItems.at(-1)?.text ?? '');
  return !followsSymbol && !followsAmount && getGap(phraseItems.at(-1), item) > MIN_COLUMN_GAP;
}

/** Groups the text of one page into lines from top to bottom, and each line into phrases. */
export function buildLines(items: readonly TextItem[]): Line[] {
  const itemsByLine = splitBefore(
    [...items].sort((first, second) => first.baseline - second.baseline),
    (item, [firstItem]) => item.baseline - firstItem.baseline > BASELINE_TOLERANCE * item.fontSize,
  );
  return itemsByLine.map((lineItems, lineIndex) => {
    const [{ baseline, fontSize }] = lineItems;
    const previousBaseline = itemsByLine[lineIndex - 1]?.[0].baseline ?? -Infinity;
    const sortedItems = [...lineItems]
      .sort((first, second) => first.left - second.left)
      .filter((item, index, allItems) => !isOverprint(item, allItems[index - 1]));
    return {
      phrases: splitBefore(sortedItems, startsPhrase).map(buildPhrase),
      gapAbove: (baseline - previousBaseline) / fontSize,
      fontSize: Math.max(...lineItems.map((item) => item.fontSize)),
    };
  });
}
