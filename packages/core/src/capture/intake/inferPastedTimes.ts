import { DAY_MS, type Instant } from '@safi/core/calendar';

/** Dated texts that are further apart are probably the ends of two conversations. */
const MAX_NEIGHBOR_GAP_MS = 31 * DAY_MS;

interface DatedText {
  index: number;
  statedAt: Instant;
}

/** Returns undefined for a text beyond the newer of the two, which can be from any later day. */
function inferTime(index: number, first: DatedText, second: DatedText): Instant | undefined {
  const [older, newer] = first.statedAt <= second.statedAt ? [first, second] : [second, first];
  const sign = Math.sign(newer.index - older.index);
  if (newer.statedAt - older.statedAt > MAX_NEIGHBOR_GAP_MS || sign * (index - newer.index) > 0) return undefined;
  // One millisecond for each text keeps their order.
  return older.statedAt + sign * (index - older.index);
}

/** Returns a time for each undefined entry of `statedTimes` that the two nearest dated texts of the paste bound. */
export function inferPastedTimes(statedTimes: readonly (Instant | undefined)[]): (Instant | undefined)[] {
  const datedTexts = statedTimes.flatMap((statedAt, index) => (statedAt === undefined ? [] : { index, statedAt }));
  let earlierCount = 0;
  return statedTimes.map((statedAt, index) => {
    if (statedAt !== undefined) {
      earlierCount += 1;
      return undefined;
    }
    const pairIndex = Math.max(0, Math.min(earlierCount - 1, datedTexts.length - 2));
    const [first, second] = datedTexts.slice(pairIndex, pairIndex + 2);
    return first && second && inferTime(index, first, second);
  });
}
