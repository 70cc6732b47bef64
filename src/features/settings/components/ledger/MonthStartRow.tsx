import { getPeriod } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';

import { Button, ListRow, Sheet } from '../../../../components';
import { useFormatter, useTranslation } from '../../../../i18n';
import { useToday } from '../../../../session';
import { useAccountData } from '../../../../storage';
import { MonthStartPicker } from '../../../monthStart/MonthStartPicker';
import { useSaveLedger } from '../../hooks/useSaveLedger';

function MonthStartSheet({ initialDay, onClose }: { initialDay: number; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saveLedger = useSaveLedger();
  const [monthStartDay, setMonthStartDay] = useState(initialDay);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('settings.money.monthStart')}
      subtitle={t('settings.money.monthStartHint')}
      footer={<Button label={t('common.actions.save')} onPress={() => saveLedger({ monthStartDay }).then(onClose)} />}
    >
      <MonthStartPicker selectedDay={monthStartDay} onSelect={setMonthStartDay} />
    </Sheet>
  );
}

export function MonthStartRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const data = useAccountData();
  const day = data.ledger.monthStartDay;
  const period = getPeriod(useToday(), day);
  const canChange = isLedgerOwner(data);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={CalendarRange}
        tint="orange"
        title={t('settings.money.monthStart')}
        subtitle={formatDateRange(period)}
        value={t('common.fields.monthStartDay', { day })}
        hasChevron={canChange}
        onPress={canChange ? () => setIsOpen(true) : undefined}
      />
      {isOpen && <MonthStartSheet initialDay={day} onClose={() => setIsOpen(false)} />}
    </>
  );
}
