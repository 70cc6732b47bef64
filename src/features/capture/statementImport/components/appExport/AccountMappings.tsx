import { NEW_RECORD, type AccountMapping } from '@safi/core/capture';
import { listPaymentWallets } from '@safi/core/ledger';
import { getCurrencyLabel } from '@safi/core/reference';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import {
  AmountText,
  ItemRow,
  PickerSheet,
  RowGroup,
  SectionHeader,
  Text,
  useWalletOptions,
  WALLET_ICONS,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

interface AccountMappingsProps {
  accounts: readonly AccountMapping[];
  onChoose: (accountKey: string, walletId: string) => void;
}

export function AccountMappings({ accounts, onChoose }: AccountMappingsProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatDetails } = useFormatter();
  const [edited, setEdited] = useState<AccountMapping>();
  const wallets = listPaymentWallets(usePersonalAccountData());
  const options = useWalletOptions(wallets.filter(({ currency }) => currency === edited?.wallet.currency));
  if (accounts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('appImport.wallets')} />
      <RowGroup>
        {accounts.map((account) => {
          const { key, name, wallet, isNew, rowCount, balanceMinor } = account;
          const hasBalance = isNew && balanceMinor !== undefined;
          return (
            <ItemRow
              key={key}
              {...WALLET_ICONS[wallet.type]}
              title={name}
              subtitle={formatDetails(
                isNew ? t('statementImport.wallet.add') : t('appImport.goesTo', { name: wallet.name }),
                t('statementImport.rowCount', { count: rowCount }),
              )}
              trailing={
                hasBalance ? (
                  <AmountText amountMinor={balanceMinor} currency={wallet.currency} hasCurrencyLabel />
                ) : undefined
              }
              value={hasBalance ? undefined : getCurrencyLabel(wallet.currency, language)}
              hasChevron
              onPress={() => setEdited(account)}
            />
          );
        })}
      </RowGroup>
      <Text variant="caption" className="px-0.5">
        {t(
          accounts.some(({ isNew, balanceMinor }) => isNew && balanceMinor === undefined)
            ? 'appImport.noBalances'
            : 'appImport.walletsHint',
        )}
      </Text>
      {edited && (
        <PickerSheet
          isOpen
          onClose={() => setEdited(undefined)}
          title={edited.name}
          subtitle={t('appImport.chooseWallet')}
          options={[
            { value: NEW_RECORD, label: t('statementImport.wallet.add'), icon: Plus, tint: 'blue' },
            ...options,
          ]}
          value={edited.isNew ? NEW_RECORD : edited.wallet.id}
          onSelect={(walletId) => onChoose(edited.key, walletId)}
        />
      )}
    </>
  );
}
