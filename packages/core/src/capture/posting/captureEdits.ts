import type { ParsedAlert, Transaction } from '@safi/core/records';

/** What the user changed or answered before accepting. An unreadable capture needs amount, currency, type and direction. */
export interface CaptureEdits
  extends
    Partial<Pick<ParsedAlert, 'amountMinor' | 'currency' | 'type' | 'direction' | 'isRefund'>>,
    Partial<
      Pick<
        Transaction,
        | 'walletId'
        | 'categoryId'
        | 'merchant'
        | 'note'
        | 'occurredAt'
        | 'billedMinor'
        | 'counterpartWalletId'
        | 'isOwnTransfer'
      >
    > {
  /** In the wallet's currency. 0 removes the stated fee. */
  feeMinor?: number;
  /** `confirm` applies the review's suggestion. `reject` posts the capture with no match at all. */
  matchDecision?: 'confirm' | 'reject';
  /** Whether the stated name is the user's. It is remembered for the other texts with that name. */
  isOwnName?: boolean;
  /** With `confirm`: the debt of the person who sent a share, where several may have. */
  shareDebtId?: string;
}

/** Returns the edited fields without the stated details that no longer hold, or undefined while one is missing. */
export function applyEdits(parsed: ParsedAlert | undefined, edits: CaptureEdits): ParsedAlert | undefined {
  const amountMinor = edits.amountMinor ?? parsed?.amountMinor;
  const currency = edits.currency ?? parsed?.currency;
  const type = edits.type ?? parsed?.type;
  const direction = edits.direction ?? parsed?.direction;
  if (amountMinor === undefined || !currency || !type || !direction) return undefined;

  const isSameAmount = amountMinor === parsed?.amountMinor && currency === parsed.currency;
  const flags = type === parsed?.type && direction === parsed.direction ? parsed : undefined;
  return {
    spans: [],
    ...parsed,
    amountMinor,
    currency,
    type,
    direction,
    billed: isSameAmount ? parsed.billed : undefined,
    isRefund: edits.isRefund ?? flags?.isRefund,
    isCardRepayment: flags?.isCardRepayment,
    isCashDeposit: flags?.isCashDeposit,
  };
}
