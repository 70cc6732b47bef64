import type { LocalFile } from './files';

export type SharedItem = { kind: 'text'; text: string } | { kind: 'file'; file: LocalFile };

/** What another app last shared into this one. The next share replaces it, and on Android a kill loses it. */
export interface IncomingShares {
  /** A file is a copy that outlives `clearItems`, until `files.deleteTemporaryFiles`. */
  readItems: () => Promise<SharedItem[]>;
  clearItems: () => void;
}
