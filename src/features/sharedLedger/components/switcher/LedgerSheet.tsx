import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Button, ItemRow, RowGroup, SelectionMark, Sheet } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData, useRecordStore } from '@/storage';
import { useLedgerName } from '../../hooks/useLedgerName';

export interface LedgerSheetProps {
  onClose: () => void;
  onManage?: () => void;
}

export function LedgerSheet({ onClose, onManage }: LedgerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { setActiveLedger } = useRecordStore();
  const data = useAccountData();
  const getLedgerName = useLedgerName();
  // The personal ledger has an empty name, so it sorts first.
  const ledgers = [...data.ledgers].sort((first, second) => first.name.localeCompare(second.name));

  function openManagement(): void {
    onClose();
    onManage?.();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('sharedLedger.switcher.title')}
      subtitle={t('sharedLedger.switcher.hint')}
      footer={onManage && <Button variant="tonal" label={t('sharedLedger.switcher.manage')} onPress={openManagement} />}
    >
      <RowGroup>
        {ledgers.map((ledger) => (
          <ItemRow
            key={ledger.id}
            role="radio"
            aria-checked={ledger.id === data.ledger.id}
            icon={ledger.isShared ? Users : Lock}
            tint={ledger.isShared ? 'purple' : 'neutral'}
            title={getLedgerName(ledger)}
            subtitle={
              ledger.isShared
                ? t('sharedLedger.memberCount', { count: ledger.memberIds.length })
                : t('sharedLedger.personalHint')
            }
            accessory={<SelectionMark isSelected={ledger.id === data.ledger.id} />}
            onPress={() => setActiveLedger(ledger.id).then(onClose)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
