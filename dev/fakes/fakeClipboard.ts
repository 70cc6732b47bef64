import type { Clipboard } from '@/services/clipboard';

export function createFakeClipboard(): Clipboard {
  let clipboardText = '';
  return {
    readText: () => Promise.resolve(clipboardText),
    writeText: (text) => {
      clipboardText = text;
      return Promise.resolve();
    },
  };
}
