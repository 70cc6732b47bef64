import { listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';
import { getSenderKey } from '@safi/core/reference';

import { findAnswer, planAnswer, type AnswerKey } from '../answers/matchAnswers';
import type { ParsedCapture } from '../captureFields';

function getAnswerKey({ sender, parsed }: ParsedCapture): AnswerKey {
  return { kind: 'wallet', subject: [getSenderKey(sender), parsed.last4 ?? ''] };
}

/** Returns the digits of `capture` for display, or else its sender, which can be empty. */
export function getAccountLabel({ sender, parsed }: ParsedCapture): string {
  return parsed.last4 === undefined ? sender : `••${parsed.last4}`;
}

/** Returns the wallet that the user chose for the texts with the sender and the digits of `capture`. */
export function findAnsweredWallet(
  data: Pick<AccountData, 'wallets' | 'matchAnswers'>,
  capture: ParsedCapture,
): Wallet | undefined {
  const answer = data.matchAnswers.length === 0 ? undefined : findAnswer(data, getAnswerKey(capture));
  return answer && listPaymentWallets(data).find(({ id }) => id === answer.targetId);
}

export function planWalletAnswer(capture: ParsedCapture, walletId: string): RecordChange {
  const label = getAccountLabel(capture);
  return planAnswer(getAnswerKey(capture), { verdict: 'same', targetId: walletId, label, captureId: capture.id });
}
