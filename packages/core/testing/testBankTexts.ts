import { HOUR_MS } from '@safi/core/calendar';
import type { AlertNotice, Capture, Draft, ParsedAlert, Transaction } from '@safi/core/records';

import { buildTestTransaction, TEST_NOW } from './testRecords';

/** Amounts are in pounds. */
export interface TestText {
  /** When it arrived, in hours after `TEST_NOW`. */
  hour: number;
  /** Negative for a debit. Without it the text is a notice. */
  change?: number;
  balance?: number;
  parsed?: Partial<ParsedAlert>;
  notice?: Partial<AlertNotice>;
  capture?: Partial<Capture>;
  /** Overrides for its transaction. `false` leaves the transaction out. */
  transaction?: Partial<Transaction> | false;
}

export function buildPounds(amount: number): { amountMinor: number; currency: string } {
  return { amountMinor: Math.round(amount * 100), currency: 'EGP' };
}

function buildCapture({ hour, change, balance, parsed, notice, capture }: TestText, index: number): Draft<Capture> {
  const id = capture?.id ?? `text${index}`;
  const stated = balance === undefined ? {} : { balance: buildPounds(balance) };
  const content: Pick<Capture, 'state' | 'notice' | 'parsed' | 'transactionId'> =
    change === undefined
      ? { state: 'informational', notice: { kind: 'balance', ...stated, ...notice } }
      : {
          state: 'posted',
          transactionId: (capture?.state ?? 'posted') === 'posted' ? `capture_${id}` : undefined,
          parsed: {
            direction: change < 0 ? 'debit' : 'credit',
            type: change < 0 ? 'expense' : 'income',
            ...buildPounds(Math.abs(change)),
            spans: [],
            ...stated,
            ...parsed,
          },
        };
  return {
    id,
    channel: 'sms',
    sender: 'CIB',
    rawText: `Bank text ${id}`,
    receivedAt: TEST_NOW + Math.round(hour * HOUR_MS),
    walletId: 'bank',
    confidence: 1,
    countsTowardQuota: false,
    ...content,
    ...capture,
  };
}

/** Returns captures with the ids `text0`, `text1` and so on, by default posted to the wallet `bank`. */
export function buildTestTexts(texts: readonly TestText[]): {
  captures: Draft<Capture>[];
  transactions: Draft<Transaction>[];
} {
  const captures = texts.map(buildCapture);
  const transactions = captures.flatMap(({ id, parsed, transactionId, walletId, receivedAt }, index) => {
    const overrides = texts[index]?.transaction;
    if (!parsed || transactionId === undefined || overrides === false) return [];
    const { direction, type, amountMinor, currency } = parsed;
    return buildTestTransaction({
      id: transactionId,
      captureId: id,
      source: 'sms',
      walletId,
      direction,
      type,
      amountMinor,
      currency,
      occurredAt: receivedAt,
      ...overrides,
    });
  });
  return { captures, transactions };
}
