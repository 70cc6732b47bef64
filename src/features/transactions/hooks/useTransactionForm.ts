import type { AccountData } from '@safi/core/records';
import type { EntrySubject, TransactionEntry } from '@safi/core/transactions';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useZodForm } from '@/components';
import { DEPENDENT_FIELDS, getDependentValues } from '../form/dependentValues';
import type { TransactionFormValues } from '../form/formValues';
import { createTransactionSchema } from '../form/transactionSchema';

export type TransactionForm = UseFormReturn<TransactionFormValues, unknown, TransactionEntry>;

/** The form behind `TransactionFields`. `initialValues` is read once. */
export function useTransactionForm(
  data: AccountData,
  initialValues: TransactionFormValues,
  subject?: EntrySubject,
): TransactionForm {
  const [initial] = useState(initialValues);
  const form = useZodForm<TransactionFormValues, TransactionEntry>(
    (values) => createTransactionSchema(data, values, subject),
    initial,
  );
  const { getValues, setValue, subscribe, clearErrors } = form;

  useEffect(() => {
    let previous = { ...getValues() };
    return subscribe({
      formState: { values: true },
      callback: () => {
        const current = { ...getValues() };
        const dependentValues = getDependentValues(data, { initial, previous, current });
        previous = current;
        for (const name of DEPENDENT_FIELDS.filter((field) => dependentValues[field] !== current[field])) {
          setValue(name, dependentValues[name]);
          clearErrors(name);
        }
      },
    });
  }, [data, initial, getValues, setValue, subscribe, clearErrors]);

  return form;
}
