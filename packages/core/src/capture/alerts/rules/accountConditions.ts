import type { AlertAnalysis } from '../analysis/analyzeAlert';
import type { AccountMention } from '../analysis/findAccounts';
import { findLabel, hasTag, isPhoneNumber, isProperNoun } from '../tokens/token';

export function hasAccount(
  isMatch: (account: AccountMention, index: number) => unknown,
): (analysis: AlertAnalysis) => boolean {
  return ({ accounts }) => accounts.some(isMatch);
}

/** A bank shows the user's account as "your" or by its digits. */
function canBeOwn({ isOtherParty, isOwn, last4 }: AccountMention): boolean {
  return !isOtherParty && (isOwn === true || last4 !== undefined);
}

export const hasOwnAccount = hasAccount(({ isOwn }) => isOwn);
export const isFromOwnAccount = hasAccount(({ side, isOwn }) => side === 'from' && isOwn);
export const isToOwnAccount = hasAccount(({ side, isOwn }) => side === 'to' && isOwn);
export const isFromAccount = hasAccount((account) => account.side === 'from' && canBeOwn(account));
export const isToAccount = hasAccount((account) => account.side === 'to' && canBeOwn(account));
export const isFromCard = hasAccount(({ side, isCard }) => side === 'from' && isCard);
export const isToCard = hasAccount(({ side, isCard }) => side === 'to' && isCard);
export const isFromDigits = hasAccount(({ side, last4 }) => side === 'from' && last4);
export const isToDigits = hasAccount(({ side, last4 }) => side === 'to' && last4);
/** A bank needs an IBAN only for an account at another bank. */
export const isFromIban = hasAccount(({ side, isIban, isOwn }) => side === 'from' && isIban && !isOwn);
export const isToIban = hasAccount(({ side, isIban, isOwn }) => side === 'to' && isIban && !isOwn);

/** Matches محفظة رقم 01001234567. A wallet names the other party by a whole phone number. */
export function hasWalletNumber({ tokens }: AlertAnalysis): boolean {
  return tokens.some((token, index) => isPhoneNumber(token) && hasTag(findLabel(tokens, index), 'wallet'));
}

/** Matches "0551234567 paid" and "5512XXXX sent", but not "card *4410 paid". */
export function isNumberSubject({ tokens }: AlertAnalysis): boolean {
  return tokens.some(
    (token, index) =>
      hasTag(tokens[index + 1], 'send') &&
      (token.kind === 'mask' || isPhoneNumber(token)) &&
      !findLabel(tokens, index)?.tags.length,
  );
}

/** Matches "to your bank", "vers votre compte bancaire" and إلى حسابك البنكي. */
export function isToOwnBank({ cues, tokens }: AlertAnalysis): boolean {
  if (!cues.has('bank')) return false;
  return tokens.some((token, index) => {
    if (!hasTag(token, 'bank') || isProperNoun(tokens[index + 1])) return false;
    const ownIndex = hasTag(token, 'own') ? index : index - 1;
    return hasTag(tokens[ownIndex], 'own') && (hasTag(token, 'to') || hasTag(tokens[ownIndex - 1], 'to'));
  });
}
