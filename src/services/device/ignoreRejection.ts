/** For an effect that holds no user data and that nothing depends on, such as a vibration. */
export function ignoreRejection(effect: Promise<unknown>): void {
  effect.catch(() => undefined);
}
