import type { Instant } from '@safi/core/calendar';
import type { Capture, ParsedAlert } from '@safi/core/records';

import type { BankPattern } from './patterns/bankPattern';

export interface Alert {
  /** A notification's text is `title\nbody`. */
  text: string;
  /** A sender id or an Android package. May be empty. */
  sender: string;
  channel: Capture['channel'];
  receivedAt: Instant;
}

export interface AlertContext {
  /** The user's country, which need not be the bank's. */
  country: string;
  /** The zone of the times in the text. Defaults to that of the country. */
  timeZone?: string;
  /** Server-written patterns. `parseAlert` merges them with the bundled ones. */
  bankPatterns?: readonly BankPattern[];
  /** The senders that the user's wallets list. None of them is taken for a contact's name. */
  walletSenders?: readonly string[];
}

/** Only an `unparseable` text is kept for the user. */
export type RejectionReason =
  'otp' | 'declined' | 'promotion' | 'reminder' | 'balance' | 'request' | 'notice' | 'unparseable';

export type AlertResult =
  { isTransaction: true; parsed: ParsedAlert; confidence: number } | { isTransaction: false; reason: RejectionReason };
