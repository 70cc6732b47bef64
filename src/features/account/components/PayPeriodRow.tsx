import { findLimit, prorateLimit } from '@safi/core/budgets';
import { changeSchedule, getPayPeriod, getPaySchedule, isLedgerOwner } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, Sheet } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { PaySchedulePicker, useScheduleSummary } from '@/shared';
import { useSaveLedger } from '../hooks/useSaveLedger';

function PayPeriodSheet({ data, onClose }: { data: AccountData; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const writeLedger = useSaveLedger(data.ledger.id);
  const [schedule, setSchedule] = useState(getPaySchedule(data.ledger));

  const changedData = { ...data, ledger: changeSchedule(data, schedule, today) };
  const { isShared, name, currency, monthStartDay, paySchedules } = changedData.ledger;
  const period = getPayPeriod(changedData, today);
  const targetMinor = prorateLimit(changedData, period, findLimit(changedData, period) ?? 0);
  const targetCaption = t('budgets.payPeriod.currentWithTarget', { amount: formatMoney(targetMinor, currency) });
  const saveSchedule = (): Promise<void> => writeLedger({ monthStartDay, paySchedules }).then(onClose);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('budgets.payPeriod.title')}
      subtitle={isShared ? t('budgets.payPeriod.sharedHint', { name }) : t('budgets.payPeriod.hint')}
      footer={<Button label={t('common.actions.save')} onPress={saveSchedule} />}
    >
      <PaySchedulePicker
        schedule={schedule}
        period={period}
        periodCaption={targetMinor > 0 ? targetCaption : undefined}
        country={data.profile.country}
        onChange={setSchedule}
      />
    </Sheet>
  );
}

/** Read-only for a member who does not own the ledger of `data`, which need not be the active one. */
export function PayPeriodRow({ data }: { data: AccountData }): ReactNode {
  const { t } = useTranslation();
  const summary = useScheduleSummary(getPaySchedule(data.ledger));
  const canChange = isLedgerOwner(data);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ItemRow
        icon={CalendarRange}
        tint="orange"
        title={t('budgets.payPeriod.title')}
        subtitle={summary}
        hasChevron={canChange}
        onPress={canChange ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <PayPeriodSheet data={data} onClose={() => setIsOpen(false)} />}
    </>
  );
}
