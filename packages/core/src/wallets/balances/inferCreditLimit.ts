import { getStatedKind, getWalletBalance, listBankTexts, listCardStatements } from '@safi/core/ledger';
import { getCurrencyExponent } from '@safi/core/money';
import type { AccountData, Wallet } from '@safi/core/records';

const MIN_STATEMENT_COUNT = 2;
/** Banks set a limit in multiples of this many major units. */
const LIMIT_STEP = 100;

/**
 * Returns the debt plus the available credit, if that sum is the same round amount after every statement. Holds,
 * installments, missed texts and a changed limit all make the sums differ.
 */
export function inferCreditLimit(data: AccountData, wallet: Wallet): number | undefined {
  if (wallet.creditLimits?.length || getStatedKind(data, wallet) !== 'availableCredit') return undefined;
  const statements = listCardStatements(data, wallet).filter(
    ({ isDated, totalMinor }) => isDated && totalMinor !== undefined,
  );
  const sums = statements.flatMap(({ issuedAt }, index) => {
    const cycleTexts = listBankTexts(data, wallet, issuedAt, statements[index + 1]?.issuedAt);
    const text = cycleTexts.findLast(({ statedMinor }) => statedMinor !== undefined);
    const balanceMinor = text && getWalletBalance(data, wallet, text.occurredAt);
    return text?.statedMinor === undefined || balanceMinor === undefined ? [] : text.statedMinor - balanceMinor;
  });
  const [limitMinor = 0] = sums;
  const isRound = limitMinor > 0 && limitMinor % (LIMIT_STEP * 10 ** getCurrencyExponent(wallet.currency)) === 0;
  const isConsistent = sums.length >= MIN_STATEMENT_COUNT && sums.every((sumMinor) => sumMinor === limitMinor);
  return isRound && isConsistent ? limitMinor : undefined;
}
