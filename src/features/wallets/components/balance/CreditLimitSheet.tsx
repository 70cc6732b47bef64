import { getCreditLimit } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import type { Wallet } from '@safi/core/records';
import { planCreditLimit, type CreditStatus } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AmountField, Button, createAmountSchema, SegmentedField, Sheet, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';

interface CreditLimitSheetProps extends Pick<CreditStatus, 'limitRise'> {
  wallet: Wallet;
  onClose: () => void;
}

/** Asks for a card's limit or an account's overdraft. With `limitRise`, the new limit starts inside its gap. */
export function CreditLimitSheet({ wallet, limitRise, onClose }: CreditLimitSheetProps): ReactNode {
  const { id: walletId, currency } = wallet;
  const { t } = useTranslation();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  const isCard = wallet.type === 'card';
  const currentMinor = getCreditLimit(wallet);
  const defaultMinor = limitRise?.limitMinor ?? currentMinor;
  const asksForStart = currentMinor !== undefined && !limitRise;
  const form = useZodForm(
    z.object({ limit: createAmountSchema(currency, { canBeZero: !isCard }), start: z.enum(['now', 'unchanged']) }),
    {
      limit: defaultMinor === undefined ? '' : formatDecimal(defaultMinor, currency),
      start: asksForStart ? 'now' : 'unchanged',
    },
  );

  const saveLimit = form.handleSubmit(async ({ limit: limitMinor, start }) => {
    const startAt = start === 'now' ? clock.getNow() : limitRise?.gap.endAt;
    await commitWithUndo((data) => planCreditLimit(data, { walletId, limitMinor, startAt }), t('wallets.limit.done'));
    onClose();
  });

  const label = t(isCard ? 'wallets.limit.title' : 'wallets.limit.overdraft');
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={wallet.name}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.actions.save')} onPress={saveLimit} />}
    >
      <AmountField
        control={form.control}
        name="limit"
        currency={currency}
        label={label}
        hint={t(isCard ? 'wallets.limit.hint' : 'wallets.limit.overdraftHint')}
        isLarge
        autoFocus
      />
      {asksForStart && (
        <SegmentedField
          control={form.control}
          name="start"
          label={t('wallets.limit.since')}
          options={[
            { value: 'now', label: t('wallets.limit.sinceToday') },
            { value: 'unchanged', label: t('wallets.limit.sinceStart') },
          ]}
        />
      )}
    </Sheet>
  );
}
