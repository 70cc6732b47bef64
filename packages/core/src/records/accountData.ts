import type { CollectionName, RecordOf } from './collections';
import type { MonthPartitions } from './monthPartition';
import type { Capture } from './schemas/capture';
import type { Entitlement } from './schemas/entitlement';
import type { IntakeStatus } from './schemas/intakeStatus';
import type { Ledger } from './schemas/ledger';
import type { Profile } from './schemas/profile';
import type { Transaction } from './schemas/transaction';

type PartitionedCollectionName = 'transactions' | 'captures';

/** The records of one user and one ledger, by collection. Lists hold no deleted record. */
export type CollectionData = {
  readonly [Name in Exclude<CollectionName, PartitionedCollectionName>]: readonly RecordOf<Name>[];
} & {
  readonly transactions: MonthPartitions<Transaction>;
  readonly captures: MonthPartitions<Capture>;
};

/** The immutable snapshot that every calculation reads. A list or partition keeps its identity until it changes. */
export interface AccountData extends Omit<CollectionData, 'users' | 'entitlements' | 'intakeStatuses'> {
  readonly profile: Profile;
  readonly ledger: Ledger;
  readonly entitlement: Entitlement | undefined;
  readonly intakeStatus: IntakeStatus | undefined;
  /** Shared ledgers only: `transactions` before exclusions and merges. */
  readonly storedTransactions?: MonthPartitions<Transaction>;
}

export function isPartitionedCollection(collection: CollectionName): collection is PartitionedCollectionName {
  return collection === 'transactions' || collection === 'captures';
}

/** Returns undefined until the profile and the ledger with `ledgerId` exist. */
export function createAccountData(collectionData: CollectionData, ledgerId: string): AccountData | undefined {
  const { users, entitlements, intakeStatuses, ...lists } = collectionData;
  const profile = users[0];
  const ledger = lists.ledgers.find(({ id }) => id === ledgerId);
  if (!profile || !ledger) return undefined;
  return { ...lists, profile, ledger, entitlement: entitlements[0], intakeStatus: intakeStatuses[0] };
}
