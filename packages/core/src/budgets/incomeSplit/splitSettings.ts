import { sumBy } from '@safi/core/primitives';
import type { AccountData, IncomeSplit, RecordChange, SyncedRecord } from '@safi/core/records';

const SPLIT_ID = 'incomeSplit';

export const SHARE_NAMES = ['needs', 'wants', 'savings'] as const;
export type ShareName = (typeof SHARE_NAMES)[number];

export type SplitSettings = Omit<IncomeSplit, keyof SyncedRecord | 'ledgerId'>;

export const DEFAULT_SPLIT_SETTINGS: SplitSettings = {
  percents: { needs: 50, wants: 30, savings: 20 },
  needsCategoryIds: [
    'groceries',
    'transport',
    'fuel',
    'bills',
    'housing',
    'health',
    'education',
    'paymentPlans',
    'fees',
  ],
  returnPercent: '8',
  inflationPercent: '5',
};

export function getSplitSettings(data: AccountData): SplitSettings {
  return data.incomeSplits[0] ?? DEFAULT_SPLIT_SETTINGS;
}

export function sumPercents(percents: SplitSettings['percents']): number {
  return sumBy(SHARE_NAMES, (name) => percents[name]);
}

/** Throws when the shares do not total 100. */
export function planSaveSplit(data: AccountData, changes: Partial<SplitSettings>): RecordChange[] {
  const record = { ...getSplitSettings(data), ...changes, id: SPLIT_ID, ledgerId: data.ledger.id };
  const totalPercent = sumPercents(record.percents);
  if (totalPercent !== 100) throw new RangeError(`percents must total 100, not ${totalPercent}`);
  return [{ collection: 'incomeSplits', record }];
}

/** Deletes the saved split, which restores `DEFAULT_SPLIT_SETTINGS`. */
export function planResetSplit(data: AccountData): RecordChange[] {
  return data.incomeSplits.map((split) => ({ collection: 'incomeSplits', record: { ...split, deleted: true } }));
}
