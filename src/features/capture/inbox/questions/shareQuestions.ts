import type { ScheduledMatch } from '@safi/core/capture';

import type { Answer, Presentation, QuestionContext } from './questionContext';

/** Asks which person, if any, sent a credit as their share of a purchase. */
export function presentShare(
  { t, formatDay, formatMoney }: QuestionContext,
  { occurrence, shareDebts = [] }: ScheduledMatch,
): Presentation {
  const isOnePerson = shareDebts.length === 1;
  const answers = shareDebts.map(({ id, name }): Answer => ({
    label: t('shares.question.confirm', { name }),
    isPrimary: isOnePerson,
    edits: { matchDecision: 'confirm', shareDebtId: id },
  }));
  answers.push({ label: t('shares.question.reject'), edits: { matchDecision: 'reject' } });
  const day = formatDay(occurrence.dueDate);
  if (!isOnePerson)
    return { prompt: t('shares.question.severalPeople'), detail: t('shares.question.fits', { day }), answers };
  return {
    prompt: t('shares.question.onePerson', { name: occurrence.name }),
    detail: t('shares.question.owed', { amount: formatMoney(occurrence.amountMinor, occurrence.currency), day }),
    answers,
  };
}
