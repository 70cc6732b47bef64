import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, DateTimeField, RowGroup, SelectField } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { WalletField } from '@/shared';
import { getUnitDifference, isTrade, UNIT_CHANGES, type WalletForm } from '../../form/walletFormSchema';

/** Asks since when the units of an asset count, and which wallet the money moved in. */
export function TradeFields({ control }: Pick<WalletForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [units, savedUnits, unitChange, date, walletId, currency] = useWatch({
    control,
    name: ['units', 'savedUnits', 'unitChange', 'tradeDate', 'tradeWalletId', 'currency'],
  });
  const isNew = savedUnits === '';
  const difference = getUnitDifference({ units, savedUnits });
  if (!isNew && difference === 0) return null;

  const side = difference < 0 ? 'sale' : 'purchase';
  const hasDate = isTrade({ savedUnits, unitChange });
  const hasWallet = hasDate && date !== '';
  const changeOptions = UNIT_CHANGES.map((value) => ({
    value,
    label: t(value === 'trade' ? `wallets.form.trade.${side}.option` : 'wallets.form.trade.correction'),
  }));

  return (
    <>
      <RowGroup>
        {!isNew && (
          <SelectField
            control={control}
            name="unitChange"
            label={t('wallets.form.trade.reason')}
            hint={unitChange === 'correction' ? t('wallets.form.trade.correctionHint') : undefined}
            options={changeOptions}
            isRow
          />
        )}
        {hasDate && (
          <DateTimeField
            control={control}
            name="tradeDate"
            mode="date"
            label={t(isNew ? 'wallets.form.trade.ownedSince' : 'plans.fields.date')}
            placeholder={t('wallets.form.trade.longAgo')}
            maximumDate={today}
            isOptional={isNew}
            isRow
          />
        )}
        {hasWallet && (
          <WalletField
            control={control}
            name="tradeWalletId"
            label={t(`wallets.form.trade.${side}.wallet`)}
            hint={t(walletId ? 'debts.wallet.selectedHint' : 'wallets.form.trade.noWalletHint')}
            isOptional
            isRow
          />
        )}
      </RowGroup>
      {hasWallet && walletId !== '' && (
        <AmountField
          control={control}
          name="tradeAmount"
          label={t(`wallets.form.trade.${side}.amount`)}
          currency={currency}
        />
      )}
    </>
  );
}
