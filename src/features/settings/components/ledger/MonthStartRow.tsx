import { getPeriod } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';

import { useMonthStartDayOptions } from '../../../../components';
import { useFormatter, useTranslation } from '../../../../i18n';
import { useToday } from '../../../../session';
import { useAccountData } from '../../../../storage';
import { useSaveLedger } from '../../hooks/useSaveLedger';
import { PickerRow } from '../PickerRow';

export function MonthStartRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const saveLedger = useSaveLedger();
  const formatPeriod = (startDay: number): string => formatDateRange(getPeriod(today, startDay));
  const options = useMonthStartDayOptions().map((option) => ({ ...option, description: formatPeriod(option.value) }));

  return (
    <PickerRow
      icon={CalendarRange}
      tint="orange"
      title={t('settings.money.monthStart')}
      subtitle={formatPeriod(data.ledger.monthStartDay)}
      hint={t('settings.money.monthStartHint')}
      options={options}
      value={data.ledger.monthStartDay}
      onSelect={(monthStartDay) => saveLedger({ monthStartDay })}
      isReadOnly={!isLedgerOwner(data)}
    />
  );
}
