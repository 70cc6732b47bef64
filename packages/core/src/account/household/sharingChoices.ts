import type { Instant } from '@safi/core/calendar';
import {
  deriveId,
  isNewerRecord,
  memoizeByPartition,
  type AccountData,
  type MerchantRule,
  type RecordChange,
  type SharingChoice,
} from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

export type SharingKey = Pick<SharingChoice, 'sharedLedgerId' | 'kind' | 'targetId'>;
export type SharingStep = SharingChoice['steps'][number];
/** The choices for one shared ledger, by kind and `getTargetKey`. */
export type ChoiceIndex = Record<SharingChoice['kind'], Map<string, SharingChoice>>;

/** The `startAt` of a step that also decides every past transaction. */
export const EARLIEST_SHARING_INSTANT: Instant = 0;

/** A phone number has no merchant key. */
export function getTargetKey(kind: SharingChoice['kind'], targetId: string): string {
  return kind === 'merchant' ? getMerchantKey(targetId) || targetId : targetId;
}

function keepLatestChoice(choices: Map<string, SharingChoice>, key: string, choice: SharingChoice | undefined): void {
  const other = choices.get(key);
  if (choice && (!other || isNewerRecord(choice, other))) choices.set(key, choice);
}

/** A renamed merchant keeps its choice under both names. */
function addRenamedMerchants(choices: Map<string, SharingChoice>, rules: readonly MerchantRule[]): void {
  for (const { merchant, displayName } of rules) {
    if (merchant === undefined || displayName === undefined) continue;
    const [statedKey, displayKey] = [getTargetKey('merchant', merchant), getTargetKey('merchant', displayName)];
    keepLatestChoice(choices, displayKey, choices.get(statedKey));
    keepLatestChoice(choices, statedKey, choices.get(displayKey));
  }
}

const indexChoices = memoizeByPartition((choices: readonly SharingChoice[], sharedLedgerId: string) => {
  const index: ChoiceIndex = { spending: new Map(), income: new Map(), merchant: new Map(), transaction: new Map() };
  for (const choice of choices) {
    // Merging two wallets leaves both of their choices on one.
    if (choice.sharedLedgerId === sharedLedgerId)
      keepLatestChoice(index[choice.kind], getTargetKey(choice.kind, choice.targetId), choice);
  }
  return index;
});

const createRenamingIndexer = memoizeByPartition((index: ChoiceIndex) =>
  memoizeByPartition((rules: readonly MerchantRule[]): ChoiceIndex => {
    const merchant = new Map(index.merchant);
    addRenamedMerchants(merchant, rules);
    return { ...index, merchant };
  }),
);

/** The result keeps its identity until a choice changes, or a merchant rule that could affect one. */
export function getChoiceIndex(data: AccountData, sharedLedgerId: string): ChoiceIndex {
  const index = indexChoices(data.sharingChoices, sharedLedgerId);
  return index.merchant.size === 0 ? index : createRenamingIndexer(index)(data.merchantRules);
}

export function findSharingChoice(data: AccountData, key: SharingKey): SharingChoice | undefined {
  return getChoiceIndex(data, key.sharedLedgerId)[key.kind].get(getTargetKey(key.kind, key.targetId));
}

export function hasSharingChoice(data: AccountData, sharedLedgerId: string): boolean {
  return data.sharingChoices.some((choice) => choice.sharedLedgerId === sharedLedgerId);
}

/** Returns `steps` with `step` deciding everything from its start onward. */
export function appendSharingStep(steps: readonly SharingStep[], step: SharingStep): SharingStep[] {
  const earlierSteps = steps.filter(({ startAt }) => startAt < step.startAt);
  return earlierSteps.at(-1)?.isShared === step.isShared ? earlierSteps : [...earlierSteps, step];
}

function deriveChoiceId({ sharedLedgerId, kind, targetId }: SharingKey): string {
  return deriveId('sharing', sharedLedgerId, kind, getTargetKey(kind, targetId));
}

/** Returns `data` with a copy, on `walletId`, of each choice that a merge moved from that wallet to another. */
export function includeMovedChoices(data: AccountData, walletId: string): AccountData {
  const copies = data.sharingChoices
    .filter(({ kind, targetId }) => (kind === 'spending' || kind === 'income') && targetId !== walletId)
    .filter((choice) => choice.id === deriveChoiceId({ ...choice, targetId: walletId }))
    .map((choice) => ({ ...choice, id: deriveId(choice.id, walletId), targetId: walletId }));
  return { ...data, sharingChoices: [...data.sharingChoices, ...copies] };
}

export function planSharingChoice(
  data: AccountData,
  key: SharingKey,
  fields: Pick<SharingChoice, 'steps' | 'isJoint'>,
): RecordChange {
  const choice = findSharingChoice(data, key) ?? { ...key, id: deriveChoiceId(key) };
  return { collection: 'sharingChoices', record: { ...choice, ...fields } };
}

export function planSharingStep(data: AccountData, key: SharingKey, step: SharingStep): RecordChange {
  return planSharingChoice(data, key, { steps: appendSharingStep(findSharingChoice(data, key)?.steps ?? [], step) });
}

/** Returns the merchants whose new transactions are shared, or private, whatever their wallet. */
export function listMerchantChoices(data: AccountData, sharedLedgerId: string): SharingChoice[] {
  return [...new Set(getChoiceIndex(data, sharedLedgerId).merchant.values())]
    .filter(({ steps }) => steps.at(-1)?.isShared !== undefined)
    .sort((first, second) => first.targetId.localeCompare(second.targetId));
}

/** Ends all sharing with a ledger at `stopAt`. What the user keeps private stays so, in case they join again. */
export function planStopSharing(data: AccountData, sharedLedgerId: string, stopAt: Instant): RecordChange[] {
  return data.sharingChoices
    .filter((choice) => choice.sharedLedgerId === sharedLedgerId && choice.steps.some(({ isShared }) => isShared))
    .map((choice) => {
      const isShared = choice.steps.at(-1)?.isShared === false ? false : undefined;
      const steps = appendSharingStep(choice.steps, { startAt: stopAt, isShared });
      return { collection: 'sharingChoices', record: { ...choice, steps } };
    });
}
