import { isAssetWallet } from '@safi/core/ledger';
import { getCardCycle } from '@safi/core/plans';
import { MAX_NAME_LENGTH, type Wallet } from '@safi/core/records';
import { getWalletRestriction, hasInstitution, type WalletRestriction } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, Screen } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { TextListField } from '../../form/TextListField';
import { WalletFields } from '../../form/WalletFields';
import { ASSET_TYPES, PAYMENT_TYPES } from '../../form/WalletTypeGrid';
import { useWalletForm } from '../../hooks/useWalletForm';
import { AssetFields } from './AssetFields';
import { CurrencyFields } from './CurrencyFields';
import { WalletPreview } from './WalletPreview';

/** An asset keeps its type because its prices depend on it; the automatic cash wallet, because ATM cash does. */
function listSelectableTypes(wallet?: Wallet, restriction?: WalletRestriction): readonly Wallet['type'][] {
  if (!wallet) return [...PAYMENT_TYPES, ...ASSET_TYPES];
  return isAssetWallet(wallet) || restriction === 'automaticCash' ? [wallet.type] : PAYMENT_TYPES;
}

export function WalletEditor({ wallet }: { wallet: Wallet | undefined }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { isUnlocked, openPro } = useProFeature('assetWallets');
  const { form, submitForm } = useWalletForm(wallet);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const restriction = wallet && getWalletRestriction(data, wallet.id);

  return (
    <Screen
      title={t(wallet ? 'wallets.edit' : 'wallets.add')}
      backButton="close"
      footer={<Button label={t('common.actions.save')} onPress={submitForm} />}
    >
      <WalletPreview control={control} walletId={wallet?.id} />
      <WalletFields
        form={form}
        types={listSelectableTypes(wallet, restriction)}
        lock={isUnlocked ? undefined : { types: ASSET_TYPES, onPress: openPro }}
        openingBalanceAt={wallet?.openingBalanceAt}
        learnedCycle={wallet && getCardCycle(data, wallet)}
      >
        <CurrencyFields form={form} isNewWallet={!wallet} isCurrencyFixed={restriction !== undefined} />
      </WalletFields>
      <AssetFields control={control} walletId={wallet?.id} />
      {hasInstitution(type) && (
        <TextListField
          control={control}
          name="senderPatterns"
          label={t('wallets.form.senders')}
          hint={t('wallets.form.sendersHint')}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
    </Screen>
  );
}
