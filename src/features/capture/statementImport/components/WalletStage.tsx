import { listPaymentWallets } from '@safi/core/ledger';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, ItemRow, RowGroup, useWalletOptions } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { LocalFile } from '@/services/files';
import { useAccountData, usePersonalAccountData } from '@/storage';
import { Prompt } from './Prompt';
import { StageScreen } from './StageScreen';

const PDF_FILE_NAME = /\.pdf$/i;

export function WalletStage({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = usePersonalAccountData();
  // The wallet form writes to the active ledger, and a statement needs a personal wallet.
  const canAddWallet = useAccountData().ledger.id === data.ledger.id;
  // Cash rarely has a statement, so it comes last.
  const wallets = listPaymentWallets(data).sort(
    (first, second) => Number(first.type === 'cash') - Number(second.type === 'cash'),
  );
  const options = useWalletOptions(wallets);

  return (
    <StageScreen fileName={file.name}>
      <Prompt
        title={t('statementImport.wallet.title')}
        message={t(wallets.length > 0 ? 'statementImport.wallet.message' : 'statementImport.wallet.none')}
      />
      {wallets.length > 0 && (
        <RowGroup>
          {options.map(({ value, label, description, icon, tint }) => (
            <ItemRow
              key={value}
              icon={icon}
              tint={tint}
              title={label}
              subtitle={description}
              hasChevron
              onPress={() => navigation.navigate('ImportPreview', { file, walletId: value })}
            />
          ))}
        </RowGroup>
      )}
      {canAddWallet && (
        <Button
          icon={Plus}
          variant="tonal"
          label={t('statementImport.wallet.add')}
          onPress={() => navigation.navigate('WalletForm', {})}
        />
      )}
      {!PDF_FILE_NAME.test(file.name) && (
        <RowGroup>
          <ItemRow
            icon={Layers}
            tint="teal"
            title={t('appImport.wholeHistory.title')}
            subtitle={t('appImport.wholeHistory.hint')}
            hasChevron
            onPress={() => navigation.push('Import', { file, isWholeHistory: true })}
          />
        </RowGroup>
      )}
    </StageScreen>
  );
}
