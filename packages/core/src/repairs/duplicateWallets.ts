import { hasSenderPattern, listInstitutionIds } from '@safi/core/capture';
import { isNewerRecord, type AccountData, type RecordChange, type Wallet } from '@safi/core/records';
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
function isSameAccount(data: AccountData, first: Wallet, second: Wallet): boolean {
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

/** Two wallets that one phone wrote are the user's own choice. The one that was changed last is kept. */
function isConcurrentCopy(data: AccountData, source: Wallet, target: Wallet): boolean {
  const areConcurrent = !source.archived && !target.archived && source.deviceId !== target.deviceId;
  return areConcurrent && isNewerRecord(target, source) && isSameAccount(data, source, target);
}

/** Merges one wallet that two phones both added, or that an edit on another phone brought back after a merge. */
export function planDuplicateWallets(data: AccountData): RecordChange[] {
  const wallets = [...data.wallets].sort((first, second) => (first.id < second.id ? -1 : 1));
  for (const source of wallets) {
    const target = wallets
      .filter((wallet) => wallet.mergedWalletIds?.includes(source.id) || isConcurrentCopy(data, source, wallet))
      .find((wallet) => listMergeTargets(data, source).includes(wallet));
    if (!target || isUsedByOtherMember(data, source.id)) continue;
    const changes = planMergeWallets(data, { sourceId: source.id, targetId: target.id });
    return changes.map((change) => ({ ...change, isGenerated: true }));
  }
  return [];
}
