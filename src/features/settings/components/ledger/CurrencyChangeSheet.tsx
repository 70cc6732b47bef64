import { findPrice } from '@safi/core/ledger';
import { convertAmount, getCurrencyExponent, invertRate } from '@safi/core/money';
import { getCurrencyLabel, getLocalizedCurrencyName } from '@safi/core/reference';
import { invertPair, orientPair, planChangeLedgerCurrency } from '@safi/core/wallets';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, Columns, Notice, Sheet, StatTile, Text, useZodForm } from '@/components';
import { useProFeature } from '@/features/account';
import { createDecimalSchema, DecimalField } from '@/features/transactions';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

const EXAMPLE_UNIT_COUNT = 1000;
/** The inverse of the largest accepted rate. */
const MIN_RATE = 1e-7;
const priceSchema = createDecimalSchema({ maxWholeDigitCount: 7 }).refine((price) => Number(price) >= MIN_RATE);
const rateFormSchema = z.object({ price: priceSchema });

/** Asks for the rate between the ledger's currency and `currency`, shows its effect, and converts the ledger. */
export function CurrencyChangeSheet({ currency, onClose }: { currency: string; onClose: () => void }): ReactNode {
  const { t, language } = useTranslation();
  const { formatMoney } = useFormatter();
  const commitWithUndo = useUndoableCommit();
  const { isUnlocked: countsForeignWallets } = useProFeature('assetWallets');
  const data = useAccountData();
  const today = useToday();
  const [pair, setPair] = useState(() => orientPair(data, { asset: currency, currency: data.ledger.currency }));
  const form = useZodForm(rateFormSchema, { price: findPrice(data, pair.asset, pair.currency, today)?.price ?? '' });
  const typedPrice = priceSchema.safeParse(useWatch({ control: form.control, name: 'price' })).data;

  /** Returns the price of one unit of the present currency, whichever way the user quoted `price`. */
  const getUnitPrice = (price: string): string => (pair.currency === currency ? price : invertRate(price));
  const example = {
    amountMinor: EXAMPLE_UNIT_COUNT * 10 ** getCurrencyExponent(data.ledger.currency),
    currency: data.ledger.currency,
  };
  const name = getLocalizedCurrencyName(currency, language);

  function swapPair(): void {
    setPair(invertPair);
    form.setValue('price', '');
  }

  async function changeCurrency({ price }: { price: string }): Promise<void> {
    await commitWithUndo(
      (latestData) => planChangeLedgerCurrency(latestData, { currency, price: getUnitPrice(price) }, today),
      t('settings.currency.changed', { name }),
    );
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('settings.currency.changeTitle', { name })}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('settings.currency.change')} onPress={form.handleSubmit(changeCurrency)} />}
    >
      <DecimalField
        control={form.control}
        name="price"
        currency={pair.currency}
        label={t('rates.priceLabels.currency', { currency: getCurrencyLabel(pair.asset, language) })}
        labelAction={{ label: t('rates.swap'), icon: ArrowUpDown, onPress: swapPair }}
        isLarge
      />
      <Columns>
        <StatTile label={t('settings.currency.before')} value={formatMoney(example.amountMinor, example.currency)} />
        <StatTile
          label={t('settings.currency.after')}
          value={typedPrice ? formatMoney(convertAmount(example, currency, getUnitPrice(typedPrice)), currency) : '—'}
        />
      </Columns>
      <Text variant="caption">{t('settings.currency.effect')}</Text>
      {!countsForeignWallets && <Notice tint="amber" message={t('settings.currency.freeWarning')} />}
    </Sheet>
  );
}
