import type { Money } from '@safi/core/money';
import type { AccountData, AlertNotice, Capture, Draft, ParsedAlert } from '@safi/core/records';
import { findInstitution, getSenderKey } from '@safi/core/reference';

import { analyzeAlert } from '../alerts/analysis/analyzeAlert';
import { getAccountLast4 } from '../routing/routeWallet';

/** What a text shows its digits to be. */
export type AccountRole = 'account' | 'debitCard' | 'creditCard';

/** What one text tells about the account that sent it. */
export interface AccountText {
  capture: Draft<Capture>;
  /** An institution id, else the normalized sender. Empty for a text with no sender. */
  issuer: string;
  last4: string | undefined;
  /** Undefined for a purchase or a refund that any card could have made. */
  role: AccountRole | undefined;
  /** The balance or the available credit. */
  statedBalance: Money | undefined;
}

/** The paying account's text of a card repayment calls the other side a credit card. */
export function isRepaymentDebit({ isCardRepayment, direction, counterpartLast4, isCreditCard }: ParsedAlert): boolean {
  return isCardRepayment === true && direction === 'debit' && (counterpartLast4 !== undefined || !isCreditCard);
}

function getPaymentRole(parsed: ParsedAlert): AccountRole | undefined {
  if (isRepaymentDebit(parsed)) return 'account';
  if (parsed.isCreditCard || parsed.isCardRepayment || parsed.creditLimit) return 'creditCard';
  if (parsed.isDebitCard) return 'debitCard';
  if (parsed.availableLimit) return 'creditCard';
  if (parsed.type === 'atm') return 'debitCard';
  const isAccountMovement = parsed.type === 'transfer' || parsed.categoryId === 'salary' || parsed.isCashDeposit;
  return isAccountMovement || parsed.isBareDebit ? 'account' : undefined;
}

function getNoticeRole({ kind, isCreditCard, creditLimit, availableLimit }: AlertNotice): AccountRole | undefined {
  return kind === 'cardStatement' || isCreditCard || creditLimit || availableLimit ? 'creditCard' : undefined;
}

export function getIssuer(data: AccountData, { sender, parsed, notice }: Draft<Capture>): string {
  return (parsed ?? notice)?.institutionId ?? findInstitution(sender, data.profile.country)?.id ?? getSenderKey(sender);
}

/** True for a text with no sender and no digits that states the balance of a "wallet". */
export function isUnnamedWalletText({ capture, issuer, last4, role, statedBalance }: AccountText): boolean {
  if (issuer !== '' || last4 !== undefined || role === 'creditCard' || !statedBalance) return false;
  return analyzeAlert(capture.rawText).tokens.some(({ tags }) => tags.includes('wallet'));
}

/** Returns undefined for an unreadable text, a statement row and a lender's due notice. */
export function readAccountText(data: AccountData, capture: Draft<Capture>): AccountText | undefined {
  const { parsed, notice, channel } = capture;
  const facts = parsed ?? notice;
  if (channel === 'import' || notice?.kind === 'dueNotice') return undefined;
  const fields = { capture, issuer: getIssuer(data, capture), statedBalance: facts?.balance ?? facts?.availableLimit };
  if (parsed) return { ...fields, last4: getAccountLast4(parsed), role: getPaymentRole(parsed) };
  return notice && { ...fields, last4: notice.last4, role: getNoticeRole(notice) };
}
