import { listPairSuggestions, type Inbox, type PairSuggestion, type QuestionGroup } from '@safi/core/capture';
import { useMemo, useReducer } from 'react';

import { useNow } from '@/session';
import { usePersonalAccountData } from '@/storage';
import type { WaitingCaptureProps } from '../components/WaitingCapture';

export type InboxItem = { key: string } & (
  | { kind: 'header'; section: 'questions' | 'confident'; count: number; spentMinor?: number }
  | { kind: 'pair'; suggestion: PairSuggestion }
  | { kind: 'question' | 'row'; props: WaitingCaptureProps }
);

/** The open rows and the groups whose like questions are all listed, by item or group key. */
interface Expansion {
  expandedKeys: ReadonlySet<string>;
  toggleKey: (key: string) => void;
}

function toggleMember(keys: ReadonlySet<string>, key: string): ReadonlySet<string> {
  const nextKeys = new Set(keys);
  if (!nextKeys.delete(key)) nextKeys.add(key);
  return nextKeys;
}

function listGroupItems({ key, captures }: QuestionGroup, { expandedKeys, toggleKey }: Expansion): InboxItem[] {
  const isExpanded = expandedKeys.has(key);
  const captureIds = captures.map(({ id }) => id).reverse();
  const likeGroup = captures.length > 1 ? { captureIds, isExpanded, onToggle: () => toggleKey(key) } : undefined;
  return captures.slice(0, isExpanded ? undefined : 1).map((capture, index) => ({
    kind: 'question',
    key: capture.id,
    props: { capture, isFirst: true, isLast: true, isExpanded: true, likeGroup: index === 0 ? likeGroup : undefined },
  }));
}

function listQuestionItems({ questionGroups }: Inbox, pairs: PairSuggestion[], expansion: Expansion): InboxItem[] {
  const count = pairs.length + questionGroups.length;
  if (count === 0) return [];
  return [
    { kind: 'header', key: 'questions', section: 'questions', count },
    ...questionGroups.flatMap((group) => listGroupItems(group, expansion)),
    ...pairs.map((suggestion): InboxItem => ({ kind: 'pair', key: suggestion.credit.id, suggestion })),
  ];
}

function listConfidentItems(inbox: Inbox, { expandedKeys, toggleKey }: Expansion): InboxItem[] {
  const count = inbox.confidentCaptures.length;
  if (count === 0) return [];
  const spentMinor = inbox.isComplete ? inbox.confidentSpentMinor : undefined;
  // The only waiting text has room for its full card, which saves a tap.
  const isAlone = count === 1 && inbox.questionGroups.length === 0;
  return [
    { kind: 'header', key: 'confident', section: 'confident', count, spentMinor },
    ...inbox.confidentCaptures.map((capture, index): InboxItem => ({
      kind: 'row',
      key: capture.id,
      props: {
        capture,
        isFirst: index === 0,
        isLast: index === count - 1,
        isExpanded: isAlone || expandedKeys.has(capture.id),
        onToggle: isAlone ? undefined : () => toggleKey(capture.id),
      },
    })),
  ];
}

/** Returns the items of Review's list: the questions, then what looks right. */
export function useInboxItems(inbox: Inbox): InboxItem[] {
  const data = usePersonalAccountData();
  const now = useNow();
  const [expandedKeys, toggleKey] = useReducer(toggleMember, new Set<string>());
  const pairs = useMemo(() => listPairSuggestions(data, now), [data, now]);
  return useMemo(() => {
    const expansion = { expandedKeys, toggleKey };
    return [...listQuestionItems(inbox, pairs, expansion), ...listConfidentItems(inbox, expansion)];
  }, [inbox, pairs, expandedKeys]);
}
