import type { ScheduledMatch } from '@safi/core/capture';
import type { Occurrence } from '@safi/core/plans';
import type { Draft, Transaction, TransactionLink } from '@safi/core/records';

import type { Answer, Presentation, QuestionContext, QuestionOf } from './questionContext';
import { presentShare } from './shareQuestions';

type Suggestion = QuestionOf<'match'>['suggestion'];
type ScheduledPayment = Pick<Occurrence, 'name' | 'amountMinor' | 'currency' | 'dueDate'>;

/** Returns undefined unless a plan posted `transaction`, which the user then never added. */
function findPostedPayment(transaction: Draft<Transaction>): ScheduledPayment | undefined {
  const { source, merchant: name, amountMinor, currency, link } = transaction;
  if (source !== 'recurring' || name === undefined || link?.dueDate === undefined) return undefined;
  return { name, amountMinor, currency, dueDate: link.dueDate };
}

function listAnswers({ t }: QuestionContext, kind: Suggestion['kind'] | 'loanRepayment'): Answer[] {
  return [
    { label: t(`questions.${kind}.confirm`), isPrimary: true, edits: { matchDecision: 'confirm' } },
    { label: t(`questions.${kind}.reject`), edits: { matchDecision: 'reject' } },
  ];
}

function presentScheduledPayment(
  context: QuestionContext,
  { name, amountMinor, currency, dueDate }: ScheduledPayment,
  planKind: TransactionLink['kind'] = 'rule',
): Presentation {
  const { t, formatDay, formatMoney } = context;
  return {
    prompt: t(`questions.scheduled.prompts.${planKind}`, {
      name,
      amount: formatMoney(amountMinor, currency, { fraction: 'auto' }),
    }),
    detail: t(planKind === 'debt' ? 'questions.scheduled.entered' : 'questions.scheduled.due', {
      day: formatDay(dueDate),
    }),
    answers: listAnswers(context, 'scheduled'),
  };
}

function presentLoanRepayment(context: QuestionContext, { occurrence, transaction }: ScheduledMatch): Presentation {
  const { t, formatMoney } = context;
  const amount = formatMoney(occurrence.amountMinor, occurrence.currency, { fraction: 'auto' });
  return {
    prompt: t(`questions.loanRepayment.prompts.${transaction.direction}`, { name: occurrence.name }),
    detail: t('questions.loanRepayment.owed', { amount }),
    answers: listAnswers(context, 'loanRepayment'),
  };
}

export function presentMatch(context: QuestionContext, { suggestion }: QuestionOf<'match'>): Presentation {
  const { t, describeMatch } = context;
  const { kind } = suggestion;
  if (kind === 'scheduled') {
    if (suggestion.isLoanRepayment) return presentLoanRepayment(context, suggestion);
    if (suggestion.shareDebts) return presentShare(context, suggestion);
    return presentScheduledPayment(context, suggestion.occurrence, suggestion.transaction.link?.kind);
  }
  if (kind === 'recorded') {
    const payment = findPostedPayment(suggestion.transaction);
    if (payment) return presentScheduledPayment(context, payment, suggestion.transaction.link?.kind);
  }
  return {
    prompt: t(`questions.${kind}.prompt`),
    detail: describeMatch(suggestion),
    answers: listAnswers(context, kind),
  };
}
