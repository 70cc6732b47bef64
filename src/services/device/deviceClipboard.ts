import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../clipboard';

export const deviceClipboard: Clipboard = {
  readText: () => getStringAsync(),
  writeText: async (text) => {
    await setStringAsync(text);
  },
};
