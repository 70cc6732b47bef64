import { getPeriod } from '@safi/core/calendar';
import type { Ledger } from '@safi/core/records';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, Sheet } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { MonthStartPicker } from '@/shared';
import { useRecordStore } from '@/storage';
import { useSaveLedger } from '../hooks/useSaveLedger';

function MonthStartSheet({ ledger, onClose }: { ledger: Ledger; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const writeLedger = useSaveLedger(ledger.id);
  const [monthStartDay, setMonthStartDay] = useState(ledger.monthStartDay);
  const { isShared, name } = ledger;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('settings.money.monthStart')}
      subtitle={isShared ? t('settings.money.sharedMonthStartHint', { name }) : t('settings.money.monthStartHint')}
      footer={<Button label={t('common.actions.save')} onPress={() => writeLedger({ monthStartDay }).then(onClose)} />}
    >
      <MonthStartPicker selectedDay={monthStartDay} onSelect={setMonthStartDay} />
    </Sheet>
  );
}

/** Read-only for a member who does not own `ledger`. */
export function MonthStartRow({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const canChange = useRecordStore().userId === ledger.ownerId;
  const day = ledger.monthStartDay;
  const period = getPeriod(useToday(), day);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ItemRow
        icon={CalendarRange}
        tint="orange"
        title={t('settings.money.monthStart')}
        subtitle={formatDateRange(period)}
        value={t('common.fields.monthStartDay', { day })}
        hasChevron={canChange}
        onPress={canChange ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <MonthStartSheet ledger={ledger} onClose={() => setIsOpen(false)} />}
    </>
  );
}
