import type { Instant } from '@safi/core/calendar';
import { isAssetWallet } from '@safi/core/ledger';
import type { CardCycle } from '@safi/core/plans';
import { MAX_NAME_LENGTH, type Wallet } from '@safi/core/records';
import { getInstitution } from '@safi/core/reference';
import { hasInstitution } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SelectField, TextField, useBankOptions } from '@/components';
import { useTranslation } from '@/i18n';
import { CreditCardFields } from './CreditCardFields';
import { OpeningBalanceFields } from './OpeningBalanceFields';
import { TextListField } from './TextListField';
import type { WalletForm } from './walletFormSchema';
import { getBalanceValues, getPreviewBalance } from './walletFormValues';
import { PAYMENT_TYPES, WalletTypeGrid, type WalletTypeGridProps } from './WalletTypeGrid';

interface WalletFieldsProps extends Partial<Pick<WalletTypeGridProps, 'types' | 'lock'>> {
  form: WalletForm;
  /** Set when an existing wallet is edited. */
  openingBalanceAt?: Instant;
  learnedCycle?: CardCycle;
  /** Fields between the name and the balance. */
  children?: ReactNode;
}

/** Type, bank, name, opening balance and last digits. Reads no account data, so it also works before onboarding ends. */
export function WalletFields({
  form,
  types = PAYMENT_TYPES,
  lock,
  openingBalanceAt,
  learnedCycle,
  children,
}: WalletFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [type, country, institutionId] = useWatch({ control, name: ['type', 'country', 'institutionId'] });
  const bankOptions = useBankOptions(country);

  function suggestName(walletType: Wallet['type'], bankId: string): string {
    if (hasInstitution(walletType)) return getInstitution(bankId)?.shortName ?? '';
    return walletType === 'shares' || walletType === 'fund' ? '' : t(`common.walletTypes.${walletType}`);
  }

  /** Keeps a name that the user typed. */
  function updateSuggestedName(nextName: string): void {
    if (['', suggestName(type, institutionId)].includes(form.getValues('name')))
      form.setValue('name', nextName, { shouldValidate: nextName !== '' });
  }

  /** A card's debt is typed without a sign, so the same text would be a positive balance in any other type. */
  function preserveBalanceSign(nextType: Wallet['type']): void {
    const values = form.getValues();
    const { balance, cardBalanceKind } = getBalanceValues({ ...values, type: nextType }, getPreviewBalance(values));
    form.setValue('balance', balance);
    form.setValue('cardBalanceKind', cardBalanceKind);
  }

  function selectType(nextType: Wallet['type']): void {
    if (openingBalanceAt !== undefined) preserveBalanceSign(nextType);
    form.setValue('type', nextType, { shouldDirty: true });
    updateSuggestedName(suggestName(nextType, institutionId));
  }

  return (
    <>
      {types.length > 1 && <WalletTypeGrid types={types} lock={lock} value={type} onChange={selectType} />}
      {hasInstitution(type) && (
        <SelectField
          control={control}
          name="institutionId"
          label={t(type === 'mobile' ? 'wallets.form.provider' : 'wallets.form.bank')}
          options={bankOptions}
          onSelect={(bankId) => updateSuggestedName(suggestName(type, bankId))}
          isOptional
        />
      )}
      <TextField control={control} name="name" label={t('wallets.form.name')} maxLength={MAX_NAME_LENGTH} />
      {children}
      {!isAssetWallet({ type }) && <OpeningBalanceFields control={control} openingBalanceAt={openingBalanceAt} />}
      <CreditCardFields control={control} learnedCycle={learnedCycle} />
      {hasInstitution(type) && (
        <TextListField
          control={control}
          name="last4"
          label={t('wallets.form.last4')}
          hint={t('wallets.form.last4Hint')}
          inputMode="numeric"
          maxLength={4}
        />
      )}
    </>
  );
}
