import type { Token } from '@safi/core/language';

/** The "1." or "2)" that opens a line of a numbered list. */
const LIST_MARKER = /^[ \t]*\p{Nd}{1,2}[.)](?= *\p{L}.*\p{Nd})/gmu;

/** Removes the tokens that number the lines of `source`. A line's only number is its amount, and stays. */
export function removeListMarkers(source: string, tokens: readonly Token[]): Token[] {
  const markers = [...source.matchAll(LIST_MARKER)];
  return tokens.filter(
    ({ start }) => !markers.some((marker) => marker.index <= start && start < marker.index + marker[0].length),
  );
}
