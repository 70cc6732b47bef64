import { groupBy } from '@safi/core/primitives';
import {
  isLocalOnlyRecord,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type MonthPartition,
} from '@safi/core/records';
import { findInstitution, getSenderKey } from '@safi/core/reference';

import { isWaitingCapture } from '../captureFields';
import { getOperatorTextKind, isChosenByUser, isTrustedSender } from './isTrustedCapture';

export interface UnlistedSender {
  sender: string;
  /** `confirmed`: by the user's answer or by a wallet. `airtime` cannot be confirmed. */
  status: 'unconfirmed' | 'confirmed' | 'airtime';
  /** Newest first. */
  captures: Capture[];
}

const listUnlistedCaptures = memoizeByPartition(({ records }: MonthPartition<Capture>, country: string) =>
  records.filter(
    (capture) =>
      capture.sender !== '' &&
      !isChosenByUser(capture) &&
      !findInstitution(capture.sender, country) &&
      (capture.isSenderUnconfirmed || getOperatorTextKind(capture, country) !== 'wallet'),
  ),
);

/** Returns the senders of stored texts that the directory does not list, the most recent first. */
export function listUnlistedSenders(data: AccountData): UnlistedSender[] {
  const { country } = data.profile;
  const allCaptures = data.captures.flatMap((partition) => listUnlistedCaptures(partition, country));
  return [...groupBy(allCaptures, ({ sender }) => getSenderKey(sender)).values()].map((captures) => {
    const sender = captures[0]?.sender ?? '';
    if (captures.every((capture) => getOperatorTextKind(capture, country) === 'airtime'))
      return { sender, captures, status: 'airtime' };
    return { sender, captures, status: isTrustedSender(data, sender) ? 'confirmed' : 'unconfirmed' };
  });
}

const listUploadedSenderKeys = memoizeByPartition(({ records }: MonthPartition<Capture>) =>
  records
    .filter((record) => record.isSenderUnconfirmed && record.sender !== '' && !isWaitingCapture(record))
    .filter((record) => !isLocalOnlyRecord({ collection: 'captures', record }))
    .map(({ sender }) => getSenderKey(sender)),
);

/** Counts the unconfirmed senders with a text that is on the server and has no card in Review. */
export function countUploadedSenders(data: Pick<AccountData, 'captures'>): number {
  return new Set(data.captures.flatMap((partition) => listUploadedSenderKeys(partition))).size;
}
