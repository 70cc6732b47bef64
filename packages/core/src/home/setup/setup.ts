import type { Instant, PaySchedule } from '@safi/core/calendar';
import type { AccountProposal, AlertContext, ImportPreview, SelectedTexts } from '@safi/core/capture';
import type { PlanTerm, RepeatingPayment, RuleInput } from '@safi/core/plans';
import type { AccountData, Wallet } from '@safi/core/records';

/** What set-up found. None of it is stored. */
export interface SetupProposal extends SelectedTexts, Pick<AlertContext, 'bankPatterns'> {
  /** The account as it is, plus the rows of `statement`. */
  data: AccountData;
  /** A statement whose rows are not stored yet. */
  statement?: ImportPreview;
  /** The account as it would be with the proposed wallets and the history ingested. */
  preview: AccountData;
  now: Instant;
  /** False when it rests only on what the account holds. */
  hasReadTexts: boolean;
  accounts: AccountProposal[];
  /** Income first, then the largest first. */
  payments: RepeatingPayment[];
}

export interface AccountChoice extends Pick<Wallet, 'name' | 'type'> {
  isIncluded: boolean;
  /** The id of the proposed wallet to create it, or of the wallet that receives its digits and senders. */
  targetWalletId: string;
  isCardKindUnknown: boolean;
  /** Today's balance of an account whose texts state none. */
  balanceMinor?: number;
  creditLimitMinor?: number;
}

export interface PaymentChoice {
  isIncluded: boolean;
  /** The user saved the line, so its name is no longer a guess. */
  isConfirmed?: boolean;
  rule: RuleInput;
  /** Makes a gam'eya or an installment plan in place of the rule. */
  term?: PlanTerm;
}

export interface SetupChoices {
  /** By the id of the proposed wallet. */
  accounts: Record<string, AccountChoice>;
  /** By the id of the repeating payment. */
  payments: Record<string, PaymentChoice>;
  paySchedule: PaySchedule;
  /** Absent keeps the user's target, or else takes the suggested one. 0 sets none. */
  targetMinor?: number;
  autoPost: boolean;
}
