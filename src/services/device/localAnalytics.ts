import { Mutex } from 'async-mutex';

import { createErrorReporter } from '@/diagnostics';
import type { Analytics } from '../analytics';
import type { KeyValueStorage } from '../keyValueStorage';

/** Counts the views of each screen in `storage`. Nothing leaves the phone. */
export function createLocalAnalytics(storage: KeyValueStorage): Analytics {
  const mutex = new Mutex();

  async function incrementViewCount(screenName: string): Promise<void> {
    const key = `screenViewCount/${screenName}`;
    const viewCount = Number(await storage.getItem(key));
    await storage.setItem(key, String(viewCount + 1));
  }

  return {
    trackScreenView: (screenName) =>
      void mutex.runExclusive(() => incrementViewCount(screenName)).catch(createErrorReporter('trackScreenView')),
  };
}
