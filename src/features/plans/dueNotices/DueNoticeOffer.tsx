import { listOfferedBills, planAnswerNotice } from '@safi/core/plans';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { Button, Card, Columns, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

/** Offers the earliest due notice that no plan covers as a bill. Renders nothing without one. */
export function DueNoticeOffer(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const commitWithUndo = useUndoableCommit();
  const [bill] = listOfferedBills(useAccountData(), useToday());
  if (!bill) return null;

  return (
    <Card className="gap-3">
      <ItemRow
        isFlush
        icon={CalendarClock}
        tint="orange"
        title={bill.name}
        subtitle={t('cards.notice.offer', {
          amount: formatMoney(bill.amountMinor, bill.currency),
          date: formatDate(bill.dueDate),
        })}
      />
      <Columns>
        <Button
          variant="tonal"
          size="small"
          label={t('cards.notice.dismiss')}
          onPress={() => commitWithUndo(() => planAnswerNotice(bill, 'dismissed'), t('cards.notice.removed'))}
        />
        <Button
          size="small"
          label={t('cards.notice.accept')}
          onPress={() => commitWithUndo(() => planAnswerNotice(bill, 'accepted'), t('cards.notice.accepted'))}
        />
      </Columns>
    </Card>
  );
}
