import { isLedgerOwner } from '@safi/core/ledger';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactNode } from 'react';

import { useCurrencyOptions } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { PickerRow } from '../PickerRow';
import { CurrencyChangeSheet } from './CurrencyChangeSheet';

export function MainCurrencyRow(): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const { currency } = data.ledger;
  const options = useCurrencyOptions(currency);
  const canChange = isLedgerOwner(data);
  const [nextCurrency, setNextCurrency] = useState<string>();

  return (
    <>
      <PickerRow
        icon={Coins}
        tint="green"
        title={t('settings.currency.title')}
        note={canChange ? undefined : t('settings.currency.fixed')}
        hint={t('settings.currency.hint')}
        options={options}
        value={currency}
        onSelect={setNextCurrency}
        isReadOnly={!canChange}
      />
      {nextCurrency !== undefined && nextCurrency !== currency && (
        <CurrencyChangeSheet currency={nextCurrency} onClose={() => setNextCurrency(undefined)} />
      )}
    </>
  );
}
