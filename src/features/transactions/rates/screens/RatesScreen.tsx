import { isLedgerOwner } from '@safi/core/ledger';
import { listMissingRates, listRatePairs } from '@safi/core/wallets';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { EmptyMessage, IconButton, PickerSheet, Screen, useCurrencyOptions } from '@/components';
import { useTranslation } from '@/i18n';
import { useNow } from '@/session';
import { useAccountData } from '@/storage';
import { RateSections } from '../components/RateSections';
import { RateSheet } from '../components/RateSheet';

export function RatesScreen(): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const missingRates = listMissingRates(data, useNow());
  const pairs = listRatePairs(data);
  const { currency } = data.ledger;
  const currencyOptions = useCurrencyOptions().filter(({ value }) => value !== currency);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [addedCurrency, setAddedCurrency] = useState<string>();
  const canEdit = isLedgerOwner(data);
  const openPicker = (): void => setIsPickerOpen(true);
  const isEmpty = pairs.length === 0 && missingRates.length === 0;

  return (
    <Screen
      title={t('rates.title')}
      actions={
        canEdit && !isEmpty && <IconButton icon={Plus} accessibilityLabel={t('rates.add')} onPress={openPicker} />
      }
    >
      {isEmpty ? (
        <EmptyMessage
          icon={ArrowLeftRight}
          tint="teal"
          scene="chart"
          title={t('rates.empty.title')}
          message={t(canEdit ? 'rates.empty.message' : 'rates.ownerOnly')}
          action={canEdit ? { label: t('rates.add'), icon: Plus, onPress: openPicker } : undefined}
        />
      ) : (
        <RateSections pairs={pairs} missingRates={missingRates} />
      )}
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('rates.add')}
        options={currencyOptions}
        onSelect={setAddedCurrency}
      />
      {addedCurrency !== undefined && (
        <RateSheet asset={addedCurrency} currency={currency} onClose={() => setAddedCurrency(undefined)} />
      )}
    </Screen>
  );
}
