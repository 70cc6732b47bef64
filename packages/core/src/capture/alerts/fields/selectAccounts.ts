import type { ParsedAlert } from '@safi/core/records';

import type { AccountMention } from '../analysis/findAccounts';

interface SelectedAccounts {
  own: AccountMention | undefined;
  counterpart: AccountMention | undefined;
}

/** Decides which digits are the user's and which are the other side's. */
export function selectAccounts(
  accounts: readonly AccountMention[],
  {
    direction,
    type,
    categoryId,
    isCardRepayment,
  }: Pick<ParsedAlert, 'direction' | 'type' | 'categoryId' | 'isCardRepayment'>,
): SelectedAccounts {
  const ownSide = direction === 'debit' ? 'from' : 'to';
  const numbered = accounts.filter(({ last4 }) => last4);
  // A repaid card is the destination, with or without a preposition.
  const isOpposite = ({ side, isCard, isInstrument }: AccountMention): boolean =>
    (side ?? (isCardRepayment && isCard && !isInstrument ? 'to' : ownSide)) !== ownSide;
  if (type !== 'transfer' && type !== 'topup') {
    const candidates = numbered.filter((account) => !account.isOtherParty && !(account.isIban && isOpposite(account)));
    // A bill's receipt also states the user's account with the biller.
    const billPayer = categoryId === 'bills' ? candidates.find(({ side }) => side === ownSide) : undefined;
    const own =
      candidates.find(({ isCard }) => isCard) ??
      billPayer ??
      candidates.find((account) => !isOpposite(account)) ??
      candidates[0];
    return { own, counterpart: undefined };
  }
  const candidates = numbered.filter((account) => !isOpposite(account));
  const own = candidates.find(({ side }) => side === ownSide) ?? candidates.find(({ isOwn }) => isOwn) ?? candidates[0];
  return { own, counterpart: numbered.find(isOpposite) ?? numbered.find((account) => account !== own) };
}
