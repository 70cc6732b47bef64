import type { IncomingShares, SharedItem } from '@/services/incomingShares';

export interface FakeIncomingShares extends IncomingShares {
  /** Replaces the previous share. A running app reads it when it next becomes active. */
  shareItems: (items: SharedItem[]) => void;
}

export function createFakeIncomingShares(): FakeIncomingShares {
  let sharedItems: SharedItem[] = [];
  return {
    readItems: () => Promise.resolve(sharedItems),
    clearItems: () => {
      sharedItems = [];
    },
    shareItems: (items) => {
      sharedItems = items;
    },
  };
}
