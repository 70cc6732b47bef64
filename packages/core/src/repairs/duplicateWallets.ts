import { planKeepPrivate } from '@safi/core/account';
import { hasSenderPattern, listInstitutionIds } from '@safi/core/capture';
import { findObservation, listWalletTransactions } from '@safi/core/ledger';
import {
  GENERATED_UPDATED_AT,
  getOriginDeviceId,
  isNewerRecord,
  type AccountData,
  type RecordChange,
  type Wallet,
} from '@safi/core/records';
import { isUsedByOtherMember, listMergeTargets, planMergeWallets } from '@safi/core/wallets';

/** Two or three digits are too few to tell two accounts of one bank apart. */
const FULL_DIGIT_COUNT = 4;
/** The id of a wallet that was made from a text. One from the form has a UUID. */
const DERIVED_ID = /^[0-9a-f]{24}$/;

function hasSameBank({ profile }: AccountData, first: Wallet, second: Wallet): boolean {
  const institutionIds = listInstitutionIds(second, profile.country);
  return (
    listInstitutionIds(first, profile.country).some((id) => institutionIds.includes(id)) ||
    first.senderPatterns.some((sender) => hasSenderPattern(second, sender))
  );
}

/** The type of a wallet that was made from a text is only a guess from its wording. */
export function isSameAccount(data: AccountData, first: Wallet, second: Wallet): boolean {
  const areBothFromTexts = DERIVED_ID.test(first.id) && DERIVED_ID.test(second.id);
  const hasSameType = first.type === second.type;
  const sharesDigits = first.last4.some(
    (digits) => digits.length === FULL_DIGIT_COUNT && second.last4.includes(digits),
  );
  const isSameNumber = sharesDigits
    ? hasSameType || areBothFromTexts
    : hasSameType && areBothFromTexts && first.last4.join() === second.last4.join();
  return isSameNumber && hasSameBank(data, first, second);
}

/** Two wallets that one phone created, or wrote last, are the user's own choice. */
function areConcurrentCopies(data: AccountData, first: Wallet, second: Wallet): boolean {
  const areFromTwoPhones = first.deviceId !== second.deviceId && getOriginDeviceId(first) !== getOriginDeviceId(second);
  return !first.archived && !second.archived && areFromTwoPhones && isSameAccount(data, first, second);
}

/** A text with no balance gives a new wallet the main currency, which can differ between phones. */
function hasGuessedCurrency(data: AccountData, wallet: Wallet, statedCurrency: string): boolean {
  if (wallet.currency === statedCurrency || !DERIVED_ID.test(wallet.id) || findObservation(data, wallet)) return false;
  const transactions = listWalletTransactions(data, wallet.id, { startAt: -Infinity, endAt: Infinity });
  return transactions.length > 0 && transactions.every(({ currency }) => currency === statedCurrency);
}

/** Gives one copy of a wallet the currency of the other, so that they can merge. */
export function planGuessedCurrencies(data: AccountData): RecordChange[] {
  return data.wallets.flatMap((wallet): RecordChange | [] => {
    const copy = data.wallets.find(
      (other) => areConcurrentCopies(data, wallet, other) && hasGuessedCurrency(data, wallet, other.currency),
    );
    return copy ? { collection: 'wallets', record: { ...wallet, currency: copy.currency }, isGenerated: true } : [];
  });
}

/**
 * Of two copies, the only one with a sharing choice is kept, or else the one that was changed last. A private copy's
 * late transactions then still name the deleted wallet, so `planWalletReferences` can keep them private.
 */
function isPreferredCopy({ sharingChoices }: AccountData, wallet: Wallet, other: Wallet): boolean {
  const hasChoice = ({ id }: Wallet): boolean => sharingChoices.some(({ targetId }) => targetId === id);
  return hasChoice(wallet) === hasChoice(other) ? isNewerRecord(wallet, other) : hasChoice(wallet);
}

function isMergeTarget(data: AccountData, source: Wallet, target: Wallet): boolean {
  if (target.mergedWalletIds?.includes(source.id)) return true;
  return areConcurrentCopies(data, source, target) && isPreferredCopy(data, target, source);
}

/** Merges one wallet that two phones both added, or that an edit on another phone brought back after a merge. */
export function planDuplicateWallets(data: AccountData): RecordChange[] {
  const wallets = [...data.wallets].sort((first, second) => (first.id < second.id ? -1 : 1));
  for (const source of wallets) {
    const target = wallets
      .filter((wallet) => isMergeTarget(data, source, wallet))
      .find((wallet) => listMergeTargets(data, source).includes(wallet));
    if (!target || isUsedByOtherMember(data, source.id)) continue;
    const changes = planMergeWallets(data, { sourceId: source.id, targetId: target.id });
    const generatedChanges = changes.map((change) => ({ ...change, isGenerated: true }));
    return planKeepPrivate(data, generatedChanges, GENERATED_UPDATED_AT);
  }
  return [];
}
