import type { Ledger } from '@safi/core/records';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { ListCard, ListRow, SectionHeader, Sheet } from '../../../../components';
import { useTranslation } from '../../../../i18n';
import { useRecordStore } from '../../../../storage';
import { MonthStartPicker } from '../../../monthStart/MonthStartPicker';
import { useErrorToast } from '../../hooks/useErrorToast';
import { RenameSheet } from './RenameSheet';

export function SettingsSection({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation();
  const { commitChanges } = useRecordStore();
  const showError = useErrorToast();
  const [openSheet, setOpenSheet] = useState<'name' | 'monthStart'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function saveLedger(changes: Partial<Pick<Ledger, 'name' | 'monthStartDay'>>): Promise<void> {
    return commitChanges(({ ledgers }) =>
      ledgers
        .filter(({ id }) => id === ledger.id)
        .map((latestLedger) => ({ collection: 'ledgers', record: { ...latestLedger, ...changes } })),
    );
  }

  return (
    <>
      <SectionHeader title={t('sharedLedger.detail.settings')} />
      <ListCard>
        <ListRow
          icon={Pencil}
          tint="purple"
          title={t('sharedLedger.fields.name')}
          value={ledger.name}
          hasChevron
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon={CalendarRange}
          tint="orange"
          title={t('settings.money.monthStart')}
          value={t('common.fields.monthStartDay', { day: ledger.monthStartDay })}
          hasChevron
          onPress={() => setOpenSheet('monthStart')}
        />
      </ListCard>
      {openSheet === 'name' && (
        <RenameSheet
          title={t('sharedLedger.detail.rename')}
          label={t('sharedLedger.fields.name')}
          name={ledger.name}
          onSave={(name) => saveLedger({ name })}
          onClose={closeSheet}
        />
      )}
      <Sheet
        isOpen={openSheet === 'monthStart'}
        onClose={closeSheet}
        title={t('settings.money.monthStart')}
        subtitle={t('settings.money.sharedOwner', { name: ledger.name })}
      >
        <MonthStartPicker
          selectedDay={ledger.monthStartDay}
          onSelect={(monthStartDay) => saveLedger({ monthStartDay }).then(closeSheet, showError)}
        />
      </Sheet>
    </>
  );
}
