import type { StoredRecord } from '@safi/core/records';

import { tryNavigate } from './appRoute';
import type { MemoryFakes, PreviewServices } from './previewServices';

/** `window.safi`: for scenarios, browser tests and the browser console. */
interface PreviewHandle {
  /** What the app received. The device services have the fakes' controls, such as `clock.setNow`. */
  services: PreviewServices['services'];
  /** Throws when the app is connected to the emulators. */
  getMemoryFakes: () => MemoryFakes;
  /** Writes to the in-memory backend, with no access rules. */
  writeServerRecords: (records: readonly StoredRecord[]) => void;
  tryNavigate: typeof tryNavigate;
  /** Renders the app when the URL has `start=manual`. */
  startApp: () => Promise<void>;
}

declare global {
  interface Window {
    safi: PreviewHandle;
  }
}

export function createPreviewHandle(
  { services, memory }: PreviewServices,
  startApp: () => Promise<void>,
): PreviewHandle {
  function getMemoryFakes(): MemoryFakes {
    if (!memory) throw new Error('The in-memory backend requires the URL parameter "account"');
    return memory;
  }

  return {
    services,
    getMemoryFakes,
    writeServerRecords: (records) => getMemoryFakes().backend.server.writeRecords(records),
    tryNavigate,
    startApp,
  };
}
