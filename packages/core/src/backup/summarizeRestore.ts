import { groupBy } from '@safi/core/primitives';
import { hasSameContent, type CollectionName, type Draft, type Transaction, type Wallet } from '@safi/core/records';

import type { RestoreEffect } from './restoreEffects';

const CHANGE_KINDS = ['removed', 'changed', 'added'] as const;
const TOPICS = {
  observations: 'balances',
  categories: 'categories',
  budgets: 'budgets',
  recurringRules: 'recurring',
  goals: 'plans',
  debts: 'plans',
  circles: 'plans',
  installmentPlans: 'plans',
  planEntries: 'plans',
  incomeSplits: 'plans',
  zakatWorksheets: 'plans',
  trips: 'trips',
  rates: 'rates',
  captures: 'captures',
} as const;

type ChangeKind = (typeof CHANGE_KINDS)[number];
export type RestoreTopic = (typeof TOPICS)[keyof typeof TOPICS] | 'settings';

/** One line of the preview: a wallet, a transaction, or every record of one topic. */
export type RestoreEntry = { id: string } & (
  | { type: 'wallet'; wallet: Draft<Wallet>; mergedIntoName?: string }
  | { type: 'transaction'; transaction: Draft<Transaction>; previous?: Transaction }
  | { type: 'topic'; topic: RestoreTopic; count: number; names: string[] }
);

export interface RestoreSummarySection {
  kind: ChangeKind;
  transactionCount: number;
  entries: RestoreEntry[];
}

/** Undefined for what the user does not see, such as a record that only follows its merged wallet. */
function getChangeKind({ previous, firstChange, lastChange }: RestoreEffect): ChangeKind | undefined {
  const { collection, record } = lastChange;
  if (collection === 'activeDays') return undefined;
  const isHidden = record.deleted || (collection === 'recurringRules' && record.status === 'removed');
  if (!previous || previous.record.deleted) return isHidden ? undefined : 'added';
  if (record.deleted) return collection === 'wallets' && record.mergedIntoId !== undefined ? 'changed' : 'removed';
  return firstChange.isGenerated || hasSameContent(record, previous.record) ? undefined : 'changed';
}

function getTopic(collection: CollectionName): RestoreTopic {
  const topics: Partial<Record<CollectionName, RestoreTopic>> = TOPICS;
  return topics[collection] ?? 'settings';
}

function listWallets(effects: readonly RestoreEffect[]): Draft<Wallet>[] {
  return effects.flatMap(({ lastChange }) => (lastChange.collection === 'wallets' ? lastChange.record : []));
}

function listTransactionEntries(effects: readonly RestoreEffect[], kind: ChangeKind): RestoreEntry[] {
  return effects
    .flatMap(({ previous, lastChange: { collection, record } }) => {
      if (collection !== 'transactions') return [];
      const replaced = kind === 'changed' && previous?.collection === 'transactions' ? previous.record : undefined;
      return {
        type: 'transaction' as const,
        id: `${record.ledgerId}/${record.id}`,
        transaction: record,
        previous: replaced,
      };
    })
    .sort((first, second) => second.transaction.occurredAt - first.transaction.occurredAt);
}

function listTopicEntries(effects: readonly RestoreEffect[]): RestoreEntry[] {
  const changes = effects
    .map(({ lastChange }) => lastChange)
    .filter(({ collection }) => collection !== 'wallets' && collection !== 'transactions');
  return [...groupBy(changes, ({ collection }) => getTopic(collection))].map(([topic, group]) => {
    const names = group.flatMap(({ record }) => (topic !== 'settings' && 'name' in record && record.name) || []);
    return { type: 'topic', id: topic, topic, count: group.length, names };
  });
}

/** Lists what a restore removes, changes and adds, in that order. Empty sections are left out. */
export function summarizeRestore(effects: readonly RestoreEffect[]): RestoreSummarySection[] {
  const effectsByKind = groupBy(effects, getChangeKind);
  const wallets = listWallets(effects);
  return CHANGE_KINDS.flatMap((kind) => {
    const group = effectsByKind.get(kind);
    if (!group) return [];
    const walletEntries = listWallets(group).map((wallet): RestoreEntry => {
      const mergedIntoName = wallets.find(({ id }) => id === wallet.mergedIntoId)?.name;
      return { type: 'wallet', id: `${wallet.ledgerId}/wallets/${wallet.id}`, wallet, mergedIntoName };
    });
    const transactionEntries = listTransactionEntries(group, kind);
    const entries = [...walletEntries, ...listTopicEntries(group), ...transactionEntries];
    return { kind, transactionCount: transactionEntries.length, entries };
  });
}
