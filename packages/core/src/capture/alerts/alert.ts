import type { Instant } from '@safi/core/calendar';
import type { AlertNotice, Capture, ParsedAlert } from '@safi/core/records';

import type { BankPattern } from './patterns/bankPattern';

export type DayMonthOrder = 'dayFirst' | 'monthFirst';

export interface Alert {
  /** A notification's text is `title\nbody`. */
  text: string;
  /** A sender id or an Android package. May be empty. */
  sender: string;
  channel: Capture['channel'];
  /** For a pasted text, the time of the paste. */
  receivedAt: Instant;
  /** When a delayed text reached the phone. `receivedAt` is then the time at which it was sent. */
  deliveredAt?: Instant;
  /** `receivedAt` is the time at which an automation ran, so two automations state two times for one text. */
  isFromAutomation?: boolean;
  /** The order that the other dates of the same paste show. */
  dateOrder?: DayMonthOrder;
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

/** An `unparseable` text waits for the user. Any other is kept only if it has a notice. */
export type RejectionReason =
  'otp' | 'declined' | 'promotion' | 'reminder' | 'balance' | 'request' | 'notice' | 'unparseable';

export type AlertResult =
  | { isTransaction: true; parsed: ParsedAlert; confidence: number }
  | { isTransaction: false; reason: RejectionReason; notice?: AlertNotice };
