import { editItem, listSourceWallets, type EntryRow } from '@safi/core/quickAdd';
import { toTransactionEntry } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { updateDraft } from '../../quickAddStore';

/** Asks for the source of a transfer whose text names none. */
export function SourceChips({ row }: { row: EntryRow }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const wallets = listSourceWallets(data, row);
  if (wallets.length < 2) return null;

  const entry = toTransactionEntry(row.transaction, data.ledger.timeZone);
  function selectSource(walletId: string): void {
    updateDraft((draft) => editItem(draft, row.item, entry, { ...entry, walletId, billedMinor: undefined }));
  }

  return (
    <View className="px-3.5 pb-2">
      <Text variant="label">{t('quickAdd.source')}</Text>
      <ChipRow>
        {wallets.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === entry.walletId} onPress={() => selectSource(id)} />
        ))}
      </ChipRow>
    </View>
  );
}
