import type { Clipboard } from '@/services/clipboard';

/** Uses `fallback` when the browser denies clipboard access, as headless Chromium does. */
export function createBrowserClipboard(fallback: Clipboard): Clipboard {
  return {
    readText: () => navigator.clipboard.readText().catch(fallback.readText),
    writeText: async (text) => {
      await Promise.allSettled([fallback.writeText(text), navigator.clipboard.writeText(text)]);
    },
  };
}
