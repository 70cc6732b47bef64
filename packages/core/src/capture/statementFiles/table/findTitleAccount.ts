import { normalizeDigits } from '@safi/core/language';

const LABEL = '(?:account|a/c) ?(?:number|no\\.?|#)|رقم الحساب';
// The lookahead leaves out the start of a date or an amount that follows the number.
const NUMBER = '[\\dx*][\\dx* -]{2,30}\\d(?![\\d/]|[.,]\\d)';
const LABEL_THEN_NUMBER = new RegExp(`(?:${LABEL})[: ]*(${NUMBER})`, 'i');
const NUMBER_THEN_ARABIC_LABEL = new RegExp(`(?:^| )(${NUMBER})[: ]*رقم الحساب`, 'i');
const OTHER_PARTY = /\b(?:to|from|beneficiary|payee) (?:account|a\/c)|المستفيد/i;

function getVisibleDigits(accountNumber: string): string {
  return accountNumber.replace(/^.*[x*]|\D/gi, '');
}

/** Returns the account number in a title such as "Account number: 4410-22", unless it is `currentAccount` again. */
export function findTitleAccount(line: string, currentAccount?: string): string | undefined {
  const text = normalizeDigits(line);
  const account = (LABEL_THEN_NUMBER.exec(text) ?? NUMBER_THEN_ARABIC_LABEL.exec(text))?.[1];
  if (!account || OTHER_PARTY.test(text)) return undefined;
  if (!currentAccount) return account;
  // Later pages may mask or shorten the number.
  const [digits, currentDigits] = [getVisibleDigits(account), getVisibleDigits(currentAccount)];
  return digits.endsWith(currentDigits) || currentDigits.endsWith(digits) ? undefined : account;
}
