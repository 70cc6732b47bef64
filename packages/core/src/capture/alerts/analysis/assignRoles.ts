import { findTag, hasAnyTag, hasTag, type AlertToken } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import type { AmountMention } from './findAmounts';

const LABELLED_ROLES = ['incidental', 'threshold', 'due', 'limit', 'billed', 'fee', 'balance'] as const satisfies Tag[];

/** `incidental` covers rates, running totals and advertised prices. An amount with no label is a `transaction`. */
export type AmountRole = (typeof LABELLED_ROLES)[number] | 'transaction';

export interface ClassifiedAmount extends AmountMention {
  role: AmountRole;
}

const MAX_LABEL_DISTANCE = 12;
const MAX_THRESHOLD_DISTANCE = 3;
const MAX_HEADING_LENGTH = 5;
const VERB_TAGS: readonly Tag[] = ['past', 'success', 'debit', 'credit'];

function getRole(token: AlertToken | undefined): AmountRole | undefined {
  return findTag(token, LABELLED_ROLES);
}

/** In "paid from your balance", the balance is an account and labels nothing. */
function isSourceOfFunds(tokens: readonly AlertToken[], index: number): boolean {
  if (!hasTag(tokens[index], 'balance')) return false;
  const preposition = tokens[hasTag(tokens[index - 1], 'own') ? index - 2 : index - 1];
  return hasAnyTag(preposition, ['from', 'to']) && !hasTag(preposition, 'link');
}

/** A label can stand on the line above its value. */
function isLabelLineEnd(tokens: readonly AlertToken[], index: number, amount: AmountMention): boolean {
  const previous = tokens[index - 1];
  // In "New Balance⏎£85.00 with Visa", the line above is the merchant.
  if (hasTag(tokens[amount.lastIndex + 1], 'with')) return false;
  return index === amount.firstIndex - 1 && (previous?.text === ':' || getRole(previous) !== undefined);
}

/** In "Charge over your limit: $90", the words say why the alert was sent and do not label the amount. */
function isAlertHeading(tokens: readonly AlertToken[], index: number, amount: AmountMention): boolean {
  const isAfterColon = tokens[amount.firstIndex - 1]?.text === ':';
  if (hasTag(tokens[index], 'threshold')) return isAfterColon || amount.firstIndex - index > MAX_THRESHOLD_DISTANCE;
  if (!isAfterColon || !hasTag(tokens[index], 'limit')) return false;
  return tokens.slice(Math.max(0, index - MAX_HEADING_LENGTH), index).some((token) => hasTag(token, 'threshold'));
}

/** In "remaining limit, equivalent to $90", the equivalent is that of the limit and not of the payment. */
function isEquivalentOfBalance(tokens: readonly AlertToken[], index: number, minIndex: number): boolean {
  if (getRole(tokens[index]) !== 'billed') return false;
  for (let labelIndex = index - 1; labelIndex >= minIndex; labelIndex--) {
    const token = tokens[labelIndex];
    if (token?.kind !== 'word' || hasTag(token, 'past')) break;
    if (hasAnyTag(token, ['limit', 'balance', 'incidental']) && !isSourceOfFunds(tokens, labelIndex)) return true;
  }
  return false;
}

function findRoleBefore(
  tokens: readonly AlertToken[],
  amount: AmountMention,
  minIndex: number,
): AmountRole | undefined {
  let role: AmountRole | undefined;
  const firstIndex = Math.max(minIndex, amount.firstIndex - MAX_LABEL_DISTANCE);
  for (let index = amount.firstIndex - 1; index >= firstIndex; index--) {
    const token = tokens[index];
    if (token?.kind === 'break' && !isLabelLineEnd(tokens, index, amount)) break;
    const tokenRole = isSourceOfFunds(tokens, index) ? undefined : getRole(token);
    // The word before "balance" can change its meaning: "outstanding balance", "limit available".
    if (role) return tokenRole === 'due' || tokenRole === 'limit' || tokenRole === 'incidental' ? tokenRole : role;
    if (isAlertHeading(tokens, index, amount)) continue;
    if (isEquivalentOfBalance(tokens, index, minIndex)) return 'incidental';
    if (tokenRole && tokenRole !== 'balance') return tokenRole;
    role = tokenRole;
    if (!role && hasTag(token, 'movement')) return findRoleOfMovement(tokens, index, minIndex);
  }
  return role;
}

/** A movement noun can be part of another label: رسوم التحويل, "balance after this purchase". */
function findRoleOfMovement(tokens: readonly AlertToken[], index: number, minIndex: number): AmountRole {
  if (hasTag(tokens[index], 'past')) return 'transaction';
  for (let labelIndex = index - 1; labelIndex >= Math.max(minIndex, index - 3); labelIndex--) {
    const token = tokens[labelIndex];
    if (token?.kind !== 'word' || hasAnyTag(token, VERB_TAGS)) break;
    const role = getRole(token);
    if (role && role !== 'threshold') return role;
  }
  return 'transaction';
}

/** Reads a label that follows its amount, as in "$230.16 bal", and has no amount of its own. */
function findRoleAfter(
  tokens: readonly AlertToken[],
  amount: AmountMention,
  next: AmountMention | undefined,
): AmountRole | undefined {
  const labelIndex = amount.lastIndex + 1;
  const role = getRole(tokens[labelIndex]);
  if (!role || role === 'threshold') return undefined;
  const gap = tokens.slice(labelIndex + 1, next?.firstIndex ?? labelIndex);
  return !next ||
    gap.some((token) => token.kind === 'break' || (hasTag(token, 'movement') && token.letterCase !== 'none'))
    ? role
    : undefined;
}

/** Gives each amount the role that the nearest label in its sentence states. */
export function assignRoles(tokens: readonly AlertToken[], amounts: readonly AmountMention[]): ClassifiedAmount[] {
  let minIndex = 0;
  return amounts.map((amount, index) => {
    const roleBefore = findRoleBefore(tokens, amount, minIndex);
    const roleAfter = findRoleAfter(tokens, amount, amounts[index + 1]);
    const isLabelledAfter = roleAfter && (!roleBefore || (roleBefore === 'transaction' && roleAfter === 'fee'));
    minIndex = amount.lastIndex + (isLabelledAfter ? 2 : 1);
    const role = isLabelledAfter ? roleAfter : (roleBefore ?? 'transaction');
    const { firstIndex, lastIndex, digits, currencies, sign } = amount;
    return { firstIndex, lastIndex, digits, currencies, sign, role };
  });
}
