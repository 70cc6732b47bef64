import type { Ledger } from '@safi/core/records';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { ItemRow, RowGroup, SectionHeader } from '@/components';
import { PayPeriodRow, useSaveLedger } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useLedgerData } from '@/storage';
import { LedgerPreview } from '../LedgerPreview';
import { RenameSheet } from './RenameSheet';

export function SettingsSection({ ledger }: { ledger: Ledger }): ReactNode {
  const { t } = useTranslation();
  const data = useLedgerData(ledger.id);
  const writeLedger = useSaveLedger(ledger.id);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <SectionHeader title={t('sharedLedger.detail.settings')} />
      <RowGroup>
        <ItemRow
          icon={Pencil}
          tint="purple"
          title={t('sharedLedger.fields.name')}
          subtitle={ledger.name}
          hasChevron
          onPress={() => setIsRenaming(true)}
        />
        {data && <PayPeriodRow data={data} />}
      </RowGroup>
      {isRenaming && (
        <RenameSheet
          title={t('sharedLedger.detail.rename')}
          label={t('sharedLedger.fields.name')}
          name={ledger.name}
          renderPreview={(name) => <LedgerPreview ledger={{ ...ledger, name }} />}
          onSave={(name) => writeLedger({ name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
