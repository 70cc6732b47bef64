export interface Clipboard {
  /** Resolves to `''` when the clipboard holds no text or the user refuses the paste prompt. */
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}
