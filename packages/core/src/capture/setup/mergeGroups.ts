import { groupBy } from '@safi/core/primitives';
import { getInstitution } from '@safi/core/reference';

import { getChainGain } from './balanceChain';
import { isUnnamedWallet, type TextGroup } from './textGroups';

/** Bounds the comparison of pairs. The groups with the fewest texts stay as they are. */
const MAX_COMPARED_GROUP_COUNT = 12;
const ROLE_ORDER = ['creditCard', 'account', 'debitCard', undefined];

type GroupPair = [TextGroup, TextGroup];

function combineGroups(pair: GroupPair): TextGroup {
  const [main, other] = pair.sort((first, second) => ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role));
  return {
    ...main,
    last4: [...main.last4, ...other.last4],
    texts: [...main.texts, ...other.texts],
    wallet: main.wallet ?? other.wallet,
  };
}

function canMerge([first, second]: GroupPair): boolean {
  if (first.wallet && second.wallet) return false;
  return !first.role || !second.role || (first.role === 'creditCard') === (second.role === 'creditCard');
}

/** Returns the two groups whose balances chain best. */
function findChainedPair(groups: readonly TextGroup[], timeZone: string): GroupPair | undefined {
  return groups
    .flatMap((first, index) => groups.slice(index + 1).map((second): GroupPair => [first, second]))
    .filter(canMerge)
    .map((pair) => ({ pair, gain: getChainGain(pair[0].texts, pair[1].texts, timeZone) }))
    .filter(({ gain }) => gain > 0)
    .sort((first, second) => second.gain - first.gain)[0]?.pair;
}

/** Returns the groups that `group` can be a part of, where no balance tells. */
function listOwners(group: TextGroup, others: readonly TextGroup[]): TextGroup[] {
  if (isUnnamedWallet(group)) return [];
  const creditCards = others.filter(({ role }) => role === 'creditCard');
  const debitGroups = others.filter(({ role }) => role !== 'creditCard');
  if (group.role === 'creditCard') return group.last4.length === 0 ? creditCards : [];
  // A mobile wallet has one balance, whatever digits its texts name.
  if (getInstitution(group.issuer)?.kind === 'wallet') return debitGroups;
  const accounts = debitGroups.filter(({ role }) => role === 'account');
  // Accounts come first: a debit card that took an account's texts would count as a second account.
  if (group.last4.length === 0)
    return group.role === 'account' ? [...accounts, ...debitGroups] : [...debitGroups, ...creditCards];
  if (group.role === 'account') return [];
  if (group.role === undefined && group.texts.some(({ statedBalance }) => statedBalance)) return [];
  // Cards in texts with no sender can be from several banks.
  if (accounts.length === 0 && group.issuer !== '') return debitGroups.filter(({ role }) => role === 'debitCard');
  return accounts.length === 1 ? accounts : [];
}

/** Returns a debit card with its bank's only account, or texts with no digits with an account, unless balances object. */
function findOwnedPair(groups: readonly TextGroup[], timeZone: string): GroupPair | undefined {
  return [...groups]
    .sort((first, second) => first.last4.length - second.last4.length)
    .flatMap((group) =>
      listOwners(
        group,
        groups.filter((other) => other !== group),
      ).map((owner): GroupPair => [owner, group]),
    )
    .find((pair) => canMerge(pair) && getChainGain(pair[0].texts, pair[1].texts, timeZone) >= 0);
}

function sortBySize(groups: readonly TextGroup[]): TextGroup[] {
  return [...groups].sort((first, second) => second.texts.length - first.texts.length);
}

function mergePairs(groups: readonly TextGroup[], timeZone: string): readonly TextGroup[] {
  const pair = findChainedPair(groups, timeZone) ?? findOwnedPair(groups, timeZone);
  return pair
    ? mergePairs(sortBySize([...groups.filter((group) => !pair.includes(group)), combineGroups(pair)]), timeZone)
    : groups;
}

/** Returns one group for each real account, the one with the most texts first. */
export function mergeGroups(groups: readonly TextGroup[], timeZone: string): TextGroup[] {
  const walletGroups = [...groupBy(groups, (group) => group.wallet ?? group).values()].map((sameWallet) =>
    sameWallet.reduce((first, second) => combineGroups([first, second])),
  );
  const bankGroups = groupBy(sortBySize(walletGroups), ({ issuer, currency }) => `${issuer} ${currency}`);
  return sortBySize(
    [...bankGroups.values()].flatMap((sameBank) => [
      ...mergePairs(sameBank.slice(0, MAX_COMPARED_GROUP_COUNT), timeZone),
      ...sameBank.slice(MAX_COMPARED_GROUP_COUNT),
    ]),
  );
}
