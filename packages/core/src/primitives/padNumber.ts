/** Returns `value` with at least two digits. */
export function padNumber(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}
