export type Point = [x: number, y: number];

/** Limits `ratio` to 0–1. NaN, the result of 0 ÷ 0, becomes 0. */
export function clampRatio(ratio: number): number {
  return Number.isNaN(ratio) ? 0 : Math.min(1, Math.max(0, ratio));
}

/** Maps the largest of `values` to `top` and the smallest to `bottom`. Equal values map to `bottom` if 0, else midway. */
export function createValueScale(values: readonly number[], top: number, bottom: number): (value: number) => number {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  if (range <= 0) return (value) => (value === 0 ? bottom : (top + bottom) / 2);
  return (value) => bottom - ((value - minimum) / range) * (bottom - top);
}

const MAX_STEPS_IN_RANGE = 3;

/** Returns 2 to 5 ascending round values that enclose `values`. `minStep` is a power of 10. */
export function listAxisTicks(values: readonly number[], minStep: number): number[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const exactStep = Math.max(minStep, (maximum - minimum) / MAX_STEPS_IN_RANGE);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= exactStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const stepCount = Math.max(1, Math.ceil(maximum / step) - firstIndex);
  return Array.from({ length: stepCount + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Returns the index of the entry of `positions` nearest to `position`, or -1 when there is none. */
export function findNearestIndex(positions: readonly number[], position: number): number {
  const distances = positions.map((candidate) => Math.abs(candidate - position));
  return distances.indexOf(Math.min(...distances));
}
