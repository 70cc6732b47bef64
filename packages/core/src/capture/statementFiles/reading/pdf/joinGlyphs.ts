const ARABIC_LETTER = /[\u0621-\u064a\u0671-\u06d3\ufb50-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_CHARACTER = /[A-Za-z\u00c0-\u024f\d\u0660-\u0669]/;
const MIRRORED_BRACKETS: Record<string, string> = { '(': ')', ')': '(', '[': ']', ']': '[' };

function isLeftToRight(text: string): boolean {
  return LEFT_TO_RIGHT_CHARACTER.test(text) && !ARABIC_LETTER.test(text);
}

/** Reverses the segments, except within a run of Latin words and numbers. */
function reverseRuns(segments: readonly string[]): string[] {
  const runs: string[] = [];
  let openRunIndex: number | undefined;
  for (const segment of segments) {
    if (ARABIC_LETTER.test(segment)) openRunIndex = undefined;
    else if (isLeftToRight(segment)) openRunIndex ??= runs.length;
    const runStart = isLeftToRight(segment) && openRunIndex !== undefined ? runs.splice(openRunIndex).join('') : '';
    runs.push(runStart + segment);
  }
  return runs.reverse().map((run) => MIRRORED_BRACKETS[run] ?? run);
}

/** Joins segments of text, given from left to right, in reading order. A PDF draws Arabic as single shaped glyphs. */
export function joinGlyphs(segments: readonly string[]): string {
  const orderedSegments = segments.some((segment) => ARABIC_LETTER.test(segment)) ? reverseRuns(segments) : segments;
  // Fonts share glyphs between the Arabic letters and these Persian ones.
  return orderedSegments.join('').normalize('NFKC').replaceAll('ی', 'ي').replaceAll('ھ', 'ه').replaceAll('ک', 'ك');
}
