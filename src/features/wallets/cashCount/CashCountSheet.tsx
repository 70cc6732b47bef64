import { getExpectedCash, getMissingCash, planCashCount, type CashCount } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AmountField, createAmountSchema, LinkButton, useZodForm } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { FormSheet, useFormCommit } from '@/shared';
import { useAccountData } from '@/storage';

export function CashCountSheet({ count, onClose }: { count: CashCount; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const commitForm = useFormCommit(onClose);
  const data = useAccountData();
  const {
    wallet: { currency },
    withdrawal,
  } = count;
  const amountSchema = createAmountSchema(currency, { canBeZero: true });
  const { control, formState, handleSubmit } = useZodForm(z.object({ amount: amountSchema }), { amount: '' });
  const typedMinor = amountSchema.safeParse(useWatch({ control, name: 'amount' })).data;
  const missingMinor = typedMinor === undefined ? 0 : getMissingCash(data, count, typedMinor);
  const difference = { amount: formatMoney(missingMinor, currency, { sign: 'never' }) };
  const expected = { amount: formatMoney(getExpectedCash(data, count), currency) };

  function createSaveHandler(kind: 'entry' | 'adjustment'): () => Promise<void> {
    const isSpending = kind === 'entry' && missingMinor > 0;
    const note = isSpending ? t('cashCount.note') : undefined;
    return handleSubmit(({ amount: countedMinor }) =>
      commitForm(
        (latestData, now) => planCashCount(latestData, { ...count, countedMinor, kind, note }, now),
        isSpending ? t('cashCount.done', difference) : t('wallets.correct.done'),
      ),
    );
  }

  return (
    <FormSheet
      title={t(withdrawal ? 'cashCount.title' : 'wallets.correct.countCash')}
      subtitle={t(withdrawal ? 'cashCount.expected' : 'wallets.correct.current', expected)}
      hasUnsavedChanges={formState.isDirty}
      onSave={createSaveHandler('entry')}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        currency={currency}
        label={
          withdrawal
            ? t('cashCount.before', { amount: formatMoney(withdrawal.amountMinor, withdrawal.currency) })
            : t('wallets.correct.actual')
        }
        hint={
          missingMinor === 0
            ? t('cashCount.hint')
            : t(missingMinor > 0 ? 'cashCount.missing' : 'cashCount.surplus', difference)
        }
        isLarge
        autoFocus
      />
      {missingMinor > 0 && (
        <LinkButton
          label={t('cashCount.correctOnly')}
          className="self-start"
          onPress={createSaveHandler('adjustment')}
        />
      )}
    </FormSheet>
  );
}
