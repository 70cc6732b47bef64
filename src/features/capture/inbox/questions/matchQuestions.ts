import type { Answer, Presentation, QuestionContext, QuestionOf } from './questionContext';
import { presentShare } from './shareQuestions';

export function presentMatch(context: QuestionContext, { suggestion }: QuestionOf<'match'>): Presentation {
  const { t, describeMatch, formatDay, formatMoney } = context;
  const { kind } = suggestion;
  const answers: Answer[] = [
    { label: t(`questions.${kind}.confirm`), isPrimary: true, edits: { matchDecision: 'confirm' } },
    { label: t(`questions.${kind}.reject`), edits: { matchDecision: 'reject' } },
  ];
  if (kind !== 'scheduled')
    return { prompt: t(`questions.${kind}.prompt`), detail: describeMatch(suggestion), answers };
  if (suggestion.shareDebts) return presentShare(context, suggestion);

  const { name, amountMinor, currency, dueDate } = suggestion.occurrence;
  const planKind = suggestion.transaction.link?.kind ?? 'rule';
  return {
    prompt: t(`questions.scheduled.prompts.${planKind}`, {
      name,
      amount: formatMoney(amountMinor, currency, { fraction: 'auto' }),
    }),
    detail: t(planKind === 'debt' ? 'questions.scheduled.entered' : 'questions.scheduled.due', {
      day: formatDay(dueDate),
    }),
    answers,
  };
}
