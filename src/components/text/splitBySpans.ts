import type { TextSpan } from '@safi/core/language';

interface TextSegment {
  text: string;
  isInSpan: boolean;
}

/** The segments always join to `text`, even when `spans` overlap, are unsorted or are out of range. */
export function splitBySpans(text: string, spans: readonly TextSpan[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const span of [...spans].sort((first, second) => first.start - second.start)) {
    const start = Math.max(span.start, offset);
    if (span.end <= start) continue;
    segments.push({ text: text.slice(offset, start), isInSpan: false });
    segments.push({ text: text.slice(start, span.end), isInSpan: true });
    offset = span.end;
  }
  segments.push({ text: text.slice(offset), isInSpan: false });
  return segments.filter((segment) => segment.text !== '');
}
