import type { InboxQuestion } from '@safi/core/capture';

import { presentMatch } from './matchQuestions';
import {
  presentApplePay,
  presentBilledAmount,
  presentOwnName,
  presentRelease,
  presentRepayment,
} from './paymentQuestions';
import type { Presentation, QuestionContext, QuestionOf } from './questionContext';
import { presentDirection, presentReading, presentUnreadable } from './readingQuestions';
import { presentAirtime, presentSender } from './senderQuestions';
import { presentUnknownLast4, presentWallet } from './walletQuestions';

type QuestionKind = InboxQuestion['kind'];

const PRESENTERS: { [Kind in QuestionKind]: (context: QuestionContext, question: QuestionOf<Kind>) => Presentation } = {
  sender: presentSender,
  airtime: presentAirtime,
  unreadable: presentUnreadable,
  wallet: presentWallet,
  unknownLast4: presentUnknownLast4,
  match: presentMatch,
  repayment: presentRepayment,
  ownName: presentOwnName,
  billedAmount: presentBilledAmount,
  release: presentRelease,
  applePay: presentApplePay,
  direction: presentDirection,
  reading: presentReading,
};

/** Returns the words and the answers of `question`. */
export function presentQuestion<Kind extends QuestionKind>(
  context: QuestionContext,
  question: QuestionOf<Kind> & { kind: Kind },
): Presentation {
  const kind: Kind = question.kind;
  return PRESENTERS[kind](context, question);
}
