import type { LocalDate } from '@safi/core/calendar';
import { findPrice, getPairKey, type DatedPrice, type RatePair } from '@safi/core/ledger';
import { localDateSchema } from '@safi/core/records';
import { getCurrencyLabel } from '@safi/core/reference';
import { getRateKind, invertPair, listMissingRates, planSaveRate } from '@safi/core/wallets';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Button, DateTimeField, Notice, Sheet, Text, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useNow, useToday } from '@/session';
import { useAccountData } from '@/storage';
import { createDecimalSchema } from '../decimalSchema';
import { useCommitRates } from '../hooks/useCommitRates';
import { useCorrectRates } from '../hooks/useCorrectRates';
import { useRateFormatter } from '../hooks/useRateFormatter';
import { DecimalField } from './DecimalField';

const assetPriceSchema = z.object({ price: createDecimalSchema(), date: localDateSchema });
/** No unit of one currency is worth ten million of another. */
const exchangeRateSchema = assetPriceSchema.extend({ price: createDecimalSchema({ maxWholeDigitCount: 7 }) });

interface RateFormSheetProps {
  initialPair: RatePair;
  initialDate?: LocalDate;
  onClose: () => void;
}

export function RateFormSheet({ initialPair, initialDate, onClose }: RateFormSheetProps): ReactNode {
  const { t, language } = useTranslation();
  const { formatAssetName, formatLatestPrice } = useRateFormatter();
  const data = useAccountData();
  const today = useToday();
  const commitRates = useCommitRates();
  const [pair, setPair] = useState(initialPair);
  const correctRates = useCorrectRates(pair);
  const kind = getRateKind(data, pair.asset) ?? 'fund';
  const form = useZodForm(kind === 'currency' ? exchangeRateSchema : assetPriceSchema, {
    price: '',
    date: initialDate ?? today,
  });

  const latest = findPrice(data, pair.asset, pair.currency, today);
  const waitingCount = listMissingRates(data, useNow()).find(
    ({ asset, currency }) => getPairKey(asset, currency) === getPairKey(pair.asset, pair.currency),
  )?.transactionCount;
  const swapAction = { label: t('rates.swap'), icon: ArrowUpDown, onPress: () => setPair(invertPair) };

  async function saveRate(datedPrice: DatedPrice): Promise<void> {
    const planChanges = await correctRates((latestData) => planSaveRate(latestData, { ...pair, ...datedPrice }));
    if (!planChanges) return;
    await commitRates(planChanges);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={formatAssetName(initialPair.asset)}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.actions.save')} onPress={form.handleSubmit(saveRate)} />}
    >
      <DecimalField
        control={form.control}
        name="price"
        currency={pair.currency}
        label={
          kind === 'currency'
            ? t('rates.priceLabels.currency', { currency: getCurrencyLabel(pair.asset, language) })
            : t(`rates.priceLabels.${kind}`)
        }
        labelAction={kind === 'currency' ? swapAction : undefined}
        hint={latest && formatLatestPrice(latest, pair.currency)}
        isLarge
        autoFocus
      />
      <DateTimeField control={form.control} name="date" mode="date" label={t('rates.date')} maximumDate={today} />
      {waitingCount ? (
        <Notice message={t('rates.completes', { count: waitingCount })} />
      ) : (
        <Text variant="caption">{t('rates.pastUnchanged')}</Text>
      )}
    </Sheet>
  );
}
