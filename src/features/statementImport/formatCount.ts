/** Groups thousands. Both languages use Latin digits. */
export function formatCount(count: number): string {
  return count.toLocaleString('en');
}
