const ARABIC_LETTER = /[\u0621-\u064a\u0671-\u06d3\ufb50-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_CHARACTER = /[A-Za-z\u00c0-\u024f\d\u0660-\u0669]/;
const MIRRORED_BRACKETS: Record<string, string> = { '(': ')', ')': '(', '[': ']', ']': '[' };

function isLeftToRight(text: string): boolean {
  return LEFT_TO_RIGHT_CHARACTER.test(text) && !ARABIC_LETTER.test(text);
}

/** Reverses the pieces, except within a run of Latin words and numbers. */
function reverseRuns(pieces: readonly string[]): string[] {
  const runs: string[] = [];
  let openRunIndex: number | undefined;
  for (const piece of pieces) {
    if (ARABIC_LETTER.test(piece)) openRunIndex = undefined;
    else if (isLeftToRight(piece)) openRunIndex ??= runs.length;
    const runStart = isLeftToRight(piece) && openRunIndex !== undefined ? runs.splice(openRunIndex).join('') : '';
    runs.push(runStart + piece);
  }
  return runs.reverse().map((run) => MIRRORED_BRACKETS[run] ?? run);
}

/** Joins pieces of text, given from left to right, in reading order. A PDF draws Arabic as single shaped glyphs. */
export function joinGlyphs(pieces: readonly string[]): string {
  const orderedPieces = pieces.some((piece) => ARABIC_LETTER.test(piece)) ? reverseRuns(pieces) : pieces;
  // Fonts share glyphs between the Arabic letters and these Persian ones.
  return orderedPieces.join('').normalize('NFKC').replaceAll('ی', 'ي').replaceAll('ھ', 'ه').replaceAll('ک', 'ك');
}
