import { findMemberName } from '@safi/core/account';
import type { AccountData } from '@safi/core/records';
import { findHouseholdQuestion, planHouseholdAnswer } from '@safi/core/transactions';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, type ReactNode } from 'react';

import { Button, Card, Columns, ItemRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData, useRecordStore } from '@/storage';

/** Asks about one shared transaction that may be a transfer to a member or the payment of a shared bill. */
export function HouseholdQuestionCard({ data: shared }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatMoney } = useFormatter();
  const { commitChanges } = useRecordStore();
  const personal = usePersonalAccountData();
  const question = useMemo(() => findHouseholdQuestion({ personal, shared }), [personal, shared]);
  if (!question) return null;

  const { merchant = '', amountMinor, currency, localDate } = question.source;
  const isBill = question.kind === 'bill';
  const title = isBill
    ? t('household.bill.question', { name: question.payment.occurrence.name })
    : t('household.member.question', { payee: merchant, name: findMemberName(shared.ledger, question.memberId) ?? '' });
  const saveAnswer = (isSame: boolean): Promise<unknown> =>
    commitChanges(planHouseholdAnswer(shared, question, isSame));

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        hasFullTitle
        icon={isBill ? CalendarCheck : ArrowLeftRight}
        tint="amber"
        title={title}
        subtitle={formatDetails(isBill && merchant, formatMoney(amountMinor, currency), formatDay(localDate, 'short'))}
      />
      <Text variant="caption">{t(`household.${question.kind}.hint`)}</Text>
      <Columns>
        <Button size="small" label={t('household.answers.yes')} onPress={() => saveAnswer(true)} />
        <Button size="small" variant="tonal" label={t('household.answers.no')} onPress={() => saveAnswer(false)} />
      </Columns>
    </Card>
  );
}
