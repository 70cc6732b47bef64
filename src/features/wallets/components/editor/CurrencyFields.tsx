import { getCountry } from '@safi/core/reference';
import { hasInstitution } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup, SelectField, useCountryOptions, useCurrencyOptions } from '@/components';
import { useProFeature } from '@/features/account';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { WalletForm } from '../../form/walletFormSchema';

interface CurrencyFieldsProps {
  form: WalletForm;
  /** A new wallet takes the currency of the country that the user selects. */
  isNewWallet: boolean;
  isCurrencyFixed: boolean;
}

export function CurrencyFields({ form, isNewWallet, isCurrencyFixed }: CurrencyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { ledger, profile } = useAccountData();
  const { isUnlocked } = useProFeature('assetWallets');
  const countryOptions = useCountryOptions(profile.country);
  const currencyOptions = useCurrencyOptions(form.formState.defaultValues?.currency);
  const { control } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const planHint = currency !== ledger.currency && !isUnlocked ? t('wallets.form.foreignHint') : undefined;

  function selectCountryCurrency(countryCode: string): void {
    const country = getCountry(countryCode);
    if (country && isNewWallet) form.setValue('currency', country.currency);
  }

  return (
    <RowGroup>
      {hasInstitution(type) && (
        <SelectField
          control={control}
          name="country"
          label={t('wallets.form.country')}
          options={countryOptions}
          onSelect={selectCountryCurrency}
          isRow
        />
      )}
      <SelectField
        control={control}
        name="currency"
        label={t('wallets.form.currency')}
        options={currencyOptions}
        isDisabled={isCurrencyFixed}
        hint={isCurrencyFixed ? t('wallets.form.currencyFixed') : planHint}
        isRow
      />
    </RowGroup>
  );
}
