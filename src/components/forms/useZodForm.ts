import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { toErrorMessage } from './toErrorMessage';

/** Replaces zod's English messages wherever the schema names no message of its own. */
function getFallbackMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === '') return toErrorMessage('common.errors.required');
  if (issue.code === 'too_big' && issue.origin === 'string') return toErrorMessage('common.errors.tooLong');
  return toErrorMessage('common.errors.invalid');
}

/**
 * `useForm` validated by `schema`; `handleSubmit` receives the schema's output.
 * Pass a function when the rules depend on the values, as an amount does on a currency field.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input> | ((values: NoInfer<Input>) => z.ZodType<Output, Input>),
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: (values, context, options) => {
      const currentSchema = typeof schema === 'function' ? schema(values) : schema;
      return zodResolver(currentSchema, { error: getFallbackMessage })(values, context, options);
    },
  });
}
