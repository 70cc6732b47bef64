import type { AccountChoice, AccountLine } from '@safi/core/home';
import { findWallet } from '@safi/core/ledger';
import { MAX_NAME_LENGTH, type AccountData } from '@safi/core/records';
import Link2 from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  LinkButton,
  SegmentedField,
  SelectField,
  TextField,
  useZodForm,
  type PickerOption,
} from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { FormSheet } from '@/shared';
import { createAccountSchema, getAccountFormValues, getAmountFieldName, type AccountFormValues } from './accountForm';
import { TextsLink } from './TextsSheet';

const ACCOUNT_TYPES = ['bank', 'card', 'mobile'] as const;

interface AccountSheetProps {
  data: AccountData;
  line: AccountLine;
  lines: readonly AccountLine[];
  onChange: (choice: AccountChoice) => void;
  onSeparateCard: (last4: string) => void;
  onClose: () => void;
}

/** Offers a wallet of its own, and each other account of the same currency. */
function useTargetOptions({ data, line, lines }: Pick<AccountSheetProps, 'data' | 'line' | 'lines'>): PickerOption[] {
  const { t } = useTranslation();
  const { id, currency } = line.account.wallet;
  if (findWallet(data, id)) return [];
  const targets = lines
    .filter(
      ({ account, choice, joinedWalletName }) =>
        account.wallet.currency === currency && choice.isIncluded && !joinedWalletName,
    )
    .map(
      ({ account, choice }) =>
        findWallet(data, account.existingWalletId) ?? { id: account.wallet.id, name: choice.name },
    )
    .filter((target) => target.id !== id);
  return [
    { value: id, label: t('moneySetup.accounts.separate'), icon: Plus, tint: 'green' },
    ...targets.map(({ id: value, name }): PickerOption => ({
      value,
      label: t('moneySetup.accounts.sameAs', { name }),
      icon: Link2,
      tint: 'blue',
    })),
  ];
}

export function AccountSheet({ onChange, onSeparateCard, onClose, ...props }: AccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatLast4 } = useFormatter();
  const { line, data } = props;
  const { account, choice, question } = line;
  const form = useZodForm((values: AccountFormValues) => createAccountSchema(line, values), getAccountFormValues(line));
  const { control } = form;
  const [type, targetWalletId] = useWatch({ control, name: ['type', 'targetWalletId'] });
  const targetOptions = useTargetOptions(props);
  const amountName = getAmountFieldName(line, type);
  const isJoined = targetWalletId !== account.wallet.id && targetWalletId !== account.existingWalletId;
  const amountHints = {
    creditLimit: t('moneySetup.accounts.creditLimitHint'),
    balance: question === 'balance' ? t('moneySetup.accounts.balanceHint') : undefined,
    debt: undefined,
  };

  function saveChoice(nextChoice: AccountChoice): void {
    onChange(nextChoice);
    onClose();
  }

  return (
    <FormSheet
      title={choice.name}
      hasUnsavedChanges={form.formState.isDirty}
      secondaryAction={{ label: t('moneySetup.leaveOut'), onPress: () => saveChoice({ ...choice, isIncluded: false }) }}
      onSave={form.handleSubmit(saveChoice)}
      onClose={onClose}
    >
      {!findWallet(data, targetWalletId) && !isJoined && (
        <SegmentedField
          control={control}
          name="type"
          label={t('moneySetup.accounts.kind')}
          hint={choice.isCardKindUnknown ? t('moneySetup.accounts.kindHint') : undefined}
          options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`moneySetup.accounts.kinds.${value}`) }))}
        />
      )}
      {type !== '' && !isJoined && (
        <>
          <AmountField
            key={amountName}
            control={control}
            name={amountName}
            currency={account.wallet.currency}
            label={t(`moneySetup.accounts.${amountName}`)}
            hint={amountHints[amountName]}
            canBeNegative={amountName === 'balance'}
            autoFocus={question === 'creditLimit' || question === 'balance'}
          />
          <TextField control={control} name="name" label={t('wallets.form.name')} maxLength={MAX_NAME_LENGTH} />
        </>
      )}
      {type !== '' && targetOptions.length > 1 && (
        <SelectField
          control={control}
          name="targetWalletId"
          label={t('moneySetup.accounts.target')}
          options={targetOptions}
        />
      )}
      <TextsLink title={choice.name} captures={account.captures} />
      {account.debitCardLast4.map((last4) => (
        <LinkButton
          key={last4}
          label={t('moneySetup.accounts.separateCard', { digits: formatLast4(last4) })}
          onPress={() => onSeparateCard(last4)}
        />
      ))}
    </FormSheet>
  );
}
