import { planKeepPrivate } from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import { listInstitutionIds, planRepeatedEntries, planRepeatedRows, type RestoreSides } from '@safi/core/capture';
import { normalizeForSearch } from '@safi/core/language';
import { findWallet } from '@safi/core/ledger';
import { getNameKey, listRules, planSetRuleStatus } from '@safi/core/plans';
import type {
  AccountData,
  CollectionName,
  RecordChange,
  RecurringRule,
  StoredRecord,
  Wallet,
} from '@safi/core/records';
import { isSameAccount, type RepairStep } from '@safi/core/repairs';
import { listMergeTargets, planMergeWallets } from '@safi/core/wallets';

/** A wallet that was typed during set-up can lack its bank or its digits, so what both state must agree. */
function isWalletCopy(data: AccountData, first: Wallet, second: Wallet): boolean {
  if (first.currency !== second.currency || first.archived || second.archived) return false;
  if (isSameAccount(data, first, second)) return true;
  const [firstIds = [], secondIds = []] = [first, second].map((wallet) =>
    listInstitutionIds(wallet, data.profile.country),
  );
  const hasSameBank = firstIds.some((id) => secondIds.includes(id));
  if (first.type !== second.type || (!hasSameBank && firstIds.length > 0 && secondIds.length > 0)) return false;
  if (first.last4.length > 0 && second.last4.length > 0)
    return first.last4.some((digits) => second.last4.includes(digits));
  return hasSameBank || normalizeForSearch(first.name) === normalizeForSearch(second.name);
}

/** Merges two wallets that are each other's only copy. The restored one stays, since it has the longer history. */
function planWalletMerge(
  data: AccountData,
  ownId: string,
  ownIds: Set<string>,
  restoredIds: Set<string>,
  now: Instant,
): RecordChange[] {
  const listCopies = (wallet: Wallet, ids: Set<string>): Wallet[] =>
    data.wallets.filter((other) => ids.has(other.id) && isWalletCopy(data, wallet, other));
  const own = findWallet(data, ownId);
  const [restored, ...otherCopies] = own ? listCopies(own, restoredIds) : [];
  if (!own || !restored || otherCopies.length > 0 || listCopies(restored, ownIds).length > 1) return [];
  const [source, target] = listMergeTargets(data, own).includes(restored) ? [own, restored] : [restored, own];
  if (!listMergeTargets(data, source).includes(target)) return [];
  return planKeepPrivate(data, planMergeWallets(data, { sourceId: source.id, targetId: target.id }), now);
}

function isRuleCopy(first: RecurringRule, second: RecurringRule): boolean {
  const getKey = ({ name, frequency, interval, template }: RecurringRule): string =>
    [getNameKey(template.merchant ?? name), frequency, interval, template.kind, template.walletId].join();
  const hasSameAmount = first.template.amountMinor === second.template.amountMinor;
  return getKey(first) === getKey(second) && (hasSameAmount || first.anchorDay === second.anchorDay);
}

/** Removes a restored bill that the account has set up again. The account's own rule knows the latest payments. */
function planRepeatedRules(
  data: AccountData,
  ownIds: Set<string>,
  restoredIds: Set<string>,
  now: Instant,
): RecordChange[] {
  const ownRules = listRules(data).filter(({ id }) => ownIds.has(id));
  return listRules(data)
    .filter((rule) => restoredIds.has(rule.id) && ownRules.some((ownRule) => isRuleCopy(rule, ownRule)))
    .flatMap(({ id }) => planSetRuleStatus(data, id, 'removed', now));
}

function collectIds(changes: readonly RecordChange[], name: CollectionName): Set<string> {
  return new Set(changes.filter(({ collection }) => collection === name).map(({ record }) => record.id));
}

/** Returns the steps that join the wallets, rules and payments which `additions` and `ownRecords` hold under two ids. */
export function listDuplicateSteps(
  additions: readonly RecordChange[],
  ownRecords: readonly StoredRecord[],
): RepairStep[] {
  const [ownWalletIds, restoredWalletIds] = [collectIds(ownRecords, 'wallets'), collectIds(additions, 'wallets')];
  const collectSides = (name: CollectionName): RestoreSides => ({
    ownIds: collectIds(ownRecords, name),
    restoredIds: collectIds(additions, name),
  });
  return [
    ...[...ownWalletIds].map(
      (id): RepairStep =>
        (data, { now }) =>
          planWalletMerge(data, id, ownWalletIds, restoredWalletIds, now),
    ),
    (data, { now }) =>
      planRepeatedRules(data, collectIds(ownRecords, 'recurringRules'), collectIds(additions, 'recurringRules'), now),
    (data, { now }) => planRepeatedRows(data, collectSides('captures'), now),
    (data, { now }) => planRepeatedEntries(data, collectSides('transactions'), now),
  ];
}
