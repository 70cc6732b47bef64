import { memoizeByText } from '@safi/core/primitives';
import { deriveId, type AccountData } from '@safi/core/records';

/** One user's personal ledger and one shared ledger that they belong to. */
export interface Household {
  personal: AccountData;
  shared: AccountData;
}

const deriveProjectionId = memoizeByText((key) => deriveId('projection', key));

/**
 * A source's id can be a hash of a text or of account digits. `createdAt`, which no member can read, keeps a member
 * from testing guesses at those against the projection's id.
 */
export function getProjectionId({ profile }: Pick<AccountData, 'profile'>, sourceId: string): string {
  return deriveProjectionId(`${profile.id} ${profile.createdAt} ${sourceId}`);
}
