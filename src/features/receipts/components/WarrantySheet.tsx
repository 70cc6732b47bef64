import { addMonths, type LocalDate } from '@safi/core/calendar';
import type { Transaction } from '@safi/core/records';
import { planUpdateTransaction } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { Button, Chip, ChipRow, DateTimeInput, Sheet } from '@/components';
import { useProFeature } from '@/features/account';
import { useNotificationPermission } from '@/features/reminders';
import { useFormatter, useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';

const MONTHS_PER_YEAR = 12;
const MONTH_COUNTS = [6, 12, 24, 36];

export function WarrantySheet({ transaction, onClose }: { transaction: Transaction; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isUnlocked: hasReminders } = useProFeature('warrantyReminders');
  const { requestPermission } = useNotificationPermission();
  const commitWithUndo = useUndoableCommit();
  const { id, localDate } = transaction;
  const [endDate, setEndDate] = useState(transaction.warrantyUntil ?? addMonths(localDate, MONTHS_PER_YEAR));

  async function saveWarranty(warrantyUntil: LocalDate | undefined): Promise<void> {
    await commitWithUndo(
      (data) => planUpdateTransaction(data, id, { warrantyUntil }),
      t(warrantyUntil ? 'receipts.warranty.saved' : 'receipts.warranty.removed'),
    );
    onClose();
    if (warrantyUntil && hasReminders) await requestPermission();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('receipts.warranty.title')}
      subtitle={t('receipts.warranty.boughtOn', { date: formatDate(localDate) })}
      footer={<Button label={t('common.actions.save')} onPress={() => saveWarranty(endDate)} />}
    >
      <ChipRow>
        {MONTH_COUNTS.map((monthCount) => (
          <Chip
            key={monthCount}
            label={
              monthCount < MONTHS_PER_YEAR
                ? t('common.dates.monthCount', { count: monthCount })
                : t('receipts.warranty.yearCount', { count: monthCount / MONTHS_PER_YEAR })
            }
            isSelected={endDate === addMonths(localDate, monthCount)}
            onPress={() => setEndDate(addMonths(localDate, monthCount))}
          />
        ))}
      </ChipRow>
      <DateTimeInput
        mode="date"
        label={t('receipts.warranty.endDate')}
        hint={t(hasReminders ? 'receipts.warranty.remindersOn' : 'receipts.warranty.remindersLocked')}
        value={endDate}
        minimumDate={localDate}
        onChange={setEndDate}
      />
      {transaction.warrantyUntil !== undefined && (
        <Button variant="plain" label={t('receipts.warranty.remove')} onPress={() => saveWarranty(undefined)} />
      )}
    </Sheet>
  );
}
