export function roundUp(amountMinor: number, stepMinor: number): number {
  return Math.ceil(amountMinor / stepMinor) * stepMinor;
}

export function roundDown(amountMinor: number, stepMinor: number): number {
  return Math.floor(amountMinor / stepMinor) * stepMinor;
}
