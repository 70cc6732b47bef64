import { sumBy } from '@safi/core/primitives';

import type { AccountData } from './accountData';
import type { StoredRecord } from './collections';
import type { Capture } from './schemas/capture';
import { SERVER_DEVICE_ID } from './schemas/fields';

type LocalOnlyFields = Pick<Capture, 'isSenderUnconfirmed' | 'hasServerCopy'>;

function isLocalOnlyCapture({ isSenderUnconfirmed, hasServerCopy, deviceId }: Partial<Capture>): boolean {
  return isSenderUnconfirmed === true && !hasServerCopy && deviceId !== SERVER_DEVICE_ID;
}

/** True for a record that is neither pushed nor backed up: the text of an unconfirmed sender may be a private one. */
export function isLocalOnlyRecord({ collection, record }: StoredRecord): boolean {
  return collection === 'captures' && isLocalOnlyCapture(record);
}

/** Returns the fields that keep the deletion of a local-only capture local, and every change of a synced one synced. */
export function getLocalOnlyFields(draft: Partial<Capture>, existingCapture?: Partial<Capture>): LocalOnlyFields {
  if (!existingCapture) return {};
  if (isLocalOnlyCapture(existingCapture)) return draft.deleted ? { isSenderUnconfirmed: true } : {};
  return draft.isSenderUnconfirmed ? { hasServerCopy: true } : {};
}

export function countLocalOnlyCaptures({ captures }: Pick<AccountData, 'captures'>): number {
  return sumBy(captures, ({ records }) => records.filter(isLocalOnlyCapture).length);
}
