import type { LocalDate } from '@safi/core/calendar';
import type { DebtInput } from '@safi/core/plans';
import {
  currencySchema,
  debtSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
  type Debt,
  type Transaction,
} from '@safi/core/records';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { createAmountSchema } from '@/components';
import { createOptionalSchema } from '@/shared';

type DebtFormOutput = Omit<DebtInput, 'id'>;
type DebtFormValues = Record<'name' | 'currency' | 'dueDate' | 'note', string> &
  Pick<Debt, 'direction'> & { loan?: Record<'amountMinor' | 'date' | 'walletId', string> };

export type DebtFormControl = Control<DebtFormValues, unknown, DebtFormOutput>;

interface DebtFormSource {
  /** The debt to edit. */
  debt?: Debt;
  /** The transaction that becomes the loan of a new debt. */
  transaction?: Transaction;
  ledgerCurrency: string;
  today: LocalDate;
}

export function createDebtFormSchema({ currency }: DebtFormValues): z.ZodType<DebtFormOutput, DebtFormValues> {
  return z.object({
    direction: debtSchema.shape.direction,
    name: z.string().trim().pipe(nameSchema),
    currency: currencySchema,
    dueDate: createOptionalSchema(localDateSchema),
    note: createOptionalSchema(noteSchema),
    loan: z
      .object({
        amountMinor: createAmountSchema(currency),
        date: localDateSchema,
        walletId: createOptionalSchema(idSchema),
      })
      .optional(),
  });
}

/** `loan` is present only when the form must ask for it. */
export function getDebtFormValues({ debt, transaction, ledgerCurrency, today }: DebtFormSource): DebtFormValues {
  if (debt) {
    const { direction, name, currency, dueDate = '', note = '' } = debt;
    return { direction, name, currency, dueDate, note };
  }
  return {
    direction: transaction?.direction === 'credit' ? 'iOwe' : 'owedToMe',
    name: transaction?.merchant ?? '',
    currency: transaction?.currency ?? ledgerCurrency,
    dueDate: '',
    note: '',
    ...(!transaction && { loan: { amountMinor: '', date: today, walletId: '' } }),
  };
}
