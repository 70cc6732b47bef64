import { trimmedNameSchema } from '@safi/core/api';
import type { AccountChoice, AccountLine } from '@safi/core/home';
import { formatDecimal } from '@safi/core/money';
import { walletSchema } from '@safi/core/records';
import { z } from 'zod';

import { createOptionalAmountSchema, toErrorMessage } from '@/components';

/** An overpaid card has more available than its limit, but a limit under this share of that is a typing error. */
const MIN_LIMIT_RATIO = 0.5;

export interface AccountFormValues {
  name: string;
  /** Empty until the user says whether it is a debit or a credit card. */
  type: string;
  targetWalletId: string;
  creditLimit: string;
  balance: string;
  debt: string;
}

/** Returns the field from which the balance of an account of `type` follows. */
export function getAmountFieldName({ account }: AccountLine, type: string): 'creditLimit' | 'debt' | 'balance' {
  if (type !== 'card') return 'balance';
  return account.statedMinor === undefined ? 'debt' : 'creditLimit';
}

export function getAccountFormValues({
  account,
  choice,
  balanceMinor,
  creditLimitMinor,
}: AccountLine): AccountFormValues {
  const { name, type, targetWalletId, isCardKindUnknown } = choice;
  const toText = (amountMinor?: number): string =>
    amountMinor === undefined ? '' : formatDecimal(amountMinor, account.wallet.currency);
  return {
    name,
    type: isCardKindUnknown ? '' : type,
    targetWalletId,
    creditLimit: toText(creditLimitMinor),
    balance: toText(type === 'card' ? account.statedMinor : balanceMinor),
    debt: toText(type === 'card' && balanceMinor ? -balanceMinor : undefined),
  };
}

export function createAccountSchema(
  line: AccountLine,
  values: AccountFormValues,
): z.ZodType<AccountChoice, AccountFormValues> {
  const { wallet, statedMinor = 0 } = line.account;
  const fieldName = getAmountFieldName(line, values.type);
  // An untouched balance is the bank's own, and must not become the user's observation.
  const isAmountChanged = values[fieldName] !== getAccountFormValues(line)[fieldName];
  const balanceSchema = createOptionalAmountSchema(wallet.currency, { canBeZero: true, canBeNegative: true });
  const amountSchemas = {
    balance: balanceSchema,
    debt: balanceSchema.transform((debtMinor) => debtMinor && -debtMinor),
    creditLimit: createOptionalAmountSchema(wallet.currency).refine(
      (limitMinor) => limitMinor === undefined || limitMinor >= statedMinor * MIN_LIMIT_RATIO,
      toErrorMessage('moneySetup.accounts.creditLimitTooLow'),
    ),
  };
  const getSchema = (name: typeof fieldName): z.ZodType<number | undefined, string> =>
    name === fieldName ? amountSchemas[name] : z.string().transform(() => undefined);

  return z
    .object({
      name: trimmedNameSchema,
      type: z.string().min(1, toErrorMessage('moneySetup.accounts.kindMissing')).pipe(walletSchema.shape.type),
      targetWalletId: z.string(),
      creditLimit: getSchema('creditLimit'),
      balance: getSchema('balance'),
      debt: getSchema('debt'),
    })
    .transform(({ creditLimit, balance, debt, ...fields }) => ({
      ...line.choice,
      ...fields,
      ...(fields.type !== line.choice.type && { creditLimitMinor: undefined, balanceMinor: undefined }),
      ...(isAmountChanged && { creditLimitMinor: creditLimit, balanceMinor: balance ?? debt }),
      isIncluded: true,
      isCardKindUnknown: false,
    }));
}
