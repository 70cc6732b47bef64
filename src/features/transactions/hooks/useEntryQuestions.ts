import { matchEntries, type EntryAnswers, type EntryQuestion } from '@safi/core/capture';
import type { Instant } from '@safi/core/calendar';
import type { AccountData, RecordChange } from '@safi/core/records';

import { requestAnswer } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';

type EntryPlanner = (data: AccountData, now: Instant) => RecordChange[];

/** Resolves to undefined when the user dismisses a question, and then nothing must be saved. */
type AskEntryQuestions = (planEntries: EntryPlanner) => Promise<((data: AccountData) => RecordChange[]) | undefined>;

/** Returns a function that asks about each near miss among a form's entries, and adds the answers to its planner. */
export function useEntryQuestions(): AskEntryQuestions {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatInstant, formatMoney } = useFormatter();
  const { clock } = useServices();
  const renderedData = useAccountData();

  function describeQuestion(question: EntryQuestion): { title: string; message: string } {
    if (question.kind === 'repeat') {
      const { merchant, amountMinor, currency, occurredAt } = question.stated;
      const message = formatDetails(merchant, formatMoney(amountMinor, currency), formatInstant(occurredAt));
      return { title: t('transactions.linking.questions.repeatTitle'), message };
    }
    const { entry, occurrence } = question;
    return {
      title: t('recurring.link.suggestionTitle', { name: occurrence.name }),
      message: t('transactions.linking.questions.occurrence', {
        amount: formatMoney(entry.amountMinor, entry.currency),
        dueAmount: formatMoney(occurrence.amountMinor, occurrence.currency),
        date: formatDate(occurrence.dueDate),
      }),
    };
  }

  return async (planEntries) => {
    const now = clock.getNow();
    const answers: EntryAnswers = {};
    const matchOn = (data: AccountData): ReturnType<typeof matchEntries> =>
      matchEntries(data, planEntries(data, now), now, answers);
    // An answer can settle the occurrence that a later entry would be asked about.
    for (let [question] = matchOn(renderedData).questions; question; [question] = matchOn(renderedData).questions) {
      const isSame = await requestAnswer({
        ...describeQuestion(question),
        confirmLabel: t('transactions.linking.questions.same'),
        cancelLabel: t('transactions.linking.questions.separate'),
      });
      if (isSame === undefined) return undefined;
      answers[question.id] = isSame ? 'same' : 'separate';
    }
    return (data) => matchOn(data).changes;
  };
}
