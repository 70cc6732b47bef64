import { findShareQuestion, planAnswerShare } from '@safi/core/capture';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import type { SectionProps } from '../components/sectionProps';

/** Asks about a credit that was posted as income and may be somebody's share. */
export function ShareQuestionCard({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatMoney } = useFormatter();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  const data = useAccountData();
  const question = useMemo(() => findShareQuestion(data, transaction), [data, transaction]);
  if (!question) return null;

  const { id: creditId, amountMinor, currency, merchant, localDate } = question.credit;
  const answers = [
    ...question.debts.map(({ id, name }) => ({ debtId: id, label: t('shares.question.confirm', { name }) })),
    { debtId: undefined, label: t('shares.question.reject') },
  ];

  function saveAnswer(debtId: string | undefined): Promise<void> {
    return commitWithUndo(
      (latestData) => planAnswerShare(latestData, { creditId, debtId }, clock.getNow()),
      t('common.states.saved'),
    );
  }

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={HandCoins}
        tint="amber"
        title={t('shares.question.severalPeople')}
        subtitle={formatDetails(
          t('shares.question.credit', { amount: formatMoney(amountMinor, currency) }),
          merchant,
          formatDay(localDate, 'short'),
        )}
      />
      <View className="flex-row flex-wrap gap-2">
        {answers.map(({ debtId, label }) => (
          <Button
            key={debtId ?? label}
            size="small"
            variant="tonal"
            className="min-w-[48%] grow"
            label={label}
            onPress={() => saveAnswer(debtId)}
          />
        ))}
      </View>
    </Card>
  );
}
