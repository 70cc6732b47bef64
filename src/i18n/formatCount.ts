const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Groups thousands. Both languages use Latin digits. */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}
