import type { Instant } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import type { AccountData, Capture, Draft, Wallet } from '@safi/core/records';
import { getSenderKey } from '@safi/core/reference';

import { compareArrival, getOccurredAt, isParsedCapture, type ParsedCapture } from '../captureFields';
import { getAccountLast4, routeWallet } from '../routing/routeWallet';
import { getSenderInstitutionId, hasLast4, hasSenderPattern, listInstitutionIds } from '../routing/walletIdentity';
import { buildWallet, mergeIdentifiers } from './buildWallet';

export interface WalletProposal {
  wallet: Draft<Wallet>;
  textCount: number;
  /** The opening balance is the last one that the bank stated. Otherwise it is 0. */
  hasStatedBalance: boolean;
  /** An existing wallet that is probably the same account. */
  likelyWalletId?: string;
}

interface TextGroup {
  wallet: Draft<Wallet>;
  /** An institution id, or a normalized sender. */
  issuer: string;
  captures: ParsedCapture[];
}

function getIssuer(data: AccountData, capture: ParsedCapture): string {
  return getSenderInstitutionId(capture, data.profile.country) ?? getSenderKey(capture.sender);
}

function hasIssuer(data: AccountData, wallet: Wallet, issuer: string): boolean {
  return hasSenderPattern(wallet, issuer) || listInstitutionIds(wallet, data.profile.country).includes(issuer);
}

/** Prefers a text that shows the type of the account, then one that shows its currency. */
function selectSample(captures: ParsedCapture[]): ParsedCapture | undefined {
  return (
    captures.find(({ parsed }) => (parsed.isCreditCard || parsed.availableLimit) && !parsed.isCardRepayment) ??
    captures.find(({ parsed }) => parsed.balance) ??
    captures[0]
  );
}

/** Routing by currency alone does not count: it would send every bank's texts to the first wallet. */
function hasOwnWallet(data: AccountData, sample: ParsedCapture): boolean {
  const last4 = getAccountLast4(sample.parsed);
  if (data.wallets.some((wallet) => hasLast4(wallet, last4))) return true;
  const { wallet } = routeWallet(data, sample);
  return wallet !== undefined && last4 === undefined && hasIssuer(data, wallet, getIssuer(data, sample));
}

/** Returns one group per issuer and digits that has no wallet, the largest first. */
function listUntrackedGroups(data: AccountData, captures: ParsedCapture[]): TextGroup[] {
  const groups = groupBy(captures, (capture) => [getIssuer(data, capture), getAccountLast4(capture.parsed)].join());
  return [...groups.values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((group) => {
      const sample = selectSample(group);
      if (!sample || hasOwnWallet(data, sample)) return [];
      const wallet = buildWallet(data, sample);
      // An unlisted sender that states no balance or limit is more likely a shop than a bank.
      const isAccount = Boolean(wallet.institutionId ?? sample.parsed.balance ?? sample.parsed.availableLimit);
      return isAccount ? [{ wallet, issuer: getIssuer(data, sample), captures: group }] : [];
    });
}

/** An account and its debit card have different digits and one balance. Each credit card has its own. */
function mergeAccountGroups(groups: TextGroup[]): TextGroup[] {
  const accounts = groupBy(groups, ({ wallet, issuer }) =>
    wallet.type === 'card' ? wallet.id : [issuer, wallet.currency].join(),
  );
  return [...accounts.values()].map((accountGroups) =>
    accountGroups.reduce((merged, { wallet, issuer, captures }) => ({
      wallet: mergeIdentifiers(merged.wallet, wallet),
      issuer,
      captures: merged.captures.concat(captures),
    })),
  );
}

function buildProposal(data: AccountData, { wallet, captures }: TextGroup, now: Instant): WalletProposal {
  const lastStatement = captures
    .filter(({ parsed }) => wallet.type !== 'card' && parsed.balance?.currency === wallet.currency)
    .sort(compareArrival)
    .at(-1);
  // A stated balance includes the payment of its own text.
  const openingBalanceAt = lastStatement ? getOccurredAt(lastStatement, data.ledger.timeZone) + 1 : now;
  const openingBalanceMinor = lastStatement?.parsed.balance?.amountMinor ?? 0;
  return {
    wallet: { ...wallet, openingBalanceAt, openingBalanceMinor },
    textCount: captures.length,
    hasStatedBalance: lastStatement !== undefined,
  };
}

/** Prefers a wallet of the same issuer to one that has no identifier yet, such as the first wallet. */
function findLikelyWallet(data: AccountData, group: TextGroup, wallets: Wallet[]): Wallet | undefined {
  const candidates = wallets.filter(
    ({ type, currency, last4 }) =>
      type === group.wallet.type && currency === group.wallet.currency && (type !== 'card' || last4.length === 0),
  );
  const hasNoIdentifier = (wallet: Wallet): boolean =>
    [...wallet.last4, ...wallet.senderPatterns, ...listInstitutionIds(wallet, data.profile.country)].length === 0;
  return candidates.find((wallet) => hasIssuer(data, wallet, group.issuer)) ?? candidates.find(hasNoIdentifier);
}

/** Returns a wallet for each account in `captures` that no existing wallet identifies. */
export function proposeWallets(data: AccountData, captures: readonly Draft<Capture>[], now: Instant): WalletProposal[] {
  let availableWallets = listPaymentWallets(data);
  const groups = listUntrackedGroups(data, captures.filter(isParsedCapture));
  return mergeAccountGroups(groups).map((group) => {
    const likelyWallet = findLikelyWallet(data, group, availableWallets);
    availableWallets = availableWallets.filter((wallet) => wallet !== likelyWallet);
    return { ...buildProposal(data, group, now), likelyWalletId: likelyWallet?.id };
  });
}
