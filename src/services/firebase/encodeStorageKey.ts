/** Secure storage accepts only `[A-Za-z0-9_.-]`. `_` is the escape character, so distinct keys stay distinct. */
export function encodeStorageKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}
