import type { Instant } from '@safi/core/calendar';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { AccountData, Capture } from '@safi/core/records';

import { createAffectedTest } from '../batch/createAffectedTest';
import { getQuotaUsage } from '../quota';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { estimateEntry, reviewEntry, type InboxEntry } from './inboxEntry';

/** Captures whose questions are alike, newest first. */
export interface QuestionGroup {
  key: string;
  captures: Capture[];
}

export interface Inbox {
  questionGroups: QuestionGroup[];
  /** The captures that look right, newest first. */
  confidentCaptures: Capture[];
  /** What `confidentCaptures` add to spending, in the ledger's currency. */
  confidentSpentMinor: number;
  /** How many of `confidentCaptures` the quota lets "Add all" post. */
  acceptableCount: number;
  /** False while some captures have only an earlier or an estimated section. */
  isComplete: boolean;
}

/** Sorts the waiting captures into Review's sections, and reviews again only those that a change can affect. */
export interface InboxIndex {
  /** Reviews at most one chunk of captures. The rest keep their earlier or estimated section. */
  getInbox: (data: AccountData, now: Instant) => Inbox;
  reviewNextChunk: (now: Instant) => void;
  countStaleEntries: () => number;
}

/** Takes a few frames without the JIT. */
const CHUNK_SIZE = 40;

function buildSections(entries: InboxEntry[], remainingQuota: number): Omit<Inbox, 'isComplete'> {
  const confidentEntries = entries.filter(({ question }) => !question);
  const quotaCount = confidentEntries.filter(({ consumesQuota }) => consumesQuota).length;
  return {
    questionGroups: [...groupBy(entries, ({ question }) => question?.key)].flatMap(([key, group]) =>
      key === undefined ? [] : [{ key, captures: group.map(({ capture }) => capture) }],
    ),
    confidentCaptures: confidentEntries.map(({ capture }) => capture),
    confidentSpentMinor: Math.min(
      sumBy(confidentEntries, ({ spentMinor }) => spentMinor),
      Number.MAX_SAFE_INTEGER,
    ),
    acceptableCount: confidentEntries.length - Math.max(0, quotaCount - remainingQuota),
  };
}

export function createInboxIndex(): InboxIndex {
  let currentData: AccountData | undefined;
  let entryById = new Map<string, InboxEntry>();
  let staleCaptures = new Set<Capture>();

  function updateEntries(data: AccountData): void {
    const isAffected = currentData && createAffectedTest(currentData, data);
    const previousEntryById = entryById;
    const previousStaleCaptures = staleCaptures;
    currentData = data;
    entryById = new Map();
    staleCaptures = new Set();
    for (const capture of listWaitingCaptures(data)) {
      const previousEntry = previousEntryById.get(capture.id);
      const entry = previousEntry?.capture === capture ? previousEntry : undefined;
      entryById.set(capture.id, entry ?? estimateEntry(data, capture));
      // Any posting can take the record that a question suggests.
      const isStale = !entry || entry.question?.kind === 'match' || isAffected?.(capture);
      if (isStale || previousStaleCaptures.has(capture)) staleCaptures.add(capture);
    }
  }

  function reviewNextChunk(now: Instant): void {
    const finalSize = staleCaptures.size - CHUNK_SIZE;
    for (const capture of staleCaptures) {
      if (!currentData || staleCaptures.size === finalSize) return;
      entryById.set(capture.id, reviewEntry(currentData, capture, now));
      staleCaptures.delete(capture);
    }
  }

  function getInbox(data: AccountData, now: Instant): Inbox {
    if (data !== currentData) updateEntries(data);
    reviewNextChunk(now);
    const sections = buildSections([...entryById.values()], getQuotaUsage(data, now).remainingCount);
    return { ...sections, isComplete: staleCaptures.size === 0 };
  }

  return { getInbox, reviewNextChunk, countStaleEntries: () => staleCaptures.size };
}
